import { PRESENCE_MAX_AGE_MS } from './limits'
import { type CallRole, type HelpCall, OPEN_CALL_STATUSES } from './types'

interface ExpertPresence {
  isAvailableForCalls: boolean
  lastSeenAt: number | null
  hasPushToken: boolean
}

export function isCallOpen({ status }: HelpCall): boolean {
  return OPEN_CALL_STATUSES.includes(status)
}

/** Compares timestamps, because the function that updates `status` can run late. */
export function isCallExpired({ expiresAt }: HelpCall, nowMs: number): boolean {
  return expiresAt !== null && nowMs >= expiresAt
}

export function getCallRole(call: HelpCall, userId: string): CallRole | null {
  if (userId === call.callerId) return 'caller'
  if (userId === call.expertId) return 'expert'
  return call.viewerIds.includes(userId) ? 'viewer' : null
}

export function isRingingFor(call: HelpCall, expertId: string): boolean {
  const { status, callerId, declinedExpertIds } = call
  return status === 'ringing' && callerId !== expertId && !declinedExpertIds.includes(expertId)
}

/** The experts who were online when the call started and have not declined it. */
export function listPendingExpertIds(call: HelpCall): string[] {
  return call.onlineExpertIds.filter((id) => !call.declinedExpertIds.includes(id))
}

export function listViewerNames({ viewerIds, viewerNames }: HelpCall): string[] {
  return viewerIds.flatMap((id) => viewerNames[id] ?? [])
}

export function isExpertReachable(presence: ExpertPresence, nowMs: number): boolean {
  const { isAvailableForCalls, lastSeenAt, hasPushToken } = presence
  const hasRecentHeartbeat = lastSeenAt !== null && nowMs - lastSeenAt < PRESENCE_MAX_AGE_MS
  return isAvailableForCalls && (hasRecentHeartbeat || hasPushToken)
}

export function sortCallsByStart(calls: HelpCall[]): HelpCall[] {
  return [...calls].sort((first, second) => first.startedAt - second.startedAt)
}
