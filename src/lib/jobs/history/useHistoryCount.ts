import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { QueryDescription } from '@/lib/query/organisationQuery'
import { COUNT_QUERY_KEY, useCount } from '@/lib/query/useCount'
import type { PagedItems } from '@/lib/query/usePagedQuery'
import { useIsOnline } from '@/state/connectionStore'
import type { Job } from '@domain/jobs/types'

/** The number of matching jobs. It is unknown offline, where `pages` may be only the first ones. */
export function useHistoryCount(
  description: QueryDescription<Job>,
  pages: PagedItems<Job> | undefined
): number | undefined {
  const isOnline = useIsOnline()
  const queryClient = useQueryClient()
  const hasNextPage = pages?.hasNextPage ?? false
  const serverCount = useCount(description, { isEnabled: hasNextPage })
  const newestJobId = pages?.items[0]?.id

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [COUNT_QUERY_KEY] }, { cancelRefetch: false })
  }, [newestJobId, queryClient])

  if (!isOnline) return undefined
  return hasNextPage ? serverCount : pages?.items.length
}
