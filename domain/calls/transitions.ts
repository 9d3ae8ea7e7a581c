import { DomainError } from '@domain/common/errors'
import type { User } from '@domain/team/types'

import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  MAX_ANNOTATION_COUNT,
  MAX_PARTICIPANT_COUNT,
  RING_TIMEOUT_MS
} from './limits'
import { getCallRole, isCallExpired, isCallOpen, isRingingFor } from './selectors'
import type { AnnotationBatch, CallEndCause, CallRole, HelpCall } from './types'

// A transition returns the same `call` object if it changes nothing, and throws if it is refused.

type Participant = Pick<User, 'id' | 'displayName'>

export type CallTransition = (call: HelpCall, user: Participant, nowMs: number) => HelpCall

function assertOpen(call: HelpCall, nowMs: number): void {
  if (isCallOpen(call) && !isCallExpired(call, nowMs)) return
  throw new DomainError('calls.ended', `Call ${call.id} is closed or expired`)
}

export function requireRole(call: HelpCall, user: Participant): CallRole {
  const role = getCallRole(call, user.id)
  if (role) return role
  throw new DomainError('common.permission_denied', `User ${user.id} is not in call ${call.id}`)
}

function assertNotSpeaker(call: HelpCall, user: Participant): void {
  if (user.id !== call.callerId && user.id !== call.expertId) return
  throw new DomainError('calls.already_in_call', `User ${user.id} is already in call ${call.id}`)
}

function setViewerIds(call: HelpCall, viewerIds: string[]): HelpCall {
  const speakerIds = call.participantIds.filter((id) => !call.viewerIds.includes(id))
  return { ...call, viewerIds, participantIds: [...speakerIds, ...viewerIds] }
}

function closeCall(call: HelpCall, endCause: CallEndCause, nowMs: number): HelpCall {
  const status = endCause === 'timeout' ? 'missed' : 'ended'
  return { ...call, status, endCause, endedAt: nowMs, expiresAt: null }
}

export function assertAnnotationCount(annotationCount: number): void {
  if (annotationCount <= MAX_ANNOTATION_COUNT) return
  throw new DomainError(
    'calls.annotation_limit_reached',
    `annotationCount (${annotationCount}) must not exceed ${MAX_ANNOTATION_COUNT}`,
    { limit: MAX_ANNOTATION_COUNT }
  )
}

export function answerCall(call: HelpCall, expert: Participant, nowMs: number): HelpCall {
  if (call.expertId !== null && call.expertId !== expert.id) {
    throw new DomainError('calls.already_answered', `Call ${call.id} has expert ${call.expertId}`)
  }
  assertOpen(call, nowMs)
  if (call.expertId === expert.id) return call
  assertNotSpeaker(call, expert)

  return {
    ...call,
    status: 'active',
    expertId: expert.id,
    expertName: expert.displayName,
    participantIds: [call.callerId, expert.id],
    answeredAt: nowMs,
    expiresAt: nowMs + CALL_HEARTBEAT_TIMEOUT_MS
  }
}

/** For an expert who answered but cannot connect. The call rings again, with a new offer. */
export function withdrawAnswer(call: HelpCall, expert: Participant): HelpCall {
  if (!isCallOpen(call) || requireRole(call, expert) !== 'expert') return call
  return {
    ...call,
    status: 'ringing',
    expertId: null,
    expertName: null,
    viewerIds: [],
    participantIds: [call.callerId],
    answeredAt: null,
    expiresAt: call.startedAt + RING_TIMEOUT_MS,
    rejoinCounts: { ...call.rejoinCounts, expert: call.rejoinCounts.expert + 1 }
  }
}

export function declineCall(call: HelpCall, expert: Participant): HelpCall {
  if (!isRingingFor(call, expert.id)) return call
  return { ...call, declinedExpertIds: [...call.declinedExpertIds, expert.id] }
}

