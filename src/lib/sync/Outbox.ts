import Joi from 'joi'

import { getErrorCode } from '@/lib/query/getErrorCode'
import { OUTBOX_KINDS, type OutboxEntry, type OutboxKind, type SyncStore } from '@/state/syncStore'
import { DomainError } from '@domain/common/errors'

import type { Connection } from './connection'
import { getRetryDelayMs } from './retryDelay'
import { SerialQueue } from './SerialQueue'
import type { RecordFormat, RecordStore, UserStorage } from './UserStorage'

/** Ties a kind of entry to the type of its payload. */
export interface OutboxChannel<Payload> {
  kind: OutboxKind
  maxBatchSize: number
  /** Never set; it carries `Payload` for type inference. */
  payloadType?: Payload
}

/**
 * Sends consecutive entries of one stream. Resolving removes them from the outbox and rejecting
 * keeps them, so a sender must tolerate entries that the server already has.
 */
type OutboxSender<Payload> = (payloads: Payload[], streamId: string) => Promise<void>

type NewOutboxEntry<Payload> = Pick<OutboxEntry<Payload>, 'id' | 'streamId' | 'title' | 'payload'>

interface Registration {
  maxBatchSize: number
  sendPayloads(payloads: unknown[], streamId: string): Promise<void>
}

interface OutboxDependencies {
  storage: UserStorage
  store: SyncStore
  connection: Connection
}

/** @storedFormat */
export const OUTBOX_FORMAT: RecordFormat<OutboxEntry> = {
  name: 'outbox',
  version: 1,
  schema: Joi.object({
    id: Joi.string(),
    sequenceNumber: Joi.number().integer(),
    kind: Joi.valid(...OUTBOX_KINDS),
    streamId: Joi.string(),
    title: Joi.string().allow(''),
    payload: Joi.object(),
    createdAt: Joi.number()
  })
}

export function selectPayloads<Payload>(
  entries: OutboxEntry[],
  channel: OutboxChannel<Payload>,
  streamId?: string
): Payload[] {
  return entries
    .filter((entry) => entry.kind === channel.kind && (!streamId || entry.streamId === streamId))
    .map((entry) => entry.payload as Payload)
}

/** Unique even if an id is reused, so that removing a sent entry cannot remove a later one. */
function getRecordId({ sequenceNumber, id }: OutboxEntry): string {
  return `${sequenceNumber}-${id}`
}

/** A stream can mix kinds, and a sender must receive only its own. */
function selectBatch(entries: OutboxEntry[], maxBatchSize: number): OutboxEntry[] {
  const candidates = entries.slice(0, maxBatchSize)
  const otherKindIndex = candidates.findIndex(({ kind }) => kind !== entries[0]?.kind)
  return otherKindIndex === -1 ? candidates : candidates.slice(0, otherKindIndex)
}

/** A persistent queue that sends each stream in order and discards no entry by itself. */
export class Outbox {
  private readonly records: RecordStore<OutboxEntry>
  private readonly store: SyncStore
  private readonly connection: Connection
  private readonly registrations = new Map<OutboxKind, Registration>()
  private readonly runningFlushes = new Map<string, Promise<void>>()
  private readonly retries = new Map<string, { failureCount: number; cancelEntry(): void }>()
  private readonly writes = new SerialQueue()
  private nextSequenceNumber = 1

  constructor({ storage, store, connection }: OutboxDependencies) {
    this.records = storage.openStore(OUTBOX_FORMAT)
    this.store = store
    this.connection = connection
  }

  /** Reads the stored entries. Call it once, before any other method. */
  async loadEntries(): Promise<void> {
    const outboxEntries = await this.records.readAll()
    outboxEntries.sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    this.nextSequenceNumber = (outboxEntries.at(-1)?.sequenceNumber ?? 0) + 1
    this.store.setState({ outboxEntries })
  }

  /** Entries of `channel` are sent only until the returned function is called. */
  registerSender<Payload>(
    channel: OutboxChannel<Payload>,
    sendPayloads: OutboxSender<Payload>
  ): () => void {
    this.registrations.set(channel.kind, { maxBatchSize: channel.maxBatchSize, sendPayloads })
    this.flushAll()
    return () => void this.registrations.delete(channel.kind)
  }

  /** Resolves once the entry is stored on the device; it does not wait for the network. */
  async enqueueEntry<Payload>(
    channel: OutboxChannel<Payload>,
    newEntry: NewOutboxEntry<NoInfer<Payload>>
  ): Promise<void> {
    const sequenceNumber = this.nextSequenceNumber++
    const entry = { ...newEntry, kind: channel.kind, sequenceNumber, createdAt: Date.now() }
    // No entry may be stored or sent before an earlier one.
    await this.writes.runTask(() => this.storeEntry(entry))
    this.flushInBackground(entry.streamId)
  }

