import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showError } from '@/lib/feedback/toast'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { writePresence } from '@/lib/sync/presence'
import { useServices } from '@/services/services'

interface CallAvailability {
  isAvailable: boolean
  isLoading: boolean
  toggleAvailability(): void
}

/** The listener reports a local write at once, and reports the old value if the write is refused. */
export function useCallAvailability(): CallAvailability {
  const { firestore } = useServices()
  const user = useCurrentUser()
  const presence = useLiveDocument<{ isAvailableForCalls?: boolean }>('presence', user.id, {
    isPersisted: true
  })
  const isAvailable = presence.data?.isAvailableForCalls ?? true

  function toggleAvailability(): void {
    writePresence(firestore, user, { isAvailableForCalls: !isAvailable }).catch(showError)
  }

  return { isAvailable, isLoading: presence.status === 'loading', toggleAvailability }
}
