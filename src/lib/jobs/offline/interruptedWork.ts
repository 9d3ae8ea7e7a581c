import { DomainError } from '@domain/common/errors'
import type { RejectionReason } from '@domain/jobs/errorCodes'
import type { WorkEventPayload } from '@domain/jobs/events'

/** Rejections that another user's action can cause while this user enters something. */
const INTERRUPTION_REASONS: RejectionReason[] = [
  'job_cancelled',
  'job_done',
  'not_assignee',
  'not_holder'
]

const INPUT_EVENT_TYPES: WorkEventPayload['type'][] = [
  'evidenceAdded',
  'problemReported',
  'readingRecorded',
  'stepReopened',
  'stepSkipped'
]

/** Such an event is queued despite its rejection, so that the log keeps it as "Not applied". */
export function isInterruptedWork({ type }: WorkEventPayload, reason: RejectionReason): boolean {
  return INPUT_EVENT_TYPES.includes(type) && INTERRUPTION_REASONS.includes(reason)
}

/** Rethrows `error` unless it rejects interrupted work, which is already queued. */
export function ignoreInterruption(error: unknown): void {
  const code = error instanceof DomainError ? error.code : null
  if (!INTERRUPTION_REASONS.some((reason) => code === `jobs.${reason}`)) throw error
}
