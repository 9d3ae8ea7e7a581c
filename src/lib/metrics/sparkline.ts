import { calculateMetric, type MetricName } from '@domain/metrics/formulas'
import type { Bucket } from '@domain/metrics/report'
import { sumTotals } from '@domain/metrics/totals'
import type { NormalizedPoint } from '@domain/spatial/types'

const MAX_POINT_COUNT = 8
/** One week of a 30-day period. */
const WINDOW_FRACTION = 1 / 4

/**
 * Samples the metric over equally long windows of `buckets`, which smooths out weekends. The lowest
 * value has `y` 1, and a window without data has no point.
 */
export function createSparklinePoints(name: MetricName, buckets: Bucket[]): NormalizedPoint[] {
  const pointCount = Math.min(buckets.length, MAX_POINT_COUNT)
  if (pointCount < 2) return []

  const windowSize =
    buckets.length > MAX_POINT_COUNT ? Math.floor(buckets.length * WINDOW_FRACTION) : 1
  const samples = Array.from({ length: pointCount }, (_, index) => {
    const x = index / (pointCount - 1)
    const startIndex = Math.round(x * (buckets.length - windowSize))
    const windowBuckets = buckets.slice(startIndex, startIndex + windowSize)
    const value = calculateMetric(name, sumTotals(windowBuckets.map(({ totals }) => totals)))
    return value === null ? [] : [{ x, value }]
  }).flat()

  const values = samples.map(({ value }) => value)
  const maxValue = Math.max(...values)
  const valueSpan = maxValue - Math.min(...values)
  return samples.map(({ x, value }) => ({
    x,
    y: valueSpan === 0 ? 0.5 : (maxValue - value) / valueSpan
  }))
}
