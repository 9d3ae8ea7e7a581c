import type { Loadable } from '@/lib/query/loadable'
import { useSubscription } from '@/lib/query/useSubscription'
import { useServices } from '@/services/services'

import { listenToJob } from './jobListeners'
import { hasAllDocuments, type JobDocuments } from './jobsStore'
import { useJobsEngine, useJobsState } from './useJobsEngine'

/** Keeps a job's server documents cached while mounted, and returns them. */
export function useJobDocuments(jobId: string): Loadable<JobDocuments> {
  const { firestore } = useServices()
  const { cache, downloader } = useJobsEngine()
  const cachedJob = useJobsState((state) => state.cachedJobs[jobId])

  const subscription = useSubscription<never>(
    { queryKey: ['jobDocuments', jobId] },
    ({ onError }) => {
      const releaseJob = downloader.retainJob(jobId)
      downloader.evictUnusedJobs().catch(console.warn)
      const unsubscribe = listenToJob(firestore, jobId, {
        onData: (documents) => void cache.storeDocuments(jobId, documents).catch(console.warn),
        onError
      })
      return () => {
        unsubscribe()
        releaseJob()
      }
    }
  )

  return hasAllDocuments(cachedJob) ? { status: 'ready', data: cachedJob } : subscription
}
