import { sumTotals } from '@domain/metrics/totals'

import { selectAttentionEntries } from '../attention'
import { countVisibleColumns, sortPeople } from '../peopleTable'
import { clusterSites, selectPreviewSiteIds } from '../siteLists'

it('lists a site with a call first, even if it is not among the busiest', () => {
  const sites = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id }))

  expect(selectPreviewSiteIds(sites, [{ siteId: 'z' }])).toEqual(['z', 'a', 'b', 'c'])
})

it('groups nearby sites into one marker and omits a site without a location', () => {
  const sites = [
    { id: 'london', lat: 51.5, lng: 0 },
    { id: 'singapore', lat: 1.3, lng: 103.8 },
    { id: 'paris', lat: 48.9, lng: 2.4 },
    { id: 'unlocated', lat: null, lng: null }
  ]

  const clusters = clusterSites(sites, 20)

  expect(clusters.map((cluster) => cluster.sites.map(({ id }) => id))).toEqual([
    ['london', 'paris'],
    ['singapore']
  ])
})

it.each([
  [4, 4, ['flagged', 'flagged', 'overdue', 'overdue']],
  [4, 1, ['flagged', 'flagged', 'flagged', 'overdue']],
  [1, 4, ['flagged', 'overdue', 'overdue', 'overdue']]
])(
  'shares four rows between %d flagged and %d overdue jobs',
  (flaggedCount, overdueCount, expectedKinds) => {
    const jobs = { flagged: Array(flaggedCount).fill({}), overdue: Array(overdueCount).fill({}) }

    expect(selectAttentionEntries(jobs, 4).map(({ kind }) => kind)).toEqual(expectedKinds)
  }
)

it.each([
  [true, ['Ben', 'Cy', 'Ana']],
  [false, ['Cy', 'Ben', 'Ana']]
])('sorts a person without data last if isDescending is %s', (isDescending, expectedNames) => {
  const people = [
    { userName: 'Ana', totals: sumTotals([]) },
    { userName: 'Ben', totals: sumTotals([{ firstTimeRightJobCount: 1 }]) },
    { userName: 'Cy', totals: sumTotals([{ skipOnlyJobCount: 1 }]) }
  ]

  const sortedPeople = sortPeople(people, { column: 'firstTimeRight', isDescending })

  expect(sortedPeople.map(({ userName }) => userName)).toEqual(expectedNames)
})

describe('countVisibleColumns', () => {
  it.each([
    [0, 1],
    [263, 2],
    [264, 3],
    [2000, 7]
  ])('fits a width of %i with %i whole columns', (availableWidth, expected) => {
    expect(countVisibleColumns(availableWidth)).toBe(expected)
  })
})
