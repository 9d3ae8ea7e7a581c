import { sumTotals } from '@domain/metrics/totals'

import { describeChange, formatMetric } from '../formatMetric'

const createStepTotals = (durationSec) =>
  sumTotals([{ finishedStepCount: 1, stepDurationMs: durationSec * 1000 }])
const createJobTotals = (firstTimeRightJobCount, skipOnlyJobCount) =>
  sumTotals([{ firstTimeRightJobCount, skipOnlyJobCount }])

describe('formatMetric', () => {
  it.each([
    [45, '45 s'],
    [59.6, '1 min'],
    [222, '3.7 min'],
    [3900, '1 h 5 min']
  ])('formats a mean of %d seconds as %s', (durationSec, expectedText) => {
    expect(formatMetric('averageStepTime', createStepTotals(durationSec))).toBe(expectedText)
  })

  it('shows "No data" for a rate without jobs', () => {
    expect(formatMetric('firstTimeRight', createJobTotals(0, 0))).toBe('No data')
  })

  it('shows 0% if every job had a skip', () => {
    expect(formatMetric('firstTimeRight', createJobTotals(0, 2))).toBe('0%')
  })
})

describe('describeChange', () => {
  it('gives the change of a rate in points', () => {
    const report = { totals: createJobTotals(3, 1), previousTotals: createJobTotals(4, 1) }

    expect(describeChange('firstTimeRight', report).difference).toEqual({
      text: '−5 pts',
      isImprovement: false
    })
  })

  it('treats a shorter step time as an improvement', () => {
    const report = { totals: createStepTotals(222), previousTotals: createStepTotals(240) }

    expect(describeChange('averageStepTime', report).difference).toEqual({
      text: '−18 s',
      isImprovement: true
    })
  })

  it('has no difference if the previous period has no data', () => {
    const report = { totals: createJobTotals(3, 1), previousTotals: createJobTotals(0, 0) }

    expect(describeChange('firstTimeRight', report)).toEqual({ caption: 'No earlier figure' })
  })
})
