import type { SignedUpload } from '@domain/media/callables'

export interface ObjectMetadata {
  contentType: string
  sizeBytes: number
}

export interface ObjectStore {
  /** The URL accepts one object with this key, type and size, and never overwrites. */
  signUpload(key: string, metadata: ObjectMetadata): Promise<SignedUpload>
  signDownload(key: string): Promise<string>
  getMetadata(key: string): Promise<ObjectMetadata | null>
  readText(key: string): Promise<string>
  /** Returns the bytes from `startOffset` up to, but not including, `endOffset`. */
  readRange(key: string, startOffset: number, endOffset: number): Promise<Uint8Array>
  deleteObject(key: string): Promise<void>
}
