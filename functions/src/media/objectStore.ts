export interface ObjectMetadata {
  contentType: string
  sizeBytes: number
}

export interface SignedUpload {
  url: string
  /** The upload must send exactly these headers. */
  headers: Record<string, string>
}

export interface ObjectStore {
  /** The URL accepts one object with this key, type and size, and never overwrites. */
  signUpload(key: string, metadata: ObjectMetadata): Promise<SignedUpload>
  signDownload(key: string): Promise<string>
  getMetadata(key: string): Promise<ObjectMetadata | null>
  readText(key: string): Promise<string>
  deleteObject(key: string): Promise<void>
}
