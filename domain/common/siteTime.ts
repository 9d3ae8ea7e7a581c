import { millisecondsInDay } from 'date-fns/constants'
import Joi from 'joi'

const SITE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm'

function parseAsUtc(siteTime: string): number {
  return Date.parse(`${siteTime}:00Z`)
}

function formatAsUtc(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, SITE_TIME_FORMAT.length)
}

function getOffsetMs(timeZone: string, timeMs: number): number {
  return parseAsUtc(formatSiteTime(timeMs, timeZone)) - parseAsUtc(formatAsUtc(timeMs))
}

/** A wall-clock time as `YYYY-MM-DDTHH:mm`. The round trip rejects dates such as 30 February. */
export const siteTimeSchema = Joi.string()
  .pattern(/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/, SITE_TIME_FORMAT)
  .custom((siteTime: string, helpers) => {
    const timeMs = parseAsUtc(siteTime)
    const isValid = !Number.isNaN(timeMs) && formatAsUtc(timeMs) === siteTime
    return isValid ? siteTime : helpers.error('any.invalid')
  })

/** Hermes uses the system's zone list, which on an older device has only the former name. */
const FORMER_TIME_ZONE_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury'
}

/** Creating a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>()

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone: FORMER_TIME_ZONE_NAMES[timeZone] ?? timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23'
    })
  formatters.set(timeZone, formatter)
  return formatter
}

/**
 * Returns the wall-clock time in `timeZone` at `timeMs`, as `YYYY-MM-DDTHH:mm`. It uses only
 * numeric `Intl` fields, because `@date-fns/tz` needs megabytes of polyfills on Hermes.
 */
export function formatSiteTime(timeMs: number, timeZone: string): string {
  const [day, month, year, hour, minute] = getFormatter(timeZone).format(timeMs).split(/\D+/)
  return `${year}-${month}-${day}T${hour}:${minute}`
}

/**
 * Returns the instant at which clocks in `timeZone` show `siteTime`, whatever the host's zone is.
 * At a daylight-saving change, a repeated time is its first occurrence and a skipped time moves
 * forward by the gap.
 */
export function parseSiteTime(siteTime: string, timeZone: string): number {
  const utcMs = parseAsUtc(siteTime)
  const withEarlierOffset = utcMs - getOffsetMs(timeZone, utcMs - millisecondsInDay)
  const withLaterOffset = utcMs - getOffsetMs(timeZone, utcMs + millisecondsInDay)
  const exactMatch = [withEarlierOffset, withLaterOffset].find(
    (timeMs) => formatSiteTime(timeMs, timeZone) === siteTime
  )
  return exactMatch ?? withEarlierOffset
}
