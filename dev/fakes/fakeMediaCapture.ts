import type { MediaCapture } from '@/services/mediaCapture'
import { createCanvasContext } from '@dev/pumpRoom/view/canvas'
import type { CapturedMedia } from '@domain/media/types'

import { fetchBlob } from './fetchBlob'
import { SAMPLE_CLIP_DURATION_MS, SAMPLE_FILE_NAMES } from './sampleMedia'

async function loadSampleUri(fileName: string): Promise<string> {
  return URL.createObjectURL(await fetchBlob(`/${fileName}`))
}

async function loadPhoto(fileName: string): Promise<CapturedMedia> {
  return { kind: 'photo', uri: await loadSampleUri(fileName) }
}

export const fakeMediaCapture: MediaCapture = {
  takePhoto: () => loadPhoto(SAMPLE_FILE_NAMES.cameraPhoto),
  pickFromLibrary: () => loadPhoto(SAMPLE_FILE_NAMES.libraryPhoto),
  recordVideo: async () => ({
    kind: 'video',
    uri: await loadSampleUri(SAMPLE_FILE_NAMES.clip),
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
