import type { CallPeer, CallRole, IceServer, SignalingMessage } from '@domain/calls/types'

export type TrackKind = 'audio' | 'video'

/** The part of a WebRTC `MediaStreamTrack` that the app uses. */
export interface MediaTrack {
  readonly kind: string
  enabled: boolean
}

/** `reconnecting` is the state of a connection that has had a route and lost it. */
export type PeerConnectionState = 'connected' | 'weak' | 'reconnecting'

export interface TransportListener {
  onConnectionState(peer: CallPeer, state: PeerConnectionState): void
  /** A new connection replaces the one to `peer`, after a restart or a withdrawn answer. */
  onConnectionReplaced(peer: CallPeer): void
  /** The caller's video. Remote audio plays by itself. */
  onVideoTrack(track: MediaTrack): void
  onChannelOpen(peer: CallPeer): void
  onMessage(peer: CallPeer, text: string): void
}

export interface JoinOptions {
  orgId: string
  userId: string
  role: CallRole
  /** Messages to this device that arrived with the response to its request to join. */
  signalingMessages: SignalingMessage[]
  listener: TransportListener
  getIceServers(): IceServer[]
}

/** One device's connections in one call. No method waits for the network. */
export interface CallTransport {
  /** For a participant. It answers `signalingMessages` and, from then on, every peer's offer. */
  join(roomName: string, options: JoinOptions): Promise<void>
  /** Offers a connection to `peer`, who need not have joined yet. It replaces an earlier one. */
  connectPeer(peer: CallPeer): Promise<void>
  /** Replaces the track that current and later peers receive. Null sends nothing. */
  publish(kind: TrackKind, track: MediaTrack | null): void
  /** The annotation channel: reliable and ordered. Without `toPeerId`, every open peer gets `text`. */
  sendMessage(text: string, toPeerId?: string): void
  /** Closes every connection and listener. It is safe to repeat. */
  leave(): void
}
