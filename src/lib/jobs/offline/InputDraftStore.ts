import { randomUUID } from 'expo-crypto'
import type { StoreApi } from 'zustand'

import { DraftRecords } from '@/lib/sync/DraftRecords'
import {
  createEmptyInputDraft,
  INPUT_DRAFT_FORMAT,
  type InputDraft,
  type InputKey,
  isThreadInput
} from '@/lib/sync/inputDraft'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import { MAX_STORED_TEXT_LENGTH } from '@/lib/sync/UserStorage'
import type { CapturedMedia } from '@domain/media/types'

type InputDraftDependencies = Pick<SyncEngine, 'storage' | 'mediaCache' | 'mediaImporter'>
type DraftChanges = Partial<Pick<InputDraft, 'text' | 'mediaKey'>>

function getRecordId({ jobId, kind, stepId }: InputKey): string {
  return stepId === null ? `${jobId}/${kind}` : `${jobId}/${kind}/${stepId}`
}

/** Stores every change to an input, so that it outlives its screen and the app's process. */
export class InputDraftStore {
  /** By record id. An empty draft has no entry. */
  readonly store: StoreApi<Record<string, InputDraft>>
  private readonly dependencies: InputDraftDependencies
  private readonly records: DraftRecords<InputDraft>

  constructor(dependencies: InputDraftDependencies) {
    this.dependencies = dependencies
    this.records = new DraftRecords(dependencies.storage.openStore(INPUT_DRAFT_FORMAT))
    this.store = this.records.store
  }

  loadDrafts(): Promise<void> {
    return this.records.loadDrafts()
  }

  getDraft(key: InputKey): InputDraft {
    return this.records.findDraft(getRecordId(key)) ?? createEmptyInputDraft(key)
  }

  listDrafts(jobId: string): InputDraft[] {
    return Object.values(this.store.getState()).filter((draft) => draft.jobId === jobId)
  }

  updateDraft(key: InputKey, changes: DraftChanges): Promise<void> {
    const draft = { ...this.getDraft(key), ...changes, contentId: randomUUID() }
    if (draft.text === '' && draft.mediaKey === null) return this.removeDraft(key)
    const storedText = draft.text.slice(0, MAX_STORED_TEXT_LENGTH)
    return this.records.saveDraft(getRecordId(key), draft, { ...draft, text: storedText })
  }

  removeDraft(key: InputKey): Promise<void> {
    return this.records.removeDraft(getRecordId(key))
  }

  attachPhoto(key: InputKey, photo: CapturedMedia): Promise<void> {
    const { mediaCache, mediaImporter } = this.dependencies
    const purpose = isThreadInput(key) ? 'message' : 'evidence'
    return mediaCache.runWithoutEviction(async () =>
      this.updateDraft(key, { mediaKey: await mediaImporter.importCapture(photo, purpose) })
    )
  }

  /** Keeps whatever the user added while `sentDraft` was being sent. */
  removeSentContent(sentDraft: InputDraft): Promise<void> {
    const { text, mediaKey } = this.getDraft(sentDraft)
    return this.updateDraft(sentDraft, {
      text: text.startsWith(sentDraft.text) ? text.slice(sentDraft.text.length).trimStart() : text,
      mediaKey: mediaKey === sentDraft.mediaKey ? null : mediaKey
    })
  }

  /** Appends `draft` to its job's unsent message. If that has a photo, `draft` keeps its own. */
  async moveToMessage(draft: InputDraft): Promise<void> {
    const messageKey: InputKey = { jobId: draft.jobId, kind: 'message', stepId: null }
    const message = this.getDraft(messageKey)
    const movedMediaKey = message.mediaKey === null ? draft.mediaKey : null
    if (movedMediaKey !== null) {
      // A media key names its purpose, so the photo is imported again.
      const uri = await this.dependencies.mediaCache.getFileUri(movedMediaKey)
      await this.attachPhoto(messageKey, { kind: 'photo', uri })
    }
    await this.updateDraft(messageKey, { text: `${message.text}\n${draft.text}`.trim() })
    await this.removeSentContent({ ...draft, mediaKey: movedMediaKey })
  }
}
