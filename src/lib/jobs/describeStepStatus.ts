import { i18n } from '@/lib/i18n/i18n'
import { getParticipantName } from '@domain/jobs/jobDocument'
import type { Job, StepState } from '@domain/jobs/types'

/** Says who holds or finished `step`, as `userId` reads it. Undefined while the job is open. */
export function describeStepStatus(job: Job, step: StepState, userId: string): string | undefined {
  if (step.status === 'pending') {
    if (job.status === 'cancelled') return i18n.t('jobBoard:detail.stepStatus.notDone')
    if (step.holderId === userId) return i18n.t('jobBoard:detail.stepStatus.pendingOwn')
  }
  const name = getParticipantName(job, step.doneBy ?? step.holderId)
  return name === null ? undefined : i18n.t(`jobBoard:detail.stepStatus.${step.status}`, { name })
}
