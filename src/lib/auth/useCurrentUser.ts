import { createContext, use } from 'react'

import { hasAnyRole } from '@domain/team/roles'
import type { Role, User } from '@domain/team/types'

export const CurrentUserContext = createContext<User | null>(null)

export function useCurrentUser(): User {
  const user = use(CurrentUserContext)
  if (!user) throw new Error('useCurrentUser requires a signed-in member')
  return user
}

export function useHasRole(...roles: Role[]): boolean {
  return hasAnyRole(useCurrentUser(), roles)
}
