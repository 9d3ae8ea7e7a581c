import { isJobOverdue } from '@/lib/jobs/formatDue'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'

import { type AttentionEntry, selectAttentionEntries } from './attention'
import { describeDueJobs, describeFlaggedJobs } from './metricsQueries'

const MAX_ENTRY_COUNT = 4

/** It also listens to the jobs that are due next, so that one appears as soon as it is overdue. */
export function useAttentionEntries(
  siteId: string | undefined,
  nowMs: number
): Loadable<AttentionEntry[]> {
  const flaggedJobs = useLiveQuery(describeFlaggedJobs(siteId), { maxCount: MAX_ENTRY_COUNT })
  const dueJobs = useLiveQuery(describeDueJobs(siteId), { maxCount: MAX_ENTRY_COUNT })

  return mapLoadable(combineLoadables(flaggedJobs, dueJobs), ([flagged, due]) => {
    const overdue = due.filter((job) => isJobOverdue(job, nowMs))
    return selectAttentionEntries({ flagged, overdue }, MAX_ENTRY_COUNT)
  })
}
