import { createStore, type StoreApi } from 'zustand'

import type { ErrorCode } from '@domain/common/errors'

export const OUTBOX_KINDS = ['jobEvent', 'draftSave', 'spatialMap', 'trainingRun'] as const
export type OutboxKind = (typeof OUTBOX_KINDS)[number]

export interface OutboxEntry<Payload = unknown> {
  id: string
  sequenceNumber: number
  kind: OutboxKind
  /** The id of the job, draft or equipment. Entries of one stream are sent in order. */
  streamId: string
  /** Names the entry on the Sync screen. */
  title: string
  payload: Payload
  createdAt: number
}

export interface UploadEntry {
  mediaKey: string
  /** The id of the job, draft or equipment that the file belongs to. */
  ownerId: string
  /** Names the entry on the Sync screen. */
  title: string
  /** Attempts that failed while the device was online. */
  failureCount: number
  /** Set once the local file is found to be missing, which no retry can fix. */
  isFileMissing?: boolean
  createdAt: number
}

export interface SyncState {
  /** In `sequenceNumber` order. */
  outboxEntries: OutboxEntry[]
  /** Why the latest attempt failed, by `streamId`. */
  streamErrorCodes: Record<string, ErrorCode>
  uploads: UploadEntry[]
  /** The sent fraction of each running upload, by `mediaKey`. */
  uploadProgress: Record<string, number>
}

export type SyncStore = StoreApi<SyncState>

/** One store per signed-in user, so that nothing carries over on a shared device. */
export function createSyncStore(): SyncStore {
  return createStore<SyncState>()(() => ({
    outboxEntries: [],
    streamErrorCodes: {},
    uploads: [],
    uploadProgress: {}
  }))
}

export function selectUnsentCount(state: SyncState): number {
  return state.outboxEntries.length + state.uploads.length
}
