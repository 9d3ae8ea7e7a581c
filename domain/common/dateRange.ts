import { millisecondsInDay } from 'date-fns/constants'

import { formatSiteTime } from './siteTime'

const DATE_FORMAT = 'YYYY-MM-DD'

/** Inclusive calendar dates as `YYYY-MM-DD`, which sort as strings. */
export interface DateRange {
  from: string
  to: string
}

export function getDateInZone(timeMs: number, timeZone: string): string {
  return formatSiteTime(timeMs, timeZone).slice(0, DATE_FORMAT.length)
}

/** Calculates in UTC, where every day has 24 hours. */
export function shiftDate(date: string, dayCount: number): string {
  const timeMs = Date.parse(date) + dayCount * millisecondsInDay
  return new Date(timeMs).toISOString().slice(0, DATE_FORMAT.length)
}

export function countDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay + 1
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to
}

/** Returns the range of the same length that ends the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return { from: shiftDate(range.from, -countDays(range)), to: shiftDate(range.from, -1) }
}

/** Splits `range` into parts of `dayCount` days. The last part may be shorter. */
export function splitRange(range: DateRange, dayCount: number): DateRange[] {
  return Array.from({ length: Math.ceil(countDays(range) / dayCount) }, (_, index) => {
    const from = shiftDate(range.from, index * dayCount)
    const to = shiftDate(from, dayCount - 1)
    return { from, to: to < range.to ? to : range.to }
  })
}
