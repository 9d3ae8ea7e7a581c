import { i18n } from '@/lib/i18n/i18n'
import { formatClockTime, formatDate, formatDateTime, formatTimestamp } from '@/lib/time/formatTime'
import { getTimeZoneCity } from '@/lib/time/siteDate'
import type { Job } from '@domain/jobs/types'

const DAY_AND_TIME_PATTERN = 'd MMM, HH:mm'

function appendTimeZone(job: Job, time: string): string {
  return i18n.t('jobs:due.timeInZone', { time, city: getTimeZoneCity(job.siteTimeZone) })
}

/** The site's date on which work began, or on which the job was created if it has not begun. */
export function formatStartDate(job: Job): string {
  return formatDate(job.startedAt ?? job.createdAt, job.siteTimeZone)
}

/** Site time. It includes the day only if that differs from `formatStartDate`. */
export function formatStepTime(job: Job, timeMs: number): string {
  return formatDate(timeMs, job.siteTimeZone) === formatStartDate(job)
    ? formatClockTime(timeMs, job.siteTimeZone)
    : formatTimestamp(timeMs, DAY_AND_TIME_PATTERN, job.siteTimeZone)
}

/** For example "8 Jan 2027, 09:03 London time". */
export function formatZonedDateTime(job: Job, timeMs: number): string {
  return appendTimeZone(job, formatDateTime(timeMs, job.siteTimeZone))
}

/** Site time. It includes the day and the zone if the device's clock shows another time. */
export function formatListTime(job: Job, timeMs: number): string {
  return formatDateTime(timeMs, job.siteTimeZone) === formatDateTime(timeMs)
    ? formatClockTime(timeMs)
    : appendTimeZone(job, formatTimestamp(timeMs, DAY_AND_TIME_PATTERN, job.siteTimeZone))
}
