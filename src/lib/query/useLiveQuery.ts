import { limit, query } from 'firebase/firestore'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useServices } from '@/services/services'

import { listenToQuery } from './listeners'
import type { Loadable } from './loadable'
import { createOrganisationQuery, type QueryDescription } from './organisationQuery'
import { sortNaturally } from './sortNaturally'
import { type SubscriptionOptions, useSubscription } from './useSubscription'

interface LiveQueryOptions extends Omit<SubscriptionOptions, 'queryKey'> {
  maxCount: number
}

/** For results with a known bound. Use `usePagedQuery` for those that grow with the organisation. */
export function useLiveQuery<Item>(
  description: QueryDescription<Item>,
  { maxCount, ...options }: LiveQueryOptions
): Loadable<Item[]> {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()

  return useSubscription(
    { queryKey: ['query', description, maxCount], ...options },
    ({ onData, onError }) =>
      listenToQuery(
        query(createOrganisationQuery(firestore, orgId, description), limit(maxCount)),
        {
          onData: (items) =>
            onData(items.length < maxCount ? sortNaturally(items, description) : items),
          onError
        }
      )
  )
}
