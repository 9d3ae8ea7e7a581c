import { useInfiniteQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import type { Loadable } from '@/lib/query/loadable'
import type { PagedItems } from '@/lib/query/usePagedQuery'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { parseSearchTerms } from '@domain/common/search'
import type { Procedure } from '@domain/procedures/types'

import { createSearchSource } from './createSearchSource'
import type { ProcedureFilters } from './procedureFilters'
import { createSearchTasks, fetchSearchPage, mergeSearchPages } from './searchProcedures'

export const PROCEDURE_SEARCH_QUERY_KEY = 'procedureSearch'

/** Returns null without search terms. Results are read again when the screen regains focus. */
export function useProcedureSearch({
  status,
  equipmentId,
  searchText
}: ProcedureFilters): Loadable<PagedItems<Procedure>> | null {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const terms = parseSearchTerms(searchText)

  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [PROCEDURE_SEARCH_QUERY_KEY, status, equipmentId, terms],
    enabled: terms.length > 0 && isOnline && isFocused,
    initialPageParam: createSearchTasks(
      createSearchSource(firestore, orgId, status),
      terms,
      equipmentId
    ),
    queryFn: ({ pageParam }) => fetchSearchPage(pageParam),
    getNextPageParam: ({ remainingTasks }) => (remainingTasks.length > 0 ? remainingTasks : null)
  })

  if (terms.length === 0) return null
  if (error && isOnline) return { status: 'error', error, retry: () => void refetch() }
  if (!data) return { status: isOnline ? 'loading' : 'offline' }
  return {
    status: 'ready',
    data: {
      items: mergeSearchPages(data.pages),
      hasNextPage: isOnline && hasNextPage,
      loadNextPage() {
        if (isOnline && hasNextPage) void fetchNextPage({ cancelRefetch: false })
      }
    }
  }
}
