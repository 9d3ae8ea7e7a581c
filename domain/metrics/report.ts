import { daysInWeek } from 'date-fns/constants'

import {
  countDays,
  type DateRange,
  getPreviousRange,
  isDateInRange,
  splitRange
} from '@domain/common/dateRange'
import { groupItems } from '@domain/common/groupItems'

import type { DailyIncrement } from './increments'
import type { ReportPeriod } from './period'
import { sumTotals, type Totals } from './totals'
import type { DailyMetrics } from './types'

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
  people: PersonTotals[]
}

type Row = DailyIncrement

function listRows({ date, totals: totalsBySiteId, userNames }: DailyMetrics): Row[] {
  return Object.entries(totalsBySiteId).flatMap(([siteId, totalsByUserId]) =>
    Object.entries(totalsByUserId).map(([userId, totals]) => {
      return { siteId, date, userId, userName: userNames[userId] ?? '', totals }
    })
  )
}

function sumRows(rows: Row[]): Totals {
  return sumTotals(rows.map(({ totals }) => totals))
}

/** Uses each person's latest name, and omits people whose only work was reopened. */
function listPeople(rows: Row[]): PersonTotals[] {
  return groupItems([...rows].reverse(), ({ userId }) => userId)
    .map((group) => {
      const [{ userId, userName }] = group
      return { userId, userName, totals: sumRows(group) }
    })
    .filter(({ totals }) => Object.values(totals).some((value) => value !== 0))
}

/** `documents` are ordered by date, and cover `period` and the period before it. */
export function createReport(documents: DailyMetrics[], period: ReportPeriod): MetricsReport {
  const currentRows: Row[] = []
  const previousRows: Row[] = []
  const ranges = new Map(
    Object.entries(period.rangesBySiteId).map(([siteId, current]) => {
      return [siteId, { current, previous: getPreviousRange(current) }]
    })
  )
  const defaultRanges = { current: period.range, previous: getPreviousRange(period.range) }
  for (const row of documents.flatMap(listRows)) {
    const { current, previous } = ranges.get(row.siteId) ?? defaultRanges
    if (isDateInRange(row.date, current)) currentRows.push(row)
    if (isDateInRange(row.date, previous)) previousRows.push(row)
  }

  const bucketDayCount = countDays(period.range) > MAX_DAILY_BUCKET_COUNT ? daysInWeek : 1
  return {
    period,
    totals: sumRows(currentRows),
    previousTotals: sumRows(previousRows),
    buckets: splitRange(period.range, bucketDayCount).map((range) => ({
      range,
      totals: sumRows(currentRows.filter(({ date }) => isDateInRange(date, range)))
    })),
    people: listPeople(currentRows)
  }
}
