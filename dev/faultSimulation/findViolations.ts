import { isDeepStrictEqual } from 'node:util'

import { JOB_EVENT_CHANNEL } from '@/lib/jobs/offline/JobEventQueue'
import { omitLoggedEvents } from '@domain/jobs/applyPendingEvents'

import { JOB_ID } from './scenario'
import type { SimulatedDevice } from './SimulatedDevice'
import type { SimulatedServer } from './SimulatedServer'

export const VIOLATION_KINDS = [
  'lostEvent',
  'duplicatedEvent',
  'reorderedEvents',
  'nonHolderCompletion',
  'revertedEvent',
  'reappliedEvent',
  'mismatchedAction',
  'unreportedRejection',
  'divergedClient',
  'divergedServer'
] as const

export interface Violation {
  kind: (typeof VIOLATION_KINDS)[number]
  /** The id of the event, user, step or job. */
  subjectId: string
}

/** These hold no input, so the user is not notified of their rejection. */
const UNREPORTED_EVENT_TYPES = ['stepStarted', 'jobPaused', 'jobResumed']

function createViolations(kind: Violation['kind'], subjectIds: string[]): Violation[] {
  return subjectIds.map((subjectId) => ({ kind, subjectId }))
}

/** At every moment, the screen shows each recorded event once: from the cached state or on top. */
export function findDisplayViolations(
  server: SimulatedServer,
  { app, recordedEventIds }: SimulatedDevice
): Violation[] {
  if (!app) return []
  const { state } = app.cache.getJob(JOB_ID)
  if (!state) return createViolations('revertedEvent', [...recordedEventIds])
  const cachedIds = server.log
    .filter(({ sequenceNumber }) => sequenceNumber <= state.log.entryCount)
    .map(({ id }) => id)
  const queuedEvents = app.outbox.getPayloads(JOB_EVENT_CHANNEL)
  const pendingIds = omitLoggedEvents(state, queuedEvents).map(({ id }) => id)
  const revertedIds = [...recordedEventIds].filter(
    (id) => !cachedIds.includes(id) && !pendingIds.includes(id)
  )
  const reappliedIds = pendingIds.filter((id) => cachedIds.includes(id))
  return [
    ...createViolations('revertedEvent', revertedIds),
    ...createViolations('reappliedEvent', reappliedIds)
  ]
}

function isEventLost({ log, model }: SimulatedServer, eventId: string): boolean {
  const entry = log.find(({ id }) => id === eventId)
  return !entry || (entry.rejectionReason ?? entry.status) !== model.outcomes.get(eventId)
}

function findDeviceViolations(server: SimulatedServer, device: SimulatedDevice): Violation[] {
  const { app, userId } = device
  const recordedIds = [...device.recordedEventIds]
  const entries = server.log.filter(
    ({ actorId, event }) => actorId === userId && !(event && 'offer' in event)
  )
  const loggedIds = entries.map(({ id }) => id)
  const reportedIds = app?.store.getState().notAppliedWork.map(({ event }) => event.id) ?? []

  const lostIds = recordedIds.filter((id) => isEventLost(server, id))
  const duplicatedIds = loggedIds.filter((id, index) => loggedIds.indexOf(id) !== index)
  const unreportedIds = entries
    .filter(({ id, status }) => status === 'rejected' && !reportedIds.includes(id))
    .filter(({ event }) => !UNREPORTED_EVENT_TYPES.some((type) => type === event?.type))
    .map(({ id }) => id)
  const expectedOrder = recordedIds.filter((id) => loggedIds.includes(id))
  const isInOrder = isDeepStrictEqual(loggedIds, expectedOrder)
  const hasConverged =
    app?.syncStore.getState().outboxEntries.length === 0 &&
    isDeepStrictEqual(app.cache.getJob(JOB_ID).state, server.state)

  return [
    ...createViolations('lostEvent', lostIds),
    ...createViolations('duplicatedEvent', duplicatedIds),
    ...createViolations('unreportedRejection', unreportedIds),
    ...createViolations('reorderedEvents', isInOrder ? [] : [userId]),
    ...createViolations('divergedClient', hasConverged ? [] : [userId])
  ]
}

function listDivergedStepIds({ state, model }: SimulatedServer): string[] {
  return state.steps
    .filter(({ holderId, status, doneBy, readingValue, startedAt, evidenceCounts }, index) => {
      const expectedStep = model.job.steps[index]
      const isStarted = startedAt !== null
      const noteCount = evidenceCounts.note
      const actualFields = { holderId, status, doneBy, readingValue, isStarted, noteCount }
      return !isDeepStrictEqual({ ...expectedStep, ...actualFields }, expectedStep)
    })
    .map(({ stepId }) => stepId)
}

function hasJobDiverged({ state, model: { job } }: SimulatedServer): boolean {
  return !isDeepStrictEqual(
    [state.status, state.revision, state.assigneeIds, state.offers],
    [job.status, job.revision, [...job.assigneeIds], job.offers]
  )
}

/** Call once every operation has completed. */
export function findFinalViolations(
  server: SimulatedServer,
  devices: SimulatedDevice[]
): Violation[] {
  return [
    ...devices.flatMap((device) => findDeviceViolations(server, device)),
    ...createViolations('nonHolderCompletion', server.nonHolderCompletionIds),
    ...createViolations('mismatchedAction', server.mismatchedActionIds),
    ...createViolations('divergedServer', listDivergedStepIds(server)),
    ...createViolations('divergedServer', hasJobDiverged(server) ? [JOB_ID] : [])
  ]
}
