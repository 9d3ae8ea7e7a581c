import { secondsInHour, secondsInMinute } from 'date-fns/constants'

import { i18n } from '@/lib/i18n/i18n'
import { formatCalendarDate, formatDuration } from '@/lib/time/formatTime'
import type { DateRange } from '@domain/common/dateRange'
import { calculateMetric, type MetricName, roundToPercent } from '@domain/metrics/formulas'
import type { MetricsReport } from '@domain/metrics/report'
import type { Totals } from '@domain/metrics/totals'

const t = i18n.getFixedT(null, 'dashboard')

interface MetricChange {
  /** Absent if the periods are equal or one of them has no data. */
  difference?: { text: string; isImprovement: boolean }
  caption: string
}

function formatStepDuration(durationSec: number): string {
  if (durationSec < secondsInMinute || durationSec >= secondsInHour)
    return formatDuration(durationSec)
  return t('units.minutes', { value: Number((durationSec / secondsInMinute).toFixed(1)) })
}

/** Rounds to a whole number of jobs, seconds or percentage points. */
function roundMetric(name: MetricName, totals: Totals): number | null {
  const value = calculateMetric(name, totals)
  if (value === null || name === 'jobsCompleted') return value
  return name === 'averageStepTime' ? Math.round(value / 1000) : roundToPercent(value)
}

function formatAmount(name: MetricName, amount: number, rateUnit: 'percent' | 'points'): string {
  if (name === 'averageStepTime') return formatStepDuration(amount)
  const unit = name === 'jobsCompleted' ? 'count' : rateUnit
  return t(`units.${unit}`, { value: amount, count: amount })
}

/** For example "148", "86%", "3.7 min" or "No data". */
export function formatMetric(name: MetricName, totals: Totals): string {
  const amount = roundMetric(name, totals)
  return amount === null ? t('noData') : formatAmount(name, amount, 'percent')
}

/** Subtracts the rounded values, so that the change agrees with the figures that are shown. */
export function describeChange(
  name: MetricName,
  { totals, previousTotals }: Pick<MetricsReport, 'totals' | 'previousTotals'>
): MetricChange {
  const current = roundMetric(name, totals)
  const previous = roundMetric(name, previousTotals)
  if (previous === null) return { caption: t('change.noPrevious') }
  if (current === null) {
    return { caption: t('change.previousValue', { value: formatMetric(name, previousTotals) }) }
  }
  if (current === previous) return { caption: t('change.unchanged') }

  const isIncrease = current > previous
  const amount = formatAmount(name, Math.abs(current - previous), 'points')
  return {
    difference: {
      text: t(isIncrease ? 'change.increase' : 'change.decrease', { amount }),
      isImprovement: name === 'averageStepTime' ? !isIncrease : isIncrease
    },
    caption: t('change.comparison')
  }
}

export function formatShortDate(date: string): string {
  return formatCalendarDate(date, 'd MMM')
}

/** For example "Fri 8 Jan" or "10 Dec – 8 Jan". */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatCalendarDate(from, 'EEE d MMM')
  return t('period.range', { from: formatShortDate(from), to: formatShortDate(to) })
}
