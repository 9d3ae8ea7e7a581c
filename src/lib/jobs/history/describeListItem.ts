import { i18n } from '@/lib/i18n/i18n'
import { formatDuration } from '@/lib/time/formatTime'
import { getSiteDate } from '@/lib/time/siteDate'
import { groupItems } from '@domain/common/groupItems'
import type { Job } from '@domain/jobs/types'

import { getHistoryTimeMs } from './historyFilters'
import { formatListTime } from './recordTime'

const t = i18n.getFixedT(null, 'jobHistory', 'list')

export function describeJobTime(job: Job): string {
  const time = formatListTime(job, getHistoryTimeMs(job))
  if (job.workingDurationSec === null) return t('created', { time })
  if (job.status === 'cancelled') return time
  return t('closed', { time, duration: formatDuration(job.workingDurationSec) })
}

/** Maps the id of each day's first job to that day in `timeZone`, as `YYYY-MM-DD`. */
export function findDayStarts(jobs: Job[], timeZone: string): Map<string, string> {
  const getDate = (job: Job): string => getSiteDate(getHistoryTimeMs(job), timeZone)
  return new Map(groupItems(jobs, getDate).map(([firstJob]) => [firstJob.id, getDate(firstJob)]))
}
