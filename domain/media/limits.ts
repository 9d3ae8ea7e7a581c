import { DomainError } from '@domain/common/errors'

import type { MediaErrorCode } from './errorCodes'
import type { MediaContentType } from './types'

export const BYTES_PER_MB = 1024 * 1024
export const VIDEO_MAX_DURATION_SEC = 60

const SIZE_LIMITS: Record<MediaContentType, { limitMb: number; errorCode: MediaErrorCode }> = {
  'image/jpeg': { limitMb: 25, errorCode: 'media.photo_too_large' },
  'video/mp4': { limitMb: 200, errorCode: 'media.video_too_large' },
  'video/quicktime': { limitMb: 200, errorCode: 'media.video_too_large' },
  'application/json': { limitMb: 5, errorCode: 'media.map_too_large' }
}

export function assertFileSize(contentType: MediaContentType, sizeBytes: number): void {
  const { limitMb, errorCode } = SIZE_LIMITS[contentType]
  if (sizeBytes > limitMb * BYTES_PER_MB) {
    throw new DomainError(errorCode, `sizeBytes (${sizeBytes}) exceeds ${limitMb} MB`, { limitMb })
  }
}

/** Counts whole seconds, because a recorder that stops at the limit overshoots by a few frames. */
export function isVideoTooLong(durationMs: number): boolean {
  return Math.floor(durationMs / 1000) > VIDEO_MAX_DURATION_SEC
}

export function assertVideoDuration(durationMs: number): void {
  if (isVideoTooLong(durationMs)) {
    throw new DomainError(
      'media.video_too_long',
      `durationMs (${durationMs}) exceeds ${VIDEO_MAX_DURATION_SEC} s`,
      { limitSec: VIDEO_MAX_DURATION_SEC }
    )
  }
}
