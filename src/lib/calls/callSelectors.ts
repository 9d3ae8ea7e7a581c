import type { CallerStatus, VideoSource } from '@domain/calls/channelMessages'
import type { CallRole } from '@domain/calls/types'

import type { CallState, PeerState } from './callStore'

export function selectVideoSource({ shared }: CallState): VideoSource | null {
  const video = shared.callerStatus?.video
  return video === 'screen' || video === 'camera' ? video : null
}

export function selectStepOrder({ shared, call }: CallState): number {
  return shared.callerStatus?.stepOrder ?? call.stepOrder
}

/** For the expert and the viewers: the route works, and the caller has sent the shared state. */
export function selectIsCallerConnected({ peerState, shared }: CallState): boolean {
  return (peerState === 'connected' || peerState === 'weak') && shared.callerStatus !== null
}

type SurfaceBlocker =
  Exclude<PeerState, 'connected' | 'weak'> | Exclude<CallerStatus['video'], VideoSource>

/** Why the expert and the viewers have no picture. Null if they have one. */
export function selectSurfaceBlocker({ peerState, shared }: CallState): SurfaceBlocker | null {
  if (peerState !== 'connected' && peerState !== 'weak') return peerState
  if (!shared.callerStatus) return 'connecting'
  const { video } = shared.callerStatus
  return shared.surface.type !== 'video' || video === 'screen' || video === 'camera' ? null : video
}

export type SurfaceVisibility = 'none' | 'shown' | 'hidden'

/** Of the picture that the caller needs besides Job run: their camera, a frozen frame or the map. */
export function selectSurfaceVisibility(state: CallState): SurfaceVisibility {
  const { type, tool } = state.shared.surface
  if (type !== 'map' && tool !== 'freeze' && selectVideoSource(state) !== 'camera') return 'none'
  return state.isSurfaceHidden ? 'hidden' : 'shown'
}

export function selectCanUndo({ shared }: CallState, role: CallRole): boolean {
  return shared.annotations.some(({ authorRole }) => authorRole === role)
}
