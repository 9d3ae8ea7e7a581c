import { type QueryKey, useQuery } from '@tanstack/react-query'

import { useIsOnline } from '@/state/connectionStore'

import type { Loadable } from './loadable'

interface FetchOptions {
  queryKey: QueryKey
  isEnabled?: boolean
  /** Use `Infinity` for immutable data. */
  staleTimeMs?: number
}

/** A one-time read. `fetchData` also runs offline, so that it can serve data from the device. */
export function useFetchedData<Data>(
  { queryKey, isEnabled = true, staleTimeMs = 0 }: FetchOptions,
  fetchData: () => Promise<Data>
): Loadable<Data> {
  const isOnline = useIsOnline()
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: fetchData,
    enabled: isEnabled,
    staleTime: staleTimeMs
  })

  if (data !== undefined) return { status: 'ready', data }
  if (!error) return { status: 'loading' }
  return isOnline ? { status: 'error', error, retry: () => void refetch() } : { status: 'offline' }
}
