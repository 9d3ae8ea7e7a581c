import { JOB_EVENT_CHANNEL } from '@/lib/jobs/offline/JobEventQueue'
import { DomainError } from '@domain/common/errors'
import { HANDOFF_TIMEOUT_MS } from '@domain/handoffs/offers'
import { applyPendingEvents } from '@domain/jobs/applyPendingEvents'
import {
  type ActionEventPayload,
  SYSTEM_ACTOR_ID,
  type WorkEventPayload
} from '@domain/jobs/events'
import { getCompleteRejection } from '@domain/jobs/permissions'
import { getCurrentStep } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { JOB_ID, MANAGER_ID, STEPS, USER_IDS } from './scenario'
import type { Scheduler } from './Scheduler'
import type { SimulatedDevice } from './SimulatedDevice'
import type { SimulatedServer } from './SimulatedServer'

/** Per tick. */
const PROBABILITIES = {
  progress: 0.15,
  arbitraryWork: 0.15,
  handoff: 0.07,
  retry: 0.1,
  reassignment: 0.02,
  offerTimeout: 0.01,
  expirySchedule: 0.03,
  cancellation: 0.001
}

interface Simulation {
  scheduler: Scheduler
  server: SimulatedServer
}

/** The app shows a `DomainError` to the user; any other error is a defect. */
export function rethrowUnexpectedError(error: unknown): void {
  if (!(error instanceof DomainError)) throw error
}

function createNote(stepId: string): WorkEventPayload {
  return { type: 'evidenceAdded', stepId, evidence: { kind: 'note', text: 'Checked' } }
}

/** The event that takes the job towards its sign-off, so that schedules reach every status. */
function getProgressPayload(state: JobState, userId: string): WorkEventPayload {
  if (state.status === 'paused') return { type: 'jobResumed' }
  const step = getCurrentStep(state, userId)
  if (!step) return { type: 'jobSignedOff' }
  const { stepId } = step
  const rejection = getCompleteRejection(state, step, userId)
  if (rejection === 'evidence_required') return createNote(stepId)
  if (rejection?.startsWith('reading_')) return { type: 'readingRecorded', stepId, value: 0 }
  return { type: 'stepCompleted', stepId }
}

/** Also draws payloads that the user may not record, which the device has to reject. */
function drawWorkPayload(scheduler: Scheduler, state: JobState, userId: string): WorkEventPayload {
  const anyStepId = scheduler.drawItem(STEPS).id
  const stepId = getCurrentStep(state, userId)?.stepId ?? anyStepId
  return scheduler.drawItem<WorkEventPayload>([
    createNote(stepId),
    { type: 'stepStarted', stepId },
    { type: 'readingRecorded', stepId, value: scheduler.drawItem([1, 2]) },
    { type: 'stepCompleted', stepId: anyStepId },
    { type: 'stepSkipped', stepId, reason: 'Not fitted' },
    { type: 'stepReopened', stepId: anyStepId, reason: 'Check again', isByManager: false },
    { type: 'jobPaused' },
    { type: 'jobResumed' },
    { type: 'problemReported', stepId, text: 'It leaks', photoKey: null },
    { type: 'jobSignedOff' }
  ])
}

/** Answers or withdraws an offer that the device shows, which may have closed since, or makes one. */
function drawHandoffPayload(
  { scheduler, server }: Simulation,
  state: JobState,
  userId: string
): ActionEventPayload {
  const receivedOffer = state.offers.find(({ toId }) => toId === userId)
  if (receivedOffer) {
    return {
      type: scheduler.drawBoolean(0.8) ? 'handoffAccepted' : 'handoffDeclined',
      offer: receivedOffer
    }
  }
  const sentOffer = state.offers.find(({ fromId }) => fromId === userId)
  if (sentOffer && scheduler.drawBoolean(0.3)) return { type: 'handoffWithdrawn', offer: sentOffer }

  const fromOrder = getCurrentStep(state, userId)?.order ?? 1
  const offer = {
    id: `offer-${scheduler.drawId()}`,
    fromId: userId,
    toId: scheduler.drawItem(USER_IDS.filter((id) => id !== userId)),
    fromOrder,
    toOrder: Math.min(fromOrder + scheduler.drawItem([0, 1]), STEPS.length),
    expiresAt: server.getNowMs() + HANDOFF_TIMEOUT_MS
  }
  return { type: 'handoffOffered', offer, note: '' }
}

export function performUserActions(simulation: Simulation, { app, userId }: SimulatedDevice): void {
  const { scheduler, server } = simulation
  const serverState = app?.cache.getJob(JOB_ID).state
  if (!app || !serverState) return
  const { outbox, eventQueue } = app
  const getShownState = (): JobState =>
    applyPendingEvents(serverState, outbox.getPayloads(JOB_EVENT_CHANNEL))

  function recordEvent(payload: WorkEventPayload): void {
    eventQueue.recordEvent(JOB_ID, payload).catch(rethrowUnexpectedError)
  }

  if (scheduler.drawBoolean(PROBABILITIES.retry)) outbox.flushAll()
  if (scheduler.drawBoolean(PROBABILITIES.progress)) {
    recordEvent(getProgressPayload(getShownState(), userId))
  }
  if (scheduler.drawBoolean(PROBABILITIES.arbitraryWork)) {
    recordEvent(drawWorkPayload(scheduler, getShownState(), userId))
  }
  if (scheduler.drawBoolean(PROBABILITIES.handoff)) {
    const payload = drawHandoffPayload(simulation, getShownState(), userId)
    scheduler.scheduleOperation(() => server.performAction(userId, payload))
  }
}

export function reassignStep({ scheduler, server }: Simulation, stepId: string): void {
  const assigneeId = scheduler.drawItem(USER_IDS)
  server.performAction(MANAGER_ID, { type: 'stepsReassigned', stepIds: [stepId], assigneeId })
}

function expireOffers(server: SimulatedServer): void {
  const expiredOffers = server.state.offers.filter(
    ({ expiresAt }) => expiresAt <= server.getNowMs()
  )
  for (const offer of expiredOffers) {
    server.performAction(SYSTEM_ACTOR_ID, { type: 'handoffExpired', offer })
  }
}

/** The manager's actions, the passing of time and the scheduled function. */
export function performServerActions(simulation: Simulation): void {
  const { scheduler, server } = simulation
  if (scheduler.drawBoolean(PROBABILITIES.offerTimeout)) server.advanceClock(HANDOFF_TIMEOUT_MS)
  if (scheduler.drawBoolean(PROBABILITIES.expirySchedule)) expireOffers(server)
  if (scheduler.drawBoolean(PROBABILITIES.reassignment)) {
    reassignStep(simulation, scheduler.drawItem(STEPS).id)
  }
  if (scheduler.drawBoolean(PROBABILITIES.cancellation)) {
    server.performAction(MANAGER_ID, { type: 'jobCancelled', reason: 'No longer needed' })
  }
}
