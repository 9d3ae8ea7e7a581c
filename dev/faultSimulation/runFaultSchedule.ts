import type { JobEvent } from '@domain/jobs/events'
import { listAppliedEvents } from '@domain/jobs/jobLog'
import type { JobState } from '@domain/jobs/types'

import { findDisplayViolations, findFinalViolations, type Violation } from './findViolations'
import {
  performServerActions,
  performUserActions,
  reassignStep,
  rethrowUnexpectedError
} from './randomActions'
import { createAcceptedJob, JOB_ID, STEPS, USER_IDS } from './scenario'
import { type FaultName, Scheduler } from './Scheduler'
import { SimulatedDevice } from './SimulatedDevice'
import { SimulatedServer } from './SimulatedServer'

const TICK_COUNT = 150

interface ScheduleResult {
  seed: string
  violations: Violation[]
  injectedFaults: FaultName[]
  /** `applied`, `redundant` or a rejection reason, for each event that reached the server. */
  outcomes: string[]
  appliedEventTypes: JobEvent['type'][]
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
  const simulation = { scheduler, server }
  const violations: Violation[] = []

  async function runOnAllDevices(action: (device: SimulatedDevice) => unknown): Promise<void> {
    devices.forEach(action)
    await scheduler.runAllOperations()
  }

  server.addStateListener((state) => {
    for (const device of devices) scheduler.scheduleOperation(() => deliverSnapshot(device, state))
  })
  await runOnAllDevices((device) => device.restartApp())
  for (const { id } of STEPS) reassignStep(simulation, id)
  await runOnAllDevices(({ app }) => app?.cache.storeDocuments(JOB_ID, record))

  scheduler.areFaultsEnabled = true
  for (let tick = 0; tick < TICK_COUNT; tick++) {
    performUserActions(simulation, scheduler.drawItem(devices))
    performServerActions(simulation)
    await scheduler.runNextOperation()
    for (const device of devices) {
      // The seed decides when a retry runs, so the outbox's own timers are cancelled.
      device.app?.outbox.stopSending()
      violations.push(...findDisplayViolations(server, device))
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
    outcomes: [...server.model.outcomes.values()],
    appliedEventTypes: listAppliedEvents(server.log).map(({ type }) => type)
  }
}

export async function runFaultSchedules(scheduleCount: number): Promise<ScheduleResult[]> {
  const results: ScheduleResult[] = []
  for (let index = 0; index < scheduleCount; index++) {
    results.push(await runFaultSchedule(`schedule-${index}`))
  }
  return results
}
