import type { StoreApi } from 'zustand'

import type { Outbox, OutboxChannel } from '@/lib/sync/Outbox'
import { DomainError } from '@domain/common/errors'
import { createEmptyDraft } from '@domain/procedures/draft'
import { assertWithinLimit } from '@domain/procedures/errors'
import type { Procedure, ProcedureDraft } from '@domain/procedures/types'

import type { ConflictReason, DraftServer } from './draftServer'
import {
  applyAcknowledgement,
  applyEdit,
  createLocalDraft,
  type DraftEdit,
  hasUnsyncedChanges,
  type LocalDraft
} from './localDraft'
import { type DraftsState, type LocalDraftDependencies, LocalDraftStore } from './LocalDraftStore'

export const AUTOSAVE_DELAY_MS = 700

/** An entry only names its draft, so that any number of edits are sent as one save. */
export const DRAFT_SAVE_CHANNEL: OutboxChannel<{ procedureId: string }> = {
  kind: 'draftSave',
  maxBatchSize: Infinity
}

/** An editor of `procedureId` must continue with `draft` under `nextProcedureId`. */
export interface DraftReplacement {
  procedureId: string
  nextProcedureId: string
  draft: ProcedureDraft
  reason: ConflictReason | 'downloaded'
}

export interface NewDraft {
  equipmentId: string
  title: string
}

interface DraftRepositoryDependencies extends LocalDraftDependencies {
  userId: string
  outbox: Outbox
  server: DraftServer
  createId(): string
  createCopyTitle(title: string): string
  onAutosaveError(error: unknown): void
}

/** Syncs one author's drafts. Edits are stored on the device first and sent through the outbox. */
export class DraftRepository {
  readonly store: StoreApi<DraftsState>
  private readonly dependencies: DraftRepositoryDependencies
  private readonly localStore: LocalDraftStore
  /** Edits that are not on the device's storage yet, by `procedureId`. */
  private readonly pendingEdits = new Map<string, DraftEdit>()
  /** Drafts with an outbox entry that has not started to send. */
  private readonly queuedIds = new Set<string>()
  private readonly listeners = new Set<(replacement: DraftReplacement) => void>()
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined

  constructor(dependencies: DraftRepositoryDependencies) {
    this.dependencies = dependencies
    this.localStore = new LocalDraftStore(dependencies)
    this.store = this.localStore.store
  }

  /** Reads the stored drafts. It must resolve before `sendDraft` is registered with the outbox. */
  async loadDrafts(): Promise<void> {
    const localDrafts = await this.localStore.loadDrafts()
    const eviction = this.localStore.evictSyncedDrafts()
    for (const { procedureId } of this.dependencies.outbox.getPayloads(DRAFT_SAVE_CHANNEL)) {
      this.queuedIds.add(procedureId)
    }
    this.store.setState({ isLoaded: true })
    // The app may have been killed between storing a draft and storing its outbox entry.
    await Promise.all([eviction, ...localDrafts.map((draft) => this.enqueueSave(draft))])
  }

