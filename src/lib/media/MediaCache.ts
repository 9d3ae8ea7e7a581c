import Joi from 'joi'

import { INPUT_DRAFT_FORMAT } from '@/lib/sync/inputDraft'
import { SerialQueue } from '@/lib/sync/SerialQueue'
import type { RecordFormat, RecordStore } from '@/lib/sync/UserStorage'
import type { StoredFile } from '@/services/fileStore'
import { splitIntoBatches } from '@domain/common/batches'
import { DomainError } from '@domain/common/errors'
import { BYTES_PER_MB } from '@domain/media/limits'
import { listFileKeys } from '@domain/media/mediaKey'

import type { MediaDependencies } from './mediaDependencies'
import { getMediaDirectory, getMediaPath } from './mediaPaths'

const MAX_UNPINNED_BYTES = 200 * BYTES_PER_MB
const DOWNLOAD_BATCH_SIZE = 12

/** @storedFormat */
export const PIN_FORMAT: RecordFormat<string[]> = {
  name: 'downloads/mediaPins',
  version: 1,
  schema: Joi.array().items(Joi.string().optional())
}

/** This user's local copies of media. Pinned and unsent files are never evicted. */
export class MediaCache {
  private readonly dependencies: MediaDependencies
  private readonly pins: RecordStore<string[]>
  private readonly importsAndEvictions = new SerialQueue()
  private readonly runningDownloads = new Map<string, Promise<StoredFile>>()

  constructor(dependencies: MediaDependencies) {
    this.dependencies = dependencies
    this.pins = dependencies.storage.openStore(PIN_FORMAT)
  }

  /** Returns the URI of the local copy, which is downloaded first if there is none. */
  async getFileUri(mediaKey: string): Promise<string> {
    const file = await this.findFile(mediaKey)
    if (file) return file.uri

    const download =
      this.runningDownloads.get(mediaKey) ??
      this.downloadFile(mediaKey).finally(() => this.runningDownloads.delete(mediaKey))
    this.runningDownloads.set(mediaKey, download)
    return (await download).uri
  }

  /** Returns the URI of the local copy, or else a URL to stream from. */
  async getPlaybackUri(mediaKey: string): Promise<string> {
    return (await this.findFile(mediaKey))?.uri ?? this.getRemoteUrl(mediaKey)
  }

  async hasLocalCopy(mediaKey: string): Promise<boolean> {
    return (await this.findFile(mediaKey)) !== null
  }

  async readText(mediaKey: string): Promise<string> {
    await this.getFileUri(mediaKey)
    return this.dependencies.fileStore.readText(this.getPath(mediaKey))
  }

  /** Downloads `mediaKeys` with their thumbnails, and keeps them until `unpinMedia(ownerId)`. */
  async pinMedia(
    ownerId: string,
    mediaKeys: string[],
    onProgress?: (fraction: number) => void
  ): Promise<void> {
    await this.pins.writeRecord(ownerId, mediaKeys)
    const fileKeys = mediaKeys.flatMap(listFileKeys)
    let downloadedCount = 0
    for (const batch of splitIntoBatches(fileKeys, DOWNLOAD_BATCH_SIZE)) {
      await Promise.all(batch.map((fileKey) => this.getFileUri(fileKey)))
      downloadedCount += batch.length
      onProgress?.(downloadedCount / fileKeys.length)
    }
  }

  /** `task` can import a file and store the reference that retains it. */
  runWithoutEviction<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.importsAndEvictions.runTask(task)
  }

  /** Adds the result of `importMedia` to the pin of `ownerId`, with no eviction in between. */
  pinImportedMedia(ownerId: string, importMedia: () => Promise<string>): Promise<string> {
    return this.runWithoutEviction(async () => {
      const mediaKey = await importMedia()
      await this.pins.writeRecord(ownerId, [
        ...((await this.pins.readRecord(ownerId)) ?? []),
        mediaKey
      ])
      return mediaKey
    })
  }

  unpinMedia(ownerId: string): Promise<void> {
    return this.pins.removeRecords([ownerId])
  }

  async measureSizeBytes(): Promise<number> {
    const files = await this.listFiles()
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0)
  }

  /** Deletes unpinned files, largest first, until they take at most `maxUnpinnedBytes`. */
  evictFiles(maxUnpinnedBytes = MAX_UNPINNED_BYTES): Promise<void> {
    return this.importsAndEvictions.runTask(() => this.deleteUnpinnedFiles(maxUnpinnedBytes))
  }

  private async listRetainedKeys(): Promise<string[]> {
    const { storage, store } = this.dependencies
    // Drafts are read first, because a submitted photo joins the uploads before it leaves its draft.
    const drafts = await storage.openStore(INPUT_DRAFT_FORMAT).readAll()
    const pinnedKeys = (await this.pins.readAll()).flat()
    const unsentItems = [...drafts, ...store.getState().uploads]
    return [...pinnedKeys, ...unsentItems.flatMap(({ mediaKey }) => mediaKey ?? [])]
  }

  private async deleteUnpinnedFiles(maxUnpinnedBytes: number): Promise<void> {
    const { fileStore } = this.dependencies
    const files = await this.listFiles()
    const retainedKeys = (await this.listRetainedKeys()).flatMap(listFileKeys)
    const retainedPaths = new Set(retainedKeys.map((key) => this.getPath(key)))
    const unpinnedFiles = files.filter((file) => !retainedPaths.has(file.path))
    unpinnedFiles.sort((first, second) => first.sizeBytes - second.sizeBytes)

    let totalBytes = 0
    for (const file of unpinnedFiles) {
      totalBytes += file.sizeBytes
      if (totalBytes > maxUnpinnedBytes) await fileStore.deleteFile(file.path)
    }
  }

  private getPath(mediaKey: string): string {
    return getMediaPath(this.dependencies.userId, mediaKey)
  }

  private listFiles(): Promise<{ path: string; sizeBytes: number }[]> {
    return this.dependencies.fileStore.listFiles(getMediaDirectory(this.dependencies.userId))
  }

  private findFile(mediaKey: string): Promise<StoredFile | null> {
    return this.dependencies.fileStore.getFile(this.getPath(mediaKey))
  }

  private async getRemoteUrl(mediaKey: string): Promise<string> {
    if (!this.dependencies.connection.isOnline()) {
      throw new DomainError('common.unreachable', `mediaKey (${mediaKey}) has no local copy`)
    }
    return this.dependencies.mediaStore.getUrl(mediaKey)
  }

  private async downloadFile(mediaKey: string): Promise<StoredFile> {
    const url = await this.getRemoteUrl(mediaKey)
    try {
      return await this.dependencies.fileStore.downloadFile(url, this.getPath(mediaKey))
    } catch (error) {
      throw new DomainError('media.download_failed', `Downloading ${mediaKey} failed: ${error}`)
    }
  }
}
