import type { CallRole, IceServer, OutgoingSignalingMessage } from '@domain/calls/types'

export type TrackKind = 'audio' | 'video'

/** The part of a WebRTC `MediaStreamTrack` that the app uses. */
export interface MediaTrack {
  readonly kind: string
  enabled: boolean
}

export interface CallPeer {
  userId: string
  role: CallRole
}

/** `unreachable` and `lost` are `connecting` and `reconnecting` past a timeout; attempts continue. */
export type PeerState =
  'connecting' | 'connected' | 'weak' | 'reconnecting' | 'unreachable' | 'lost'

export interface TransportListener {
  onPeerState(peer: CallPeer, state: PeerState): void
  /** The caller's video. Remote audio plays by itself. */
  onVideoTrack(track: MediaTrack): void
  onChannelOpen(peer: CallPeer): void
  onMessage(peer: CallPeer, text: string): void
}

export interface JoinOptions {
  orgId: string
  localPeer: CallPeer
  /** The participants who joined earlier. Later ones connect to this device by themselves. */
  remotePeers: CallPeer[]
  listener: TransportListener
  getIceServers(): IceServer[]
}

/** One device's connections in one call. */
export interface CallTransport {
  /** Resolves to an offer for each of `remotePeers`, which the request to join must carry. */
  join(roomName: string, options: JoinOptions): Promise<OutgoingSignalingMessage[]>
  /** Call it once that request has succeeded. It resolves without waiting for the network. */
  connectPeers(): Promise<void>
  /** Replaces the connection to one of `remotePeers`, whose app has restarted. */
  reconnectPeer(peer: CallPeer): Promise<void>
  /** Replaces the track that current and later peers receive. Null sends nothing. */
  publish(kind: TrackKind, track: MediaTrack | null): void
  /** The annotation channel: reliable and ordered. Without `toUserId`, every open peer gets `text`. */
  sendMessage(text: string, toUserId?: string): void
  /** Closes every connection and listener. It is safe to repeat. */
  leave(): void
}
