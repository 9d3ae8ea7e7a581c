import type { RejectionReason } from '@domain/jobs/errorCodes'
import type { EventMetadata, WorkEventMetadata } from '@domain/jobs/events'
import { calculateWorkingMs, isStepPending } from '@domain/jobs/selectors'
import type { JobState, JobStatus, StateChange, StepState } from '@domain/jobs/types'

/**
 * The next state, the same `state` object for a redundant event, or why the event is rejected.
 * `applyJobEvent` increments the revision.
 */
export type TransitionResult = JobState | RejectionReason

/** Describes the revision that applying `event` to `state` produces. */
export function createStateChange(state: JobState, event: EventMetadata): StateChange {
  return { actorId: event.actorId, revision: state.revision + 1 }
}

/** True if another user made `change` after the last state that the event's device had received. */
export function isUnseenChange(change: StateChange, event: WorkEventMetadata): boolean {
  return change.actorId !== event.actorId && change.revision > event.seenRevision
}

/** Status changes never go back in time, although events of different users can arrive late. */
export function changeStatus(state: JobState, status: JobStatus, event: EventMetadata): JobState {
  const occurredAt = Math.max(event.occurredAt, state.lastStatusChange.occurredAt)
  return {
    ...state,
    status,
    lastStatusChange: { ...createStateChange(state, event), occurredAt },
    pauseRevisions: {},
    workedMs: calculateWorkingMs(state, occurredAt),
    startedAt: state.startedAt ?? (status === 'in_progress' ? occurredAt : null)
  }
}

export function changeHolder(state: JobState, movedSteps: StepState[], holderId: string): JobState {
  const steps = state.steps.map((step) => {
    if (!movedSteps.includes(step)) return step
    return { ...step, holderId, startedAt: isStepPending(step) ? null : step.startedAt }
  })
  return { ...state, steps, assigneeIds: [...new Set([...state.assigneeIds, holderId])] }
}
