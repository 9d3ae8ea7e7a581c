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
  stopCapture(): void
}

export interface CaptureListener {
  onEnded(): void
}

/** The audio session and the capture devices of one call. */
export interface CallMedia {
  microphone: MediaTrack | null
  /** `screen` captures only this app's window. A refusal of iOS's prompt calls `onEnded`. */
  captureVideo(source: VideoSource, listener: CaptureListener): Promise<VideoCapture>
  setSpeakerOn(isOn: boolean): void
  closeMedia(): void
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
