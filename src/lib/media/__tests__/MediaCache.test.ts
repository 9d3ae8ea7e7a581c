import { createFakeDevice, FILE_SIZE_BYTES, VIDEO } from '@/lib/sync/__tests__/support/fakeDevice'

const PHOTO_KEY = 'org-1/expert/step/photo.jpg'
const VIDEO_KEY = 'org-1/expert/step/video.mp4'

let device
let mediaCache
let mediaImporter

beforeEach(async () => {
  device = createFakeDevice()
  const app = await device.launchApp()
  mediaCache = app.mediaCache
  mediaImporter = app.mediaImporter
})

it('downloads a file once for concurrent requests', async () => {
  await Promise.all([mediaCache.getFileUri(PHOTO_KEY), mediaCache.getFileUri(PHOTO_KEY)])

  expect(device.fileStore.downloadFile).toHaveBeenCalledTimes(1)
})

it('serves a downloaded file offline', async () => {
  const uri = await mediaCache.getFileUri(PHOTO_KEY)
  device.isOnline = false

  expect(await mediaCache.getFileUri(PHOTO_KEY)).toBe(uri)
})

it("does not serve another user's file", async () => {
  await mediaCache.getFileUri(PHOTO_KEY)
  device.isOnline = false
  const otherApp = await device.launchApp('operator-b')

  await expect(otherApp.mediaCache.getFileUri(PHOTO_KEY)).rejects.toMatchObject({
    code: 'common.unreachable'
  })
})

it('downloads again after a failure', async () => {
  device.fileStore.downloadFile.mockRejectedValueOnce(new Error('503'))

  await expect(mediaCache.getFileUri(PHOTO_KEY)).rejects.toMatchObject({
    code: 'media.download_failed'
  })
  expect(await mediaCache.getFileUri(PHOTO_KEY)).toMatch(/^file:/)
})

it('streams a video that has no local copy', async () => {
  expect(await mediaCache.getPlaybackUri(VIDEO_KEY)).toBe(`https://media.example/${VIDEO_KEY}`)
})

it('keeps a file and its thumbnail until its last owner unpins it', async () => {
  await mediaCache.pinMedia('job-1', [PHOTO_KEY])
  await mediaCache.pinMedia('job-2', [PHOTO_KEY])

  await mediaCache.unpinMedia('job-1')
  await mediaCache.evictFiles(0)
  expect(device.files.size).toBe(2)

  await mediaCache.unpinMedia('job-2')
  await mediaCache.evictFiles(0)
  expect(device.files.size).toBe(0)
})

it('evicts the largest unpinned file first', async () => {
  const { fileStore } = device
  fileStore.downloadFile.mockImplementationOnce((_url, path) => fileStore.writeFile(path, 5000))
  await mediaCache.getFileUri(VIDEO_KEY)
  await mediaCache.getFileUri(PHOTO_KEY)

  await mediaCache.evictFiles(5000)

  expect(await mediaCache.measureSizeBytes()).toBe(FILE_SIZE_BYTES)
})

it('does not evict a capture between its import and its pin', async () => {
  let eviction
  await mediaCache.pinImportedMedia('job-1', async () => {
    const mediaKey = await mediaImporter.importCapture(VIDEO, 'evidence')
    eviction = mediaCache.evictFiles(0)
    await new Promise((resolve) => setTimeout(resolve))
    return mediaKey
  })
  await eviction

  expect(device.files.size).toBe(2)
})
