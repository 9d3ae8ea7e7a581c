import { mediaDevices, MediaStream, MediaStreamTrack } from '@stream-io/react-native-webrtc'
import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { CAMERA_VIDEO_SIZE, type CaptureListener, type VideoCapture } from '@/services/callService'
import type { VideoSource } from '@domain/calls/channelMessages'

const CAMERA_FRAME_RATE = 24
const FRAME_TIMEOUT_MS = 3000
/** WebRTC's `peerConnectionId` for a local track. */
const NO_PEER_CONNECTION_ID = -1

export type StreamsByTrack = WeakMap<MediaStreamTrack, MediaStream>

/** The local Expo module in `modules/call-capture`. */
interface CallCaptureModule {
  /** Android only. Resolves with the id of a local video track of the app's window. */
  createWindowTrack(): Promise<string>
  /** iOS only. Must precede every `getDisplayMedia` call. */
  prepareScreenCapture(): void
  /** Resolves with the next frame of a local video track, and never if no frame follows. */
  captureFrame(trackId: string): Promise<string>
}

const callCapture = requireNativeModule<CallCaptureModule>('CallCapture')

/** Android's `getDisplayMedia` would also capture other apps' notifications and windows. */
async function openAndroidWindow(): Promise<MediaStream> {
  const id = await callCapture.createWindowTrack()
  const track = new MediaStreamTrack({
    id,
    kind: 'video',
    remote: false,
    enabled: true,
    readyState: 'live',
    peerConnectionId: NO_PEER_CONNECTION_ID,
    constraints: {},
    settings: {}
  })
  return new MediaStream([track])
}

function openScreen(): Promise<MediaStream> {
  if (Platform.OS === 'android') return openAndroidWindow()
  callCapture.prepareScreenCapture()
  return mediaDevices.getDisplayMedia({})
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

  return {
    track,
    captureFrame: () => rejectAfterTimeout(callCapture.captureFrame(track.id), FRAME_TIMEOUT_MS),
    stopCapture() {
      // `track.stop()` only disables a track; `release` frees its capturer.
      stream.release()
    }
  }
}
