import {
  countDays,
  type DateRange,
  getDateInZone,
  shiftDate,
  splitRange
} from '@domain/common/dateRange'

/** The dashboard reads one document a day for this period and for the previous one. */
export const MAX_PERIOD_DAY_COUNT = 92

/** Covers a week in every time zone. */
const MAX_DATE_KEY_COUNT = 9

/** UTC−11 and UTC+14: every site's date lies between their dates. */
export const OUTERMOST_TIME_ZONES = ['Pacific/Pago_Pago', 'Pacific/Kiritimati']

export type PeriodSelection =
  { type: 'rolling'; dayCount: number } | { type: 'custom'; range: DateRange }

export interface ReportPeriod {
  /** A rolling period ends on the current date of each time zone, so these can differ. */
  rangesByTimeZone: Record<string, DateRange>
  /** Covers every range of `rangesByTimeZone`. */
  range: DateRange
  /** The length of each range of `rangesByTimeZone`. */
  dayCount: number
  /** The latest current date of any time zone. */
  today: string
}

function getRange(selection: PeriodSelection, today: string): DateRange {
  if (selection.type === 'custom') return selection.range
  return { from: shiftDate(today, 1 - selection.dayCount), to: today }
}

export function resolvePeriod(
  selection: PeriodSelection,
  timeZones: string[],
  nowMs: number
): ReportPeriod {
  const zoneDates = [...new Set(timeZones)].map((timeZone) => ({
    timeZone,
    date: getDateInZone(nowMs, timeZone)
  }))
  const sortedDates = zoneDates.map(({ date }) => date).sort()
  const earliestDate = sortedDates[0] ?? getDateInZone(nowMs, 'UTC')
  const today = sortedDates.at(-1) ?? earliestDate
  return {
    rangesByTimeZone: Object.fromEntries(
      zoneDates.map(({ timeZone, date }) => [timeZone, getRange(selection, date)])
    ),
    range: { from: getRange(selection, earliestDate).from, to: getRange(selection, today).to },
    dayCount: countDays(getRange(selection, today)),
    today
  }
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length)
}

/** Returns the dates of a short `range`, or the months of a longer one. */
export function listPeriodKeys(range: DateRange): string[] {
  const dates = splitRange(range, 1).map(({ from }) => from)
  return dates.length <= MAX_DATE_KEY_COUNT ? dates : listMonths(range)
}

export function listMonths(range: DateRange): string[] {
  return [...new Set(splitRange(range, 1).map(({ from }) => getMonth(from)))]
}
