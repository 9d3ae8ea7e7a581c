import { createStore, type StoreApi } from 'zustand'

import type { PeerConnectionState, MediaTrack } from '@/services/callTransport'
import type { FrozenFrame, SharedState, VideoSource } from '@domain/calls/channelMessages'
import { createSharedState } from '@domain/calls/sharedState'
import type { HelpCall } from '@domain/calls/types'
import type { MapSurfaces } from '@domain/spatial/rayCast'
import type { NormalizedPoint, Point3 } from '@domain/spatial/types'

/** `unreachable` and `lost` are `connecting` and `reconnecting` past a timeout; attempts continue. */
export type PeerState = PeerConnectionState | 'connecting' | 'unreachable' | 'lost'

/** `uri` is a temporary file. */
export interface CapturedFrame extends Omit<FrozenFrame, 'id'> {
  /** Returns the tag-frame position that the frame shows at `point`. Requires an AR alignment. */
  findSurfacePoint?(point: NormalizedPoint, map: MapSurfaces | null): Promise<Point3 | null>
}

/** What the caller's Job run offers to the call. */
export interface JobRunBinding {
  videoSource: VideoSource
  stepOrder: number
  stepTitle: string
  isAligned: boolean
  /** Null until the saved map has loaded. */
  map: MapSurfaces | null
  captureArFrame(): Promise<CapturedFrame>
  /** Adds an image to the shown step's evidence. */
  saveSnapshot(uri: string): Promise<void>
}

/** Only the caller's device changes these. */
interface CallerState {
  /** Null while the job's run is not the focused screen. */
  jobRun: JobRunBinding | null
  isCameraDenied: boolean
  /** The caller has read what screen capture shares, and has continued. */
  isScreenCaptureAccepted: boolean
  /** Video was refused, was stopped or failed. It stays off until it is shared again. */
  isVideoDeclined: boolean
  /** The caller has closed the call's picture to see the step list. */
  isSurfaceHidden: boolean
}

export interface CallState extends CallerState {
  call: HelpCall
  shared: SharedState
  /** Of the caller's connection to the expert, or of anyone else's to the caller. */
  peerState: PeerState
  /** The caller's video: local on their device, and remote on the others. */
  videoTrack: MediaTrack | null
  isSpeakerOn: boolean
}

export type CallStore = StoreApi<CallState>

export function createCallStore(call: HelpCall): CallStore {
  return createStore<CallState>()(() => ({
    call,
    shared: createSharedState(call),
    peerState: 'connecting',
    videoTrack: null,
    isSpeakerOn: true,
    jobRun: null,
    isCameraDenied: false,
    isScreenCaptureAccepted: false,
    isVideoDeclined: false,
    isSurfaceHidden: false
  }))
}
