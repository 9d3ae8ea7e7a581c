import { NOTE_MAX_LENGTH } from '@domain/common/schemas'

import type { RejectionReason } from './errorCodes'
import {
  countEvidence,
  findBlockingDangerStep,
  isDangerStep,
  isReadingOutOfLimits,
  isRequiredEvidenceMissing,
  isStepPending
} from './selectors'
import { type EvidenceKind, type JobState, MAX_EVIDENCE_PER_STEP, type StepState } from './types'

/** Why an action is not allowed now, or null if it is. Screens and transitions share these rules. */
export type Rejection = RejectionReason | null

export function getClosedJobRejection({ status }: Pick<JobState, 'status'>): Rejection {
  if (status === 'done') return 'job_done'
  return status === 'cancelled' ? 'job_cancelled' : null
}

export function getInactiveJobRejection(state: JobState): Rejection {
  return state.status === 'open' ? 'job_not_accepted' : getClosedJobRejection(state)
}

export function getAssigneeRejection(state: JobState, userId: string): Rejection {
  const isAssignee = state.assigneeIds.includes(userId)
  return getInactiveJobRejection(state) ?? (isAssignee ? null : 'not_assignee')
}

export function getHolderRejection(state: JobState, step: StepState, userId: string): Rejection {
  return getInactiveJobRejection(state) ?? (step.holderId === userId ? null : 'not_holder')
}

export function getTextLengthRejection(text: string): Rejection {
  return text.trim().length > NOTE_MAX_LENGTH ? 'text_too_long' : null
}

export function getReasonRejection(reason: string): Rejection {
  return reason.trim() === '' ? 'reason_required' : getTextLengthRejection(reason)
}

export function getNoteRejection(text: string): Rejection {
  return text.trim() === '' ? 'note_required' : getTextLengthRejection(text)
}

/** Reserves one slot for the required kind, so that the limit never prevents completion. */
export function getEvidenceLimitRejection(step: StepState, kind: EvidenceKind): Rejection {
  const reservedCount = isRequiredEvidenceMissing(step) && kind !== step.evidenceRequired ? 1 : 0
  const isFull = countEvidence(step) + reservedCount >= MAX_EVIDENCE_PER_STEP
  return isFull ? 'evidence_limit_reached' : null
}

function getFinishRejection(state: JobState, step: StepState, userId: string): Rejection {
  const rejection = getHolderRejection(state, step, userId)
  if (rejection) return rejection
  if (!isStepPending(step)) return 'step_not_pending'
  return findBlockingDangerStep(state, step) ? 'danger_step_pending' : null
}

/** Checks the evidence and the reading that `step` requires. */
function getRequirementRejection(step: StepState): Rejection {
  if (isRequiredEvidenceMissing(step)) return 'evidence_required'
  if (step.reading && step.readingValue === null) return 'reading_required'
  const isOutOfLimits = isReadingOutOfLimits(step.reading, step.readingValue)
  return isOutOfLimits && isDangerStep(step) ? 'reading_out_of_limits' : null
}

export function getCompleteRejection(state: JobState, step: StepState, userId: string): Rejection {
  return getFinishRejection(state, step, userId) ?? getRequirementRejection(step)
}

export function getSkipRejection(state: JobState, step: StepState, userId: string): Rejection {
  return isDangerStep(step) ? 'danger_step_not_skippable' : getFinishRejection(state, step, userId)
}

export function getSignOffRejection(state: JobState, userId: string): Rejection {
  const rejection = getAssigneeRejection(state, userId)
  if (rejection) return rejection
  if (state.steps.some(isStepPending)) return 'steps_pending'
  return state.status === 'paused' ? 'job_paused' : null
}
