import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { getDocument } from '@/lib/query/documents'
import { listenToDocument } from '@/lib/query/listeners'
import { useServices } from '@/services/services'
import type { HelpCall } from '@domain/calls/types'

import { showAnsweredByColleague } from './useIncomingCall'

function showOutcome({ expertId, endCause, callerName: name }: HelpCall, userId: string): void {
  if (expertId !== null && expertId !== userId) return showAnsweredByColleague()
  if (endCause !== 'cancelled' && endCause !== 'timeout') return
  showToast({ type: 'info', message: i18n.t(`calls:incoming.${endCause}`, { name }) })
}

/** Rings while mounted, and shows the expert why it stops, unless they stop it. */
export function useRinging(call: HelpCall, isAnswering: boolean): void {
  const { calls, firestore } = useServices()
  const { id: userId } = useCurrentUser()

  useEffect(() => (isAnswering ? undefined : calls.startRingtone()), [calls, isAnswering])

  // An open keyboard would cover Answer and Decline.
  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    return listenToDocument(getDocument<HelpCall>(firestore, 'helpCalls', call.id), {
      onData: (storedCall) => storedCall && showOutcome(storedCall, userId),
      onError: console.warn
    })
  }, [firestore, call.id, userId])
}
