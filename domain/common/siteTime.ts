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

/** For each name that Android 7 or iOS can lack, an older zone with the same current rules. */
const EQUIVALENT_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Montevideo',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Montevideo',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtau',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury'
}

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23'
}

/** Hermes throws for a `timeZone` that the operating system's zone list lacks. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-GB', { ...FORMAT_OPTIONS, timeZone })
  } catch (error) {
    const equivalentZone = EQUIVALENT_TIME_ZONES[timeZone]
    if (!equivalentZone) throw error
    return createFormatter(equivalentZone)
  }
}

/** Creating a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>()

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone)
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
