import type { HandoffOffer } from '@domain/handoffs/types'
import { getCompleteRejection } from '@domain/jobs/permissions'
import { findBlockingDangerStep, isStepPending } from '@domain/jobs/selectors'
import type { EvidenceKind, JobState, StepState } from '@domain/jobs/types'

/** Why "Complete step" is disabled. */
export type StepBlocker =
  | { type: 'job_paused' | 'step_not_pending' | 'not_holder' }
  | { type: 'danger_step_pending'; dangerStep: StepState }
  | { type: 'offer_unconfirmed'; offer: HandoffOffer }
  | { type: 'evidence_required'; kind: EvidenceKind }
  | { type: 'reading_required' | 'reading_out_of_limits' }

const REQUIREMENT_TYPES: StepBlocker['type'][] = [
  'evidence_required',
  'reading_required',
  'reading_out_of_limits'
]

interface BlockerContext {
  /** Of an active job. */
  state: JobState
  userId: string
  /** An offer of the step that a teammate may have accepted without this device knowing. */
  unconfirmedOffer: HandoffOffer | null
}

/** The server accepts offline work on a paused job, so only the screen blocks it. */
export function findStepBlocker(
  step: StepState,
  { state, userId, unconfirmedOffer }: BlockerContext
): StepBlocker | null {
  if (state.status === 'paused') return { type: 'job_paused' }
  if (!isStepPending(step)) return { type: 'step_not_pending' }

  const type = getCompleteRejection(state, step, userId)
  if (type === 'not_holder') return { type }
  const dangerStep = findBlockingDangerStep(state, step)
  if (dangerStep) return { type: 'danger_step_pending', dangerStep }
  if (unconfirmedOffer) return { type: 'offer_unconfirmed', offer: unconfirmedOffer }
  if (type === 'evidence_required' && step.evidenceRequired !== 'none') {
    return { type, kind: step.evidenceRequired }
  }
  return type === 'reading_required' || type === 'reading_out_of_limits' ? { type } : null
}

/** True if at most the step's own evidence or reading is missing. */
export function canWorkDespite(blocker: StepBlocker | null): boolean {
  return blocker === null || REQUIREMENT_TYPES.includes(blocker.type)
}
