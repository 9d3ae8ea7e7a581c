import { getDateInZone, shiftDate } from '@domain/common/dateRange'

/** Splits `YYYY-MM-DDTHH:mm` into `YYYY-MM-DD` and `HH:mm`. */
export function splitSiteTime(siteTime: string): { date: string; clockTime: string } {
  const [date = '', clockTime = ''] = siteTime.split('T')
  return { date, clockTime }
}

/** Returns the date in `timeZone` that is `dayOffset` days after `timeMs`, as `YYYY-MM-DD`. */
export function getSiteDate(timeMs: number, timeZone: string, dayOffset = 0): string {
  return shiftDate(getDateInZone(timeMs, timeZone), dayOffset)
}

/** For example "Los Angeles" for `America/Los_Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}
