import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import Joi from 'joi'

import { DomainError } from '@domain/common/errors'
import { VALIDATION_OPTIONS } from '@domain/common/schemas'

/** For unvalidated input. Only a paste is longer, and Android cannot read a record of over 2 MB. */
export const MAX_STORED_TEXT_LENGTH = 100_000

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiRemove'
>

export interface RecordFormat<Value> {
  /** Starts with `downloads/` for copies of server data, which `removeDownloads` deletes. */
  name: string
  version: number
  /** Checked on every read. */
  schema: Joi.Schema<Value>
}

export interface RecordStore<Value> {
  listIds(): Promise<string[]>
  readRecord(id: string): Promise<Value | null>
  readAll(): Promise<Value[]>
  /** Rejects with `common.storage_failed`. */
  writeRecord(id: string, value: Value): Promise<void>
  removeRecords(ids: string[]): Promise<void>
}

interface UnreadableRecord {
  id: string
  text: string
}

/** Replaces the user id for records that belong to no user. */
export const DEVICE_OWNER_ID = 'device'

const RECORD_KEY_PATTERN = /^stepmark\/([^/]+)\//
const DOWNLOADS_STORE_NAME = 'downloads'
const UNREADABLE_STORE_NAME = 'unreadable'

function parseRecord<Value>(text: string, format: RecordFormat<Value>): Value {
  const { formatVersion, value } = JSON.parse(text)
  if (formatVersion !== format.version) {
    throw new RangeError(`formatVersion (${formatVersion}) must be ${format.version}`)
  }
  return Joi.attempt(value, format.schema, { ...VALIDATION_OPTIONS, convert: false })
}

/** The ids of the users who have records in `storage`. */
export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys()
  const ownerIds = new Set(keys.flatMap((key) => RECORD_KEY_PATTERN.exec(key)?.[1] ?? []))
  return [...ownerIds].filter((ownerId) => ownerId !== DEVICE_OWNER_ID)
}

/** One user's versioned records, each under the key `stepmark/<userId>/<store name>/<id>`. */
export class UserStorage {
  private readonly storage: KeyValueStorage
  private readonly keyPrefix: string

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage
    this.keyPrefix = `stepmark/${userId}/`
  }

  openStore<Value>(format: RecordFormat<Value>): RecordStore<Value> {
    return {
      listIds: () => this.listIds(format.name),
      readRecord: (id) => this.readRecord(format, id),
      readAll: async () => {
        const ids = await this.listIds(format.name)
        const values = await Promise.all(ids.map((id) => this.readRecord(format, id)))
        return values.filter((value) => value !== null)
      },
      writeRecord: (id, value) => {
        const text = JSON.stringify({ formatVersion: format.version, value })
        return this.writeText(this.getKey(format.name, id), text)
      },
      removeRecords: (ids) => this.removeRecords(format.name, ids)
    }
  }

  async removeDownloads(): Promise<void> {
    await this.removeRecords(DOWNLOADS_STORE_NAME, await this.listIds(DOWNLOADS_STORE_NAME))
  }

  async removeAllRecords(): Promise<void> {
    const keys = await this.storage.getAllKeys()
    await this.removeKeys(keys.filter((key) => key.startsWith(this.keyPrefix)))
  }

  /** The ids, as `<store name>/<id>/<time>`, of records that were set aside as unreadable. */
  listUnreadableIds(): Promise<string[]> {
    return this.listIds(UNREADABLE_STORE_NAME)
  }

  async readUnreadableRecords(): Promise<UnreadableRecord[]> {
    const records = (await this.listUnreadableIds()).map(async (id) => ({
      id,
      text: (await this.storage.getItem(this.getKey(UNREADABLE_STORE_NAME, id))) ?? ''
    }))
    return Promise.all(records)
  }

  removeUnreadableRecords(ids: string[]): Promise<void> {
    return this.removeRecords(UNREADABLE_STORE_NAME, ids)
  }

  private getKey(storeName: string, id: string): string {
    return `${this.keyPrefix}${storeName}/${id}`
  }

  private async listIds(storeName: string): Promise<string[]> {
    const prefix = this.getKey(storeName, '')
    const keys = await this.storage.getAllKeys()
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
  }

  private removeRecords(storeName: string, ids: string[]): Promise<void> {
    return this.removeKeys(ids.map((id) => this.getKey(storeName, id)))
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys)
  }

  private async writeText(key: string, text: string): Promise<void> {
    try {
      await this.storage.setItem(key, text)
    } catch (error) {
      throw new DomainError('common.storage_failed', `Writing key (${key}) failed: ${error}`)
    }
  }

  /** A record that cannot be parsed reads as missing. */
  private async readRecord<Value>(format: RecordFormat<Value>, id: string): Promise<Value | null> {
    const text = await this.storage.getItem(this.getKey(format.name, id))
    if (text === null) return null
    try {
      return parseRecord(text, format)
    } catch {
      // If the storage is full, the record stays under its key until the next read.
      await this.setRecordAside(format.name, id, text).catch(console.warn)
      return null
    }
  }

  /** Keeps the text for recovery, unless it is a download that the server can replace. */
  private async setRecordAside(storeName: string, id: string, text: string): Promise<void> {
    if (!storeName.startsWith(`${DOWNLOADS_STORE_NAME}/`)) {
      const unreadableId = `${storeName}/${id}/${Date.now()}`
      await this.writeText(this.getKey(UNREADABLE_STORE_NAME, unreadableId), text)
    }
    await this.removeRecords(storeName, [id])
  }
}
