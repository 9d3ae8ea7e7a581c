import { hashKey, type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'

import type { Observer } from './listeners'
import type { Loadable } from './loadable'

export interface SubscriptionOptions {
  /** Identifies the data; the subscription restarts when the key changes. */
  queryKey: QueryKey
  /** While false, the result stays `loading`. */
  isEnabled?: boolean
  /** Keeps the latest result on the device, for a start without a connection. */
  isPersisted?: boolean
  /** Set to false to discard the result on unmount, so that stale rows are never shown. */
  isCached?: boolean
}

/** Feeds a listener's results into the query cache for as long as the component is mounted. */
export function useSubscription<Data>(
  { queryKey, isEnabled = true, isPersisted = false, isCached = true }: SubscriptionOptions,
  subscribe: (observer: Observer<Data>) => () => void
): Loadable<Data> {
  const queryClient = useQueryClient()
  const { queryPersister } = useSyncEngine()
  const { roles } = useCurrentUser()
  const isOnline = useIsOnline()
  const { data } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    gcTime: isCached ? undefined : 0
  })
  const [retryCount, setRetryCount] = useState(0)
  const [failure, setFailure] = useState<{ subscriptionId: string; error: unknown } | null>(null)
  // A denied listener never recovers, so a change of roles starts a new one.
  const subscriptionId = hashKey([queryKey, roles, retryCount])

  const startSubscription = useEffectEvent(() => {
    if (isPersisted) void queryPersister.restoreQuery(queryKey)
    return subscribe({
      onData(nextData) {
        setFailure(null)
        queryClient.setQueryData(queryKey, nextData)
        if (isPersisted) queryPersister.saveQuery(queryKey)
      },
      onError: (error) => setFailure({ subscriptionId, error })
    })
  })

  useEffect(() => (isEnabled ? startSubscription() : undefined), [isEnabled, subscriptionId])

  if (!isEnabled) return { status: 'loading' }
  if (failure?.subscriptionId === subscriptionId) {
    return { status: 'error', error: failure.error, retry: () => setRetryCount(retryCount + 1) }
  }
  if (data !== undefined) return { status: 'ready', data }
  return { status: isOnline ? 'loading' : 'offline' }
}
