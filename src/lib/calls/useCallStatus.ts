import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { ColorToken } from '@/lib/theme/tokens'
import { formatTimer } from '@/lib/time/formatTime'
import { useServerNowMs } from '@/lib/time/useServerNowMs'
import { RING_TIMEOUT_MS } from '@domain/calls/limits'
import { listViewerNames } from '@domain/calls/selectors'
import type { HelpCall } from '@domain/calls/types'

import type { CallSession } from './CallSession'
import type { PeerState } from './callStore'

const PEER_STATE_COLORS: Record<PeerState, ColorToken> = {
  connecting: 'caution',
  connected: 'success',
  weak: 'caution',
  reconnecting: 'caution',
  unreachable: 'danger',
  lost: 'danger'
}

export interface CallStatus {
  /** The other speaker's name, or what the call is waiting for. */
  title: string
  /** The duration of an active call, or the remaining time of a ringing one. */
  timer: string
  color: ColorToken
  /** Null while ringing and while the connection is good. */
  connectionText: string | null
  /** Null unless the other speaker is muted. */
  mutedText: string | null
  /** Null without viewers. */
  viewersText: string | null
}

export function getRemainingRingSec({ startedAt }: HelpCall, nowMs: number): number {
  const elapsedMs = Math.max(0, nowMs - startedAt)
  return Math.max(0, Math.ceil((RING_TIMEOUT_MS - elapsedMs) / 1000))
}

/** Updates every second. */
export function useCallStatus({ store, role }: CallSession): CallStatus {
  const { t } = useTranslation('calls')
  const nowMs = useServerNowMs(1000)
  const peerRole = role === 'caller' ? 'expert' : 'caller'
  const call = useStore(store, (state) => state.call)
  const peerState = useStore(store, (state) => state.peerState)
  const isPeerMuted = useStore(store, ({ shared }) => shared.isMuted[peerRole])
  const name = peerRole === 'expert' ? call.expertName : call.callerName
  const viewerNames = listViewerNames(call)
  const { answeredAt } = call
  const timerSec =
    answeredAt === null ? getRemainingRingSec(call, nowMs) : Math.max(0, nowMs - answeredAt) / 1000

  return {
    title: name ?? t('calling'),
    timer: formatTimer(Math.floor(timerSec)),
    color: PEER_STATE_COLORS[peerState],
    connectionText:
      answeredAt === null || peerState === 'connected' ? null : t(`connection.${peerState}`),
    mutedText: isPeerMuted ? t(`muted.${peerRole}`) : null,
    viewersText: viewerNames.length > 0 ? t('listening', { names: viewerNames.join(', ') }) : null
  }
}
