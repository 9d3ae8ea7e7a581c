import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { createOrganisationQuery } from '@/lib/query/organisationQuery'
import { COUNT_QUERY_KEY, fetchCount } from '@/lib/query/useCount'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import type { Job } from '@domain/jobs/types'

import type { AttentionKind } from './attention'
import { describeAttentionJobs } from './metricsQueries'

const REFRESH_INTERVAL_MS = 30_000

/** Polls, because a job becomes overdue without a write. Returns 0 until the first result. */
export function useAttentionCount(
  kind: AttentionKind,
  siteId: string | undefined,
  { isEnabled = true }: { isEnabled?: boolean } = {}
): number {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const { data = 0 } = useQuery({
    queryKey: [COUNT_QUERY_KEY, kind, siteId],
    queryFn() {
      const description = describeAttentionJobs(kind, siteId, Date.now())
      return fetchCount(createOrganisationQuery(firestore, orgId, description))
    },
    enabled: isEnabled && isFocused && isOnline,
    refetchInterval: REFRESH_INTERVAL_MS
  })
  return data
}

/** Repeats every count of `kind` when the live `jobs` change, so that counts and rows agree. */
export function useRecountOnChange(kind: AttentionKind, jobs: Job[] | undefined): void {
  const queryClient = useQueryClient()
  const jobIds = jobs?.map(({ id }) => id).join()
  const previousJobIds = useRef(jobIds)

  useEffect(() => {
    const hasChanged = previousJobIds.current !== undefined && previousJobIds.current !== jobIds
    previousJobIds.current = jobIds
    if (hasChanged) void queryClient.invalidateQueries({ queryKey: [COUNT_QUERY_KEY, kind] })
  }, [jobIds, kind, queryClient])
}
