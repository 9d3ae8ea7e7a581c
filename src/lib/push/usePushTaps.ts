import { useEffect } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useServices } from '@/services/services'
import { parsePushData } from '@domain/push/pushMessage'

import { openPushTarget } from './openPushTarget'

/** Opens the screen of a tapped system notification, unless it was for another user. */
export function usePushTaps(): void {
  const { pushReceiver } = useServices()
  const { id: userId } = useCurrentUser()

  useEffect(
    () =>
      pushReceiver.subscribeToTaps((payload) => {
        const data = parsePushData(payload)
        if (data?.recipientId === userId) openPushTarget(data)
      }),
    [pushReceiver, userId]
  )
}
