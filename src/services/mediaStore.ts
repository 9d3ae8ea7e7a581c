import type { LocalFile } from '@domain/media/types'

/** The organisation's shared storage for maps, photos and videos. */
export interface MediaStore {
  /** Uploads and confirms `file`. Keys are write-once, and a retry with the same key succeeds. */
  put(key: string, file: LocalFile, onProgress?: (fraction: number) => void): Promise<void>
  /** Returns a short-lived download URL. */
  getUrl(key: string): Promise<string>
  /** Removes the caller's own unconfirmed upload. */
  delete(key: string): Promise<void>
}
