import { useEffect } from 'react'

import { deleteUserData } from '@/lib/sync/deleteUserData'
import type { FileStore } from '@/services/fileStore'
import { useSessionStore } from '@/state/sessionStore'

/**
 * Deletes this device's data of an account that was deleted on any device. Only `noOrganisation`
 * proves that: the server has confirmed that the `users` document does not exist. `signedOut` does
 * not, because Firebase Auth reports a deleted account and a changed password alike.
 */
export function useDeletedAccountCleanup(fileStore: FileStore): void {
  const userIdWithoutProfile = useSessionStore(({ session }) =>
    session.status === 'noOrganisation' ? session.account.id : null
  )

  useEffect(() => {
    if (userIdWithoutProfile) deleteUserData(fileStore, userIdWithoutProfile).catch(console.warn)
  }, [fileStore, userIdWithoutProfile])
}
