import { sumTotals } from '@domain/metrics/totals'

import { selectAttentionEntries } from '../attention'
import { sortPeople } from '../peopleTable'
import { clusterSites, getSiteStatus } from '../siteStatus'

it('counts a job as overdue from its due time on', () => {
  const siteMetrics = [{ siteId: 'north', dueTimes: { past: 999, due: 1000, future: 1001 } }]

  const status = getSiteStatus({ id: 'north' }, { siteMetrics, openCalls: [], nowMs: 1000 })

  expect(status.overdueJobCount).toBe(2)
})

it('groups nearby sites into one marker and omits a site without a location', () => {
  const statuses = [
    { id: 'london', lat: 51.5, lng: 0 },
    { id: 'singapore', lat: 1.3, lng: 103.8 },
    { id: 'paris', lat: 48.9, lng: 2.4 },
    { id: 'unlocated', lat: null, lng: null }
  ].map((site) => ({ site }))

  const clusters = clusterSites(statuses, 20)

  expect(clusters.map((cluster) => cluster.statuses.map(({ site }) => site.id))).toEqual([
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
