import type { MediaTrack, TrackKind } from '@/services/callTransport'
import type { ConnectionStats } from '@domain/calls/connectionQuality'
import type { IceServer } from '@domain/calls/types'

// The subset of the W3C WebRTC API that the transport uses.

/** A method's parameter is bivariant, so an implementation may declare a more specific event. */
type EventHandler<Event = unknown> = { handleEvent(event: Event): void }['handleEvent'] | null

export interface SessionDescription {
  type: 'offer' | 'answer'
  sdp: string
}

export interface IceCandidate {
  candidate: string
  sdpMid: string | null
  sdpMLineIndex: number | null
}

export interface PeerConfiguration {
  iceServers: IceServer[]
  bundlePolicy: 'max-bundle'
}

export type Direction = 'sendrecv' | 'sendonly' | 'recvonly' | 'inactive'

export interface Transceiver {
  direction: string
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> }
  readonly receiver: { readonly track: MediaTrack | null }
}

export interface DataChannel {
  readonly readyState: string
  onopen: EventHandler
  onclose: EventHandler
  onmessage: EventHandler<{ data: unknown }>
  send(text: string): void
  close(): void
}

export interface PeerConnection {
  readonly connectionState: string
  readonly signalingState: string
  onconnectionstatechange: EventHandler
  onicecandidate: EventHandler<{ candidate: IceCandidate | null }>
  ontrack: EventHandler<{ track: MediaTrack }>
  addIceCandidate(candidate: IceCandidate): Promise<void>
  addTransceiver(kind: TrackKind, init: { direction: Direction }): Transceiver
  createAnswer(): Promise<{ sdp?: string }>
  createDataChannel(label: string, init: { negotiated: true; id: number }): DataChannel
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>
  getStats(): Promise<{ forEach(callback: (stats: ConnectionStats) => void): void }>
  getTransceivers(): Transceiver[]
  setConfiguration(configuration: PeerConfiguration): void
  setLocalDescription(description: SessionDescription): Promise<void>
  setRemoteDescription(description: SessionDescription): Promise<void>
  close(): void
}
