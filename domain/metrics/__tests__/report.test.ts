import { calculateMetric, METRIC_NAMES, roundToPercent } from '../formulas'
import { listPeriodKeys, resolvePeriod } from '../period'
import { rankSteps } from '../rankSteps'
import { createReport, listPeople } from '../report'
import { sumTotals, ZERO_TOTALS } from '../totals'

const CHICAGO = 'America/Chicago'
const SINGAPORE = 'Asia/Singapore'
/** 8 January in Chicago and 9 January in Singapore. */
const NOW_MS = Date.UTC(2027, 0, 8, 20)

function createDocument(date, jobCount, { timeZone = CHICAGO, userName = 'Ana' } = {}) {
  const totals = { firstTimeRightJobCount: jobCount }
  return { userId: 'ana', userName, days: [{ date, timeZone, totals }] }
}

function createRollingReport(dayCount, documents, timeZones = [CHICAGO]) {
  return createReport(documents, resolvePeriod({ type: 'rolling', dayCount }, timeZones, NOW_MS))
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
      createDocument('2027-01-08', 10, { timeZone: SINGAPORE }),
      createDocument('2027-01-09', 100, { timeZone: SINGAPORE })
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
})

describe('listPeople', () => {
  const period = resolvePeriod({ type: 'rolling', dayCount: 30 }, [CHICAGO], NOW_MS)

  it('lists a renamed person once, under the latest name', () => {
    const documents = [
      createDocument('2026-12-30', 1),
      createDocument('2027-01-07', 2, { userName: 'Ana Ruiz' })
    ]

    expect(listPeople(documents, period)).toMatchObject([
      { userName: 'Ana Ruiz', totals: { firstTimeRightJobCount: 3 } }
    ])
  })

  it('omits a person who worked in the month, but before the period', () => {
    expect(listPeople([createDocument('2026-12-09', 1)], period)).toEqual([])
  })

  it('omits a person whose counters are all 0', () => {
    expect(listPeople([createDocument('2027-01-07', 0)], period)).toEqual([])
  })
})

it.each([
  ['dates', { from: '2026-12-31', to: '2027-01-01' }, ['2026-12-31', '2027-01-01']],
  ['months', { from: '2026-12-10', to: '2027-01-08' }, ['2026-12', '2027-01']]
])('listPeriodKeys returns the %s of %j', (_unit, range, expectedKeys) => {
  expect(listPeriodKeys(range)).toEqual(expectedKeys)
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
