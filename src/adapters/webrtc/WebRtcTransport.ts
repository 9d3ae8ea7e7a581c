import { randomUUID } from 'expo-crypto'
import type { Firestore } from 'firebase/firestore'

import type { CallTransport, JoinOptions, MediaTrack, TrackKind } from '@/services/callTransport'
import type { CallPeer } from '@domain/calls/types'

import type { PeerConfiguration, PeerConnection } from './peerConnection'
import { type LocalTracks, PeerLink } from './PeerLink'
import { createSignaling, type SignalBatch, type Signaling } from './signaling'

interface TransportDependencies {
  firestore: Firestore
  RTCPeerConnection: new (configuration: PeerConfiguration) => PeerConnection
}

interface LinkIdentity {
  peer: CallPeer
  connectionId: string
  isInitiator: boolean
}

function hasOffer({ signals }: SignalBatch): boolean {
  return signals.some((signal) => 'description' in signal && signal.description.type === 'offer')
}

/** A full mesh of peer connections, signalled through Firestore. */
export class WebRtcTransport implements CallTransport {
  private readonly dependencies: TransportDependencies
  private readonly linksByPeerId = new Map<string, { connectionId: string; link: PeerLink }>()
  private readonly tracks: LocalTracks = { audio: null, video: null }
  private signaling: Signaling | null = null
  private joinOptions: JoinOptions | null = null

  constructor(dependencies: TransportDependencies) {
    this.dependencies = dependencies
  }

  async join(roomName: string, options: JoinOptions): Promise<void> {
    const { orgId, userId, role, signalingMessages } = options
    const signaling = createSignaling(this.dependencies.firestore, {
      roomName,
      orgId,
      userId,
      role,
      onBatch: (peer, batch) => this.receiveBatch(peer, batch, options)
    })
    this.signaling = signaling
    this.joinOptions = options

    signaling.deliverMessages(signalingMessages)
    await Promise.all([...this.linksByPeerId.values()].map(({ link }) => link.waitForOperations()))
    this.signaling?.startListening()
  }

  async connectPeer(peer: CallPeer): Promise<void> {
    if (!this.joinOptions) throw new Error('connectPeer requires a joined room')
    const identity = { peer, connectionId: randomUUID(), isInitiator: true }
    await this.openLink(identity, this.joinOptions).sendFirstOffer()
  }

  publish(kind: TrackKind, track: MediaTrack | null): void {
    this.tracks[kind] = track
    for (const { link } of this.linksByPeerId.values()) link.updateTracks()
  }

  sendMessage(text: string, toPeerId?: string): void {
    for (const [peerId, { link }] of this.linksByPeerId) {
      if (toPeerId === undefined || toPeerId === peerId) link.sendMessage(text)
    }
  }

  leave(): void {
    this.signaling?.stopListening()
    this.signaling = null
    this.joinOptions = null
    for (const { link } of this.linksByPeerId.values()) link.closeConnection()
    this.linksByPeerId.clear()
  }

  /** An offer for a new connection replaces the peer's link. Other unknown batches are stale. */
  private receiveBatch(peer: CallPeer, batch: SignalBatch, options: JoinOptions): void {
    const { connectionId, signals } = batch
    const entry = this.linksByPeerId.get(peer.id)
    if (entry?.connectionId === connectionId) {
      entry.link.receiveSignals(signals)
    } else if (hasOffer(batch)) {
      this.openLink({ peer, connectionId, isInitiator: false }, options).receiveSignals(signals)
    }
  }

  private openLink(
    { peer, connectionId, isInitiator }: LinkIdentity,
    { role, listener, getIceServers }: JoinOptions
  ): PeerLink {
    function getConfiguration(): PeerConfiguration {
      return { iceServers: getIceServers(), bundlePolicy: 'max-bundle' }
    }

    const previousLink = this.linksByPeerId.get(peer.id)?.link
    if (previousLink) {
      previousLink.closeConnection()
      listener.onConnectionReplaced(peer)
    }
    const link = new PeerLink({
      connection: new this.dependencies.RTCPeerConnection(getConfiguration()),
      localRole: role,
      peer,
      isInitiator,
      listener,
      getConfiguration,
      getTracks: () => this.tracks,
      sendSignals: (signals) => this.signaling?.sendBatch(peer.id, { connectionId, signals })
    })
    this.linksByPeerId.set(peer.id, { connectionId, link })
    return link
  }
}
