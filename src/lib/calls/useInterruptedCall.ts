import { router } from 'expo-router'
import { createContext, useEffect } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showError } from '@/lib/feedback/toast'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { isCallOpen } from '@domain/calls/selectors'
import type { HelpCall } from '@domain/calls/types'
import { hasErrorCode } from '@domain/common/errors'

import { useCalls, useCallsState } from './useCalls'
import { useInterruptedCallId } from './useInterruptedCallId'

export interface InterruptedCall {
  call: HelpCall
  /** Null for a caller whom no expert has answered. */
  peerName: string | null
  isRejoining: boolean
  rejoinCall(): Promise<void>
  endCall(): void
}

/** Lets a head-mounted screen offer the call in its own layout. */
export const InterruptedCallContext = createContext<InterruptedCall | null>(null)

/** The call that the user was in when the app last stopped, while it is still open. */
export function useInterruptedCall(): InterruptedCall | null {
  const { id: userId } = useCurrentUser()
  const manager = useCalls()
  const { callId, clearCallId } = useInterruptedCallId()
  const isRejoining = useCallsState(({ isJoining }) => isJoining && callId !== null)
  const call = useLiveDocument<HelpCall>('helpCalls', callId).data
  const isClosed = call !== undefined && !isCallOpen(call)

  useEffect(() => {
    if (isClosed) clearCallId()
  }, [clearCallId, isClosed])

  if (!call || isClosed) return null
  return {
    call,
    peerName: call.callerId === userId ? call.expertName : call.callerName,
    isRejoining,
    async rejoinCall() {
      await manager.rejoinCall(call).catch((error: unknown) => {
        showError(error)
        if (hasErrorCode(error, 'calls.ended')) clearCallId()
      })
      const hasRejoinedAsCaller = manager.store.getState().session?.role === 'caller'
      if (hasRejoinedAsCaller) router.navigate(`/jobs/${call.jobId}/run`)
    },
    endCall() {
      clearCallId()
      manager.sendLeaveRequest({ callId: call.id })
    }
  }
}
