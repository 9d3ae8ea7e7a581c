import { useMemo } from 'react'

import type { Loadable } from '@/lib/query/loadable'
import { usePendingPayloads } from '@/lib/sync/useSyncEngine'

import { JOB_EVENT_CHANNEL } from './JobEventQueue'
import { createJobWork, type JobWork } from './jobWork'
import { useJobDocuments } from './useJobDocuments'

/** Any job that the user may read, live, with their pending events applied. */
export function useJobWork(jobId: string): Loadable<JobWork> {
  const documents = useJobDocuments(jobId)
  const queuedEvents = usePendingPayloads(JOB_EVENT_CHANNEL, jobId)
  const work = useMemo(
    () => documents.data && createJobWork(documents.data, queuedEvents),
    [documents.data, queuedEvents]
  )
  if (documents.status !== 'ready') return documents
  return work ? { status: 'ready', data: work } : { status: 'loading' }
}
