import { JOB_EVENT_CHANNEL } from '@/lib/jobs/offline/JobEventQueue'
import { DomainError } from '@domain/common/errors'
import { applyPendingEvents } from '@domain/jobs/applyPendingEvents'
import type { WorkEventPayload } from '@domain/jobs/events'
import { getCurrentStep } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { findFinalViolations, findRevertedEvents, type Violation } from './findViolations'
import { createAcceptedJob, JOB_ID, STEPS, USER_IDS } from './scenario'
import { type FaultName, Scheduler } from './Scheduler'
import { SimulatedDevice } from './SimulatedDevice'
import { SimulatedServer } from './SimulatedServer'

const TICK_COUNT = 150
/** Per tick. */
const ACTION_PROBABILITIES = { work: 0.25, retry: 0.1, reassignment: 0.03, cancellation: 0.001 }

interface ScheduleResult {
  seed: string
  violations: Violation[]
  injectedFaults: FaultName[]
  /** `applied`, `redundant` or a rejection reason, for each event that reached the server. */
  outcomes: string[]
}

/** The app shows a `DomainError` to the user; any other error is a defect. */
function rethrowUnexpectedError(error: unknown): void {
  if (!(error instanceof DomainError)) throw error
}

/** Also draws payloads that the user may not record, which the device has to reject. */
function drawPayload(scheduler: Scheduler, state: JobState, userId: string): WorkEventPayload {
  const anyStepId = scheduler.drawItem(STEPS).id
  const stepId = getCurrentStep(state, userId)?.stepId ?? anyStepId
  return scheduler.drawItem<WorkEventPayload>([
    { type: 'evidenceAdded', stepId, evidence: { kind: 'note', text: 'Checked' } },
    { type: 'stepCompleted', stepId },
    { type: 'stepCompleted', stepId: anyStepId },
    { type: 'stepSkipped', stepId, reason: 'Not fitted' },
    { type: 'stepReopened', stepId: anyStepId, reason: 'Check again', isByManager: false },
    { type: 'jobSignedOff' }
  ])
}

function recordRandomEvent(scheduler: Scheduler, { app, userId }: SimulatedDevice): void {
  const serverState = app?.cache.getJob(JOB_ID).state
  if (!app || !serverState) return
  const state = applyPendingEvents(serverState, app.outbox.getPayloads(JOB_EVENT_CHANNEL))
  const payload = drawPayload(scheduler, state, userId)
  app.eventQueue.recordEvent(JOB_ID, payload).catch(rethrowUnexpectedError)
}

function performRandomActions(
  scheduler: Scheduler,
  server: SimulatedServer,
  device: SimulatedDevice
): void {
  const { work, retry, reassignment, cancellation } = ACTION_PROBABILITIES
  if (scheduler.drawBoolean(work)) recordRandomEvent(scheduler, device)
  if (scheduler.drawBoolean(retry)) device.app?.outbox.flushAll()
  if (scheduler.drawBoolean(cancellation)) server.cancelJob()
  if (scheduler.drawBoolean(reassignment)) {
    server.reassignStep(scheduler.drawItem(STEPS).id, device.userId)
  }
}

function deliverSnapshot({ app }: SimulatedDevice, state: JobState): void {
  app?.cache.storeDocuments(JOB_ID, { state }).catch(rethrowUnexpectedError)
}

/** Three users work on one job under the faults that `seed` determines, and then sync. */
export async function runFaultSchedule(seed: string): Promise<ScheduleResult> {
  const scheduler = new Scheduler(seed)
  const record = createAcceptedJob()
  const server = new SimulatedServer(record.state)
  const devices = USER_IDS.map((userId) => new SimulatedDevice(userId, scheduler, server))
  const violations: Violation[] = []

  async function runOnAllDevices(action: (device: SimulatedDevice) => unknown): Promise<void> {
    devices.forEach(action)
    await scheduler.runAllOperations()
  }

  server.addStateListener((state) => {
    for (const device of devices) scheduler.scheduleOperation(() => deliverSnapshot(device, state))
  })
  await runOnAllDevices((device) => device.restartApp())
  for (const { id } of STEPS) server.reassignStep(id, scheduler.drawItem(USER_IDS))
  await runOnAllDevices(({ app }) => app?.cache.storeDocuments(JOB_ID, record))

  scheduler.areFaultsEnabled = true
  for (let tick = 0; tick < TICK_COUNT; tick++) {
    performRandomActions(scheduler, server, scheduler.drawItem(devices))
    await scheduler.runNextOperation()
    for (const device of devices) {
      // The seed decides when a retry runs, so the outbox's own timers are cancelled.
      device.app?.outbox.stop()
      violations.push(...findRevertedEvents(server, device))
    }
  }

  scheduler.areFaultsEnabled = false
  await scheduler.runAllOperations()
  await runOnAllDevices(({ app }) => app?.outbox.flushAll())
  await runOnAllDevices((device) => deliverSnapshot(device, server.state))
  // The final checks read what is in storage, not what is in memory.
  await runOnAllDevices((device) => device.restartApp())

  return {
    seed,
    violations: [...violations, ...findFinalViolations(server, devices)],
    injectedFaults: scheduler.injectedFaults,
    outcomes: [...server.model.outcomes.values()]
  }
}

export async function runFaultSchedules(scheduleCount: number): Promise<ScheduleResult[]> {
  const results: ScheduleResult[] = []
  for (let index = 0; index < scheduleCount; index++) {
    results.push(await runFaultSchedule(`schedule-${index}`))
  }
  return results
}
