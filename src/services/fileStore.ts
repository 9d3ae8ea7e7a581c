export interface StoredFile {
  /** Valid until the app exits; store the path, never the URI. */
  uri: string
  sizeBytes: number
}

/**
 * Durable files on the device. A `path` is relative and uses `/`. Writes create missing
 * directories, and a write that fails leaves no file at `path`.
 */
export interface FileStore {
  copyFile(sourceUri: string, path: string): Promise<StoredFile>
  downloadFile(url: string, path: string): Promise<StoredFile>
  writeText(path: string, text: string): Promise<StoredFile>
  readText(path: string): Promise<string>
  getFile(path: string): Promise<StoredFile | null>
  /** Deleting a missing file succeeds. */
  deleteFile(path: string): Promise<void>
  /** Lists the files below `directory`, at any depth. */
  listFiles(directory: string): Promise<{ path: string; sizeBytes: number }[]>
}
