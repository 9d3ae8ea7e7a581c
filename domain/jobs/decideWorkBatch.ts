import { createSeededRandom } from '@domain/common/random'
import { hasAnyRole, JOB_READER_ROLES } from '@domain/team/roles'

import type { SubmitJobEventsResponse } from './callables'
import type { JobLogEntry } from './events'
import {
  appendLogEntry,
  type AppendResult,
  clampOccurredAt,
  type JobDecision,
  logEvent
} from './jobLog'
import { type EventSubmitter, parseEventId, parseWorkEvent } from './parseWorkEvent'
import type { JobState } from './types'

const MALFORMED_JSON_MAX_LENGTH = 10_000

interface WorkBatch {
  state: JobState
  /** The submitted events, not yet validated. */
  inputs: unknown[]
  /** Must include every stored entry whose id is `getLogEntryId` of an input. */
  loggedEntries: JobLogEntry[]
  caller: EventSubmitter
  receivedAt: number
}

interface WorkBatchDecision extends JobDecision {
  response: SubmitJobEventsResponse
}

function serializeInput(input: unknown): string {
  return JSON.stringify(input ?? null).slice(0, MALFORMED_JSON_MAX_LENGTH)
}

/** An input without a valid id gets one from its content, so that its retry is recognised too. */
export function getLogEntryId(input: unknown): string {
  return parseEventId(input) ?? `malformed:${createSeededRandom(serializeInput(input))()}`
}

function logInput(state: JobState, input: unknown, batch: WorkBatch): AppendResult {
  const { caller, receivedAt } = batch
  const event = parseWorkEvent(input, caller)
  if (event && hasAnyRole(caller, JOB_READER_ROLES)) return logEvent(state, event, receivedAt)
  return appendLogEntry(state, {
    id: getLogEntryId(input),
    actorId: caller.id,
    receivedAt,
    status: 'rejected',
    rejectionReason: event ? 'role_removed' : 'invalid_event',
    event: event && { ...event, occurredAt: clampOccurredAt(state, event, receivedAt) },
    malformedJson: event ? null : serializeInput(input)
  })
}

function setLastWorkEventId({ state, entry }: AppendResult): JobState {
  const lastWorkEventIds = { ...state.log.lastWorkEventIds, [entry.actorId]: entry.id }
  return { ...state, log: { ...state.log, lastWorkEventIds } }
}

function getOutcome(entry: JobLogEntry): SubmitJobEventsResponse['outcomes'][number] {
  return entry.status === 'rejected'
    ? { eventId: entry.id, status: entry.status, rejectionReason: entry.rejectionReason }
    : { eventId: entry.id, status: entry.status, rejectionReason: null }
}

/**
 * Decides one `submitJobEvents` request. Every new input is logged in order, whatever its outcome;
 * an input that is already in the log gets its stored outcome.
 */
export function decideWorkBatch(batch: WorkBatch): WorkBatchDecision {
  const entriesById = new Map(batch.loggedEntries.map((entry) => [entry.id, entry]))
  const entries: JobLogEntry[] = []
  const outcomes: SubmitJobEventsResponse['outcomes'] = []
  let { state } = batch

  for (const input of batch.inputs) {
    const loggedEntry = entriesById.get(getLogEntryId(input))
    if (loggedEntry) {
      outcomes.push(getOutcome(loggedEntry))
      continue
    }
    const result = logInput(state, input, batch)
    state = setLastWorkEventId(result)
    entries.push(result.entry)
    entriesById.set(result.entry.id, result.entry)
    outcomes.push(getOutcome(result.entry))
  }

  const response = { outcomes, state, revision: state.revision, serverTimeMs: batch.receivedAt }
  return { state, entries, response }
}
