import type { RejectionReason } from './errorCodes'
import type { JobEventOf } from './events'
import type { Evidence, JobKey, StepRun, StepState } from './types'

export function createStepRun({ orgId, jobId }: JobKey, step: StepState): StepRun {
  const { lastReopening, ...fields } = step
  return { ...fields, id: step.stepId, orgId, jobId }
}

/** The id includes `jobId`, because an event id is unique only within its job. */
export function createEvidence(
  { orgId, jobId }: JobKey,
  event: JobEventOf<'evidenceAdded'>,
  rejectionReason: RejectionReason | null = null
): Evidence {
  const { evidence } = event
  return {
    id: `${jobId}:${event.id}`,
    orgId,
    jobId,
    eventId: event.id,
    stepRunId: event.stepId,
    kind: evidence.kind,
    fileKey: evidence.kind === 'note' ? null : evidence.fileKey,
    text: evidence.kind === 'note' ? evidence.text : null,
    durationMs: evidence.kind === 'video' ? evidence.durationMs : null,
    takenAt: event.occurredAt,
    byUserId: event.actorId,
    rejectionReason
  }
}
