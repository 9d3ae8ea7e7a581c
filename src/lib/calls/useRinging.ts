import { getDocFromServer } from 'firebase/firestore'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { getDocument } from '@/lib/query/documents'
import { useServices } from '@/services/services'
import type { HelpCall } from '@domain/calls/types'

import { useCalls } from './useCalls'
import { type IncomingCall, showAnsweredByColleague } from './useIncomingCall'

/** Rings while mounted, and afterwards tells the expert if a colleague took the call. */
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
      const expertId = snapshot.data()?.expertId
      if (expertId && expertId !== userId) showAnsweredByColleague()
    }

    // An open keyboard would cover Answer and Decline.
    Keyboard.dismiss()
    return () => void reportOutcome().catch(console.warn)
  }, [firestore, call.id, store, userId])
}