  getPayloads<Payload>(channel: OutboxChannel<Payload>, streamId?: string): Payload[] {
    return selectPayloads(this.store.getState().outboxEntries, channel, streamId)
  }

  /** The title of the stream's latest entry; empty if it has none. */
  getStreamTitle(streamId: string): string {
    return this.getStreamEntries(streamId).at(-1)?.title ?? ''
  }

  /** Resolves once the stream is empty, or rejects with the failure that stopped it. */
  async flushStream(streamId: string): Promise<void> {
    await this.writes.waitForTasks()
    while (this.getStreamEntries(streamId).length > 0) {
      const flush = this.runningFlushes.get(streamId) ?? this.startBatch(streamId)
      await flush
    }
  }

  /** Sends every stream now, without waiting for a retry delay. */
  flushAll(): void {
    const streamIds = new Set(this.store.getState().outboxEntries.map((entry) => entry.streamId))
    for (const streamId of streamIds) this.flushInBackground(streamId)
  }

  /** Removes an entry that the server refuses, at the user's request, and sends those after it. */
  async discardEntry(entry: OutboxEntry): Promise<void> {
    await this.records.removeRecords([getRecordId(entry)])
    this.dequeueEntries(entry.streamId, [entry])
    this.flushInBackground(entry.streamId)
  }

  stopSending(): void {
    for (const retry of this.retries.values()) retry.cancelEntry()
  }

  private async storeEntry(entry: OutboxEntry): Promise<void> {
    await this.records.writeRecord(getRecordId(entry), entry)
    this.store.setState(({ outboxEntries }) => ({ outboxEntries: [...outboxEntries, entry] }))
  }

  private getStreamEntries(streamId: string): OutboxEntry[] {
    return this.store.getState().outboxEntries.filter((entry) => entry.streamId === streamId)
  }

  /** A failure is reported through `streamErrorCodes` and retried. */
  private flushInBackground(streamId: string): void {
    void Promise.allSettled([this.flushStream(streamId)])
  }

  private startBatch(streamId: string): Promise<void> {
    const flush = this.sendBatch(streamId).finally(() => this.runningFlushes.delete(streamId))
    this.runningFlushes.set(streamId, flush)
    return flush
  }

  private async sendBatch(streamId: string): Promise<void> {
    const entries = this.getStreamEntries(streamId)
    const registration = entries[0] && this.registrations.get(entries[0].kind)
    if (!registration || !this.connection.isOnline()) {
      throw new DomainError('common.unreachable', `streamId (${streamId}) cannot be sent now`)
    }

    const batch = selectBatch(entries, registration.maxBatchSize)
    try {
      const payloads = batch.map((entry) => entry.payload)
      await registration.sendPayloads(payloads, streamId)
      await this.removeRecords(batch)
    } catch (error) {
      this.scheduleRetry(streamId, error)
      throw error
    }

    this.dequeueEntries(streamId, batch)
  }

  /**
   * The newest record goes last. If the app is killed midway, it shows that the remaining older
   * entries were sent too, so that they are not displayed on top of their own result.
   */
  private async removeRecords(batch: OutboxEntry[]): Promise<void> {
    const recordIds = batch.map(getRecordId)
    await this.records.removeRecords(recordIds.slice(0, -1))
    await this.records.removeRecords(recordIds.slice(-1))
  }

  private dequeueEntries(streamId: string, entries: OutboxEntry[]): void {
    this.retries.get(streamId)?.cancelEntry()
    this.retries.delete(streamId)
    this.store.setState(({ outboxEntries, streamErrorCodes }) => {
      const { [streamId]: resolvedErrorCode, ...otherErrorCodes } = streamErrorCodes
      return {
        outboxEntries: outboxEntries.filter((entry) => !entries.includes(entry)),
        streamErrorCodes: otherErrorCodes
      }
    })
  }

  private scheduleRetry(streamId: string, error: unknown): void {
    const previousRetry = this.retries.get(streamId)
    previousRetry?.cancelEntry()
    const failureCount = (previousRetry?.failureCount ?? 0) + 1
    const timer = setTimeout(() => this.flushInBackground(streamId), getRetryDelayMs(failureCount))
    this.retries.set(streamId, { failureCount, cancelEntry: () => clearTimeout(timer) })

    const errorCode = getErrorCode(error)
    if (errorCode === 'common.unreachable') void this.connection.checkConnection()
    this.store.setState(({ streamErrorCodes }) => ({
      streamErrorCodes: { ...streamErrorCodes, [streamId]: errorCode }
    }))
  }
}
