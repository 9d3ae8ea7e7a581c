import AsyncStorage from '@react-native-async-storage/async-storage'
import { createContext, useEffect, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { useSessionStore } from '@/state/sessionStore'

import { PushRegistration } from './PushRegistration'
import { usePushPermission } from './usePushPermission'

export const PushRegistrationContext = createContext<PushRegistration | null>(null)

function isActiveUser(userId: string): boolean {
  const { session } = useSessionStore.getState()
  return session.status === 'active' && session.user.id === userId
}

/** A failed registration is retried on reconnection and on each return to the foreground. */
export function usePushRegistration(): PushRegistration {
  const { pushReceiver } = useServices()
  const { callFunction } = useSyncEngine()
  const { id: userId } = useCurrentUser()
  const { status } = usePushPermission()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()
  const [registration] = useState(
    () => new PushRegistration({ storage: AsyncStorage, pushReceiver, callFunction })
  )

  useEffect(() => {
    if (!status || !isOnline || !isForeground) return
    const request =
      status === 'granted' ? registration.registerDevice(userId) : registration.unregisterDevice()
    request.catch(console.warn)
  }, [isForeground, isOnline, registration, status, userId])

  useEffect(() => {
    if (status !== 'granted') return
    return pushReceiver.subscribeToTokens((device) =>
      registration.refreshToken(device).catch(console.warn)
    )
  }, [pushReceiver, registration, status])

  // Android also unmounts the app when it destroys the activity; the user is then still signed in.
  useEffect(
    () => () => {
      if (!isActiveUser(userId)) registration.disableDevice(userId).catch(console.warn)
    },
    [registration, userId]
  )

  return registration
}
