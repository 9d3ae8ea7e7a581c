import type { ComponentType } from 'react'

import type { VideoSource } from '@domain/calls/channelMessages'
import type { Size } from '@domain/spatial/types'

import type { CallTransport, MediaTrack } from './callTransport'

/** The format that is requested from the rear camera. It rotates with the device. */
export const CAMERA_VIDEO_SIZE: Size = { width: 1280, height: 720 }

export interface VideoCapture {
  track: MediaTrack
  /** Returns the URI of a temporary, upright image of the next frame. */
  captureFrame(): Promise<string>
  stop(): void
}

export interface CaptureListener {
  onEnded(): void
  /** While `isObscured` is true, the track shows another window over the app. */
  onObscuredChange(isObscured: boolean): void
}

/** The audio session and the capture devices of one call. */
export interface CallMedia {
  microphone: MediaTrack | null
  /** A refused system prompt rejects on Android, and calls `onEnded` on iOS. */
  captureVideo(source: VideoSource, listener: CaptureListener): Promise<VideoCapture>
  setSpeakerOn(isOn: boolean): void
  close(): void
}

export interface CallService {
  /** Fills its parent, and crops the video evenly to do so. */
  VideoView: ComponentType<{ track: MediaTrack }>
  /** Rings and vibrates until the returned function is called. */
  startRingtone(): () => void
  openMedia(options: { hasMicrophone: boolean }): Promise<CallMedia>
  /** Requires open media. */
  createTransport(): CallTransport
}
