import {
  createFakeDevice,
  createPendingPromise,
  enqueuePhoto,
  flushPromises
} from '@/lib/sync/__tests__/support/fakeDevice'
import { getThumbnailKey } from '@domain/media/mediaKey'

const ALL_RETRIES_MS = 60_000

let device
let app

function listUploads() {
  return app.store.getState().uploads
}

async function exhaustRetries() {
  device.mediaStore.put.mockRejectedValue(new Error('503'))
  await enqueuePhoto(app)
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)
}

async function restartWithWorkingStore() {
  device.mediaStore.put.mockReset()
  app = await device.launchApp()
  await flushPromises()
}

beforeEach(async () => {
  jest.useFakeTimers()
  device = createFakeDevice()
  app = await device.launchApp()
})

it('uploads the thumbnail and then the file', async () => {
  const mediaKey = await enqueuePhoto(app)
  await flushPromises()

  const uploadedKeys = device.mediaStore.put.mock.calls.map(([key]) => key)
  expect(uploadedKeys).toEqual([getThumbnailKey(mediaKey), mediaKey])
  expect(device.items.size).toBe(0)
})

it('stops after three retries', async () => {
  await exhaustRetries()

  expect(device.mediaStore.put).toHaveBeenCalledTimes(4)
})

it('keeps a failed upload and its files across a restart and an eviction', async () => {
  await exhaustRetries()

  await restartWithWorkingStore()
  await app.mediaCache.evictFiles(0)

  expect(listUploads()).toMatchObject([{ failureCount: 4 }])
  expect(device.files.size).toBe(2)
})

it('uploads a failed entry on Retry after a restart', async () => {
  await exhaustRetries()
  await restartWithWorkingStore()

  app.uploadQueue.retryUploads(listUploads())
  await flushPromises()

  expect(device.mediaStore.put).toHaveBeenCalledTimes(2)
  expect(listUploads()).toEqual([])
})

it('uploads again at the next launch when the app was killed during an upload', async () => {
  device.mediaStore.put.mockImplementation(createPendingPromise)
  const mediaKey = await enqueuePhoto(app)
  await flushPromises()

  await restartWithWorkingStore()

  expect(device.mediaStore.put.mock.lastCall[0]).toBe(mediaKey)
  expect(listUploads()).toEqual([])
})

it('does not count an attempt that failed because the connection dropped', async () => {
  device.mediaStore.put.mockImplementation(async () => {
    device.isOnline = false
    throw new Error('Network request failed')
  })
  await enqueuePhoto(app)

  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)

  expect(listUploads()).toMatchObject([{ failureCount: 0 }])
})

it('runs at most two uploads at once', async () => {
  device.mediaStore.put.mockImplementation(createPendingPromise)

  await Promise.all([enqueuePhoto(app), enqueuePhoto(app), enqueuePhoto(app)])
  await flushPromises()

  expect(device.mediaStore.put).toHaveBeenCalledTimes(2)
})

it('reports the progress of the file', async () => {
  device.mediaStore.put.mockResolvedValueOnce().mockImplementation((_key, _file, onProgress) => {
    onProgress(0.4)
    return createPendingPromise()
  })

  const mediaKey = await enqueuePhoto(app)
  await flushPromises()

  expect(app.store.getState().uploadProgress).toEqual({ [mediaKey]: 0.4 })
})

it('sends nothing after stop', async () => {
  app.uploadQueue.stopUploading()

  await enqueuePhoto(app)
  await flushPromises()

  expect(device.mediaStore.put).not.toHaveBeenCalled()
})

describe('a missing local file', () => {
  async function retryAfterDeleting(pathPattern) {
    await exhaustRetries()
    const paths = [...device.files.keys()].filter((path) => pathPattern.test(path))
    for (const path of paths) device.files.delete(path)
    await restartWithWorkingStore()
    app.uploadQueue.retryUploads(listUploads())
    await flushPromises()
  }

  it('is reported without retries', async () => {
    await retryAfterDeleting(/\.jpg$/)

    expect(listUploads()).toMatchObject([{ isFileMissing: true, failureCount: 0 }])
  })

  it('stays removed after a restart', async () => {
    await retryAfterDeleting(/\.jpg$/)

    await app.uploadQueue.removeUploads(listUploads())
    await restartWithWorkingStore()

    expect(listUploads()).toEqual([])
  })

  it('does not block the original if it is only the thumbnail', async () => {
    await retryAfterDeleting(/-thumbnail\.jpg$/)

    expect(device.mediaStore.put).toHaveBeenCalledTimes(1)
    expect(listUploads()).toEqual([])
  })
})
