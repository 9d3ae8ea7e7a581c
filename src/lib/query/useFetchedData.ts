import { type QueryKey, useQuery } from '@tanstack/react-query'

import { useIsOnline } from '@/state/connectionStore'
import type { ErrorCode } from '@domain/common/errors'

import { getErrorCode } from './getErrorCode'
import type { Loadable } from './loadable'

const NETWORK_ERROR_CODES: ErrorCode[] = ['common.unreachable', 'media.download_failed']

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
  if (!isOnline && NETWORK_ERROR_CODES.includes(getErrorCode(error))) return { status: 'offline' }
  return { status: 'error', error, retry: () => void refetch() }
}
