import Joi from 'joi'

import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'

/** The error of a sample is up to half of its round trip. */
const MAX_ROUND_TRIP_MS = 5000
const OFFSET_RECORD_ID = 'offsetMs'

/** @storedFormat */
export const OFFSET_FORMAT: RecordFormat<number> = {
  name: 'serverClock',
  version: 1,
  schema: Joi.number()
}

/** The device's time, corrected by the last known offset from the server. */
export class ServerClock {
  private readonly records: RecordStore<number>
  private offsetMs = 0

  constructor(storage: UserStorage) {
    this.records = storage.openStore(OFFSET_FORMAT)
  }

  async loadOffset(): Promise<void> {
    this.offsetMs = (await this.records.readRecord(OFFSET_RECORD_ID)) ?? 0
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs
  }

  /** Call when a response arrives; `sentAt` is the device time of its request. */
  async recordSample(sentAt: number, serverTimeMs: number): Promise<void> {
    const roundTripMs = Date.now() - sentAt
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return
    this.offsetMs = Math.round(serverTimeMs - (sentAt + roundTripMs / 2))
    await this.records.writeRecord(OFFSET_RECORD_ID, this.offsetMs)
  }
}
