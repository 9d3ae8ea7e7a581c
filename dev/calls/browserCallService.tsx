import type { Firestore } from 'firebase/firestore'
import { type ReactElement, useEffect, useRef } from 'react'

import { WebRtcTransport } from '@/adapters/webrtc/WebRtcTransport'
import type { CallMedia, CallService } from '@/services/callService'
import type { MediaTrack } from '@/services/callTransport'

import { captureFakeVideo } from './fakeVideoSources'

const RING_INTERVAL_MS = 2000
const RING_DURATION_SEC = 0.6

/** Plays remote audio without being asked, as React Native WebRTC does. */
class AudiblePeerConnection extends RTCPeerConnection {
  private readonly audio = new Audio()

  constructor(configuration: RTCConfiguration) {
    super(configuration)
    this.audio.autoplay = true
    this.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') this.audio.srcObject = new MediaStream([track])
    })
  }
}

function BrowserVideoView({ track }: { track: MediaTrack }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)

  useEffect(() => {
    if (!(track instanceof MediaStreamTrack)) throw new TypeError('track must be a browser track')
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track])
  }, [track])

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  )
}

function startRingtone(): () => void {
  const context = new AudioContext()
  const volume = new GainNode(context, { gain: 0.05 })
  volume.connect(context.destination)

  function playTone(): void {
    const oscillator = new OscillatorNode(context, { frequency: 660 })
    oscillator.connect(volume)
    oscillator.start()
    oscillator.stop(context.currentTime + RING_DURATION_SEC)
  }

  playTone()
  const timer = setInterval(playTone, RING_INTERVAL_MS)
  return () => {
    clearInterval(timer)
    void context.close()
  }
}

/** A computer without a usable microphone still previews the call, in silence. */
async function openMicrophone(): Promise<MediaStreamTrack | null> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(console.warn)
  return stream?.getAudioTracks()[0] ?? null
}

async function openMedia({ hasMicrophone }: { hasMicrophone: boolean }): Promise<CallMedia> {
  const microphone = hasMicrophone ? await openMicrophone() : null
  return {
    microphone,
    captureVideo: captureFakeVideo,
    // A browser has no earpiece to switch to.
    setSpeakerOn: () => undefined,
    closeMedia: () => microphone?.stop()
  }
}

/** The production transport on the browser's WebRTC, with the simulated camera as its video. */
export function createBrowserCallService(firestore: Firestore): CallService {
  return {
    VideoView: BrowserVideoView,
    startRingtone,
    openMedia,
    createTransport: () =>
      new WebRtcTransport({ firestore, RTCPeerConnection: AudiblePeerConnection })
  }
}
