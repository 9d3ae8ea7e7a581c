import { formatDayHeading, formatPeriod, setPeriodBound } from '@/lib/jobs/history/periods'

const TODAY = '2027-01-01'

it.each([
  [{ from: TODAY, to: TODAY }, 'Today'],
  [{ from: '2026-12-26', to: TODAY }, 'Last 7 days'],
  [{ from: '2026-12-03', to: '2026-12-03' }, '3 Dec 2026'],
  [{ from: '2026-12-03', to: '2026-12-05' }, '3 Dec 2026 – 5 Dec 2026'],
  [{ from: '2026-12-03' }, 'From 3 Dec 2026'],
  [{ to: '2026-12-05' }, 'To 5 Dec 2026']
])('formats the period %j as %s', (period, expectedLabel) => {
  expect(formatPeriod(period, TODAY)).toBe(expectedLabel)
})

it('recognises yesterday across the end of a year', () => {
  expect(formatDayHeading('2026-12-31', TODAY)).toBe('Yesterday')
})

it('moves both bounds when the last day is set before the first', () => {
  const period = setPeriodBound({ from: '2026-12-10', to: TODAY }, 'to', '2026-12-05')

  expect(period).toEqual({ from: '2026-12-05', to: '2026-12-05' })
})
