import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult
} from 'expo-image-picker'

import type { MediaCapture } from '@/services/mediaCapture'
import { DomainError } from '@domain/common/errors'
import { VIDEO_MAX_DURATION_SEC } from '@domain/media/limits'
import type { CapturedMedia } from '@domain/media/types'

import { extractVideoFrame } from './extractVideoFrame'

function convertPickerResult(result: ImagePickerResult): CapturedMedia | null {
  const asset = result.assets?.[0]
  if (!asset) return null
  if (asset.type !== 'video') return { kind: 'photo', uri: asset.uri }

  const contentType = asset.mimeType ?? 'video/mp4'
  if (contentType !== 'video/mp4' && contentType !== 'video/quicktime') {
    throw new DomainError('media.video_unsupported', `Unsupported video mimeType (${contentType})`)
  }
  return { kind: 'video', uri: asset.uri, contentType, durationMs: Math.round(asset.duration ?? 0) }
}

export const expoMediaCapture: MediaCapture = {
  takePhoto: () => launchCameraAsync({ mediaTypes: ['images'] }).then(convertPickerResult),

  recordVideo: () =>
    launchCameraAsync({ mediaTypes: ['videos'], videoMaxDuration: VIDEO_MAX_DURATION_SEC }).then(
      convertPickerResult
    ),

  pickFromLibrary: () =>
    launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      // Avoids HEIC, which older Android devices cannot decode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible
    }).then(convertPickerResult),

  async getPendingCapture() {
    const result = await getPendingResultAsync()
    if (!result) return null
    if ('code' in result) throw new Error(`The pending capture failed with code ${result.code}`)
    return convertPickerResult(result)
  },

  extractVideoFrame
}
