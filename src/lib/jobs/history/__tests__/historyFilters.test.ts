import { describeHistory, parseHistoryParams } from '@/lib/jobs/history/historyFilters'

it('ignores malformed route parameters', () => {
  const params = { scope: 'all', siteId: 'a/b', userId: '', from: '2027-02-30', to: 'today' }

  expect(parseHistoryParams(params)).toEqual({ scope: 'closed' })
})

it('drops siteId when equipmentId is given', () => {
  const filters = parseHistoryParams({ siteId: 'site-1', equipmentId: 'pump-1' })

  expect(filters).toEqual({ scope: 'closed', equipmentId: 'pump-1' })
})

it('covers all 25 hours of the day on which daylight saving ends', () => {
  const filters = { scope: 'closed', from: '2026-11-01', to: '2026-11-01' }

  expect(describeHistory(filters, 'America/Los_Angeles').filters).toEqual(
    expect.arrayContaining([
      ['closedAt', '>=', Date.parse('2026-11-01T07:00Z')],
      ['closedAt', '<', Date.parse('2026-11-02T08:00Z')]
    ])
  )
})
