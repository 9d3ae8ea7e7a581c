import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import type { User } from '@domain/team/types'

import type { DestinationName } from './destinations'

const MAX_BADGE_COUNT = 10

/** The number of items that wait for the user in each destination. */
export function useBadgeCounts(): Partial<Record<DestinationName, number>> {
  const membersAwaitingRole = useLiveQuery<User>(
    {
      collectionPath: 'users',
      filters: [
        ['isAwaitingRole', '==', true],
        ['active', '==', true]
      ]
    },
    { maxCount: MAX_BADGE_COUNT, isEnabled: useHasRole('admin') }
  )
  return { team: membersAwaitingRole.data?.length }
}
