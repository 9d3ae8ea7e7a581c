import { randomUUID } from 'expo-crypto'

import type { FileStore, StoredFile } from '@/services/fileStore'
import type { MediaCapture } from '@/services/mediaCapture'
import { DomainError } from '@domain/common/errors'
import { assertFileSize, assertVideoDuration } from '@domain/media/limits'
import { createMediaKey, getThumbnailKey, parseMediaKey } from '@domain/media/mediaKey'
import type { CapturedMedia, MediaContentType, MediaPurpose } from '@domain/media/types'
import type { User } from '@domain/team/types'

import { encodeJpeg } from './encodeJpeg'
import { getMediaPath } from './mediaPaths'

const PHOTO_MAX_SIDE_PX = 3072
const KEYFRAME_MAX_SIDE_PX = 1600
const THUMBNAIL_MAX_SIDE_PX = 320

interface MediaImporterDependencies {
  user: Pick<User, 'id' | 'orgId'>
  fileStore: FileStore
  mediaCapture: MediaCapture
}

/**
 * Copies new files to durable storage and returns their media keys. A key that is never passed to
 * `UploadQueue.enqueue` stays on the device, and its files are evicted with the cache.
 */
export class MediaImporter {
  private readonly dependencies: MediaImporterDependencies

  constructor(dependencies: MediaImporterDependencies) {
    this.dependencies = dependencies
  }

  async importCapture(capture: CapturedMedia, purpose: MediaPurpose): Promise<string> {
    if (capture.kind === 'photo') {
      const mediaKey = this.createKey(purpose, 'image/jpeg')
      const maxSidePx = purpose === 'keyframe' ? KEYFRAME_MAX_SIDE_PX : PHOTO_MAX_SIDE_PX
      const photo = await this.storeImage(mediaKey, capture.uri, maxSidePx)
      await this.storeThumbnail(mediaKey, photo.uri)
      return mediaKey
    }

    const { fileStore, mediaCapture } = this.dependencies
    assertVideoDuration(capture.durationMs)
    const mediaKey = this.createKey(purpose, capture.contentType)
    const frameUri = await mediaCapture.extractVideoFrame(capture.uri)
    await this.storeFile(mediaKey, (path) => fileStore.copyFile(capture.uri, path))
    await this.storeThumbnail(mediaKey, frameUri)
    return mediaKey
  }

  async importMapFile(text: string): Promise<string> {
    const mediaKey = this.createKey('map', 'application/json')
    await this.storeFile(mediaKey, (path) => this.dependencies.fileStore.writeText(path, text))
    return mediaKey
  }

  private createKey(purpose: MediaPurpose, contentType: MediaContentType): string {
    const { id: uploaderId, orgId } = this.dependencies.user
    return createMediaKey({ orgId, uploaderId, purpose, contentType, fileId: randomUUID() })
  }

  /** A failure deletes the file of `mediaKey`, so that a failed import occupies no storage. */
  private async storeThumbnail(mediaKey: string, sourceUri: string): Promise<void> {
    const { fileStore, user } = this.dependencies
    try {
      await this.storeImage(getThumbnailKey(mediaKey), sourceUri, THUMBNAIL_MAX_SIDE_PX)
    } catch (error) {
      await fileStore.deleteFile(getMediaPath(user.id, mediaKey))
      throw error
    }
  }

  private storeImage(mediaKey: string, sourceUri: string, maxSidePx: number): Promise<StoredFile> {
    return this.storeFile(mediaKey, async (path) =>
      this.dependencies.fileStore.copyFile(await encodeJpeg(sourceUri, maxSidePx), path)
    )
  }

  private async storeFile(
    mediaKey: string,
    writeFile: (path: string) => Promise<StoredFile>
  ): Promise<StoredFile> {
    const { fileStore, user } = this.dependencies
    const path = getMediaPath(user.id, mediaKey)
    const file = await writeFile(path).catch((error: unknown) => {
      throw new DomainError('common.storage_failed', `Writing path (${path}) failed: ${error}`)
    })
    try {
      assertFileSize(parseMediaKey(mediaKey).contentType, file.sizeBytes)
    } catch (error) {
      await fileStore.deleteFile(path)
      throw error
    }
    return file
  }
}
