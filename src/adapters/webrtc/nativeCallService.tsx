import {
  CallFactory,
  mediaDevices,
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
  RTCView
} from '@stream-io/react-native-webrtc'
import type { Firestore } from 'firebase/firestore'
import type { ReactNode } from 'react'
import { PermissionsAndroid, Platform, StyleSheet, Vibration } from 'react-native'
import InCallManager from 'react-native-incall-manager'

import { scheduleWakeLockRenewal } from '@/lib/lifecycle/screenWakeLock'
import type { CallMedia, CallService } from '@/services/callService'
import type { MediaTrack } from '@/services/callTransport'

import { captureNativeVideo, type StreamsByTrack } from './captureNativeVideo'
import { WebRtcTransport } from './WebRtcTransport'

const VIBRATION_PATTERN_MS = [0, 800, 1200]
const BLUETOOTH_PERMISSION_API_LEVEL = 31
/** Android's media overlay layer, which is above the surface of an AR view behind the call. */
const VIDEO_Z_ORDER = 1

/** InCallManager plays a vibration pattern only once, so React Native repeats it instead. */
function startRingtone(): () => void {
  const noVibration = 0
  const noTimeLimit = -1
  const shouldRepeat = true
  InCallManager.startRingtone('_DEFAULT_', noVibration, 'default', noTimeLimit)
  Vibration.vibrate(VIBRATION_PATTERN_MS, shouldRepeat)

  return () => {
    InCallManager.stopRingtone()
    Vibration.cancel()
  }
}

/** Without it, the call works but cannot use a Bluetooth headset. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < BLUETOOTH_PERMISSION_API_LEVEL) return
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT')
}

async function openMedia(hasMicrophone: boolean, streams: StreamsByTrack): Promise<CallMedia> {
  // Stopping the ringtone later would deactivate the call's audio session on iOS.
  InCallManager.stopRingtone()
  await requestBluetoothPermission()
  const factory = await CallFactory.create()
  // `video` routes the sound to a connected headset, or else to the loudspeaker.
  InCallManager.start({ media: 'video' })

  function closeAudioSession(): void {
    InCallManager.stop()
    scheduleWakeLockRenewal()
    factory.dispose().catch(console.warn)
  }

  try {
    const stream = hasMicrophone ? await mediaDevices.getUserMedia({ audio: true }) : null
    return {
      microphone: stream?.getAudioTracks()[0] ?? null,
      captureVideo: (source, listener) => captureNativeVideo(source, { streams, listener }),
      setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
      closeMedia() {
        stream?.release()
        closeAudioSession()
      }
    }
  } catch (error) {
    closeAudioSession()
    throw error
  }
}

/**
 * Wraps a remote track in a stream for `RTCView`. `CallFactory.dispose` frees that stream, because
 * releasing it after its track would throw on Android.
 */
function getStream(track: MediaTrack, streams: StreamsByTrack): MediaStream {
  if (!(track instanceof MediaStreamTrack)) throw new TypeError('track must be a native track')
  const stream = streams.get(track) ?? new MediaStream([track])
  streams.set(track, stream)
  return stream
}

export function createNativeCallService(firestore: Firestore): CallService {
  const streams: StreamsByTrack = new WeakMap()

  function VideoView({ track }: { track: MediaTrack }): ReactNode {
    return (
      <RTCView
        streamURL={getStream(track, streams).toURL()}
        objectFit="cover"
        zOrder={VIDEO_Z_ORDER}
        style={StyleSheet.absoluteFill}
      />
    )
  }

  return {
    VideoView,
    startRingtone,
    openMedia: ({ hasMicrophone }) => openMedia(hasMicrophone, streams),
    createTransport: () => new WebRtcTransport({ firestore, RTCPeerConnection })
  }
}
