import { countDays, type DateRange, getDateInZone, shiftDate } from '@domain/common/dateRange'
import type { Site } from '@domain/equipment/types'

/** The dashboard reads one document a day for this period and for the previous one. */
export const MAX_PERIOD_DAY_COUNT = 92

export type PeriodSelection =
  { type: 'rolling'; dayCount: number } | { type: 'custom'; range: DateRange }

export interface ReportPeriod {
  /** A rolling period ends on each site's own current date, so these can differ. */
  rangesBySiteId: Record<string, DateRange>
  /** Covers every range of `rangesBySiteId`. */
  range: DateRange
  /** The length of each range of `rangesBySiteId`. */
  dayCount: number
  /** The latest current date of any site. */
  today: string
}

function getRange(selection: PeriodSelection, today: string): DateRange {
  if (selection.type === 'custom') return selection.range
  return { from: shiftDate(today, 1 - selection.dayCount), to: today }
}

export function resolvePeriod(
  selection: PeriodSelection,
  sites: Pick<Site, 'id' | 'timeZone'>[],
  nowMs: number
): ReportPeriod {
  const siteDates = sites.map(({ id, timeZone }) => ({ id, date: getDateInZone(nowMs, timeZone) }))
  const sortedDates = siteDates.map(({ date }) => date).sort()
  const earliestDate = sortedDates[0] ?? getDateInZone(nowMs, 'UTC')
  const today = sortedDates.at(-1) ?? earliestDate
  return {
    rangesBySiteId: Object.fromEntries(
      siteDates.map(({ id, date }) => [id, getRange(selection, date)])
    ),
    range: { from: getRange(selection, earliestDate).from, to: getRange(selection, today).to },
    dayCount: countDays(getRange(selection, today)),
    today
  }
}
