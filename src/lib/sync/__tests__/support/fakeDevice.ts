import { MediaCache } from '@/lib/media/MediaCache'
import { MediaImporter } from '@/lib/media/MediaImporter'
import { UploadQueue } from '@/lib/media/UploadQueue'
import { Outbox } from '@/lib/sync/Outbox'
import { UserStorage } from '@/lib/sync/UserStorage'
import { createSyncStore } from '@/state/syncStore'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { OPERATOR_ID, ORG_ID } from '@domain/jobs/__tests__/fixtures'

jest.mock('@/lib/media/encodeJpeg', () => ({
  encodeJpeg: async (sourceUri, maxSidePx) => `${sourceUri}#${maxSidePx}`
}))

export const FILE_SIZE_BYTES = 1000
export const PHOTO = { kind: 'photo', uri: 'camera://photo' }
export const VIDEO = {
  kind: 'video',
  uri: 'camera://video',
  contentType: 'video/mp4',
  durationMs: 5000
}

export function createPendingPromise() {
  return new Promise(() => undefined)
}

/** Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

function createFakeFileStore(files) {
  async function writeFile(path, sizeBytes = FILE_SIZE_BYTES) {
    files.set(path, { path, uri: `file:///${path}`, sizeBytes })
    return files.get(path)
  }
  return {
    writeFile,
    copyFile: jest.fn((_sourceUri, path) => writeFile(path)),
    downloadFile: jest.fn((_url, path) => writeFile(path)),
    writeText: (path, text) => writeFile(path, text.length),
    getFile: async (path) => files.get(path) ?? null,
    deleteFile: async (path) => files.delete(path),
    listFiles: async (directory) =>
      [...files.values()].filter(({ path }) => path.startsWith(`${directory}/`))
  }
}

/** `items` and `files` outlive each `launchApp`, so that a second call simulates a restart. */
export function createFakeDevice() {
  const items = new Map()
  const files = new Map()
  const device = {
    isOnline: true,
    items,
    files,
    keyValueStorage: createFakeKeyValueStorage(items),
    fileStore: createFakeFileStore(files),
    mediaStore: { put: jest.fn(), getUrl: async (key) => `https://media.example/${key}` },
    mediaCapture: {
      extractVideoFrame: async () => 'camera://frame',
      getPendingCapture: jest.fn(async () => null)
    },
    connection: {
      isOnline: () => device.isOnline,
      checkConnection: jest.fn(async () => device.isOnline)
    },
    async launchApp(userId = OPERATOR_ID) {
      const storage = new UserStorage(device.keyValueStorage, userId)
      const user = { id: userId, orgId: ORG_ID }
      const dependencies = { ...device, userId, user, storage, store: createSyncStore() }
      const app = {
        ...dependencies,
        outbox: new Outbox(dependencies),
        uploadQueue: new UploadQueue(dependencies),
        mediaCache: new MediaCache(dependencies),
        mediaImporter: new MediaImporter(dependencies)
      }
      await Promise.all([app.outbox.loadEntries(), app.uploadQueue.loadUploads()])
      app.uploadQueue.startUploading()
      return app
    }
  }
  return device
}

export async function enqueuePhoto({ mediaImporter, uploadQueue }) {
  const mediaKey = await mediaImporter.importCapture(PHOTO, 'evidence')
  await uploadQueue.enqueueUpload({ mediaKey, ownerId: 'job-1', title: 'Pump service' })
  return mediaKey
}
