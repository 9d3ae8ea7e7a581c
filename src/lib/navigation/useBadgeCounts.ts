import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { useOpenOffers } from '@/lib/handoffs/useOffers'
import { useUnreadMessageCount } from '@/lib/messages/useThreads'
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
  const { id: userId } = useCurrentUser()
  const receivedOffers = useOpenOffers().data?.filter(({ toId }) => toId === userId) ?? []
  const unreadCount = useUnreadMessageCount(MAX_BADGE_COUNT)
  return { inbox: receivedOffers.length + unreadCount, team: membersAwaitingRole.data?.length }
}
