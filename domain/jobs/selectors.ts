import type { StepRange } from '@domain/handoffs/types'
import type { ReadingRequirement } from '@domain/procedures/types'

import { CLOSED_JOB_STATUSES, type JobProgress, type JobState, type StepState } from './types'

/** Consecutive steps with one holder. */
export interface HolderRange extends StepRange {
  holderId: string
  /** Null once every step of the range is finished. */
  nextStep: StepState | null
  /** Another holder's pending danger step, which `nextStep` has to wait for. */
  awaitedStep: StepState | null
}

export function isJobClosed({ status }: Pick<JobState, 'status'>): boolean {
  return CLOSED_JOB_STATUSES.includes(status)
}

export function isStepPending(step: StepState): boolean {
  return step.status === 'pending'
}

export function isDangerStep(step: StepState): boolean {
  return step.warning === 'danger'
}

export function findStep(state: JobState, stepId: string): StepState | null {
  return state.steps.find((step) => step.stepId === stepId) ?? null
}

export function listStepsInRange(state: JobState, range: StepRange): StepState[] {
  return state.steps.filter(({ order }) => order >= range.fromOrder && order <= range.toOrder)
}

export function listPendingDangerSteps(state: JobState, beforeOrder: number): StepState[] {
  return state.steps.filter(
    (step) => step.order < beforeOrder && isDangerStep(step) && isStepPending(step)
  )
}

export function listDoneDangerSteps(state: JobState): StepState[] {
  return state.steps.filter((step) => isDangerStep(step) && step.status === 'done')
}

/** Returns the first pending danger step before `step`, whoever holds it. */
export function findBlockingDangerStep(state: JobState, step: StepState): StepState | null {
  return listPendingDangerSteps(state, step.order)[0] ?? null
}

/** Returns the first pending step that `userId` holds. */
export function getCurrentStep(state: JobState, userId: string): StepState | null {
  return state.steps.find((step) => step.holderId === userId && isStepPending(step)) ?? null
}

/** Returns the current step of `userId` if it has no `stepStarted` yet and work on it can begin. */
export function getStepToStart(state: JobState, userId: string): StepState | null {
  if (state.status !== 'accepted' && state.status !== 'in_progress') return null
  const step = getCurrentStep(state, userId)
  return step && step.startedAt === null && !findBlockingDangerStep(state, step) ? step : null
}

export function countEvidence({ evidenceCounts }: Pick<StepState, 'evidenceCounts'>): number {
  return evidenceCounts.photo + evidenceCounts.video + evidenceCounts.note
}

export function isRequiredEvidenceMissing(step: StepState): boolean {
  return step.evidenceRequired !== 'none' && step.evidenceCounts[step.evidenceRequired] === 0
}

/** Both limits are inclusive. */
export function isReadingOutOfLimits(
  reading: ReadingRequirement | null,
  value: number | null
): boolean {
  if (reading === null || value === null) return false
  return value < (reading.min ?? -Infinity) || value > (reading.max ?? Infinity)
}

export function listHolderRanges(state: JobState): HolderRange[] {
  const ranges: (StepRange & { holderId: string })[] = []
  for (const { holderId, order } of state.steps) {
    if (holderId === null) continue
    const lastRange = ranges.at(-1)
    if (lastRange?.holderId === holderId) lastRange.toOrder = order
    else ranges.push({ holderId, fromOrder: order, toOrder: order })
  }
  return ranges.map((range) => {
    const nextStep = listStepsInRange(state, range).find(isStepPending) ?? null
    const blockingSteps = nextStep ? listPendingDangerSteps(state, nextStep.order) : []
    const awaitedStep = blockingSteps.find((step) => step.holderId !== range.holderId) ?? null
    return { ...range, nextStep, awaitedStep }
  })
}

export function calculateProgress(state: JobState): JobProgress {
  const { steps } = state
  return {
    stepCount: steps.length,
    dangerStepCount: steps.filter(isDangerStep).length,
    finishedStepCount: steps.filter((step) => !isStepPending(step)).length,
    skippedStepCount: steps.filter((step) => step.status === 'skipped').length,
    doneDangerStepCount: listDoneDangerSteps(state).length,
    evidenceCount: steps.reduce((total, step) => total + countEvidence(step), 0)
  }
}

/** Returns the time that the job has spent in progress, which excludes pauses. */
export function calculateWorkingMs(state: JobState, nowMs: number): number {
  if (state.status !== 'in_progress') return state.workedMs
  return state.workedMs + Math.max(0, nowMs - state.lastStatusChange.occurredAt)
}
