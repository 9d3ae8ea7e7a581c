import { DomainError } from '@domain/common/errors'

import { applyJobEvent } from './applyJobEvent'
import type { ActionEvent, EventOutcome, JobEvent, JobLogEntry } from './events'
import type { JobState } from './types'

/** A job's next state, with the log entries that lead to it. */
export interface JobDecision {
  state: JobState
  entries: JobLogEntry[]
}

export interface AppendResult {
  state: JobState
  entry: JobLogEntry
}

type EntryContent = EventOutcome &
  Pick<JobLogEntry, 'id' | 'actorId' | 'receivedAt' | 'event' | 'malformedJson'>

/** These events hold nothing that a user entered, so rejecting one loses no work. */
const TIMING_EVENT_TYPES: readonly JobEvent['type'][] = ['stepStarted', 'jobPaused', 'jobResumed']

/** True for an entry that is shown as "Not applied" and reported to its actor and the managers. */
export function isNotAppliedWork({
  status,
  event
}: Pick<JobLogEntry, 'status' | 'event'>): boolean {
  return status === 'rejected' && (event === null || !TIMING_EVENT_TYPES.includes(event.type))
}

export function listAppliedEvents(entries: JobLogEntry[]): JobEvent[] {
  return entries.flatMap(({ status, event }) => (status === 'applied' && event ? [event] : []))
}

export function appendLogEntry(state: JobState, content: EntryContent): AppendResult {
  const sequenceNumber = state.log.entryCount + 1
  return {
    state: { ...state, log: { ...state.log, entryCount: sequenceNumber } },
    entry: { ...content, orgId: state.orgId, jobId: state.jobId, sequenceNumber }
  }
}

export function clampOccurredAt(state: JobState, event: JobEvent, receivedAt: number): number {
  const previousOccurredAt = state.log.lastOccurredAt[event.actorId] ?? state.createdAt
  return Math.max(previousOccurredAt, Math.min(event.occurredAt, receivedAt))
}

function decideEvent(state: JobState, event: JobEvent): EventOutcome & { state: JobState } {
  const result = applyJobEvent(state, event)
  if ('rejectionReason' in result) return { ...result, state, status: 'rejected' }
  const status = result.state === state ? 'redundant' : 'applied'
  return { state: result.state, status, rejectionReason: null }
}

/** Clamps the time of `receivedEvent`, decides it and logs it, whatever the outcome. */
export function logEvent(
  state: JobState,
  receivedEvent: JobEvent,
  receivedAt: number
): AppendResult {
  const { id, actorId } = receivedEvent
  const event = { ...receivedEvent, occurredAt: clampOccurredAt(state, receivedEvent, receivedAt) }
  const { state: nextState, ...outcome } = decideEvent(state, event)
  const lastOccurredAt = { ...state.log.lastOccurredAt, [actorId]: event.occurredAt }
  return appendLogEntry(
    { ...nextState, log: { ...state.log, lastOccurredAt } },
    { ...outcome, id, actorId, receivedAt, event, malformedJson: null }
  )
}

/**
 * Decides an online action. Its caller gets the outcome at once, so a rejection is thrown as
 * `jobs.<reason>` and only an applied action is logged.
 */
export function decideAction(state: JobState, event: ActionEvent): JobDecision {
  const { state: nextState, entry } = logEvent(state, event, event.occurredAt)
  if (entry.status === 'rejected') {
    throw new DomainError(
      `jobs.${entry.rejectionReason}`,
      `${event.type} on job ${state.jobId} was rejected: ${entry.rejectionReason}`
    )
  }
  return entry.status === 'applied'
    ? { state: nextState, entries: [entry] }
    : { state, entries: [] }
}
