import { sortNaturally } from '@/lib/query/sortNaturally'

it.each([
  ['name', ['Line 10', 'Line 2', 'annex'], ['annex', 'Line 2', 'Line 10']],
  ['sortName', ['operator 10', 'operator 2'], ['operator 2', 'operator 10']],
  ['tagCodeKey', ['P10', 'P2'], ['P2', 'P10']]
])('orders %s naturally', (field, values, expectedValues) => {
  const items = values.map((value) => ({ [field]: value }))

  const sortedItems = sortNaturally(items, { order: [[field, 'asc']] })

  expect(sortedItems.map((item) => item[field])).toEqual(expectedValues)
})

it('orders by an earlier field first', () => {
  const items = [
    { name: 'Line 30', activeJobCount: 4 },
    { name: 'Line 10', activeJobCount: 0 },
    { name: 'Line 2', activeJobCount: 0 }
  ]
  const order = [
    ['activeJobCount', 'desc'],
    ['name', 'asc']
  ]

  const sortedItems = sortNaturally(items, { order })

  expect(sortedItems.map(({ name }) => name)).toEqual(['Line 30', 'Line 2', 'Line 10'])
})

it('returns a result that is not ordered by a name unchanged', () => {
  const items = [{ date: '2027-01-09' }, { date: '2027-01-08' }]

  expect(sortNaturally(items, { order: [['date', 'desc']] })).toBe(items)
})
