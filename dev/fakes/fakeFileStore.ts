import { createStore, del, entries, get, set } from 'idb-keyval'

import type { FileStore, StoredFile } from '@/services/fileStore'
import { useDevSettings } from '@dev/menu/devSettings'

import { fetchBlob } from './fetchBlob'

function createFakeFileStore(): FileStore {
  const store = createStore('stepmark-files', 'files')
  const objectUrls = new Map<string, string>()

  function createStoredFile(path: string, blob: Blob): StoredFile {
    const uri = objectUrls.get(path) ?? URL.createObjectURL(blob)
    objectUrls.set(path, uri)
    return { uri, sizeBytes: blob.size }
  }

  function revokeObjectUrl(path: string): void {
    const uri = objectUrls.get(path)
    if (uri) URL.revokeObjectURL(uri)
    objectUrls.delete(path)
  }

  async function writeBlob(path: string, blob: Blob): Promise<StoredFile> {
    if (useDevSettings.getState().isDiskFull) {
      throw new Error(`ENOSPC: No space left on device, path (${path})`)
    }
    await set(path, blob, store)
    revokeObjectUrl(path)
    return createStoredFile(path, blob)
  }

  return {
    copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    downloadFile: async (url, path) => writeBlob(path, await fetchBlob(url)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async readText(path) {
      const blob = await get<Blob>(path, store)
      if (!blob) throw new Error(`ENOENT: No such file, path (${path})`)
      return blob.text()
    },
    async getFile(path) {
      const blob = await get<Blob>(path, store)
      return blob ? createStoredFile(path, blob) : null
    },
    async deleteFile(path) {
      await del(path, store)
      revokeObjectUrl(path)
    },
    async listFiles(directory) {
      const prefix = directory.replace(/\/?$/, '/')
      return (await entries<string, Blob>(store))
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, blob]) => ({ path, sizeBytes: blob.size }))
    }
  }
}

export const fakeFileStore = createFakeFileStore()
