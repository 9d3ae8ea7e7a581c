import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { i18n } from '@/lib/i18n/i18n'
import { formatClockTime, formatDuration } from '@/lib/time/formatTime'
import { getParticipantName } from '@domain/jobs/jobDocument'
import type { Job, StepState } from '@domain/jobs/types'

/** For example "Ana Ruiz · 09:03 · 4 min", in the site's time. */
export function describeStepResult(job: Job, step: StepState): string {
  const t = i18n.getFixedT(null, 'jobRun')
  const { status, startedAt, doneAt } = step
  const name = getParticipantName(job, step.doneBy ?? step.holderId)
  if (doneAt === null)
    return name ? t('summary.stepPending', { name }) : t('summary.stepUnassigned')

  const time = formatClockTime(doneAt, job.siteTimeZone)
  if (status === 'skipped') return t('summary.stepSkipped', { name, time })
  const duration = formatDuration(millisecondsToSeconds(doneAt - (startedAt ?? doneAt)))
  return t('summary.stepDone', { name, time, duration })
}
