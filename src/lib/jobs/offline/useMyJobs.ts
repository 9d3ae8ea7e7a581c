import { useMemo } from 'react'

import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { selectPayloads } from '@/lib/sync/Outbox'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import type { OutboxEntry } from '@/state/syncStore'
import { isJobClosed } from '@domain/jobs/selectors'

import { JOB_EVENT_CHANNEL } from './JobEventQueue'
import type { CachedJob } from './jobsStore'
import { createLocalJobRecord, type MyJob } from './jobWork'
import { useActiveJobIds } from './useActiveJobIds'
import { useJobsState } from './useJobsEngine'

/** A response can close a job before the listener has removed it from the active jobs. */
function createMyJob({ job, state }: CachedJob, outboxEntries: OutboxEntry[]): MyJob | null {
  if (!job || isJobClosed(state ?? job)) return null
  if (!state) return { job, state: null, pendingEventCount: 0, isSignOffPending: false }
  const queuedEvents = selectPayloads(outboxEntries, JOB_EVENT_CHANNEL, job.id)
  return createLocalJobRecord({ job, state }, queuedEvents)
}

function compareByUrgency({ job: first }: MyJob, { job: second }: MyJob): number {
  return (
    first.priorityRank - second.priorityRank ||
    first.dueSortAt - second.dueSortAt ||
    first.createdAt - second.createdAt
  )
}

/** The user's active jobs, including those whose sign-off waits to sync, most urgent first. */
export function useMyJobs(): Loadable<MyJob[]> {
  const jobIds = useActiveJobIds()
  const cachedJobs = useJobsState((state) => state.cachedJobs)
  const outboxEntries = useSyncState((state) => state.outboxEntries)
  const myJobs = useMemo(
    () =>
      (jobIds.data ?? [])
        .flatMap((jobId) => createMyJob(cachedJobs[jobId] ?? {}, outboxEntries) ?? [])
        .sort(compareByUrgency),
    [jobIds.data, cachedJobs, outboxEntries]
  )
  return mapLoadable(jobIds, () => myJobs)
}
