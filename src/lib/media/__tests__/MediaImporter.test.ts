import { createFakeDevice, PHOTO, VIDEO } from '@/lib/sync/__tests__/support/fakeDevice'
import { BYTES_PER_MB } from '@domain/media/limits'

let device
let mediaImporter

function setNextFileSize(sizeBytes) {
  const { copyFile, writeFile } = device.fileStore
  return copyFile.mockImplementationOnce((_sourceUri, path) => writeFile(path, sizeBytes))
}

async function expectImportToFail(capture, code) {
  await expect(mediaImporter.importCapture(capture, 'evidence')).rejects.toMatchObject({ code })
  expect(device.files.size).toBe(0)
}

beforeEach(async () => {
  device = createFakeDevice()
  mediaImporter = (await device.launchApp()).mediaImporter
})

it.each([
  ['jpg', PHOTO],
  ['mp4', VIDEO]
])('stores a %s file and its thumbnail under a key of the user', async (extension, capture) => {
  const mediaKey = await mediaImporter.importCapture(capture, 'evidence')

  expect(mediaKey).toMatch(new RegExp(`^org-1/operator-a/evidence/[\\w-]+\\.${extension}$`))
  expect(device.files.size).toBe(2)
})

it('rejects a video that is longer than the limit', async () => {
  await expectImportToFail({ ...VIDEO, durationMs: 61_000 }, 'media.video_too_long')
})

it('rejects a video that is larger than the limit', async () => {
  setNextFileSize(200 * BYTES_PER_MB + 1)

  await expectImportToFail(VIDEO, 'media.video_too_large')
})

it('leaves no file when the disk fills up before the thumbnail', async () => {
  setNextFileSize(BYTES_PER_MB).mockRejectedValueOnce(new Error('ENOSPC'))

  await expectImportToFail(VIDEO, 'common.storage_failed')
})
