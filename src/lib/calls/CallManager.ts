import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'

import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import type { CallMedia } from '@/services/callService'
import {
  type AnswerCallResponse,
  answerHelpCallCallable,
  type JoinCallResponse,
  type LeaveCallRequest,
  leaveHelpCallCallable,
  rejoinHelpCallCallable,
  startHelpCallCallable,
  watchHelpCallCallable
} from '@domain/calls/callables'
import type { CallRole, HelpCall } from '@domain/calls/types'
import { DomainError, hasErrorCode } from '@domain/common/errors'

import { type CallServices, CallSession } from './CallSession'
import { retryWhileUnreachable } from './retryWhileUnreachable'

export interface CallsState {
  session: CallSession | null
  /** True from a request to start, answer, watch or rejoin a call until its response. */
  isJoining: boolean
  /** The call of a pending answer, which leaves the ringing calls before the response arrives. */
  answeredCall: HelpCall | null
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

type JoinResponse = JoinCallResponse & Partial<AnswerCallResponse>

interface JoinAttempt {
  callId: string
  role: CallRole
  answeredCall?: HelpCall
  /** The user is a participant already, and stays one if the attempt fails. */
  isRejoin?: boolean
  sendRequest(): Promise<JoinResponse>
}

/** Runs at most one call at a time. Its asynchronous methods reject with a `DomainError`. */
export class CallManager {
  readonly store = createStore<CallsState>()(() => ({
    session: null,
    isJoining: false,
    answeredCall: null,
    missedCall: null,
    isMicrophonePromptShown: false
  }))
  private readonly options: CallManagerOptions
  /** By call id. Joining the call again removes its entry, which stops the retries. */
  private readonly latestLeaveRequests = new Map<string, LeaveCallRequest>()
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
      answeredCall: call,
      sendRequest: () => callFunction(answerHelpCallCallable, { callId })
    })
  }

  joinAsViewer(call: HelpCall): Promise<void> {
    const { callFunction } = this.options.services
    const callId = call.id
    return this.joinCall({
      callId,
      role: 'viewer',
      sendRequest: () => callFunction(watchHelpCallCallable, { callId })
    })
  }

  /** For a call that the user was a speaker in when the app stopped. */
  rejoinCall(call: HelpCall): Promise<void> {
    const { services, userId } = this.options
    const callId = call.id
    return this.joinCall({
      callId,
      role: call.callerId === userId ? 'caller' : 'expert',
      isRejoin: true,
      sendRequest: () => services.callFunction(rejoinHelpCallCallable, { callId })
    })
  }

  /** Leaves at once, also offline or while joining, and notifies the server in the background. */
  leaveCall(): void {
    this.isJoinCancelled = true
    const { session } = this.store.getState()
    if (!session) return
    this.closeSession()
    this.sendLeaveRequest({ callId: session.store.getState().call.id })
  }

  /** Ends the user's part in a call that has no session on this device. */
  sendLeaveRequest(request: LeaveCallRequest): void {
    const { callFunction } = this.options.services
    this.latestLeaveRequests.set(request.callId, request)
    void retryWhileUnreachable(async () => {
      if (this.latestLeaveRequests.get(request.callId) !== request) return
      await callFunction(leaveHelpCallCallable, request)
    })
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
    const { answeredCall = null } = attempt
    this.store.setState({ isJoining: true, answeredCall, missedCall: null })
    try {
      if (await this.requestMicrophone(attempt.role)) await this.startSession(attempt)
      else this.store.setState({ isMicrophonePromptShown: true })
    } finally {
      this.store.setState({ isJoining: false, answeredCall: null })
    }
  }

  /** Resolves to false if `role` speaks and the permission is denied. */
  private async requestMicrophone(role: CallRole): Promise<boolean> {
    const { permissions } = this.options.services
    return role === 'viewer' || (await permissions.requestPermission('microphone')) === 'granted'
  }

  private async startSession(attempt: JoinAttempt): Promise<void> {
    const { services, userId } = this.options
    const { callId, role } = attempt
    const { media, response } = await this.sendJoinRequest(attempt)
    const { call, iceServers, signalingMessages = [] } = response
    const onRemoteClose = (closedCall: HelpCall): void => this.handleRemoteClose(closedCall)
    const session = new CallSession({
      call,
      services,
      userId,
      role,
      iceServers,
      media,
      onRemoteClose
    })

    // Rendering the call screen occupies the JavaScript thread, so negotiation starts before it.
    try {
      await session.joinRoom(signalingMessages)
    } catch (error) {
      session.closeSession()
      this.undoJoinRequest(attempt)
      throw new DomainError('calls.not_connected', `joinRoom failed: ${error}`)
    }
    if (this.isJoinCancelled) {
      session.closeSession()
      return this.sendLeaveRequest({ callId })
    }
    this.store.setState({ session })
    session.startSession()
  }

  /** Opens the audio and sends the request. If either fails, it undoes the other. */
  private async sendJoinRequest(
    attempt: JoinAttempt
  ): Promise<{ media: CallMedia; response: JoinResponse }> {
    const { callId, role, answeredCall, sendRequest } = attempt
    const pendingMedia = this.options.services.calls
      .openMedia({ hasMicrophone: role !== 'viewer' })
      .catch((error: unknown) => {
        throw new DomainError('calls.audio_failed', `openMedia failed: ${error}`)
      })
    // Only an answer can be withdrawn, so every other request waits for the audio.
    if (!answeredCall) await pendingMedia
    this.latestLeaveRequests.delete(callId)
    const [media, response] = await Promise.allSettled([pendingMedia, sendRequest()])

    if (response.status === 'rejected') {
      if (media.status === 'fulfilled') media.value.closeMedia()
      // The server may have committed the request, and others would then wait for this device.
      if (hasErrorCode(response.reason, 'common.unreachable')) this.undoJoinRequest(attempt)
      throw response.reason
    }
    if (media.status === 'rejected') {
      this.undoJoinRequest(attempt)
      throw media.reason
    }
    return { media: media.value, response: response.value }
  }

  private undoJoinRequest({ callId, role, isRejoin }: JoinAttempt): void {
    if (!isRejoin) this.sendLeaveRequest({ callId, isWithdrawal: role === 'expert' })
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
