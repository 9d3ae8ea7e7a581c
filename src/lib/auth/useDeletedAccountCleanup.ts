import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect } from 'react'

import { deleteUserData } from '@/lib/sync/deleteUserData'
import { listStoredUserIds } from '@/lib/sync/UserStorage'
import type { Services } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { type Session, useSessionStore } from '@/state/sessionStore'
import { splitIntoBatches } from '@domain/common/batches'
import { ACCOUNT_LOOKUP_MAX_COUNT, findDeletedAccountsCallable } from '@domain/team/callables'

function getSignedInUserId(session: Session): string | null {
  if ('user' in session) return session.user.id
  return 'account' in session ? session.account.id : null
}

/** Makes no request if only `signedInUserId` has data on this device. */
async function deleteDataOfDeletedAccounts(
  { callFunction, fileStore }: Services,
  signedInUserId: string | null
): Promise<void> {
  const signedOutIds = (await listStoredUserIds(AsyncStorage)).filter((id) => id !== signedInUserId)
  for (const userIds of splitIntoBatches(signedOutIds, ACCOUNT_LOOKUP_MAX_COUNT)) {
    const { userIds: deletedIds } = await callFunction(findDeletedAccountsCallable, { userIds })
    for (const userId of deletedIds) await deleteUserData(fileStore, userId)
  }
}

/**
 * Deletes this device's data of accounts that were deleted on any device. The server must confirm
 * each one, by a missing `users` document or through `findDeletedAccounts`. A sign-out proves
 * nothing: Firebase Auth reports `auth/user-token-expired` for a deleted account and for a changed
 * password alike, and at launch it reports no error at all.
 */
export function useDeletedAccountCleanup(services: Services): void {
  const isOnline = useIsOnline()
  const isRestoring = useSessionStore(({ session }) => session.status === 'restoring')
  const signedInUserId = useSessionStore(({ session }) => getSignedInUserId(session))
  const isProfileMissing = useSessionStore(({ session }) => session.status === 'noOrganisation')

  useEffect(() => {
    if (!signedInUserId || !isProfileMissing) return
    deleteUserData(services.fileStore, signedInUserId).catch(console.warn)
    // Firebase Auth signs the user out if the reload finds no account.
    services.auth.currentUser?.reload().catch(console.warn)
  }, [services, signedInUserId, isProfileMissing])

  useEffect(() => {
    if (isRestoring || !isOnline) return
    deleteDataOfDeletedAccounts(services, signedInUserId).catch(console.warn)
  }, [services, signedInUserId, isRestoring, isOnline])
}