  subscribeToReplacements(listener: (replacement: DraftReplacement) => void): () => void {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  findLocalDraft(procedureId: string): LocalDraft | undefined {
    return this.store.getState().localDraftsById[procedureId]
  }

  requireLocalDraft(procedureId: string): LocalDraft {
    const localDraft = this.findLocalDraft(procedureId)
    if (localDraft) return localDraft
    throw new DomainError(
      'procedures.not_author',
      `procedureId (${procedureId}) has no local draft`
    )
  }

  /** Resolves to the new `procedureId` once the draft is on the device. */
  async createDraft({ equipmentId, title }: NewDraft): Promise<string> {
    assertWithinLimit('procedures.title_too_long', title.length)
    const localDraft = await this.storeNewDraft(equipmentId, createEmptyDraft(title))
    await this.enqueueSave(localDraft)
    return localDraft.procedureId
  }

  /** Takes constant time, so it can run on every keystroke. The save follows the next pause. */
  scheduleSave(procedureId: string, edit: DraftEdit): void {
    this.pendingEdits.set(procedureId, edit)
    clearTimeout(this.autosaveTimer)
    this.autosaveTimer = setTimeout(() => this.saveInBackground(), AUTOSAVE_DELAY_MS)
  }

  /** Resolves once the edits are on the device. After a failure they stay pending. */
  async savePendingEdits(): Promise<void> {
    clearTimeout(this.autosaveTimer)
    try {
      await Promise.all([...this.pendingEdits].map((entry) => this.saveEdit(...entry)))
      this.store.setState({ hasSaveFailed: false })
    } catch (error) {
      this.store.setState({ hasSaveFailed: true })
      throw error
    }
  }

  saveInBackground(): void {
    this.savePendingEdits().catch(this.dependencies.onAutosaveError)
  }

  /** True if `followServer` has work to do. Unsynced changes are reconciled by `sendDraft`. */
  isBehindServer({ id, authorId, draftRevision }: Procedure): boolean {
    const localDraft = this.findLocalDraft(id)
    const isAuthor = authorId === this.dependencies.userId
    if (!this.store.getState().isLoaded || this.pendingEdits.has(id)) return false
    if (!localDraft) return isAuthor
    return !hasUnsyncedChanges(localDraft) && (!isAuthor || localDraft.baseRevision < draftRevision)
  }

  /** Downloads a newer revision, or removes the copy of a procedure that has another author. */
  async followServer(procedure: Procedure): Promise<void> {
    const { id: procedureId, equipmentId, authorId, draftRevision: baseRevision } = procedure
    if (!this.isBehindServer(procedure)) return
    if (authorId !== this.dependencies.userId) return this.localStore.removeDraft(procedureId)

    const draft = await this.dependencies.server.fetchDraft(procedure)
    if (!draft || !this.isBehindServer(procedure)) return
    this.notifyListeners({ procedureId, nextProcedureId: procedureId, draft, reason: 'downloaded' })
    const fields = { procedureId, equipmentId, draft, baseRevision, saveId: null }
    await this.localStore.writeDraft(
      createLocalDraft(fields, this.findLocalDraft(procedureId)?.input)
    )
  }

  /** Deletes this device's copy with its unsynced changes. */
  discardDraft(procedureId: string): Promise<void> {
    this.pendingEdits.delete(procedureId)
    this.queuedIds.delete(procedureId)
    return this.localStore.removeDraft(procedureId)
  }

  /** The outbox's sender for `DRAFT_SAVE_CHANNEL`. */
  async sendDraft(procedureId: string): Promise<void> {
    this.queuedIds.delete(procedureId)
    const sentDraft = this.findLocalDraft(procedureId)
    if (!sentDraft?.saveId) return
    const { saveId } = sentDraft
    try {
      const unacknowledgedSaveIds = [...new Set([...sentDraft.unacknowledgedSaveIds, saveId])]
      await this.localStore.writeDraft({ ...sentDraft, unacknowledgedSaveIds })
      const outcome = await this.dependencies.server.saveDraft(sentDraft, saveId)
      const localDraft = this.requireLocalDraft(procedureId)
      await ('conflictReason' in outcome
        ? this.moveToCopy(localDraft, outcome.conflictReason)
        : this.localStore.writeDraft(
            applyAcknowledgement(localDraft, sentDraft, outcome.draftRevision)
          ))
    } catch (error) {
      this.queuedIds.add(procedureId)
      throw error
    }
  }

  private async saveEdit(procedureId: string, edit: DraftEdit): Promise<void> {
    const saveId = this.dependencies.createId()
    const localDraft = applyEdit(this.requireLocalDraft(procedureId), edit, saveId)
    await this.localStore.writeDraft(localDraft)
    await this.enqueueSave(localDraft)
    if (this.pendingEdits.get(procedureId) === edit) this.pendingEdits.delete(procedureId)
  }

  private async enqueueSave(localDraft: LocalDraft): Promise<void> {
    const { procedureId, draft } = localDraft
    if (!hasUnsyncedChanges(localDraft) || this.queuedIds.has(procedureId)) return
    const { outbox, createId } = this.dependencies
    const entry = { id: createId(), streamId: procedureId, title: draft.title }
    this.queuedIds.add(procedureId)
    try {
      await outbox.enqueueEntry(DRAFT_SAVE_CHANNEL, { ...entry, payload: { procedureId } })
    } catch (error) {
      this.queuedIds.delete(procedureId)
      throw error
    }
  }

  private async moveToCopy(original: LocalDraft, reason: ConflictReason): Promise<void> {
    const { procedureId, equipmentId } = original
    const title = this.dependencies.createCopyTitle(original.draft.title)
    const copy = await this.storeNewDraft(equipmentId, { ...original.draft, title })

    // Read after the write, because the author may have kept typing.
    const latestEdit = this.pendingEdits.get(procedureId) ?? this.requireLocalDraft(procedureId)
    const draft = { ...latestEdit.draft, title }
    this.pendingEdits.delete(procedureId)
    this.pendingEdits.set(copy.procedureId, { draft, input: latestEdit.input })
    this.notifyListeners({ procedureId, nextProcedureId: copy.procedureId, draft, reason })
    await Promise.all([this.savePendingEdits(), this.localStore.removeDraft(procedureId)])
  }

  private async storeNewDraft(equipmentId: string, draft: ProcedureDraft): Promise<LocalDraft> {
    const { createId } = this.dependencies
    const ids = { procedureId: createId(), saveId: createId(), equipmentId }
    const localDraft = createLocalDraft({ ...ids, draft, baseRevision: 0 })
    await this.localStore.addDraft(localDraft)
    return localDraft
  }

  private notifyListeners(replacement: DraftReplacement): void {
    for (const listener of this.listeners) listener(replacement)
  }
}
