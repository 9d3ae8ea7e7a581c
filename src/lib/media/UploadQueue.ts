import Joi from 'joi'

import { getRetryDelayMs } from '@/lib/sync/retryDelay'
import type { RecordFormat, RecordStore } from '@/lib/sync/UserStorage'
import type { StoredFile } from '@/services/fileStore'
import type { UploadEntry } from '@/state/syncStore'
import { listFileKeys, mediaKeySchema, parseMediaKey } from '@domain/media/mediaKey'

import type { MediaDependencies } from './mediaDependencies'
import { getMediaPath } from './mediaPaths'

const MAX_RETRY_COUNT = 3
const MAX_CONCURRENT_UPLOAD_COUNT = 2

/** @storedFormat */
export const UPLOAD_FORMAT: RecordFormat<UploadEntry> = {
  name: 'uploads',
  version: 1,
  schema: Joi.object({
    mediaKey: mediaKeySchema,
    ownerId: Joi.string(),
    title: Joi.string().allow(''),
    failureCount: Joi.number().integer(),
    isFileMissing: Joi.boolean().optional(),
    createdAt: Joi.number()
  })
}

/** "Not uploaded": the entry has used its retries or has no file, and waits for the user. */
export function hasUploadFailed(upload: UploadEntry): boolean {
  return upload.isFileMissing === true || upload.failureCount > MAX_RETRY_COUNT
}

/** Uploads stored files independently of the outbox, so that a video never delays a step. */
export class UploadQueue {
  private readonly dependencies: MediaDependencies
  private readonly records: RecordStore<UploadEntry>
  private readonly runningKeys = new Set<string>()
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>()
  private isRunning = false

  constructor(dependencies: MediaDependencies) {
    this.dependencies = dependencies
    this.records = dependencies.storage.openStore(UPLOAD_FORMAT)
  }

  async loadUploads(): Promise<void> {
    const uploads = await this.records.readAll()
    uploads.sort((first, second) => first.createdAt - second.createdAt)
    this.dependencies.store.setState({ uploads })
  }

  startUploading(): void {
    this.isRunning = true
    this.startNextUploads()
  }

  stopUploading(): void {
    this.isRunning = false
    for (const timer of this.retryTimers.values()) clearTimeout(timer)
    this.retryTimers.clear()
  }

  /** Queues a file from `MediaImporter`. Await this before storing anything that refers to it. */
  async enqueueUpload(upload: Pick<UploadEntry, 'mediaKey' | 'ownerId' | 'title'>): Promise<void> {
    const entry = { ...upload, failureCount: 0, createdAt: Date.now() }
    await this.records.writeRecord(entry.mediaKey, entry)
    this.dependencies.store.setState(({ uploads }) => ({
      uploads: [...uploads.filter(({ mediaKey }) => mediaKey !== entry.mediaKey), entry]
    }))
    this.startNextUploads()
  }

  retryUploads(uploads: UploadEntry[]): void {
    for (const upload of uploads)
      this.updateEntry({ ...upload, failureCount: 0, isFileMissing: false })
    this.startNextUploads()
  }

  async removeUploads(removedUploads: UploadEntry[]): Promise<void> {
    const mediaKeys = removedUploads.map(({ mediaKey }) => mediaKey)
    await this.records.removeRecords(mediaKeys)
    this.dependencies.store.setState(({ uploads }) => ({
      uploads: uploads.filter(({ mediaKey }) => !mediaKeys.includes(mediaKey))
    }))
  }

  private startNextUploads(): void {
    const { connection, store } = this.dependencies
    if (!this.isRunning || !connection.isOnline()) return
    const nextUploads = store
      .getState()
      .uploads.filter((upload) => this.isWaiting(upload))
      .slice(0, MAX_CONCURRENT_UPLOAD_COUNT - this.runningKeys.size)
    for (const upload of nextUploads) void this.runUpload(upload)
  }

  private isWaiting(upload: UploadEntry): boolean {
    if (hasUploadFailed(upload)) return false
    return !this.runningKeys.has(upload.mediaKey) && !this.retryTimers.has(upload.mediaKey)
  }

  private async runUpload(upload: UploadEntry): Promise<void> {
    const { connection, store } = this.dependencies
    const { mediaKey } = upload
    this.runningKeys.add(mediaKey)
    this.setProgress(mediaKey, 0)
    try {
      const uploadedKeys = await this.putExistingFiles(mediaKey)
      if (uploadedKeys.includes(mediaKey)) await this.removeUploads([upload])
      else this.updateEntry({ ...upload, isFileMissing: true })
    } catch {
      // An attempt that failed because the connection dropped does not use a retry.
      const failureCount = upload.failureCount + ((await connection.checkConnection()) ? 1 : 0)
      this.scheduleRetry({ ...upload, failureCount })
    }
    this.runningKeys.delete(mediaKey)
    store.setState(({ uploadProgress: { [mediaKey]: finishedProgress, ...uploadProgress } }) => ({
      uploadProgress
    }))
    this.startNextUploads()
  }

  /** Returns the uploaded keys. A missing thumbnail does not prevent the upload of its original. */
  private async putExistingFiles(mediaKey: string): Promise<string[]> {
    const { fileStore, userId } = this.dependencies
    const uploadedKeys: string[] = []
    for (const fileKey of listFileKeys(mediaKey)) {
      const file = await fileStore.getFile(getMediaPath(userId, fileKey))
      if (!file) continue
      await this.putFile(fileKey, file)
      uploadedKeys.push(fileKey)
    }
    return uploadedKeys
  }

  private async putFile(fileKey: string, file: StoredFile): Promise<void> {
    const { mediaStore, userId } = this.dependencies
    if (!this.isRunning) throw new Error(`The upload queue of userId (${userId}) is stopped`)
    const { contentType } = parseMediaKey(fileKey)
    await mediaStore.put(fileKey, { ...file, contentType }, (fraction) => {
      if (this.runningKeys.has(fileKey)) this.setProgress(fileKey, fraction)
    })
  }

  private scheduleRetry(upload: UploadEntry): void {
    if (!this.isRunning) return
    this.updateEntry(upload)
    if (hasUploadFailed(upload)) return
    const timer = setTimeout(() => {
      this.retryTimers.delete(upload.mediaKey)
      this.startNextUploads()
    }, getRetryDelayMs(upload.failureCount))
    this.retryTimers.set(upload.mediaKey, timer)
  }

  private updateEntry(entry: UploadEntry): void {
    this.dependencies.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.mediaKey === entry.mediaKey ? entry : upload))
    }))
    // If this write fails, the stored entry remains with its earlier `failureCount`.
    this.records.writeRecord(entry.mediaKey, entry).catch(console.warn)
  }

  private setProgress(mediaKey: string, fraction: number): void {
    this.dependencies.store.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [mediaKey]: fraction }
    }))
  }
}
