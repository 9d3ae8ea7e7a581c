import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'

import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import type { CallMedia } from '@/services/callService'
import {
  answerHelpCallCallable,
  type JoinCallResponse,
  leaveHelpCallCallable,
  rejoinHelpCallCallable,
  startHelpCallCallable,
  watchHelpCallCallable
} from '@domain/calls/callables'
import type { CallRole, HelpCall, OutgoingSignalingMessage } from '@domain/calls/types'
import { DomainError, hasErrorCode } from '@domain/common/errors'

import { type CallServices, CallSession } from './CallSession'
import { retryWhileUnreachable } from './retryWhileUnreachable'

export interface CallsState {
  session: CallSession | null
  /** True from a request to start, answer, watch or rejoin a call until its response. */
  isJoining: boolean
  /** The user's latest call if nobody answered it, until they dismiss it. */
  missedCall: HelpCall | null
  isMicrophonePromptShown: boolean
}

interface CallManagerOptions {
  services: CallServices
  userId: string
  /** Sends the user's queued work on a job, so that the expert sees its current state. */
  flushJob(jobId: string): Promise<void>
}

interface JoinAttempt {
  callId: string
  role: CallRole
  /** Null for the caller, who makes no offers and takes the call from the response. */
  existingCall: HelpCall | null
  /** The user is a participant already, and stays one if the attempt fails. */
  isRejoin?: boolean
  sendRequest(offers: OutgoingSignalingMessage[]): Promise<JoinCallResponse>
}

/** Runs at most one call at a time. Its asynchronous methods reject with a `DomainError`. */
export class CallManager {
  readonly store = createStore<CallsState>()(() => ({
    session: null,
    isJoining: false,
    missedCall: null,
    isMicrophonePromptShown: false
  }))
  private readonly options: CallManagerOptions
  private isJoinCancelled = false

  constructor(options: CallManagerOptions) {
    this.options = options
  }

  requestExpert(jobId: string, stepOrder: number): Promise<void> {
    const { services, flushJob } = this.options
    const callId = randomUUID()
    return this.joinCall({
      callId,
      role: 'caller',
      existingCall: null,
      async sendRequest() {
        await flushJob(jobId)
        return services.callFunction(startHelpCallCallable, { callId, jobId, stepOrder })
      }
    })
  }

  answerCall(call: HelpCall): Promise<void> {
    const { callFunction } = this.options.services
    const callId = call.id
    return this.joinCall({
      callId,
      role: 'expert',
      existingCall: call,
      sendRequest: (offers) => callFunction(answerHelpCallCallable, { callId, offers })
    })
  }

  joinAsViewer(call: HelpCall): Promise<void> {
    const { callFunction } = this.options.services
    const callId = call.id
    return this.joinCall({
      callId,
      role: 'viewer',
      existingCall: call,
      sendRequest: (offers) => callFunction(watchHelpCallCallable, { callId, offers })
    })
  }

  /** For a call that the user was a speaker in when the app stopped. */
  rejoinCall(call: HelpCall): Promise<void> {
    const { services, userId } = this.options
    const callId = call.id
    const isCaller = call.callerId === userId
    return this.joinCall({
      callId,
      role: isCaller ? 'caller' : 'expert',
      existingCall: isCaller ? null : call,
      isRejoin: true,
      sendRequest: (offers) => services.callFunction(rejoinHelpCallCallable, { callId, offers })
    })
  }

  /** Leaves at once, also offline or while joining, and notifies the server in the background. */
  leaveCall(): void {
    this.isJoinCancelled = true
    const { session } = this.store.getState()
    if (!session) return
    this.closeSession()
    this.sendLeaveRequest(session.store.getState().call.id)
  }

  /** Ends the user's part in a call that has no session on this device. */
  sendLeaveRequest(callId: string): void {
    const { callFunction } = this.options.services
    void retryWhileUnreachable(() => callFunction(leaveHelpCallCallable, { callId }))
  }

  dismissMissedCall(): void {
    this.store.setState({ missedCall: null })
  }

  dismissMicrophonePrompt(): void {
    this.store.setState({ isMicrophonePromptShown: false })
  }

  private async joinCall(attempt: JoinAttempt): Promise<void> {
    const { session, isJoining } = this.store.getState()
    if (isJoining) return
    if (session) throw new DomainError('calls.already_in_call', 'This device is in a call')

    this.isJoinCancelled = false
    this.store.setState({ isJoining: true, missedCall: null })
    try {
      const media = await this.openMedia(attempt.role)
      if (media) await this.startSession(attempt, media)
      else this.store.setState({ isMicrophonePromptShown: true })
    } finally {
      this.store.setState({ isJoining: false })
    }
  }

  /** Resolves to null if `role` speaks and the microphone permission is denied. */
  private async openMedia(role: CallRole): Promise<CallMedia | null> {
    const { calls, permissions } = this.options.services
    const hasMicrophone = role !== 'viewer'
    if (hasMicrophone && (await permissions.requestPermission('microphone')) !== 'granted')
      return null
    return calls.openMedia({ hasMicrophone }).catch((error: unknown) => {
      throw new DomainError('calls.audio_failed', `openMedia failed: ${error}`)
    })
  }

  private async startSession(attempt: JoinAttempt, media: CallMedia): Promise<void> {
    // Rendering the call screen occupies the JavaScript thread, so negotiation starts before it.
    const session = await this.connectSession(attempt, media)
    if (this.isJoinCancelled) {
      session.closeSession()
      return this.sendLeaveRequest(attempt.callId)
    }
    this.store.setState({ session })
    session.startSession()
  }

  /** Closes `media` if it fails. */
  private async connectSession(
    { callId, role, existingCall, isRejoin, sendRequest }: JoinAttempt,
    media: CallMedia
  ): Promise<CallSession> {
    let session = existingCall && this.createSession(existingCall, role, media)
    let response: JoinCallResponse | undefined
    try {
      response = await sendRequest(session ? await session.joinRoom() : [])
      if (!session) {
        session = this.createSession(response.call, role, media)
        await session.joinRoom()
      }
      await session.connectPeers(response)
      return session
    } catch (error) {
      if (session) session.closeSession()
      else media.closeMedia()
      // The server may have committed the request, and others would then wait for this device.
      const mayHaveJoined = response !== undefined || hasErrorCode(error, 'common.unreachable')
      if (mayHaveJoined && !isRejoin) this.sendLeaveRequest(callId)
      throw error
    }
  }

  private createSession(call: HelpCall, role: CallRole, media: CallMedia): CallSession {
    const { services, userId } = this.options
    return new CallSession({
      call,
      services,
      media,
      localPeer: { userId, role },
      onRemoteClose: (closedCall) => this.handleRemoteClose(closedCall)
    })
  }

  private handleRemoteClose(call: HelpCall): void {
    const isJobRunShown = Boolean(this.store.getState().session?.store.getState().jobRun)
    this.closeSession()
    if (call.status !== 'missed') return showToast({ type: 'info', message: i18n.t('calls:ended') })

    this.store.setState({ missedCall: call })
    if (!isJobRunShown) showToast({ type: 'warning', message: i18n.t('calls:missed.title') })
  }

  private closeSession(): void {
    this.store.getState().session?.closeSession()
    this.store.setState({ session: null })
  }
}
