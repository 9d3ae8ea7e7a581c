import type { MediaCapture } from '@/services/mediaCapture'
import { useDevSettings } from '@dev/menu/devSettings'
import { createCanvasContext } from '@dev/pumpRoom/view/canvas'
import type { CapturedMedia } from '@domain/media/types'

import { fetchBlob } from './fetchBlob'
import { SAMPLE_CLIP_DURATION_MS, SAMPLE_FILE_NAMES } from './sampleMedia'

// Loaded at start-up, because a camera also works while the browser is offline.
const cameraPhoto = fetchBlob(`/${SAMPLE_FILE_NAMES.cameraPhoto}`)
const libraryPhoto = fetchBlob(`/${SAMPLE_FILE_NAMES.libraryPhoto}`)
const clip = fetchBlob(`/${SAMPLE_FILE_NAMES.clip}`)

async function createCameraPhoto(): Promise<CapturedMedia> {
  return { kind: 'photo', uri: URL.createObjectURL(await cameraPhoto) }
}

export const fakeMediaCapture: MediaCapture = {
  takePhoto() {
    if (!useDevSettings.getState().isKilledDuringPhoto) return createCameraPhoto()
    // As on Android, the app restarts at its root and this call never settles.
    location.assign('/')
    return new Promise(() => undefined)
  },
  pickFromLibrary: async () => ({ kind: 'photo', uri: URL.createObjectURL(await libraryPhoto) }),
  recordVideo: async () => ({
    kind: 'video',
    uri: URL.createObjectURL(await clip),
    contentType: 'video/mp4',
    durationMs: SAMPLE_CLIP_DURATION_MS
  }),
  getPendingCapture: async () =>
    useDevSettings.getState().isKilledDuringPhoto ? createCameraPhoto() : null,
  async extractVideoFrame(videoUri) {
    const video = document.createElement('video')
    await new Promise((resolve, reject) => {
      video.onseeked = resolve
      video.onerror = () => reject(new Error(`Cannot decode videoUri (${videoUri})`))
      video.src = videoUri
      // A frame can be drawn only once a seek has decoded it.
      video.currentTime = 0.001
    })
    const context = createCanvasContext(video.videoWidth, video.videoHeight)
    context.drawImage(video, 0, 0)
    return context.canvas.toDataURL('image/jpeg')
  }
}
