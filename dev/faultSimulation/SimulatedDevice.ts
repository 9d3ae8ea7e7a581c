import { type JobClient, loadJobClient } from '@/lib/jobs/offline/jobClient'
import type { Connection } from '@/lib/sync/connection'
import { Outbox } from '@/lib/sync/Outbox'
import { type KeyValueStorage, UserStorage } from '@/lib/sync/UserStorage'
import { createSyncStore, type SyncStore } from '@/state/syncStore'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { DomainError } from '@domain/common/errors'
import type { SubmitJobEventsResponse } from '@domain/jobs/callables'
import type { WorkEvent } from '@domain/jobs/events'

import type { Scheduler } from './Scheduler'
import type { SimulatedServer } from './SimulatedServer'

interface RunningApp extends JobClient {
  outbox: Outbox
  syncStore: SyncStore
}

/** Runs a storage or network operation of one app process. */
type RunOperation = <Result>(operation: () => Result) => Promise<Result>

const ONLINE_CONNECTION: Connection = { isOnline: () => true, checkConnection: async () => true }

/** Runs the real outbox and job client on storage that outlives each app process. */
export class SimulatedDevice {
  readonly userId: string
  /** Every event that the user has seen take effect, in order. */
  readonly recordedEventIds = new Set<string>()
  /** Null while the app is starting. */
  app: RunningApp | null = null
  private readonly scheduler: Scheduler
  private readonly server: SimulatedServer
  private readonly storedItems = new Map<string, string>()
  private processId = 0
  private eventCount = 0

  constructor(userId: string, scheduler: Scheduler, server: SimulatedServer) {
    this.userId = userId
    this.scheduler = scheduler
    this.server = server
  }

  /** Kills the running process, whose pending promises then never settle, and starts a new one. */
  async restartApp(): Promise<void> {
    this.app = null
    const runOperation = this.createOperationRunner(++this.processId)
    const storage = new UserStorage(this.createStorage(runOperation), this.userId)
    const syncStore = createSyncStore()
    syncStore.subscribe(({ outboxEntries }) => {
      for (const { id } of outboxEntries) this.recordedEventIds.add(id)
    })
    const outbox = new Outbox({ storage, store: syncStore, connection: ONLINE_CONNECTION })
    await outbox.loadEntries()
    const client = await loadJobClient({
      userId: this.userId,
      storage,
      outbox,
      submitEvents: (_jobId, events) => this.sendRequest(events, runOperation),
      createId: () => `${this.userId}-${++this.eventCount}`
    })
    client.eventQueue.startSending()
    this.app = { ...client, outbox, syncStore }
  }

  /** The process can be killed just before an operation takes effect, and just after. */
  private createOperationRunner(processId: number): RunOperation {
    const isKilled = (): boolean => {
      if (processId === this.processId && this.scheduler.drawFault('restart'))
        void this.restartApp()
      return processId !== this.processId
    }
    return (operation) =>
      new Promise((resolve, reject) => {
        this.scheduler.scheduleOperation(() => {
          if (isKilled()) return
          try {
            const result = operation()
            if (!isKilled()) resolve(result)
          } catch (error) {
            reject(error)
          }
        })
      })
  }

  /** Reads are immediate: they occur only at start-up, where a restart has nothing to lose. */
  private createStorage(runOperation: RunOperation): KeyValueStorage {
    return {
      ...createFakeKeyValueStorage(this.storedItems),
      setItem: (key, value) =>
        runOperation(() => {
          if (this.scheduler.drawFault('failedWrite')) throw new Error('The storage is full')
          this.storedItems.set(key, value)
        }),
      multiRemove: async (keys) => {
        await Promise.all(keys.map((key) => runOperation(() => this.storedItems.delete(key))))
      }
    }
  }

  private async sendRequest(
    events: WorkEvent[],
    runOperation: RunOperation
  ): Promise<SubmitJobEventsResponse> {
    const { scheduler } = this
    const deliverRequest = (): SubmitJobEventsResponse =>
      this.server.submitEvents(this.userId, events)
    // A duplicate can arrive at any later time, also after the process was killed.
    if (scheduler.drawFault('duplicateRequest')) scheduler.scheduleOperation(deliverRequest)
    const response = await runOperation(() =>
      scheduler.drawFault('lostRequest') ? null : deliverRequest()
    )
    return runOperation(() => {
      if (response && !scheduler.drawFault('lostResponse')) return response
      throw new DomainError('common.unreachable', 'The request timed out')
    })
  }
}
