import AsyncStorage from '@react-native-async-storage/async-storage'
import { use } from 'react'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'

import { PushRegistration } from './PushRegistration'
import { PushRegistrationContext } from './usePushRegistration'

const REMOVAL_TIMEOUT_MS = 8000

/** Call the result before sign-out. It never rejects: the device blocks the user's pushes anyway. */
export function useRemovePushToken(): () => Promise<void> {
  const { pushReceiver, callFunction } = useServices()
  const isOnline = useIsOnline()
  // Null for a deactivated user. Otherwise its queue orders the removal after a running registration.
  const activeRegistration = use(PushRegistrationContext)

  return async () => {
    if (!isOnline) return
    const registration =
      activeRegistration ??
      new PushRegistration({ storage: AsyncStorage, pushReceiver, callFunction })
    await rejectAfterTimeout(registration.unregisterDevice(), REMOVAL_TIMEOUT_MS).catch(
      console.warn
    )
  }
}
