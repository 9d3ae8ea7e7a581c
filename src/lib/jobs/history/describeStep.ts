import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { i18n } from '@/lib/i18n/i18n'
import { formatReading, formatReadingLimits } from '@/lib/jobs/run/formatReading'
import { formatDuration } from '@/lib/time/formatTime'
import type { ReportBadge, ReportCallout } from '@domain/jobs/export/types'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { isReadingOutOfLimits } from '@domain/jobs/selectors'
import type { Evidence, Job, StepState } from '@domain/jobs/types'

import { formatStepTime } from './recordTime'

const t = i18n.getFixedT(null, ['jobHistory', 'jobs', 'jobRun'])

/** Who worked on `step` and when, for example "Ana Ruiz · 09:03–09:07 · 4 min". */
export function describeStepWork(job: Job, step: StepState): string {
  const { startedAt, doneAt } = step
  const name = getParticipantName(job, step.doneBy ?? step.holderId)
  if (name === null) return t('step.unassigned')
  if (startedAt === null) return t('step.held', { name })

  const start = formatStepTime(job, startedAt)
  if (doneAt === null) return t('step.started', { name, start })

  const end = formatStepTime(job, doneAt)
  if (step.status === 'skipped') return t('step.skipped', { name, end })
  const duration = formatDuration(millisecondsToSeconds(doneAt - startedAt))
  return t('step.done', { name, time: start === end ? end : `${start}–${end}`, duration })
}

export function listStepBadges({ warning, lastReopening, isOutOfOrder }: StepState): ReportBadge[] {
  const badges: ReportBadge[] = []
  if (warning !== 'none') badges.push({ label: t(`jobs:warning.${warning}`), tone: warning })
  if (lastReopening) badges.push({ label: t('step.reopened'), tone: 'info' })
  if (isOutOfOrder) badges.push({ label: t('step.outOfOrder'), tone: 'caution' })
  return badges
}

/** The recorded value, and its comparison with the limits. Null if there is no value. */
export function describeReading({ reading, readingValue }: StepState): ReportCallout | null {
  if (reading === null || readingValue === null) return null
  const title = formatReading(readingValue, reading.unit)
  const limits = formatReadingLimits(reading)
  if (limits === null) return { title, message: '', tone: 'info' }
  return isReadingOutOfLimits(reading, readingValue)
    ? { title, message: t('jobRun:reading.outOfLimits', { limits }), tone: 'caution' }
    : { title, message: t('jobRun:reading.withinLimits', { limits }), tone: 'success' }
}

/** For example "Photo · Ana Ruiz · 09:05". */
export function describeEvidence(job: Job, evidence: Evidence): string {
  return t(`evidence.${evidence.kind}`, {
    name: getParticipantName(job, evidence.byUserId),
    time: formatStepTime(job, evidence.takenAt),
    duration: formatDuration(millisecondsToSeconds(evidence.durationMs ?? 0))
  })
}
