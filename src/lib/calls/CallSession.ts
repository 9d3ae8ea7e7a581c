import { getDocument } from '@/lib/query/documents'
import { listenToDocument } from '@/lib/query/listeners'
import type { CallMedia } from '@/services/callService'
import type { CallTransport, TransportListener } from '@/services/callTransport'
import type { Services } from '@/services/services'
import { renewHelpCallCallable } from '@domain/calls/callables'
import type { ChannelMessage } from '@domain/calls/channelMessages'
import { CALL_HEARTBEAT_INTERVAL_MS } from '@domain/calls/limits'
import { ANSWERING_PEERS } from '@domain/calls/peers'
import { isCallOpen } from '@domain/calls/selectors'
import type { CallPeer, CallRole, HelpCall, IceServer, SignalingMessage } from '@domain/calls/types'

import { AnnotationRecorder } from './AnnotationRecorder'
import { Annotator } from './Annotator'
import { CallChannel } from './CallChannel'
import { CallerResponder } from './CallerResponder'
import { type CallStore, createCallStore } from './callStore'
import { startPeerTimeouts } from './peerTimeouts'
import { showMessageFeedback } from './showMessageFeedback'
import { VideoPublisher } from './VideoPublisher'

export type CallServices = Pick<Services, 'calls' | 'callFunction' | 'firestore' | 'permissions'>

interface CallSessionOptions {
  call: HelpCall
  services: CallServices
  userId: string
  role: CallRole
  iceServers: IceServer[]
  media: CallMedia
  /** The server has closed the call, or this user may no longer take part in it. */
  onRemoteClose(call: HelpCall): void
}

/** This device's part in one call: `joinRoom`, `startSession`, then `closeSession`. */
export class CallSession {
  readonly role: CallRole
  readonly jobId: string
  readonly store: CallStore
  /** Null for a viewer. */
  readonly annotator: Annotator | null
  /** Null except for the caller. */
  readonly responder: CallerResponder | null = null
  private readonly videoPublisher: VideoPublisher | null = null
  private readonly options: CallSessionOptions
  private readonly transport: CallTransport
  private readonly channel: CallChannel
  private readonly recorder: AnnotationRecorder
  /** The peer whose connection the store's `peerState` describes. */
  private readonly mainPeerRole: CallRole
  private iceServers: IceServer[]
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined
  private stopPeerTimeouts: (() => void) | undefined
  private unsubscribeFromCall: (() => void) | undefined

  constructor(options: CallSessionOptions) {
    const { services, call, media, role } = options
    const store = createCallStore(call)
    const transport = services.calls.createTransport()
    const onMessage = (message: ChannelMessage): void => this.handleMessage(message)
    const channel = new CallChannel({ store, transport, role, onMessage })

    this.role = role
    this.jobId = call.jobId
    this.store = store
    this.options = options
    this.mainPeerRole = role === 'caller' ? 'expert' : 'caller'
    this.iceServers = options.iceServers
    this.transport = transport
    this.channel = channel
    this.recorder = new AnnotationRecorder({ store, role, callFunction: services.callFunction })
    this.annotator = role === 'viewer' ? null : new Annotator({ store, channel, role })
    if (role !== 'caller') return

    const { permissions } = services
    this.videoPublisher = new VideoPublisher({ store, channel, transport, media, permissions })
    this.responder = new CallerResponder({ store, channel, videoPublisher: this.videoPublisher })
  }

  /** Resolves once this device's offers and answers are on their way. */
  async joinRoom(signalingMessages: SignalingMessage[]): Promise<void> {
    const { userId, role, call, media } = this.options
    this.transport.publish('audio', media.microphone)
    await this.transport.join(call.roomName, {
      orgId: call.orgId,
      userId,
      role,
      signalingMessages,
      listener: this.createTransportListener(),
      getIceServers: () => this.iceServers
    })
    await Promise.all(ANSWERING_PEERS[role].map((peer) => this.transport.connectPeer(peer)))
  }

