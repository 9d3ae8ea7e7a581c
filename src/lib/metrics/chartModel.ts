import { secondsInHour, secondsInMinute } from 'date-fns/constants'

import { i18n } from '@/lib/i18n/i18n'
import type { ColorToken } from '@/lib/theme/tokens'
import { countDays } from '@domain/common/dateRange'
import { calculateMetric, type MetricName } from '@domain/metrics/formulas'
import type { MetricsReport } from '@domain/metrics/report'
import type { CounterName, Totals } from '@domain/metrics/totals'

const SECTION_COUNT = 2
const INTERVAL_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8]

/** Each bar is divided in proportion to these counters. */
const CHART_SERIES = {
  jobsCompleted: [
    { name: 'firstTimeRight', color: 'primary', counterNames: ['firstTimeRightJobCount'] },
    {
      name: 'notFirstTimeRight',
      color: 'primary-muted',
      counterNames: ['skipOnlyJobCount', 'callOnlyJobCount', 'skipAndCallJobCount']
    }
  ],
  firstTimeRight: [
    { name: 'firstTimeRight', color: 'primary', counterNames: ['firstTimeRightJobCount'] },
    { name: 'skipOnly', color: 'primary-muted', counterNames: ['skipOnlyJobCount'] },
    { name: 'callOnly', color: 'caution', counterNames: ['callOnlyJobCount'] },
    { name: 'skipAndCall', color: 'danger', counterNames: ['skipAndCallJobCount'] }
  ],
  averageStepTime: [
    { name: 'finishedSteps', color: 'primary', counterNames: ['finishedStepCount'] }
  ],
  trainingCompletion: [
    { name: 'passed', color: 'primary', counterNames: ['passedAssignmentCount'] },
    { name: 'notPassed', color: 'primary-muted', counterNames: ['pendingAssignmentCount'] }
  ]
} as const satisfies Record<
  MetricName,
  { name: string; color: ColorToken; counterNames: CounterName[] }[]
>

export interface SeriesCount {
  name: (typeof CHART_SERIES)[MetricName][number]['name']
  color: ColorToken
  count: number
}

interface ValueAxis {
  maxValue: number
  /** From 0 to `maxValue`, evenly spaced. */
  labels: string[]
}

/** Its values are in the unit of `calculateMetric`. */
export interface ChartModel {
  /** The segments of each bucket's bar, from the bottom. */
  bars: { value: number; color: ColorToken }[][]
  /** The height of an average bar in the previous period. */
  previousValue: number | null
  axis: ValueAxis
}

export function listSeriesCounts(metricName: MetricName, totals: Totals): SeriesCount[] {
  return CHART_SERIES[metricName].map(({ name, color, counterNames }) => {
    const counts = counterNames.map((counterName) => totals[counterName])
    return { name, color, count: counts.reduce((sum, count) => sum + count, 0) }
  })
}

/** The number of jobs, steps or assignments that the metric is calculated from. */
export function getSampleCount(metricName: MetricName, totals: Totals): number {
  return listSeriesCounts(metricName, totals).reduce((sum, { count }) => sum + count, 0)
}

/** Its labels are round whole numbers of `unitSize`. */
function createAxis(
  highestValue: number,
  unitSize: number,
  formatLabel: (unitCount: number) => string
): ValueAxis {
  const minInterval = Math.max(1, highestValue / unitSize / SECTION_COUNT)
  const magnitude = 10 ** Math.floor(Math.log10(minInterval))
  const multiplier = INTERVAL_MULTIPLIERS.find((factor) => factor * magnitude >= minInterval) ?? 10
  const interval = multiplier * magnitude
  return {
    maxValue: SECTION_COUNT * interval * unitSize,
    labels: Array.from({ length: SECTION_COUNT + 1 }, (_, index) => formatLabel(index * interval))
  }
}

function createDurationAxis(highestMs: number): ValueAxis {
  const highestSec = highestMs / 1000
  if (highestSec <= secondsInMinute) {
    return createAxis(highestMs, 1000, (seconds) => i18n.t('duration.seconds', { seconds }))
  }
  if (highestSec <= secondsInHour) {
    return createAxis(highestMs, 1000 * secondsInMinute, (minutes) =>
      i18n.t('duration.minutes', { minutes })
    )
  }
  return createAxis(highestMs, 1000 * secondsInHour, (hours) => i18n.t('duration.hours', { hours }))
}

function createMetricAxis(name: MetricName, highestValue: number): ValueAxis {
  if (name === 'jobsCompleted') return createAxis(highestValue, 1, String)
  if (name === 'averageStepTime') return createDurationAxis(highestValue)
  return createAxis(1, 0.01, (value) => i18n.t('dashboard:units.percent', { value }))
}

function getPreviousValue(name: MetricName, report: MetricsReport): number | null {
  const value = calculateMetric(name, report.previousTotals)
  const [firstBucket] = report.buckets
  if (name !== 'jobsCompleted') return value
  return value && firstBucket
    ? (value / report.period.dayCount) * countDays(firstBucket.range)
    : null
}

/** The bar of a rate reaches 100%, so that its first segment is the rate. */
function getBarValue(name: MetricName, totals: Totals): number {
  const value = calculateMetric(name, totals)
  if (value === null) return 0
  return name === 'jobsCompleted' || name === 'averageStepTime' ? value : 1
}

export function createChartModel(name: MetricName, report: MetricsReport): ChartModel {
  const previousValue = getPreviousValue(name, report)
  const bars = report.buckets.map(({ totals }) => {
    const valuePerSample = getBarValue(name, totals) / Math.max(1, getSampleCount(name, totals))
    return listSeriesCounts(name, totals).map(({ color, count }) => {
      return { color, value: count * valuePerSample }
    })
  })
  const barValues = report.buckets.map(({ totals }) => getBarValue(name, totals))
  const axis = createMetricAxis(name, Math.max(previousValue ?? 0, ...barValues))
  return { bars, previousValue, axis }
}
