import type { Step } from '@domain/procedures/types'

import type { Job, JobState, StepState } from './types'

/** The fields of a new step that a reopening restores. */
export const PENDING_STEP_FIELDS = {
  status: 'pending',
  startedAt: null,
  doneAt: null,
  doneBy: null,
  skipReason: null,
  readingValue: null,
  isOutOfOrder: false
} as const

function createStepState(step: Step): StepState {
  return {
    stepId: step.id,
    order: step.order,
    title: step.title,
    warning: step.warning,
    evidenceRequired: step.evidenceRequired,
    reading: step.reading,
    holderId: null,
    ...PENDING_STEP_FIELDS,
    evidenceCounts: { photo: 0, video: 0, note: 0 },
    lastReopening: null
  }
}

export function createJobState(
  job: Pick<Job, 'id' | 'orgId' | 'createdBy' | 'createdAt'>,
  steps: Step[]
): JobState {
  return {
    jobId: job.id,
    orgId: job.orgId,
    createdAt: job.createdAt,
    revision: 0,
    status: 'open',
    lastStatusChange: { actorId: job.createdBy, revision: 0, occurredAt: job.createdAt },
    workedMs: 0,
    startedAt: null,
    cancelReason: null,
    assigneeIds: [],
    steps: steps.map(createStepState),
    offers: [],
    stepChangeRevisions: {},
    pauseRevisions: {},
    log: { entryCount: 0, lastOccurredAt: {}, lastWorkEventIds: {} }
  }
}
