import { getDocFromServer } from 'firebase/firestore'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { getDocument } from '@/lib/query/documents'
import { useServices } from '@/services/services'
import type { HelpCall } from '@domain/calls/types'

import { useCalls } from './useCalls'
import { type IncomingCall, showAnsweredByColleague } from './useIncomingCall'

function showOutcome({ expertId, endCause, callerName: name }: HelpCall, userId: string): void {
  if (expertId !== null && expertId !== userId) return showAnsweredByColleague()
  if (endCause !== 'cancelled' && endCause !== 'timeout') return
  showToast({ type: 'info', message: i18n.t(`calls:incoming.${endCause}`, { name }) })
}

/** Rings while mounted, and afterwards shows the expert why it stopped, unless they stopped it. */
export function useRinging({ call, isAnswering }: IncomingCall): void {
  const { calls, firestore } = useServices()
  const { id: userId } = useCurrentUser()
  const { store } = useCalls()

  useEffect(() => (isAnswering ? undefined : calls.startRingtone()), [calls, isAnswering])

  useEffect(() => {
    async function reportOutcome(): Promise<void> {
      if (store.getState().session) return
      const snapshot = await getDocFromServer(
        getDocument<HelpCall>(firestore, 'helpCalls', call.id)
      )
      const storedCall = snapshot.data()
      if (storedCall) showOutcome(storedCall, userId)
    }

    // An open keyboard would cover Answer and Decline.
    Keyboard.dismiss()
    return () => void reportOutcome().catch(console.warn)
  }, [firestore, call.id, store, userId])
}
