import { createStore } from 'zustand'

import type { RecordStore } from './UserStorage'

/**
 * Unsubmitted input, held in memory and stored on every change. A change takes effect at once and
 * never rejects: if the storage is full, the draft stays in memory.
 */
export class DraftRecords<Draft> {
  /** By record id. */
  readonly store = createStore<Record<string, Draft>>(() => ({}))
  private readonly records: RecordStore<Draft>

  constructor(records: RecordStore<Draft>) {
    this.records = records
  }

  async loadDrafts(): Promise<void> {
    const reads = (await this.records.listIds()).map(async (id) => {
      const draft = await this.records.readRecord(id)
      if (draft) this.store.setState({ [id]: draft })
    })
    await Promise.all(reads)
  }

  findDraft(id: string): Draft | null {
    return this.store.getState()[id] ?? null
  }

  /** `storedDraft` is `draft` with its text cut to `MAX_STORED_TEXT_LENGTH`. */
  async saveDraft(id: string, draft: Draft, storedDraft: Draft = draft): Promise<void> {
    this.store.setState({ [id]: draft })
    await this.records.writeRecord(id, storedDraft).catch(console.warn)
  }

  async removeDraft(id: string): Promise<void> {
    this.store.setState(({ [id]: removedDraft, ...otherDrafts }) => otherDrafts, true)
    await this.records.removeRecords([id]).catch(console.warn)
  }
}
