import { doc, updateDoc } from 'firebase/firestore'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { DomainError } from '@domain/common/errors'
import { nameSchema, parseInput } from '@domain/common/schemas'

/** A Firestore write stays pending for as long as the server does not answer. */
const SAVE_TIMEOUT_MS = 15_000

export function useSaveDisplayName(): (typedName: string) => Promise<void> {
  const { firestore } = useServices()
  const { id } = useCurrentUser()
  const isOnline = useIsOnline()

  return async function saveDisplayName(typedName) {
    const displayName = parseInput(nameSchema, typedName)
    if (!isOnline) throw new DomainError('common.unreachable', 'Cannot save displayName offline')
    await rejectAfterTimeout(
      updateDoc(doc(firestore, 'users', id), { displayName }),
      SAVE_TIMEOUT_MS
    )
  }
}
