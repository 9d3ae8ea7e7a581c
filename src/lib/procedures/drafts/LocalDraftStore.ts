import { createStore } from 'zustand'

import type { RecordStore, UserStorage } from '@/lib/sync/UserStorage'

import { hasEditorInput } from './editorInput'
import {
  hasUnsyncedChanges,
  LOCAL_DRAFT_FORMAT,
  type LocalDraft,
  sortByRecency
} from './localDraft'

/** Drafts with unsynced changes or editor input are kept in addition to these. */
export const MAX_SYNCED_DRAFT_COUNT = 20

export interface DraftsState {
  isLoaded: boolean
  /** True from a failed write to the device's storage until the next one succeeds. */
  hasSaveFailed: boolean
  localDraftsById: Record<string, LocalDraft>
}

export interface LocalDraftDependencies {
  storage: UserStorage
  unpinMedia(procedureId: string): Promise<void>
}

/** One author's drafts in memory and on the device's storage. */
export class LocalDraftStore {
  readonly store = createStore<DraftsState>()(() => ({
    isLoaded: false,
    hasSaveFailed: false,
    localDraftsById: {}
  }))
  private readonly dependencies: LocalDraftDependencies
  private readonly records: RecordStore<LocalDraft>

  constructor(dependencies: LocalDraftDependencies) {
    this.dependencies = dependencies
    this.records = dependencies.storage.openStore(LOCAL_DRAFT_FORMAT)
  }

  /** Adds the stored drafts to `store`, and resolves to them, most recent first. */
  async loadDrafts(): Promise<LocalDraft[]> {
    const localDrafts = sortByRecency(await this.records.readAll())
    for (const localDraft of localDrafts) this.setDraft(localDraft)
    return localDrafts
  }

  /** Removes the least recent synced drafts in excess of `MAX_SYNCED_DRAFT_COUNT`. */
  async evictSyncedDrafts(): Promise<void> {
    const evictedDrafts = sortByRecency(Object.values(this.store.getState().localDraftsById))
      .filter((localDraft) => !hasUnsyncedChanges(localDraft) && !hasEditorInput(localDraft.input))
      .slice(MAX_SYNCED_DRAFT_COUNT)
    await Promise.all(evictedDrafts.map(({ procedureId }) => this.removeDraft(procedureId)))
  }

  /** Leaves `store` unchanged if the write fails. */
  async addDraft(localDraft: LocalDraft): Promise<void> {
    await this.records.writeRecord(localDraft.procedureId, localDraft)
    this.setDraft(localDraft)
  }

  /** Updates `store` synchronously, so that concurrent operations never read an older state. */
  writeDraft(localDraft: LocalDraft): Promise<void> {
    this.setDraft(localDraft)
    return this.records.writeRecord(localDraft.procedureId, localDraft)
  }

  async removeDraft(procedureId: string): Promise<void> {
    const { [procedureId]: removedDraft, ...localDraftsById } =
      this.store.getState().localDraftsById
    this.store.setState({ localDraftsById })
    await Promise.all([
      this.records.removeRecords([procedureId]),
      this.dependencies.unpinMedia(procedureId)
    ])
  }

  private setDraft(localDraft: LocalDraft): void {
    this.store.setState(({ localDraftsById }) => ({
      localDraftsById: { ...localDraftsById, [localDraft.procedureId]: localDraft }
    }))
  }
}
