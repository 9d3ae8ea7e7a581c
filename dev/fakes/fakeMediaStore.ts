import type { FileStore } from '@/services/fileStore'
import type { MediaStore } from '@/services/mediaStore'
import { DomainError } from '@domain/common/errors'

export function getFakeMediaPath(key: string): string {
  return `media-store/${key}`
}

/** Keeps the organisation's media in `fileStore`, on this device. */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  return {
    async put(key, file) {
      const path = getFakeMediaPath(key)
      if (!(await fileStore.getFile(path))) await fileStore.copyFile(file.uri, path)
    },
    async getUrl(key) {
      const file = await fileStore.getFile(getFakeMediaPath(key))
      if (!file) throw new DomainError('media.upload_pending', `key (${key}) is not stored`)
      return file.uri
    },
    delete: (key) => fileStore.deleteFile(getFakeMediaPath(key))
  }
}
