import { daysInWeek } from 'date-fns/constants'

import {
  countDays,
  type DateRange,
  getPreviousRange,
  isDateInRange,
  splitRange
} from '@domain/common/dateRange'
import { groupItems } from '@domain/common/groupItems'

import type { ReportPeriod } from './period'
import { sumTotals, type Totals } from './totals'
import type { DailyMetrics, DatedMetrics, DayTotals, PersonMetrics } from './types'

/** A longer period has one bucket a week. */
const MAX_DAILY_BUCKET_COUNT = 35

export interface Bucket {
  range: DateRange
  totals: Totals
}

export interface PersonTotals {
  userId: string
  userName: string
  totals: Totals
}

export interface MetricsReport {
  period: ReportPeriod
  totals: Totals
  previousTotals: Totals
  /** Oldest first, including those without data. */
  buckets: Bucket[]
}

/** Returns the days that lie in the range that `selectRange` derives for their time zone. */
function selectDays(
  documents: DatedMetrics[],
  { rangesByTimeZone, range }: ReportPeriod,
  selectRange = (zoneRange: DateRange): DateRange => zoneRange
): DayTotals[] {
  return documents
    .flatMap(({ days }) => days)
    .filter(({ date, timeZone }) =>
      isDateInRange(date, selectRange(rangesByTimeZone[timeZone] ?? range))
    )
}

function sumDays(days: DayTotals[]): Totals {
  return sumTotals(days.map(({ totals }) => totals))
}

/** `documents` cover `period` and the period before it. */
export function createReport(documents: DailyMetrics[], period: ReportPeriod): MetricsReport {
  const days = selectDays(documents, period)
  const bucketDayCount = countDays(period.range) > MAX_DAILY_BUCKET_COUNT ? daysInWeek : 1
  return {
    period,
    totals: sumDays(days),
    previousTotals: sumDays(selectDays(documents, period, getPreviousRange)),
    buckets: splitRange(period.range, bucketDayCount).map((range) => ({
      range,
      totals: sumDays(days.filter(({ date }) => isDateInRange(date, range)))
    }))
  }
}

/**
 * Each person's `documents` are ordered by month. Uses their latest name, and omits people who have
 * no counter above 0 in `period`.
 */
export function listPeople(documents: PersonMetrics[], period: ReportPeriod): PersonTotals[] {
  return groupItems([...documents].reverse(), ({ userId }) => userId)
    .map((group) => {
      const [{ userId, userName }] = group
      return { userId, userName, totals: sumDays(selectDays(group, period)) }
    })
    .filter(({ totals }) => Object.values(totals).some((value) => value !== 0))
}
