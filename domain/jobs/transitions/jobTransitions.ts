import type { EventMetadata, JobEventOf, WorkEventMetadata } from '@domain/jobs/events'
import {
  getAssigneeRejection,
  getClosedJobRejection,
  getInactiveJobRejection,
  getNoteRejection,
  getReasonRejection,
  getSignOffRejection,
  getTextLengthRejection
} from '@domain/jobs/permissions'
import { findStep, isStepPending } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import {
  changeHolder,
  changeStatus,
  createStateChange,
  isUnseenChange,
  type TransitionResult
} from './stateChanges'

function hasUnseenChange(
  revisionsByUserId: Record<string, number>,
  event: WorkEventMetadata
): boolean {
  return Object.entries(revisionsByUserId).some(([actorId, revision]) =>
    isUnseenChange({ actorId, revision }, event)
  )
}

function hasUnseenPause(state: JobState, event: WorkEventMetadata): boolean {
  return state.status === 'paused' && hasUnseenChange(state.pauseRevisions, event)
}

function addPause(state: JobState, event: EventMetadata): JobState {
  const { actorId, revision } = createStateChange(state, event)
  const pausedState = state.status === 'paused' ? state : changeStatus(state, 'paused', event)
  return { ...pausedState, pauseRevisions: { ...state.pauseRevisions, [actorId]: revision } }
}

export function assignJob(
  state: JobState,
  assigneeId: string,
  event: EventMetadata
): TransitionResult {
  if (state.status === 'cancelled') return 'job_cancelled'
  if (state.status !== 'open') return state.assigneeIds[0] === assigneeId ? state : 'already_taken'
  return changeStatus(changeHolder(state, state.steps, assigneeId), 'accepted', event)
}

/** The edited details are on the job document, so an edit changes only the state's revision. */
export function editJob(state: JobState): TransitionResult {
  return getClosedJobRejection(state) ?? { ...state }
}

/** A previous holder who is left with no step, held or finished, stops being an assignee. */
export function reassignSteps(
  state: JobState,
  event: JobEventOf<'stepsReassigned'>
): TransitionResult {
  const rejection = getInactiveJobRejection(state)
  if (rejection) return rejection
  if (event.stepIds.some((stepId) => !findStep(state, stepId))) return 'unknown_step'
  const pendingSteps = state.steps.filter(
    (step) => event.stepIds.includes(step.stepId) && isStepPending(step)
  )
  if (pendingSteps.length === 0) return 'no_pending_step'
  const movedSteps = pendingSteps.filter((step) => step.holderId !== event.assigneeId)
  if (movedSteps.length === 0) return state

  const nextState = changeHolder(state, movedSteps, event.assigneeId)
  const assigneeIds = nextState.assigneeIds.filter(
    (userId) =>
      !movedSteps.some((step) => step.holderId === userId) ||
      nextState.steps.some((step) => step.holderId === userId || step.doneBy === userId)
  )
  return { ...nextState, assigneeIds }
}

export function cancelJob(state: JobState, event: JobEventOf<'jobCancelled'>): TransitionResult {
  if (state.status === 'cancelled') return state
  const rejection = getClosedJobRejection(state) ?? getReasonRejection(event.reason)
  if (rejection) return rejection
  return { ...changeStatus(state, 'cancelled', event), cancelReason: event.reason.trim() }
}

export function pauseJob(state: JobState, event: JobEventOf<'jobPaused'>): TransitionResult {
  const rejection = getAssigneeRejection(state, event.actorId)
  if (rejection) return rejection
  if (state.status === 'accepted') return 'job_not_started'
  return state.status === 'paused' ? state : addPause(state, event)
}

/** A resume that was queued offline overrides no pause or problem that its actor had not seen. */
export function resumeJob(state: JobState, event: JobEventOf<'jobResumed'>): TransitionResult {
  const rejection = getAssigneeRejection(state, event.actorId)
  if (rejection) return rejection
  if (state.status === 'accepted') return 'job_not_started'
  if (state.status === 'in_progress' || hasUnseenPause(state, event)) return state
  return changeStatus(state, 'in_progress', event)
}

/** A report is never redundant: without a status change it still gets a revision. */
export function reportProblem(
  state: JobState,
  event: JobEventOf<'problemReported'>
): TransitionResult {
  const rejection =
    getAssigneeRejection(state, event.actorId) ??
    (event.photoKey === null ? getNoteRejection(event.text) : getTextLengthRejection(event.text))
  if (rejection) return rejection
  if (event.stepId !== null && !findStep(state, event.stepId)) return 'unknown_step'
  return state.status === 'accepted' ? { ...state } : addPause(state, event)
}

/** A pause that the signer had not seen does not void the sign-off: the job resumes first. */
export function signOffJob(state: JobState, event: JobEventOf<'jobSignedOff'>): TransitionResult {
  if (state.status === 'done' && state.lastStatusChange.actorId === event.actorId) return state
  const rejection = getAssigneeRejection(state, event.actorId)
  if (rejection) return rejection
  if (hasUnseenChange(state.stepChangeRevisions, event)) return 'steps_changed'
  const resumedState = hasUnseenPause(state, event)
    ? changeStatus(state, 'in_progress', event)
    : state
  return (
    getSignOffRejection(resumedState, event.actorId) ?? changeStatus(resumedState, 'done', event)
  )
}
