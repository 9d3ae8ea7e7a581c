import { getDocument } from '@/lib/query/documents'
import { listenToDocument } from '@/lib/query/listeners'
import type { CallMedia } from '@/services/callService'
import type { CallPeer, CallTransport, TransportListener } from '@/services/callTransport'
import type { Services } from '@/services/services'
import { type JoinCallResponse, renewHelpCallCallable } from '@domain/calls/callables'
import type { ChannelMessage } from '@domain/calls/channelMessages'
import { CALL_HEARTBEAT_INTERVAL_MS } from '@domain/calls/limits'
import { isCallOpen } from '@domain/calls/selectors'
import type {
  CallRole,
  HelpCall,
  IceServer,
  OutgoingSignalingMessage,
  SpeakerRole
} from '@domain/calls/types'

import { AnnotationRecorder } from './AnnotationRecorder'
import { Annotator } from './Annotator'
import { CallChannel } from './CallChannel'
import { CallerResponder } from './CallerResponder'
import { type CallStore, createCallStore } from './callStore'
import { showMessageFeedback } from './showMessageFeedback'
import { VideoPublisher } from './VideoPublisher'

export type CallServices = Pick<Services, 'calls' | 'callFunction' | 'firestore' | 'permissions'>

interface CallSessionOptions {
  call: HelpCall
  services: CallServices
  localPeer: CallPeer
  media: CallMedia
  /** The server has closed the call, or this user may no longer take part in it. */
  onRemoteClose(call: HelpCall): void
}

interface SpeakerPeer extends CallPeer {
  role: SpeakerRole
}

/** The expert connects to the caller, and a viewer to both of them. */
function listEarlierPeers({ callerId, expertId }: HelpCall, role: CallRole): SpeakerPeer[] {
  if (role === 'caller') return []
  const caller: SpeakerPeer = { userId: callerId, role: 'caller' }
  return role === 'viewer' && expertId ? [caller, { userId: expertId, role: 'expert' }] : [caller]
}

/** This device's part in one call: `joinRoom`, `connectPeers`, `startSession`, then `closeSession`. */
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
  private iceServers: IceServer[] = []
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined
  private unsubscribeFromCall: (() => void) | undefined

  constructor(options: CallSessionOptions) {
    const { services, call, media } = options
    const { role } = options.localPeer
    const store = createCallStore(call)
    const transport = services.calls.createTransport()
    const onMessage = (message: ChannelMessage): void => this.handleMessage(message)
    const channel = new CallChannel({ store, transport, role, onMessage })

    this.role = role
    this.jobId = call.jobId
    this.store = store
    this.options = options
    this.transport = transport
    this.channel = channel
    this.recorder = new AnnotationRecorder({ store, role, callFunction: services.callFunction })
    this.annotator = role === 'viewer' ? null : new Annotator({ store, channel, role })
    if (role !== 'caller') return

    const { permissions } = services
    this.videoPublisher = new VideoPublisher({ store, channel, transport, media, permissions })
    this.responder = new CallerResponder({ store, channel, videoPublisher: this.videoPublisher })
  }

  joinRoom(): Promise<OutgoingSignalingMessage[]> {
    const { localPeer, call, media } = this.options
    this.transport.publish('audio', media.microphone)
    return this.transport.join(call.roomName, {
      orgId: call.orgId,
      localPeer,
      remotePeers: listEarlierPeers(call, this.role),
      listener: this.createTransportListener(),
      getIceServers: () => this.iceServers
    })
  }

  connectPeers({ call, iceServers }: JoinCallResponse): Promise<void> {
    this.iceServers = iceServers
    this.store.setState({ call })
    return this.transport.connectPeers()
  }

  startSession(): void {
    const { services, call, onRemoteClose } = this.options
    this.videoPublisher?.startPublishing()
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
    const mainPeerRole = this.role === 'caller' ? 'expert' : 'caller'
    return {
      onPeerState: ({ role }, peerState) => {
        if (role === mainPeerRole) this.store.setState({ peerState })
      },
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
    const { localPeer, onRemoteClose } = this.options
    const { revision, rejoinCounts } = this.store.getState().call
    if (call.revision <= revision) return
    const isParticipant = isCallOpen(call) && call.participantIds.includes(localPeer.userId)
    if (!isParticipant) return onRemoteClose(call)

    this.store.setState({ call })
    for (const peer of listEarlierPeers(call, this.role)) {
      if (call.rejoinCounts[peer.role] > rejoinCounts[peer.role]) this.reconnectPeer(peer)
    }
  }

  private reconnectPeer(peer: CallPeer): void {
    if (peer.role === 'caller') {
      // Requests are refused until the new channel has delivered the caller's state.
      this.store.setState(({ shared }) => ({
        peerState: 'reconnecting',
        shared: { ...shared, callerStatus: null }
      }))
    }
    this.transport.reconnectPeer(peer).catch(console.warn)
  }

  private async sendHeartbeat(): Promise<void> {
    const { services, call } = this.options
    const { iceServers } = await services.callFunction(renewHelpCallCallable, { callId: call.id })
    this.iceServers = iceServers
  }
}
