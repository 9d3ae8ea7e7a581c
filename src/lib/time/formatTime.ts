import { UTCDateMini } from '@date-fns/utc/date/mini'
import type { Locale } from 'date-fns'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { enGB } from 'date-fns/locale/en-GB'
import { es } from 'date-fns/locale/es'
import { parseISO } from 'date-fns/parseISO'

import { i18n } from '@/lib/i18n/i18n'
import { formatSiteTime } from '@domain/common/siteTime'

function getDateLocale(): Locale {
  return i18n.language === 'es' ? es : enGB
}

/** Formats with a date-fns `pattern`: to the minute in `timeZone`, or else in the device's zone. */
export function formatTimestamp(timeMs: number, pattern: string, timeZone?: string): string {
  const date = timeZone ? new UTCDateMini(`${formatSiteTime(timeMs, timeZone)}:00Z`) : timeMs
  return format(date, pattern, { locale: getDateLocale() })
}

export function formatClockTime(timeMs: number, timeZone?: string): string {
  return formatTimestamp(timeMs, 'HH:mm', timeZone)
}

export function formatDate(timeMs: number, timeZone?: string): string {
  return formatTimestamp(timeMs, 'd MMM yyyy', timeZone)
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatCalendarDate(date: string, pattern = 'd MMM yyyy'): string {
  return formatTimestamp(parseISO(date).getTime(), pattern)
}

export function formatDateTime(timeMs: number, timeZone?: string): string {
  return formatTimestamp(timeMs, 'd MMM yyyy, HH:mm', timeZone)
}

/** For example "5 minutes ago" or "in 2 days". */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  return formatDistanceStrict(timeMs, nowMs, { locale: getDateLocale(), addSuffix: true })
}

/** For example "45 s", "38 min", "1 h 5 min" or "3 days". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec)
  if (seconds < 60) return i18n.t('duration.seconds', { seconds })

  const totalMinutes = Math.round(seconds / 60)
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return i18n.t('duration.minutes', { minutes })
  if (hours >= 24) return i18n.t('duration.days', { count: Math.round(hours / 24) })
  return i18n.t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes })
}

/** For example "02:14". `durationSec` is an integer. */
export function formatTimer(durationSec: number): string {
  const parts = [Math.floor(durationSec / 60), durationSec % 60]
  return parts.map((part) => String(part).padStart(2, '0')).join(':')
}
