import type { JobEvidence, JobWork } from '@/lib/jobs/offline/jobWork'
import type { HandoffOffer } from '@domain/handoffs/types'
import { getCurrentStep, isStepPending } from '@domain/jobs/selectors'
import type { JobState, StepState } from '@domain/jobs/types'
import type { PublishedStep } from '@domain/procedures/types'

/** A step's published instructions, with its state and evidence in one job. */
export interface RunStep extends PublishedStep, StepState {
  evidence: JobEvidence[]
}

export function getRunStep({ version, state, evidence }: JobWork, order: number): RunStep {
  const instructions = version.steps[order - 1]
  const stepState = state.steps[order - 1]
  if (!instructions || !stepState) {
    throw new RangeError(`order (${order}) must be between 1 and ${state.steps.length}`)
  }
  const stepEvidence = evidence.filter(({ stepRunId }) => stepRunId === stepState.stepId)
  return { ...instructions, ...stepState, evidence: stepEvidence }
}

/** The user's current step, else the first step that a teammate has left, else the last step. */
export function getDefaultOrder(state: JobState, userId: string): number {
  const step = getCurrentStep(state, userId) ?? state.steps.find(isStepPending)
  return step?.order ?? state.steps.length
}

/**
 * Returns the step to show once step `finishedOrder` is finished, or null if none is left. It
 * prefers the user's later steps, then their earlier ones, then a teammate's.
 */
export function findFollowingStep(
  state: JobState,
  userId: string,
  finishedOrder: number
): StepState | null {
  const steps = state.steps.filter((step) => isStepPending(step) && step.order !== finishedOrder)
  const heldSteps = steps.filter(({ holderId }) => holderId === userId)
  return heldSteps.find(({ order }) => order > finishedOrder) ?? heldSteps[0] ?? steps[0] ?? null
}

/**
 * The newest offer of step `order`. It may be past `expiresAt`, because it may have been accepted
 * in time while this device was offline.
 */
export function findUnansweredOffer({ offers }: JobState, order: number): HandoffOffer | null {
  return offers.findLast(({ fromOrder, toOrder }) => fromOrder <= order && order <= toOrder) ?? null
}

/** True if "Before you start" has any content. */
export function hasBriefing({ job, version }: JobWork): boolean {
  return job.note !== '' || Object.values(version.prerequisites).some((items) => items.length > 0)
}
