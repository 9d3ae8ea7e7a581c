import { SerialQueue } from '@/lib/sync/SerialQueue'
import type { MediaTrack, TrackKind, TransportListener } from '@/services/callTransport'
import type { CallPeer, CallRole } from '@domain/calls/types'

import { createChunkReader, splitIntoChunks } from './chunks'
import { PeerConnectionMonitor } from './PeerConnectionMonitor'
import type {
  DataChannel,
  Direction,
  IceCandidate,
  PeerConfiguration,
  PeerConnection,
  SessionDescription,
  Transceiver
} from './peerConnection'
import type { Signal } from './signaling'

/** Lets candidates share a write, because Firestore sends one at a time. */
const CANDIDATE_BATCH_DELAY_MS = 10
/** The time that an ICE restart gets to succeed before the next one. */
export const ICE_RESTART_INTERVAL_MS = 8000

const TRACK_KINDS: TrackKind[] = ['audio', 'video']
const SENT_KINDS: Record<CallRole, TrackKind[]> = {
  caller: TRACK_KINDS,
  expert: ['audio'],
  viewer: []
}

export type LocalTracks = Record<TrackKind, MediaTrack | null>

interface PeerLinkOptions {
  connection: PeerConnection
  localRole: CallRole
  peer: CallPeer
  /** Only the initiator makes offers, so two offers never cross. */
  isInitiator: boolean
  listener: TransportListener
  getConfiguration(): PeerConfiguration
  getTracks(): LocalTracks
  sendSignals(signals: Signal[]): void
}

function getTrackKind({ receiver }: Transceiver): TrackKind {
  return receiver.track?.kind === 'video' ? 'video' : 'audio'
}

/** The connection to one peer. Its transceivers are fixed, so a new track needs no negotiation. */
export class PeerLink {
  private readonly options: PeerLinkOptions
  private readonly channel: DataChannel
  private readonly monitor: PeerConnectionMonitor
  private readonly operations = new SerialQueue()
  private readonly unsentSignals: Signal[] = []
  private batchTimer: ReturnType<typeof setTimeout> | undefined
  private answeredAt = 0
  private isClosed = false

  constructor(options: PeerLinkOptions) {
    const { connection, peer, listener } = options
    const readChunk = createChunkReader((text) => listener.onMessage(peer, text))
    this.options = options
    this.channel = connection.createDataChannel('annotations', { negotiated: true, id: 0 })
    this.channel.onopen = () => listener.onChannelOpen(peer)
    this.channel.onmessage = ({ data }) => readChunk(String(data))
    // The call outlasts a viewer, whose link would otherwise keep its encoders running.
    if (peer.role === 'viewer') this.channel.onclose = () => this.closeConnection()
    this.monitor = new PeerConnectionMonitor(connection, {
      onState: (state) => listener.onConnectionState(peer, state),
      onDisconnected: () => this.enqueueOperation(() => this.restartIce())
    })
    connection.onicecandidate = ({ candidate }) => this.sendCandidate(candidate)
    connection.ontrack = ({ track }) => {
      if (track.kind === 'video' && peer.role === 'caller') listener.onVideoTrack(track)
    }
  }

  /** For the initiator. */
  sendFirstOffer(): Promise<void> {
    const { connection } = this.options
    for (const kind of TRACK_KINDS) {
      connection.addTransceiver(kind, { direction: this.getDirection(kind) })
    }
    this.enqueueOperation(async () => {
      await this.attachTracks()
      await this.sendDescription('offer', await connection.createOffer({ iceRestart: false }))
    })
    return this.waitForOperations()
  }

  /** Resolves once the signals that have been received are applied and answered. */
  waitForOperations(): Promise<void> {
    return this.operations.waitForTasks()
  }

  receiveSignals(signals: Signal[]): void {
    for (const signal of signals) this.enqueueOperation(() => this.applySignal(signal))
  }

  updateTracks(): void {
    this.enqueueOperation(() => this.attachTracks())
  }

  sendMessage(text: string): void {
    if (this.channel.readyState !== 'open') return
    for (const chunk of splitIntoChunks(text)) this.channel.send(chunk)
  }

  closeConnection(): void {
    if (this.isClosed) return
    this.isClosed = true
    clearTimeout(this.batchTimer)
    this.monitor.stopPolling()
    this.channel.close()
    this.options.connection.close()
  }

  /** A failure is only logged, because the monitor reports the connection that it prevents. */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.operations
      .runTask(async () => (this.isClosed ? undefined : operation()))
      .catch(console.warn)
  }

  private getDirection(kind: TrackKind): Direction {
    const isSending = SENT_KINDS[this.options.localRole].includes(kind)
    const isReceiving = SENT_KINDS[this.options.peer.role].includes(kind)
    if (isSending) return isReceiving ? 'sendrecv' : 'sendonly'
    return isReceiving ? 'recvonly' : 'inactive'
  }

  private async attachTracks(): Promise<void> {
    const { connection, getTracks } = this.options
    for (const transceiver of connection.getTransceivers()) {
      await transceiver.sender.replaceTrack(getTracks()[getTrackKind(transceiver)])
    }
  }

  /** An unanswered offer is never repeated, because Firestore delivers it once both are online. */
  private async restartIce(): Promise<void> {
    const { connection, isInitiator, getConfiguration } = this.options
    connection.setConfiguration(getConfiguration())
    if (!isInitiator || connection.signalingState !== 'stable') return
    if (Date.now() - this.answeredAt < ICE_RESTART_INTERVAL_MS) return
    await this.sendDescription('offer', await connection.createOffer({ iceRestart: true }))
  }

  private async applySignal(signal: Signal): Promise<void> {
    const { connection } = this.options
    if ('candidate' in signal) return connection.addIceCandidate(signal.candidate)

    await connection.setRemoteDescription(signal.description)
    if (signal.description.type === 'answer') {
      this.answeredAt = Date.now()
      return
    }
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = this.getDirection(getTrackKind(transceiver))
    }
    await this.sendDescription('answer', await connection.createAnswer())
    await this.attachTracks()
  }

  private async sendDescription(
    type: SessionDescription['type'],
    { sdp = '' }: { sdp?: string }
  ): Promise<void> {
    // It is sent first, because a candidate can be gathered before `setLocalDescription` resolves.
    this.unsentSignals.push({ description: { type, sdp } })
    this.sendBatch()
    await this.options.connection.setLocalDescription({ type, sdp })
  }

  private sendCandidate(iceCandidate: IceCandidate | null): void {
    if (!iceCandidate?.candidate) return
    const { candidate, sdpMid, sdpMLineIndex } = iceCandidate
    this.unsentSignals.push({ candidate: { candidate, sdpMid, sdpMLineIndex } })
    this.batchTimer ??= setTimeout(() => this.sendBatch(), CANDIDATE_BATCH_DELAY_MS)
  }

  private sendBatch(): void {
    clearTimeout(this.batchTimer)
    this.batchTimer = undefined
    if (!this.isClosed) this.options.sendSignals(this.unsentSignals.splice(0))
  }
}
