import { randomUUID } from 'expo-crypto'
import type { Firestore } from 'firebase/firestore'

import type {
  CallPeer,
  CallTransport,
  JoinOptions,
  MediaTrack,
  TrackKind
} from '@/services/callTransport'
import type { OutgoingSignalingMessage } from '@domain/calls/types'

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
  private readonly linksByUserId = new Map<string, { connectionId: string; link: PeerLink }>()
  private readonly tracks: LocalTracks = { audio: null, video: null }
  private signaling: Signaling | null = null
  private joinOptions: JoinOptions | null = null

  constructor(dependencies: TransportDependencies) {
    this.dependencies = dependencies
  }

  join(roomName: string, options: JoinOptions): Promise<OutgoingSignalingMessage[]> {
    const { orgId, localPeer, remotePeers } = options
    const signaling = createSignaling(this.dependencies.firestore, {
      roomName,
      orgId,
      localPeer,
      onBatch: (peer, batch) => this.receiveBatch(peer, batch, options)
    })
    this.signaling = signaling
    this.joinOptions = options

    return Promise.all(
      remotePeers.map(async (peer) => {
        const connectionId = randomUUID()
        const link = this.openLink({ peer, connectionId, isInitiator: true }, options)
        const signals = [{ description: await link.createFirstOffer() }]
        return signaling.createMessage(peer.userId, { connectionId, signals })
      })
    )
  }

  async connectPeers(): Promise<void> {
    await Promise.all([...this.linksByUserId.values()].map(({ link }) => link.applyFirstOffer()))
    this.signaling?.startListening()
  }

  async reconnectPeer(peer: CallPeer): Promise<void> {
    if (!this.joinOptions) throw new Error('reconnectPeer requires a joined room')
    const connectionId = randomUUID()
    const link = this.openLink({ peer, connectionId, isInitiator: true }, this.joinOptions)
    const signals = [{ description: await link.createFirstOffer() }]
    this.sendBatch(peer.userId, { connectionId, signals })
    await link.applyFirstOffer()
  }

  publish(kind: TrackKind, track: MediaTrack | null): void {
    this.tracks[kind] = track
    for (const { link } of this.linksByUserId.values()) link.updateTracks()
  }

  sendMessage(text: string, toUserId?: string): void {
    for (const [userId, { link }] of this.linksByUserId) {
      if (toUserId === undefined || toUserId === userId) link.sendMessage(text)
    }
  }

  leave(): void {
    this.signaling?.stopListening()
    this.signaling = null
    this.joinOptions = null
    for (const { link } of this.linksByUserId.values()) link.closeConnection()
    this.linksByUserId.clear()
  }

  private sendBatch(toId: string, batch: SignalBatch): void {
    this.signaling?.sendMessage(this.signaling.createMessage(toId, batch))
  }

  /** An offer for a new connection replaces the peer's link. Other unknown batches are stale. */
  private receiveBatch(peer: CallPeer, batch: SignalBatch, options: JoinOptions): void {
    const { connectionId, signals } = batch
    const entry = this.linksByUserId.get(peer.userId)
    if (entry?.connectionId === connectionId) {
      entry.link.receiveSignals(signals)
    } else if (hasOffer(batch)) {
      this.openLink({ peer, connectionId, isInitiator: false }, options).receiveSignals(signals)
    }
  }

  private openLink(
    { peer, connectionId, isInitiator }: LinkIdentity,
    { localPeer, listener, getIceServers }: JoinOptions
  ): PeerLink {
    function getConfiguration(): PeerConfiguration {
      return { iceServers: getIceServers(), bundlePolicy: 'max-bundle' }
    }

    this.linksByUserId.get(peer.userId)?.link.closeConnection()
    const link = new PeerLink({
      connection: new this.dependencies.RTCPeerConnection(getConfiguration()),
      localRole: localPeer.role,
      peer,
      isInitiator,
      listener,
      getConfiguration,
      getTracks: () => this.tracks,
      sendSignals: (signals) => this.sendBatch(peer.userId, { connectionId, signals })
    })
    this.linksByUserId.set(peer.userId, { connectionId, link })
    return link
  }
}
