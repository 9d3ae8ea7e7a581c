import { useMemo, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { declineHelpCallCallable } from '@domain/calls/callables'
import { isRingingFor, sortCallsByStart } from '@domain/calls/selectors'
import type { HelpCall } from '@domain/calls/types'
import { hasErrorCode } from '@domain/common/errors'

import { useRingingCalls } from './callQueries'
import { retryWhileUnreachable } from './retryWhileUnreachable'
import { useCalls, useCallsState } from './useCalls'

export interface IncomingCall {
  call: HelpCall
  answerCall(): Promise<void>
  declineCall(): void
}

export function showAnsweredByColleague(): void {
  showToast({ type: 'info', message: i18n.t('errors:calls.already_answered') })
}

function showAnswerError(error: unknown): void {
  if (hasErrorCode(error, 'calls.already_answered')) showAnsweredByColleague()
  else showError(error)
}

/** The longest-waiting call that rings for the current expert, unless they are in another. */
export function useIncomingCall(): IncomingCall | null {
  const { callFunction } = useServices()
  const { id: userId } = useCurrentUser()
  const manager = useCalls()
  const isOnline = useIsOnline()
  const ringingCalls = useRingingCalls().data ?? []
  const [declinedIds, setDeclinedIds] = useState<string[]>([])

  const nextCall = sortCallsByStart(ringingCalls).find(
    (ringingCall) => isRingingFor(ringingCall, userId) && !declinedIds.includes(ringingCall.id)
  )
  const call = useCallsState(({ session, isJoining, answeredCall }) => {
    if (session) return null
    return isJoining ? answeredCall : nextCall
  })

  return useMemo(() => {
    if (!call || !isOnline) return null
    return {
      call,
      answerCall: () => manager.answerCall(call).catch(showAnswerError),
      declineCall() {
        setDeclinedIds((ids) => [...ids, call.id])
        void retryWhileUnreachable(() => callFunction(declineHelpCallCallable, { callId: call.id }))
      }
    }
  }, [call, callFunction, isOnline, manager])
}
