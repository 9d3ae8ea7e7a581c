import { isDeepStrictEqual } from 'node:util'

import { JOB_ID } from './scenario'
import type { SimulatedDevice } from './SimulatedDevice'
import type { SimulatedServer } from './SimulatedServer'

export const VIOLATION_KINDS = [
  'lostEvent',
  'duplicatedEvent',
  'reorderedEvents',
  'nonHolderCompletion',
  'revertedEvent',
  'unreportedRejection',
  'divergedClient',
  'divergedServer'
] as const

export interface Violation {
  kind: (typeof VIOLATION_KINDS)[number]
  /** The id of the event, user or step. */
  subjectId: string
}

function createViolations(kind: Violation['kind'], subjectIds: string[]): Violation[] {
  return subjectIds.map((subjectId) => ({ kind, subjectId }))
}

/** At every moment, each recorded event is either in the outbox or part of the cached state. */
export function findRevertedEvents(server: SimulatedServer, device: SimulatedDevice): Violation[] {
  if (!device.app) return []
  const cachedEntryCount = device.app.cache.getJob(JOB_ID).state?.log.entryCount ?? 0
  const visibleIds = [
    ...server.log.filter(({ sequenceNumber }) => sequenceNumber <= cachedEntryCount),
    ...device.app.syncStore.getState().outboxEntries
  ].map(({ id }) => id)
  const revertedIds = [...device.recordedEventIds].filter((id) => !visibleIds.includes(id))
  return createViolations('revertedEvent', revertedIds)
}

function isEventLost({ log, model }: SimulatedServer, eventId: string): boolean {
  const entry = log.find(({ id }) => id === eventId)
  return !entry || (entry.rejectionReason ?? entry.status) !== model.outcomes.get(eventId)
}

function findDeviceViolations(server: SimulatedServer, device: SimulatedDevice): Violation[] {
  const { app, userId } = device
  const recordedIds = [...device.recordedEventIds]
  const entries = server.log.filter(({ actorId }) => actorId === userId)
  const loggedIds = entries.map(({ id }) => id)
  const reportedIds = app?.store.getState().notAppliedWork.map(({ event }) => event.id) ?? []

  const lostIds = recordedIds.filter((id) => isEventLost(server, id))
  const duplicatedIds = loggedIds.filter((id, index) => loggedIds.indexOf(id) !== index)
  const unreportedIds = entries
    .filter(({ id, status }) => status === 'rejected' && !reportedIds.includes(id))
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
  return model.steps
    .filter(({ holderId, status, doneBy, noteCount }, index) => {
      const step = state.steps[index]
      const actualFields = [step?.holderId, step?.status, step?.doneBy, step?.evidenceCounts.note]
      return !isDeepStrictEqual(actualFields, [holderId, status, doneBy, noteCount])
    })
    .map(({ id }) => id)
}

/** Call once every operation has completed. */
export function findFinalViolations(
  server: SimulatedServer,
  devices: SimulatedDevice[]
): Violation[] {
  return [
    ...devices.flatMap((device) => findDeviceViolations(server, device)),
    ...createViolations('nonHolderCompletion', server.nonHolderCompletionIds),
    ...createViolations('divergedServer', listDivergedStepIds(server))
  ]
}