  startSession(): void {
    const { services, call, onRemoteClose } = this.options
    this.videoPublisher?.startPublishing()
    this.stopPeerTimeouts = startPeerTimeouts(this.store)
    this.heartbeatTimer = setInterval(
      () => this.sendHeartbeat().catch(console.warn),
      CALL_HEARTBEAT_INTERVAL_MS
    )

    const reference = getDocument<HelpCall>(services.firestore, 'helpCalls', call.id)
    this.unsubscribeFromCall = listenToDocument(reference, {
      onData: (storedCall) => storedCall && this.updateCall(storedCall),
      onError: () => onRemoteClose(this.store.getState().call)
    })
  }

  /** Releases every track, connection, timer and listener. It does not notify the server. */
  closeSession(): void {
    clearInterval(this.heartbeatTimer)
    this.stopPeerTimeouts?.()
    this.unsubscribeFromCall?.()
    this.recorder.flushBatch()
    this.transport.leave()
    this.videoPublisher?.stopPublishing()
    this.options.media.closeMedia()
  }

  setMuted(isMuted: boolean): void {
    const { microphone } = this.options.media
    if (microphone) microphone.enabled = !isMuted
    this.channel.sendMessage({ type: 'muteChanged', isMuted })
  }

  /** For the caller. Stopping also removes a frozen frame from every participant's screen. */
  setVideoShared(isShared: boolean): void {
    this.store.setState({ isVideoDeclined: !isShared })
    const isFrozen = this.store.getState().shared.surface.type === 'frame'
    if (!isShared && isFrozen) this.annotator?.selectTool('draw')
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.options.media.setSpeakerOn(isSpeakerOn)
    this.store.setState({ isSpeakerOn })
  }

  private createTransportListener(): TransportListener {
    return {
      onConnectionState: ({ role }, peerState) => {
        if (role === this.mainPeerRole) this.store.setState({ peerState })
      },
      onConnectionReplaced: (peer) => this.handleConnectionReplaced(peer),
      onVideoTrack: (videoTrack) => this.store.setState({ videoTrack }),
      onChannelOpen: (peer) => this.channel.syncPeer(peer),
      onMessage: (peer, text) => this.channel.receiveMessage(peer, text)
    }
  }

  private handleMessage(message: ChannelMessage): void {
    if (this.role === 'viewer') return
    showMessageFeedback(message, this.store.getState().shared, this.role)
    this.responder?.handleMessage(message)
    this.recorder.handleMessage(message)
  }

  private updateCall(call: HelpCall): void {
    const { userId, onRemoteClose } = this.options
    const { revision, rejoinCounts } = this.store.getState().call
    if (call.revision <= revision) return
    const isParticipant = isCallOpen(call) && call.participantIds.includes(userId)
    if (!isParticipant) return onRemoteClose(call)

    this.store.setState({ call })
    for (const peer of ANSWERING_PEERS[this.role]) {
      const hasRejoined = call.rejoinCounts[peer.role] > rejoinCounts[peer.role]
      if (hasRejoined) this.transport.connectPeer(peer).catch(console.warn)
    }
  }

  private handleConnectionReplaced({ role }: CallPeer): void {
    const { call, peerState } = this.store.getState()
    if (role === this.mainPeerRole) {
      const isFirstConnection = call.status === 'ringing' || peerState === 'connecting'
      this.store.setState({ peerState: isFirstConnection ? 'connecting' : 'reconnecting' })
    }
    if (role !== 'caller') return
    // Requests are refused until the new channel has delivered the caller's state.
    this.store.setState(({ shared }) => ({ shared: { ...shared, callerStatus: null } }))
  }

  private async sendHeartbeat(): Promise<void> {
    const { services, call } = this.options
    const { iceServers } = await services.callFunction(renewHelpCallCallable, { callId: call.id })
    this.iceServers = iceServers
  }
}
