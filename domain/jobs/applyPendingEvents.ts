import { applyJobEvent } from './applyJobEvent'
import type { WorkEvent } from './events'
import type { JobState } from './types'

/**
 * Omits the events that `serverState` already reflects. A listener can deliver a state before the
 * response that acknowledges its events, or that response can be lost.
 */
export function omitLoggedEvents(serverState: JobState, pendingEvents: WorkEvent[]): WorkEvent[] {
  const lastLoggedIndex = pendingEvents.findIndex(
    (event) => serverState.log.lastWorkEventIds[event.actorId] === event.id
  )
  return pendingEvents.slice(lastLoggedIndex + 1)
}

/**
 * Returns the state that a screen shows: `serverState` with one user's queued events applied in
 * order. It keeps the server's `revision`, which is the `seenRevision` of the user's next event.
 */
export function applyPendingEvents(serverState: JobState, pendingEvents: WorkEvent[]): JobState {
  let state = serverState
  for (const event of omitLoggedEvents(serverState, pendingEvents)) {
    const result = applyJobEvent(state, event)
    if ('state' in result) state = result.state
  }
  return state === serverState ? state : { ...state, revision: serverState.revision }
}
