import {
  loadReportImages,
  MAX_FULL_SIZE_IMAGE_COUNT,
  MAX_REPORT_IMAGE_COUNT
} from '@/lib/jobs/history/export/loadReportImages'
import { DomainError } from '@domain/common/errors'
import { getThumbnailKey } from '@domain/media/mediaKey'

jest.mock('@/lib/media/encodeJpeg', () => ({ encodeJpegDataUri: async (uri) => `data:${uri}` }))

function createPhotoKeys(count) {
  return Array.from({ length: count }, (_, index) => `org/user/evidence/${index}.jpg`)
}

/** Every download fails with `errorCode` if it is given. */
function loadImages(mediaKeys, errorCode = undefined) {
  async function getFileUri(mediaKey) {
    if (errorCode) throw new DomainError(errorCode, mediaKey)
    return mediaKey
  }
  return loadReportImages({ getFileUri }, mediaKeys, jest.fn())
}

it('embeds the thumbnail of a video', async () => {
  const videoKey = 'org/user/evidence/clip.mp4'

  const images = await loadImages([videoKey])

  expect(images.get(videoKey)).toBe(`data:${getThumbnailKey(videoKey)}`)
})

it('embeds thumbnails beyond MAX_FULL_SIZE_IMAGE_COUNT photos', async () => {
  const mediaKeys = createPhotoKeys(MAX_FULL_SIZE_IMAGE_COUNT + 1)

  const images = await loadImages(mediaKeys)

  expect(images.get(mediaKeys[0])).toBe(`data:${getThumbnailKey(mediaKeys[0])}`)
})

it('omits a photo that is still uploading', async () => {
  expect(await loadImages(createPhotoKeys(1), 'media.upload_pending')).toEqual(new Map())
})

it('rejects when a download fails', async () => {
  const code = 'media.download_failed'

  await expect(loadImages(createPhotoKeys(1), code)).rejects.toMatchObject({ code })
})

it('rejects more than MAX_REPORT_IMAGE_COUNT photos before any download', async () => {
  const images = loadImages(createPhotoKeys(MAX_REPORT_IMAGE_COUNT + 1), 'media.download_failed')

  await expect(images).rejects.toMatchObject({ code: 'jobs.report_too_large' })
})
