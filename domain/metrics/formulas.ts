import type { Totals } from './totals'

export const METRIC_NAMES = [
  'jobsCompleted',
  'firstTimeRight',
  'averageStepTime',
  'trainingCompletion'
] as const
export type MetricName = (typeof METRIC_NAMES)[number]

function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator
}

function countDoneJobs(totals: Totals): number {
  const { firstTimeRightJobCount, skipOnlyJobCount, callOnlyJobCount, skipAndCallJobCount } = totals
  return firstTimeRightJobCount + skipOnlyJobCount + callOnlyJobCount + skipAndCallJobCount
}

/** Returns a count, a fraction or milliseconds. A rate or a mean over nothing is null, never 0. */
export function calculateMetric(name: MetricName, totals: Totals): number | null {
  switch (name) {
    case 'jobsCompleted':
      return countDoneJobs(totals)
    case 'firstTimeRight':
      return calculateRatio(totals.firstTimeRightJobCount, countDoneJobs(totals))
    case 'averageStepTime':
      return calculateRatio(totals.stepDurationMs, totals.finishedStepCount)
    case 'trainingCompletion':
      return calculateRatio(
        totals.passedAssignmentCount,
        totals.passedAssignmentCount + totals.pendingAssignmentCount
      )
  }
}

/** Returns 0 or 100 only for an exact `fraction`, so that one miss in 500 stays visible. */
export function roundToPercent(fraction: number): number {
  const percent = Math.round(fraction * 100)
  return Number.isInteger(fraction) ? percent : Math.min(Math.max(percent, 1), 99)
}
