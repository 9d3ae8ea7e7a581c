import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query'
import Joi from 'joi'

import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'

const MAX_PERSISTED_QUERY_COUNT = 200

interface PersistedQuery {
  queryHash: string
  savedAt: number
  data: unknown
}

/** @storedFormat */
export const PERSISTED_QUERY_FORMAT: RecordFormat<PersistedQuery> = {
  name: 'downloads/queries',
  version: 1,
  schema: Joi.object({ queryHash: Joi.string(), savedAt: Joi.number(), data: Joi.any() })
}

/** Stores chosen query results, one record each, because Android limits the size of a record. */
export class QueryPersister {
  private readonly records: RecordStore<PersistedQuery>
  private readonly queryClient: QueryClient

  constructor(storage: UserStorage, queryClient: QueryClient) {
    this.records = storage.openStore(PERSISTED_QUERY_FORMAT)
    this.queryClient = queryClient
  }

  saveQuery(queryKey: QueryKey): void {
    const queryHash = hashKey(queryKey)
    const data = this.queryClient.getQueryData(queryKey)
    this.records
      .writeRecord(queryHash, { queryHash, savedAt: Date.now(), data })
      .catch(console.warn)
  }

  /** Never replaces a result that has arrived from the server. */
  async restoreQuery(queryKey: QueryKey): Promise<void> {
    const record = await this.records.readRecord(hashKey(queryKey))
    if (record) this.queryClient.setQueryData(queryKey, (data: unknown) => data ?? record.data)
  }

  async evictOldestQueries(retainedCount = MAX_PERSISTED_QUERY_COUNT): Promise<void> {
    if ((await this.records.listIds()).length <= retainedCount) return
    const records = await this.records.readAll()
    records.sort((first, second) => second.savedAt - first.savedAt)
    await this.records.removeRecords(records.slice(retainedCount).map(({ queryHash }) => queryHash))
  }
}
