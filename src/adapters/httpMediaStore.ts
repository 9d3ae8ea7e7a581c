import DataLoader from 'dataloader'

import type { CallFunction } from '@/services/backend'
import type { MediaStore } from '@/services/mediaStore'
import { DomainError } from '@domain/common/errors'
import {
  confirmUploadCallable,
  deleteUploadCallable,
  MAX_SIGNED_DOWNLOAD_COUNT,
  signDownloadsCallable,
  type SignedUpload,
  signUploadCallable
} from '@domain/media/callables'

export interface FileUpload extends SignedUpload {
  fileUri: string
  onProgress?(fraction: number): void
}

/** Sends a local file with HTTP PUT. */
type UploadFile = (upload: FileUpload) => Promise<{ status: number }>

/** The store's answer to an overwrite, which means that an earlier attempt succeeded. */
const PRECONDITION_FAILED_STATUS = 412
const URL_BATCH_WINDOW_MS = 15

export function createHttpMediaStore(
  callFunction: CallFunction,
  uploadFile: UploadFile
): MediaStore {
  // The thumbnails of one screen share a request.
  const urlLoader = new DataLoader<string, string | null>(
    async (keys) => (await callFunction(signDownloadsCallable, { keys: [...keys] })).urls,
    {
      cache: false,
      maxBatchSize: MAX_SIGNED_DOWNLOAD_COUNT,
      batchScheduleFn: (sendBatch) => setTimeout(sendBatch, URL_BATCH_WINDOW_MS)
    }
  )

  return {
    async put(key, file, onProgress) {
      const upload = await callFunction(signUploadCallable, { key, sizeBytes: file.sizeBytes })
      const { status } = await uploadFile({ ...upload, fileUri: file.uri, onProgress })
      if (status >= 300 && status !== PRECONDITION_FAILED_STATUS) {
        throw new DomainError('media.upload_failed', `PUT of key (${key}) returned ${status}`)
      }
      await callFunction(confirmUploadCallable, { key })
    },
    async getUrl(key) {
      const url = await urlLoader.load(key)
      if (!url) throw new DomainError('media.upload_pending', `key (${key}) is not confirmed`)
      return url
    },
    async delete(key) {
      await callFunction(deleteUploadCallable, { key })
    }
  }
}
