import { Directory, File, Paths } from 'expo-file-system'

import type { FileStore, StoredFile } from '@/services/fileStore'

import { runTransfer } from './runTransfer'
import { writeFileAtomically, type FileWriter } from './writeFileAtomically'

function resolveFile(path: string): File {
  return new File(Paths.document, path)
}

function toStoredFile(file: File): StoredFile {
  return { uri: file.uri, sizeBytes: file.size }
}

async function storeFile(path: string, write: FileWriter): Promise<StoredFile> {
  const file = resolveFile(path)
  await writeFileAtomically(file, write)
  return toStoredFile(file)
}

function listFilesRecursively(directoryPath: string): { path: string; sizeBytes: number }[] {
  const directory = new Directory(Paths.document, directoryPath)
  if (!directory.exists) return []
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`
    return entry instanceof File ? [{ path, sizeBytes: entry.size }] : listFilesRecursively(path)
  })
}

export const expoFileStore: FileStore = {
  copyFile: (sourceUri, path) => storeFile(path, (file) => new File(sourceUri).copy(file)),

  downloadFile: (url, path) =>
    storeFile(path, (file) =>
      runTransfer(({ signal, resetStallTimer }) =>
        File.downloadFileAsync(url, file, { signal, onProgress: resetStallTimer })
      )
    ),

  writeText: (path, text) => storeFile(path, (file) => file.write(text)),

  readText: async (path) => resolveFile(path).text(),

  async getFile(path) {
    const file = resolveFile(path)
    return file.exists ? toStoredFile(file) : null
  },

  async deleteFile(path) {
    const file = resolveFile(path)
    if (file.exists) file.delete()
  },

  listFiles: async (directory) => listFilesRecursively(directory.replace(/\/$/, ''))
}
