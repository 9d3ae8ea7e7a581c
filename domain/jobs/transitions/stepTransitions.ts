import { PENDING_STEP_FIELDS } from '@domain/jobs/createJobState'
import type { JobEventOf, WorkEventMetadata } from '@domain/jobs/events'
import {
  getCompleteRejection,
  getEvidenceLimitRejection,
  getHolderRejection,
  getInactiveJobRejection,
  getNoteRejection,
  getReasonRejection,
  getSkipRejection
} from '@domain/jobs/permissions'
import { findBlockingDangerStep, findStep, isStepPending } from '@domain/jobs/selectors'
import type { JobState, StepState } from '@domain/jobs/types'
import { isVideoTooLong } from '@domain/media/limits'

import {
  changeStatus,
  createStateChange,
  isUnseenChange,
  type TransitionResult
} from './stateChanges'

type StepEvent = JobEventOf<
  | 'stepStarted'
  | 'evidenceAdded'
  | 'readingRecorded'
  | 'stepCompleted'
  | 'stepSkipped'
  | 'stepReopened'
>

function replaceStep(state: JobState, newStep: StepState, event: WorkEventMetadata): JobState {
  const { actorId, revision } = createStateChange(state, event)
  return {
    ...state,
    steps: state.steps.map((step) => (step.stepId === newStep.stepId ? newStep : step)),
    stepChangeRevisions: { ...state.stepChangeRevisions, [actorId]: revision }
  }
}

/** Any work on a step starts that step and an accepted job. A paused job stays paused. */
function recordWork(state: JobState, step: StepState, event: WorkEventMetadata): JobState {
  const startedAt = step.startedAt ?? event.occurredAt
  const nextState = replaceStep(state, { ...step, startedAt }, event)
  return state.status === 'accepted' ? changeStatus(nextState, 'in_progress', event) : nextState
}

function finishStep(state: JobState, step: StepState, event: WorkEventMetadata): JobState {
  const finishedStep = {
    ...step,
    doneBy: event.actorId,
    doneAt: Math.max(event.occurredAt, step.startedAt ?? 0),
    isOutOfOrder: findBlockingDangerStep(state, step) !== null
  }
  return recordWork(state, finishedStep, event)
}

/** A reopening that the event's device had not received must not block the event. */
function omitUnseenReopenedSteps(state: JobState, event: WorkEventMetadata): JobState {
  const steps = state.steps.filter(
    ({ lastReopening }) => lastReopening === null || !isUnseenChange(lastReopening, event)
  )
  return { ...state, steps }
}

function startStep(
  state: JobState,
  step: StepState,
  event: JobEventOf<'stepStarted'>
): TransitionResult {
  const rejection = getHolderRejection(state, step, event.actorId)
  if (rejection) return rejection
  return step.startedAt === null ? recordWork(state, step, event) : state
}

function addEvidence(
  state: JobState,
  step: StepState,
  event: JobEventOf<'evidenceAdded'>
): TransitionResult {
  const { evidence } = event
  const rejection =
    getHolderRejection(state, step, event.actorId) ??
    getEvidenceLimitRejection(step, evidence.kind) ??
    (evidence.kind === 'note' ? getNoteRejection(evidence.text) : null)
  if (rejection) return rejection
  if (evidence.kind === 'video' && isVideoTooLong(evidence.durationMs)) return 'video_too_long'
  const count = step.evidenceCounts[evidence.kind] + 1
  const evidenceCounts = { ...step.evidenceCounts, [evidence.kind]: count }
  return recordWork(state, { ...step, evidenceCounts }, event)
}

function recordReading(
  state: JobState,
  step: StepState,
  event: JobEventOf<'readingRecorded'>
): TransitionResult {
  const rejection = getHolderRejection(state, step, event.actorId)
  if (rejection) return rejection
  if (!step.reading) return 'reading_not_expected'
  if (step.readingValue === event.value) return state
  if (!isStepPending(step)) return 'step_not_pending'
  return recordWork(state, { ...step, readingValue: event.value }, event)
}

function completeStep(
  state: JobState,
  step: StepState,
  event: JobEventOf<'stepCompleted'>
): TransitionResult {
  if (step.status === 'done' && step.doneBy === event.actorId) return state
  return (
    getCompleteRejection(omitUnseenReopenedSteps(state, event), step, event.actorId) ??
    finishStep(state, { ...step, status: 'done' }, event)
  )
}

function skipStep(
  state: JobState,
  step: StepState,
  event: JobEventOf<'stepSkipped'>
): TransitionResult {
  if (step.status === 'skipped' && step.doneBy === event.actorId) return state
  return (
    getSkipRejection(omitUnseenReopenedSteps(state, event), step, event.actorId) ??
    getReasonRejection(event.reason) ??
    finishStep(state, { ...step, status: 'skipped', skipReason: event.reason.trim() }, event)
  )
}

/** Keeps the step's evidence; its reading has to be taken again. */
function reopenStep(
  state: JobState,
  step: StepState,
  event: JobEventOf<'stepReopened'>
): TransitionResult {
  const accessRejection = event.isByManager
    ? getInactiveJobRejection(state)
    : getHolderRejection(state, step, event.actorId)
  const rejection = accessRejection ?? getReasonRejection(event.reason)
  if (rejection) return rejection
  if (isStepPending(step)) return state
  const reopenedStep: StepState = {
    ...step,
    ...PENDING_STEP_FIELDS,
    lastReopening: createStateChange(state, event)
  }
  return replaceStep(state, reopenedStep, event)
}

export function applyStepEvent(state: JobState, event: StepEvent): TransitionResult {
  const step = findStep(state, event.stepId)
  if (!step) return 'unknown_step'
  switch (event.type) {
    case 'stepStarted':
      return startStep(state, step, event)
    case 'evidenceAdded':
      return addEvidence(state, step, event)
    case 'readingRecorded':
      return recordReading(state, step, event)
    case 'stepCompleted':
      return completeStep(state, step, event)
    case 'stepSkipped':
      return skipStep(state, step, event)
    case 'stepReopened':
      return reopenStep(state, step, event)
  }
}
