import { i18n } from '@/lib/i18n/i18n'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { formatDate, formatDateTime } from '@/lib/time/formatTime'
import { getTimeZoneCity } from '@/lib/time/siteDate'
import type { ReportCallout, ReportFact } from '@domain/jobs/export/types'
import { getParticipantName } from '@domain/jobs/jobDocument'
import type { Job } from '@domain/jobs/types'

import { formatZonedDateTime } from './recordTime'

const t = i18n.getFixedT(null, ['jobHistory', 'jobs'])

export function formatAssigneeNames(job: Job): string {
  return job.assigneeIds.flatMap((userId) => getParticipantName(job, userId) ?? []).join(', ')
}

/** The sign-off or the cancellation, or else how far the job is. */
export function describeOutcome({ job, isSignOffPending }: JobWork): ReportCallout {
  if (job.closedAt === null) {
    const message = t('jobs:progress', {
      count: job.stepCount,
      finishedCount: job.finishedStepCount
    })
    return { tone: 'info', title: t('outcome.unfinished'), message }
  }
  const time = formatZonedDateTime(job, job.closedAt)
  if (job.status === 'cancelled') {
    const title = t('outcome.cancelled', { name: getParticipantName(job, job.cancelledBy) })
    return { tone: 'danger', title, message: `${time}\n${job.cancelReason}` }
  }
  if (isSignOffPending)
    return { tone: 'caution', title: t('outcome.signOffPending'), message: time }
  const title = t('outcome.done', { name: getParticipantName(job, job.signedOffBy) })
  return { tone: 'success', title, message: time }
}

/** Omits each fact that has no value. `extraFacts` precede the note, which can be long. */
export function listJobFacts(
  { job, version }: JobWork,
  extraFacts: ReportFact[] = []
): ReportFact[] {
  function formatTime(timeMs: number | null): string {
    return timeMs === null ? '' : formatDateTime(timeMs, job.siteTimeZone)
  }

  const date = formatDate(version.publishedAt, job.siteTimeZone)
  const creatorName = getParticipantName(job, job.createdBy)
  return [
    {
      label: t('facts.version'),
      value: t('facts.versionValue', { version: version.version, date })
    },
    { label: t('facts.people'), value: formatAssigneeNames(job) },
    { label: t('facts.priority'), value: t(`jobs:priority.${job.priority}`) },
    { label: t('facts.created'), value: `${formatTime(job.createdAt)} · ${creatorName}` },
    { label: t('facts.started'), value: formatTime(job.startedAt) },
    { label: t('facts.due'), value: formatTime(job.dueAt) || t('jobs:due.none') },
    ...extraFacts,
    { label: t('facts.timeZone'), value: getTimeZoneCity(job.siteTimeZone) },
    { label: t('facts.note'), value: job.note }
  ].filter(({ value }) => value !== '')
}
