import { create } from 'zustand'

import type { User } from '@domain/team/types'

export interface Account {
  id: string
  email: string
}

export type Session =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  /** Signed in, but the `users` document has not been read on this device yet. */
  | { status: 'loadingUser'; account: Account }
  | { status: 'noOrganisation'; account: Account }
  | { status: 'active' | 'deactivated'; user: User }

export const useSessionStore = create<{ session: Session }>()(() => ({
  session: { status: 'restoring' }
}))
