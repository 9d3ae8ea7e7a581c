import {
  mediaDevices,
  type MediaStream,
  type MediaStreamTrack
} from '@stream-io/react-native-webrtc'
import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { CAMERA_VIDEO_SIZE, type CaptureListener, type VideoCapture } from '@/services/callService'
import type { VideoSource } from '@domain/calls/channelMessages'

import { isWindowFullScreen, subscribeToDisplay } from './androidDisplay'

const CAMERA_FRAME_RATE = 24
const SCREEN_RESOLUTION_SCALE = 0.6
const FRAME_TIMEOUT_MS = 3000

export type StreamsByTrack = WeakMap<MediaStreamTrack, MediaStream>

/** The local Expo module in `modules/call-capture`. */
interface CallCaptureModule {
  /** Must precede every `getDisplayMedia` call. */
  prepareScreenCapture(): void
  /** Resolves with the next frame of a local video track, and never if no frame follows. */
  captureFrame(trackId: string): Promise<string>
}

const callCapture = requireNativeModule<CallCaptureModule>('CallCapture')

function openScreen(): Promise<MediaStream> {
  if (Platform.OS === 'android' && !isWindowFullScreen()) {
    throw new Error('Screen capture on Android requires a full-screen window')
  }
  callCapture.prepareScreenCapture()
  return mediaDevices.getDisplayMedia({
    android: { createConfigForDefaultDisplay: true, resolutionScale: SCREEN_RESOLUTION_SCALE }
  })
}

function openCamera(): Promise<MediaStream> {
  return mediaDevices.getUserMedia({
    video: { ...CAMERA_VIDEO_SIZE, frameRate: CAMERA_FRAME_RATE, facingMode: 'environment' }
  })
}

export async function captureNativeVideo(
  source: VideoSource,
  { streams, listener }: { streams: StreamsByTrack; listener: CaptureListener }
): Promise<VideoCapture> {
  const stream = await (source === 'screen' ? openScreen() : openCamera())
  const [track] = stream.getVideoTracks()
  if (!track) throw new Error(`The stream of source (${source}) has no video track`)
  track.onended = listener.onEnded
  streams.set(track, stream)
  const isWholeDisplay = source === 'screen' && Platform.OS === 'android'
  const unsubscribe = isWholeDisplay ? subscribeToDisplay(listener) : null

  return {
    track,
    captureFrame: () => rejectAfterTimeout(callCapture.captureFrame(track.id), FRAME_TIMEOUT_MS),
    stop() {
      unsubscribe?.()
      // `track.stop()` only disables a track; `release` frees the camera or the projection.
      stream.release()
    }
  }
}
