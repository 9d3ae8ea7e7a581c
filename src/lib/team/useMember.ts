import type { Loadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import type { User } from '@domain/team/types'

export function useMember(userId: string | undefined): Loadable<User> {
  return useLiveDocument('users', userId)
}
