import { millisecondsInMinute } from 'date-fns/constants'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameYear } from 'date-fns/isSameYear'
import { parseISO } from 'date-fns/parseISO'

import { i18n } from '@/lib/i18n/i18n'
import { formatDuration, formatTimestamp } from '@/lib/time/formatTime'
import { getSiteDate, getTimeZoneCity, splitSiteTime } from '@/lib/time/siteDate'
import { isJobClosed } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

const DAYS_PER_WEEK = 7

export type JobDue = Pick<Job, 'status' | 'dueAt' | 'dueSiteTime' | 'siteTimeZone'>

export function isJobOverdue(job: Pick<Job, 'status' | 'dueAt'>, nowMs: number): boolean {
  return job.dueAt !== null && job.dueAt <= nowMs && !isJobClosed(job)
}

function formatOverdue(overdueMs: number): string {
  if (overdueMs < millisecondsInMinute) return i18n.t('jobs:due.now')
  return i18n.t('jobs:due.overdue', { duration: formatDuration(overdueMs / 1000) })
}

/** In the site's time. The zone is named if the device's clock shows another time at `dueAt`. */
export function formatDue(job: JobDue, nowMs: number): string {
  const { dueAt, dueSiteTime, siteTimeZone } = job
  if (dueAt === null || dueSiteTime === null) return i18n.t('jobs:due.none')
  if (isJobOverdue(job, nowMs)) return formatOverdue(nowMs - dueAt)

  const { date, clockTime } = splitSiteTime(dueSiteTime)
  const isDeviceTime = formatTimestamp(dueAt, "yyyy-MM-dd'T'HH:mm") === dueSiteTime
  const time = isDeviceTime
    ? clockTime
    : i18n.t('jobs:due.timeInZone', { time: clockTime, city: getTimeZoneCity(siteTimeZone) })

  const dueDay = parseISO(date)
  const today = parseISO(getSiteDate(nowMs, siteTimeZone))
  const dayCount = differenceInCalendarDays(dueDay, today)
  if (dayCount === 0) return i18n.t('jobs:due.today', { time })
  if (dayCount === 1) return i18n.t('jobs:due.tomorrow', { time })

  const datePattern = isSameYear(dueDay, today) ? 'd MMM' : 'd MMM yyyy'
  const pattern = dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'EEEE' : datePattern
  return i18n.t('jobs:due.onDay', { day: formatTimestamp(dueDay.getTime(), pattern), time })
}
