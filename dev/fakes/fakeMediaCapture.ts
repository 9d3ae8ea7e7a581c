import type { MediaCapture } from '@/services/mediaCapture'
import { createCanvasContext } from '@dev/pumpRoom/view/canvas'

import { fetchBlob } from './fetchBlob'
import { SAMPLE_CLIP_DURATION_MS, SAMPLE_FILE_NAMES } from './sampleMedia'

// Loaded at start-up, because a camera also works while the browser is offline.
const cameraPhoto = fetchBlob(`/${SAMPLE_FILE_NAMES.cameraPhoto}`)
const libraryPhoto = fetchBlob(`/${SAMPLE_FILE_NAMES.libraryPhoto}`)
const clip = fetchBlob(`/${SAMPLE_FILE_NAMES.clip}`)

export const fakeMediaCapture: MediaCapture = {
  takePhoto: async () => ({ kind: 'photo', uri: URL.createObjectURL(await cameraPhoto) }),
  pickFromLibrary: async () => ({ kind: 'photo', uri: URL.createObjectURL(await libraryPhoto) }),
  recordVideo: async () => ({
    kind: 'video',
    uri: URL.createObjectURL(await clip),
    contentType: 'video/mp4',
    durationMs: SAMPLE_CLIP_DURATION_MS
  }),
  getPendingCapture: async () => null,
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
