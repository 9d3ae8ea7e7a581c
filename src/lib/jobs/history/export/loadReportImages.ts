import { encodeJpegDataUri } from '@/lib/media/encodeJpeg'
import type { MediaCache } from '@/lib/media/MediaCache'
import { DomainError, hasErrorCode } from '@domain/common/errors'
import { getThumbnailKey, isVideoKey } from '@domain/media/mediaKey'

import type { ProgressCallback } from './useExport'

const IMAGE_MAX_SIDE_PX = 1000
/** A report with more images embeds their thumbnails, which keeps it small enough to e-mail. */
export const MAX_FULL_SIZE_IMAGE_COUNT = 80
export const MAX_REPORT_IMAGE_COUNT = 1000

/**
 * Returns a data URI by media key, and omits files that are still uploading. It decodes one image
 * at a time to bound memory use.
 */
export async function loadReportImages(
  mediaCache: Pick<MediaCache, 'getFileUri'>,
  mediaKeys: string[],
  reportProgress: ProgressCallback
): Promise<Map<string, string>> {
  const totalCount = mediaKeys.length
  if (totalCount > MAX_REPORT_IMAGE_COUNT) {
    const message = `mediaKeys.length (${totalCount}) exceeds ${MAX_REPORT_IMAGE_COUNT}`
    throw new DomainError('jobs.report_too_large', message, { limit: MAX_REPORT_IMAGE_COUNT })
  }

  const dataUris = new Map<string, string>()
  for (const [index, mediaKey] of mediaKeys.entries()) {
    const isThumbnail = isVideoKey(mediaKey) || totalCount > MAX_FULL_SIZE_IMAGE_COUNT
    try {
      const fileUri = await mediaCache.getFileUri(
        isThumbnail ? getThumbnailKey(mediaKey) : mediaKey
      )
      dataUris.set(mediaKey, await encodeJpegDataUri(fileUri, IMAGE_MAX_SIDE_PX))
    } catch (error) {
      if (!hasErrorCode(error, 'media.upload_pending')) throw error
    }
    reportProgress({ completedCount: index + 1, totalCount })
  }
  return dataUris
}
