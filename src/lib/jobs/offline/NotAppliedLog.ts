import Joi from 'joi'

import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'

import type { JobsStore, NotAppliedWork } from './jobsStore'

/** @storedFormat */
export const NOT_APPLIED_FORMAT: RecordFormat<NotAppliedWork> = {
  name: 'notApplied',
  version: 1,
  schema: Joi.object({
    jobId: Joi.string(),
    jobTitle: Joi.string().allow(''),
    stepOrder: Joi.number().allow(null),
    event: Joi.object(),
    rejectionReason: Joi.string()
  })
}

/** Keeps rejected work on the device until the user clears it. The job's log is permanent. */
export class NotAppliedLog {
  private readonly records: RecordStore<NotAppliedWork>
  private readonly store: JobsStore

  constructor(storage: UserStorage, store: JobsStore) {
    this.records = storage.openStore(NOT_APPLIED_FORMAT)
    this.store = store
  }

  async loadEntries(): Promise<void> {
    const notAppliedWork = await this.records.readAll()
    notAppliedWork.sort((first, second) => first.event.occurredAt - second.event.occurredAt)
    this.store.setState({ notAppliedWork })
  }

  /** Ignores items that it already has, because a retried request repeats their outcome. */
  async addItems(items: NotAppliedWork[]): Promise<void> {
    const knownIds = new Set(this.store.getState().notAppliedWork.map(({ event }) => event.id))
    const newItems = items.filter(({ event }) => !knownIds.has(event.id))
    if (newItems.length === 0) return
    for (const item of newItems) await this.records.writeRecord(item.event.id, item)
    this.store.setState(({ notAppliedWork }) => ({
      notAppliedWork: [...notAppliedWork, ...newItems]
    }))
  }

  async clearItems(items: NotAppliedWork[]): Promise<void> {
    await this.records.removeRecords(items.map(({ event }) => event.id))
    this.store.setState(({ notAppliedWork }) => ({
      notAppliedWork: notAppliedWork.filter((item) => !items.includes(item))
    }))
  }
}
