import { calculateMetric, METRIC_NAMES, roundToPercent } from '../formulas'
import { resolvePeriod } from '../period'
import { rankSteps } from '../rankSteps'
import { createReport } from '../report'
import { sumTotals, ZERO_TOTALS } from '../totals'

const CHICAGO = { id: 'chicago', timeZone: 'America/Chicago' }
const SINGAPORE = { id: 'singapore', timeZone: 'Asia/Singapore' }
/** 8 January in Chicago and 9 January in Singapore. */
const NOW_MS = Date.UTC(2027, 0, 8, 20)

function createDocument(date, jobCount, { siteId = CHICAGO.id, userName = 'Ana' } = {}) {
  const totals = { [siteId]: { ana: { firstTimeRightJobCount: jobCount } } }
  return { date, totals, userNames: { ana: userName } }
}

function createRollingReport(dayCount, documents, sites = [CHICAGO]) {
  return createReport(documents, resolvePeriod({ type: 'rolling', dayCount }, sites, NOW_MS))
}

describe('createReport', () => {
  it('includes the first and the last day of each period', () => {
    const { totals, previousTotals } = createRollingReport(7, [
      createDocument('2026-12-25', 1),
      createDocument('2026-12-26', 10),
      createDocument('2027-01-01', 20),
      createDocument('2027-01-02', 100),
      createDocument('2027-01-08', 200)
    ])

    expect([previousTotals.firstTimeRightJobCount, totals.firstTimeRightJobCount]).toEqual([
      30, 300
    ])
  })

  it("takes each site's own date as today", () => {
    const documents = [
      createDocument('2027-01-08', 1),
      createDocument('2027-01-08', 10, { siteId: SINGAPORE.id }),
      createDocument('2027-01-09', 100, { siteId: SINGAPORE.id })
    ]

    const { totals } = createRollingReport(1, documents, [CHICAGO, SINGAPORE])

    expect(totals.firstTimeRightJobCount).toBe(101)
  })

  it('has a bucket for a day without data', () => {
    const { buckets } = createRollingReport(3, [createDocument('2027-01-07', 2)])

    expect(buckets.map(({ totals }) => totals.firstTimeRightJobCount)).toEqual([0, 2, 0])
  })

  it('has weekly buckets for a long period', () => {
    const range = { from: '2026-10-01', to: '2026-12-31' }

    const { buckets } = createReport(
      [],
      resolvePeriod({ type: 'custom', range }, [CHICAGO], NOW_MS)
    )

    expect([buckets[0].range, buckets.at(-1).range]).toEqual([
      { from: '2026-10-01', to: '2026-10-07' },
      { from: '2026-12-31', to: '2026-12-31' }
    ])
  })

  it('lists a renamed person once, under the latest name', () => {
    const { people } = createRollingReport(7, [
      createDocument('2027-01-06', 1),
      createDocument('2027-01-07', 2, { userName: 'Ana Ruiz' })
    ])

    expect(people).toMatchObject([{ userName: 'Ana Ruiz', totals: { firstTimeRightJobCount: 3 } }])
  })

  it('omits a person whose counters are all 0', () => {
    expect(createRollingReport(7, [createDocument('2027-01-07', 0)]).people).toEqual([])
  })
})

describe('calculateMetric', () => {
  it.each([
    ['firstTimeRight', { firstTimeRightJobCount: 3, skipOnlyJobCount: 1 }, 0.75],
    ['averageStepTime', { finishedStepCount: 4, stepDurationMs: 10_000 }, 2500],
    ['trainingCompletion', { passedAssignmentCount: 1, pendingAssignmentCount: 3 }, 0.25]
  ])('calculates %s', (name, totals, expectedValue) => {
    expect(calculateMetric(name, sumTotals([totals]))).toBe(expectedValue)
  })

  it('has no rate and no mean without data', () => {
    const values = METRIC_NAMES.map((name) => calculateMetric(name, ZERO_TOTALS))

    expect(values).toEqual([0, null, null, null])
  })
})

it.each([
  [0, 0],
  [0.002, 1],
  [0.756, 76],
  [0.998, 99],
  [1, 100]
])('roundToPercent(%d) is %d', (fraction, expectedPercent) => {
  expect(roundToPercent(fraction)).toBe(expectedPercent)
})

describe('rankSteps', () => {
  const steps = {
    frequent: { title: 'Frequent', totals: { finishedStepCount: 10, stepDurationMs: 10_000 } },
    slow: {
      title: 'Slow',
      totals: { finishedStepCount: 1, stepDurationMs: 2000, helpCallCount: 1 }
    }
  }
  const listTitles = (ranking) => rankSteps([{ id: 'a', steps }], ranking).map(({ title }) => title)

  it('ranks by the mean duration and not by the total', () => {
    expect(listTitles('duration')).toEqual(['Slow', 'Frequent'])
  })

  it('omits steps without calls from the ranking by calls', () => {
    expect(listTitles('calls')).toEqual(['Slow'])
  })
})
