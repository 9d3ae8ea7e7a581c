import { useEffect } from 'react'

import { deleteUserData } from '@/lib/sync/deleteUserData'
import type { Services } from '@/services/services'
import { useSessionStore } from '@/state/sessionStore'

/**
 * Deletes this device's data of an account that was deleted on any device. Only `noOrganisation`
 * proves that: the server has confirmed that the `users` document does not exist. `signedOut` does
 * not, because Firebase Auth reports a deleted account and a changed password alike.
 */
export function useDeletedAccountCleanup({ auth, fileStore }: Services): void {
  const userIdWithoutProfile = useSessionStore(({ session }) =>
    session.status === 'noOrganisation' ? session.account.id : null
  )

  useEffect(() => {
    if (!userIdWithoutProfile) return
    deleteUserData(fileStore, userIdWithoutProfile).catch(console.warn)
    // Firebase Auth signs the user out if the reload finds no account.
    auth.currentUser?.reload().catch(console.warn)
  }, [auth, fileStore, userIdWithoutProfile])
}