/** A speaker's heartbeat extends the call and removes expired viewers. A viewer's keeps them in it. */
export function renewCall(call: HelpCall, user: Participant, nowMs: number): HelpCall {
  const role = requireRole(call, user)
  if (!isCallOpen(call)) throw new DomainError('calls.ended', `Call ${call.id} is closed`)
  if (call.status === 'ringing') return call

  const expiresAt = nowMs + CALL_HEARTBEAT_TIMEOUT_MS
  if (role === 'viewer') {
    return { ...call, viewerExpiresAt: { ...call.viewerExpiresAt, [user.id]: expiresAt } }
  }
  const viewerIds = call.viewerIds.filter((id) => nowMs < (call.viewerExpiresAt[id] ?? 0))
  return { ...setViewerIds(call, viewerIds), expiresAt }
}

/** For a speaker whose app has restarted. A viewer joins again with `addViewer`. */
export function rejoinCall(call: HelpCall, user: Participant, nowMs: number): HelpCall {
  const role = requireRole(call, user)
  if (role === 'viewer') {
    throw new DomainError('common.permission_denied', `User ${user.id} is a viewer of ${call.id}`)
  }
  assertOpen(call, nowMs)
  const rejoinCounts = { ...call.rejoinCounts, [role]: call.rejoinCounts[role] + 1 }
  return renewCall({ ...call, rejoinCounts }, user, nowMs)
}

export function addViewer(call: HelpCall, viewer: Participant, nowMs: number): HelpCall {
  assertOpen(call, nowMs)
  assertNotSpeaker(call, viewer)
  if (call.status === 'ringing') {
    throw new DomainError('calls.not_answered', `Call ${call.id} is still ringing`)
  }

  const joinedCall = setViewerIds(call, [...new Set([...call.viewerIds, viewer.id])])
  if (joinedCall.participantIds.length > MAX_PARTICIPANT_COUNT) {
    const limit = MAX_PARTICIPANT_COUNT
    throw new DomainError('calls.full', `Call ${call.id} has ${limit} participants`, { limit })
  }
  const viewerNames = { ...call.viewerNames, [viewer.id]: viewer.displayName }
  return renewCall({ ...joinedCall, viewerNames }, viewer, nowMs)
}

/** The call ends when the caller or the expert leaves. */
export function leaveCall(call: HelpCall, user: Participant, nowMs: number): HelpCall {
  if (!isCallOpen(call)) return call
  if (user.id in call.viewerNames && user.id !== call.expertId) {
    const viewerIds = call.viewerIds.filter((id) => id !== user.id)
    return setViewerIds(call, viewerIds)
  }
  requireRole(call, user)
  return closeCall(call, call.status === 'ringing' ? 'cancelled' : 'hung_up', nowMs)
}

/** An abandoned call ends at its last heartbeat, so that its duration excludes the timeout. */
export function expireCall(call: HelpCall, nowMs: number): HelpCall {
  if (call.expiresAt === null || !isCallExpired(call, nowMs)) return call
  return call.status === 'ringing'
    ? closeCall(call, 'timeout', call.expiresAt)
    : closeCall(call, 'abandoned', call.expiresAt - CALL_HEARTBEAT_TIMEOUT_MS)
}

/** Also accepts a batch shortly after the end, because the last one races with the hang-up. */
export function appendAnnotations(
  call: HelpCall,
  { author, batch }: { author: Participant; batch: AnnotationBatch },
  nowMs: number
): HelpCall {
  const role = requireRole(call, author)
  if (batch.annotations.some(({ authorRole }) => authorRole !== role)) {
    throw new DomainError('common.permission_denied', `Every authorRole must be ${role}`)
  }
  if (call.endedAt !== null && nowMs - call.endedAt > CALL_HEARTBEAT_TIMEOUT_MS) {
    throw new DomainError('calls.ended', `Call ${call.id} ended at ${call.endedAt}`)
  }

  const storedIds = new Set(call.annotations.map(({ id }) => id))
  const newAnnotations = batch.annotations.filter(({ id }) => !storedIds.has(id))
  const annotations = [...call.annotations, ...newAnnotations]
  assertAnnotationCount(annotations.length)

  const removedIds = new Set([...call.removedMarkerIds, ...batch.removedIds])
  const removedMarkerIds = annotations
    .filter(({ id, type }) => type === 'marker' && removedIds.has(id))
    .map(({ id }) => id)
  const hasChanged =
    newAnnotations.length > 0 || removedMarkerIds.length > call.removedMarkerIds.length
  return hasChanged ? { ...call, annotations, removedMarkerIds } : call
}
