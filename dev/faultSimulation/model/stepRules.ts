import type { WorkEvent } from '@domain/jobs/events'

import {
  createChange,
  getClosedRejection,
  getStep,
  isUnseen,
  type ModelJob,
  type ModelStep,
  type Outcome,
  UNTOUCHED_STEP_FIELDS
} from './modelJob'

type StepEvent = Extract<WorkEvent, { stepId: string }>

/** The changes of an applied event, or any other outcome. */
type StepDecision = Partial<ModelStep> | Outcome

function isRepeatedFinish(step: ModelStep, { type, actorId }: StepEvent): boolean {
  if (step.doneBy !== actorId) return false
  return type === (step.status === 'done' ? 'stepCompleted' : 'stepSkipped')
}

function getOrderRejection(job: ModelJob, step: ModelStep, event: StepEvent): Outcome | null {
  if (step.status !== 'pending') return 'step_not_pending'
  const isBlocked = job.steps
    .slice(0, job.steps.indexOf(step))
    .filter((earlierStep) => earlierStep.isDanger && earlierStep.status === 'pending')
    .some(({ reopening }) => !isUnseen(reopening, event))
  return isBlocked ? 'danger_step_pending' : null
}

function getRequirementRejection(step: ModelStep): Outcome | null {
  if (step.requiresNote && step.noteCount === 0) return 'evidence_required'
  if (step.maxReading === null) return null
  if (step.readingValue === null) return 'reading_required'
  return step.isDanger && step.readingValue > step.maxReading ? 'reading_out_of_limits' : null
}

function decideReading(step: ModelStep, readingValue: number): StepDecision {
  if (step.maxReading === null) return 'reading_not_expected'
  if (step.readingValue === readingValue) return 'redundant'
  return step.status === 'pending' ? { readingValue } : 'step_not_pending'
}

function decideHolderEvent(job: ModelJob, step: ModelStep, event: StepEvent): StepDecision {
  const doneBy = event.actorId
  switch (event.type) {
    case 'stepStarted':
      return step.isStarted ? 'redundant' : { isStarted: true }
    case 'evidenceAdded':
      return { noteCount: step.noteCount + 1 }
    case 'readingRecorded':
      return decideReading(step, event.value)
    case 'stepCompleted':
      return (
        getOrderRejection(job, step, event) ??
        getRequirementRejection(step) ?? { status: 'done', doneBy }
      )
    case 'stepSkipped':
      return getOrderRejection(job, step, event) ?? { status: 'skipped', doneBy }
    case 'stepReopened':
      if (step.status === 'pending') return 'redundant'
      return { ...UNTOUCHED_STEP_FIELDS, reopening: createChange(job, event) }
  }
}

/** Any work starts its step and an accepted job. A paused job takes the work and stays paused. */
export function applyStepEvent(job: ModelJob, event: StepEvent): Outcome {
  const step = getStep(job, event.stepId)
  if (isRepeatedFinish(step, event)) return 'redundant'
  const decision =
    getClosedRejection(job) ??
    (step.holderId === event.actorId ? decideHolderEvent(job, step, event) : 'not_holder')
  if (typeof decision === 'string') return decision

  Object.assign(step, { isStarted: true }, decision)
  job.stepChanges.push(createChange(job, event))
  if (job.status === 'accepted') job.status = 'in_progress'
  return 'applied'
}
