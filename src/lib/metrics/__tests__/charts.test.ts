import { sumTotals } from '@domain/metrics/totals'

import { createChartModel } from '../chartModel'
import { createSparklinePoints } from '../sparkline'

function createReportFixture(dailyTotals, previousTotals = {}) {
  const range = { from: '2027-01-04', to: '2027-01-04' }
  return {
    period: { dayCount: dailyTotals.length },
    previousTotals: sumTotals([previousTotals]),
    buckets: dailyTotals.map((totals) => ({ range, totals: sumTotals([totals]) }))
  }
}

const listSegmentValues = ({ bars }) => bars[0].map(({ value }) => value)

describe('createChartModel', () => {
  const fourJobTotals = { firstTimeRightJobCount: 2, skipOnlyJobCount: 1, callOnlyJobCount: 1 }

  it('stacks completed jobs by outcome', () => {
    const model = createChartModel('jobsCompleted', createReportFixture([fourJobTotals]))

    expect(listSegmentValues(model)).toEqual([2, 2])
  })

  it('stacks the first-time-right rate and each cause of a miss to 100%', () => {
    const model = createChartModel('firstTimeRight', createReportFixture([fourJobTotals]))

    expect(listSegmentValues(model)).toEqual([0.5, 0.25, 0.25, 0])
  })

  it('has an empty bar for a day without data', () => {
    const model = createChartModel('trainingCompletion', createReportFixture([{}]))

    expect(listSegmentValues(model)).toEqual([0, 0])
  })

  it.each([
    [1, ['0', '1', '2']],
    [7, ['0', '4', '8']],
    [170, ['0', '100', '200']]
  ])('labels the axis for %d jobs with whole numbers', (firstTimeRightJobCount, expectedLabels) => {
    const model = createChartModel(
      'jobsCompleted',
      createReportFixture([{ firstTimeRightJobCount }])
    )

    expect(model.axis.labels).toEqual(expectedLabels)
  })

  it("extends the axis to the previous period's daily average", () => {
    const report = createReportFixture([fourJobTotals, {}], { firstTimeRightJobCount: 40 })

    expect(createChartModel('jobsCompleted', report)).toMatchObject({
      previousValue: 20,
      axis: { maxValue: 20 }
    })
  })
})

describe('createSparklinePoints', () => {
  it('omits a day without data instead of drawing 0%', () => {
    const { buckets } = createReportFixture([
      { firstTimeRightJobCount: 1 },
      {},
      { firstTimeRightJobCount: 3 }
    ])

    expect(createSparklinePoints('firstTimeRight', buckets)).toEqual([
      { x: 0, y: 0.5 },
      { x: 1, y: 0.5 }
    ])
  })

  it('is level for the same number of jobs on each of 30 days', () => {
    const { buckets } = createReportFixture(Array(30).fill({ firstTimeRightJobCount: 2 }))

    const points = createSparklinePoints('jobsCompleted', buckets)

    expect(new Set(points.map(({ y }) => y))).toEqual(new Set([0.5]))
  })
})
