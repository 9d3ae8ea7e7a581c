import {
  mediaDevices,
  type MediaStream,
  type MediaStreamTrack
} from '@stream-io/react-native-webrtc'
import { requireNativeModule } from 'expo'
import { Dimensions, Platform } from 'react-native'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { CAMERA_VIDEO_SIZE, type VideoCapture } from '@/services/callService'
import type { VideoSource } from '@domain/calls/channelMessages'

const CAMERA_FRAME_RATE = 24
const SCREEN_RESOLUTION_SCALE = 0.6
const FRAME_TIMEOUT_MS = 3000
/** The system bars take less than the remainder of a full-screen window. */
const MIN_WINDOW_AREA_FRACTION = 0.85

export type StreamsByTrack = WeakMap<MediaStreamTrack, MediaStream>

/** The local Expo module in `modules/call-capture`. */
interface CallCaptureModule {
  /** Must precede every `getDisplayMedia` call. */
  prepareScreenCapture(): void
  /** Resolves with the next frame of a local video track, and never if no frame follows. */
  captureFrame(trackId: string): Promise<string>
}

const callCapture = requireNativeModule<CallCaptureModule>('CallCapture')

function getArea(name: 'window' | 'screen'): number {
  const { width, height } = Dimensions.get(name)
  return width * height
}

/** Android captures the whole display, which in split screen includes another app. */
function openScreen(): Promise<MediaStream> {
  const areaFraction = getArea('window') / getArea('screen')
  if (Platform.OS === 'android' && areaFraction < MIN_WINDOW_AREA_FRACTION) {
    throw new Error(`The window's areaFraction (${areaFraction}) is too small for screen capture`)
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
  { streams, onEnded }: { streams: StreamsByTrack; onEnded(): void }
): Promise<VideoCapture> {
  const stream = await (source === 'screen' ? openScreen() : openCamera())
  const [track] = stream.getVideoTracks()
  if (!track) throw new Error(`The stream of source (${source}) has no video track`)
  track.onended = onEnded
  streams.set(track, stream)

  return {
    track,
    captureFrame: () => rejectAfterTimeout(callCapture.captureFrame(track.id), FRAME_TIMEOUT_MS),
    // `track.stop()` only disables a track; `release` frees the camera or the projection.
    stop: () => stream.release()
  }
}
