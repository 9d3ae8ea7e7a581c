import type { ReactNode } from 'react'

import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { useSessionStore } from '@/state/sessionStore'

import { QueryProvider } from './QueryProvider'
import { SyncProvider } from './SyncProvider'

/** Provides the signed-in member with a query cache and queues that no other user shares. */
export function UserProvider({ children }: { children: ReactNode }): ReactNode {
  const { session } = useSessionStore()
  if (!('user' in session)) return null

  return (
    <CurrentUserContext key={session.user.id} value={session.user}>
      <QueryProvider>
        <SyncProvider>{children}</SyncProvider>
      </QueryProvider>
    </CurrentUserContext>
  )
}
