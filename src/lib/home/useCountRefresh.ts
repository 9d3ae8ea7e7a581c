import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { COUNT_QUERY_KEY } from '@/lib/query/useCount'

const REFRESH_INTERVAL_MS = 60_000

/** Firestore has no live counts, so those of the focused screen are read again periodically. */
export function useCountRefresh(): void {
  const queryClient = useQueryClient()
  useEffect(() => {
    const timer = setInterval(
      () => void queryClient.invalidateQueries({ queryKey: [COUNT_QUERY_KEY] }),
      REFRESH_INTERVAL_MS
    )
    return () => clearInterval(timer)
  }, [queryClient])
}
