import { isJobOverdue } from '@/lib/jobs/formatDue'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import type { Job } from '@domain/jobs/types'

import { type AttentionEntry, type AttentionKind, selectAttentionEntries } from './attention'
import { describeDueJobs, describeFlaggedJobs } from './metricsQueries'
import { useAttentionCount, useRecountOnChange } from './useAttentionCount'

const MAX_ENTRY_COUNT = 4

interface Attention {
  entries: Loadable<AttentionEntry[]>
  flaggedCount: number
  overdueCount: number
}

/** Asks the server only if there can be more jobs than `listedJobs`. */
function useTotalCount(
  kind: AttentionKind,
  siteId: string | undefined,
  listedJobs: Job[] | undefined
): number {
  useRecountOnChange(kind, listedJobs)
  const listedCount = listedJobs?.length ?? 0
  const isListFull = listedCount === MAX_ENTRY_COUNT
  const count = useAttentionCount(kind, siteId, { isEnabled: isListFull })
  return isListFull ? Math.max(count, MAX_ENTRY_COUNT) : listedCount
}

/** It also listens to the jobs that are due next, so that one appears as soon as it is overdue. */
export function useAttention(siteId: string | undefined, nowMs: number): Attention {
  const flaggedJobs = useLiveQuery(describeFlaggedJobs(siteId), { maxCount: MAX_ENTRY_COUNT })
  const dueJobs = useLiveQuery(describeDueJobs(siteId), { maxCount: MAX_ENTRY_COUNT })
  const overdueJobs = mapLoadable(dueJobs, (jobs) => jobs.filter((job) => isJobOverdue(job, nowMs)))

  return {
    entries: mapLoadable(combineLoadables(flaggedJobs, overdueJobs), ([flagged, overdue]) =>
      selectAttentionEntries({ flagged, overdue }, MAX_ENTRY_COUNT)
    ),
    flaggedCount: useTotalCount('flagged', siteId, flaggedJobs.data),
    overdueCount: useTotalCount('overdue', siteId, overdueJobs.data)
  }
}
