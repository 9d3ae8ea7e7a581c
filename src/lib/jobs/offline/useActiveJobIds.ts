import { useEffect } from 'react'

import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import type { Loadable } from '@/lib/query/loadable'
import { useSubscription } from '@/lib/query/useSubscription'
import { useServices } from '@/services/services'
import { JOB_READER_ROLES } from '@domain/team/roles'

import { listenToActiveJobs } from './jobListeners'
import { useJobsEngine, useJobsState } from './useJobsEngine'

const NO_JOB_IDS: string[] = []

/** Keeps the user's active jobs cached while mounted, and returns their ids. */
export function useActiveJobIds(): Loadable<string[]> {
  const { firestore } = useServices()
  const { cache, downloader } = useJobsEngine()
  const user = useCurrentUser()
  const canReadJobs = useHasRole(...JOB_READER_ROLES)
  const activeJobIds = useJobsState((state) => state.activeJobIds)

  const options = { queryKey: ['activeJobs'], isEnabled: canReadJobs }
  const subscription = useSubscription<never>(options, ({ onError }) =>
    listenToActiveJobs(firestore, user, {
      onData(jobs) {
        Promise.all([
          ...jobs.map((job) => cache.storeDocuments(job.id, { job })),
          cache.storeActiveJobIds(jobs.map((job) => job.id)),
          downloader.evictUnusedJobs()
        ]).catch(console.warn)
      },
      onError
    })
  )

  useEffect(() => {
    if (canReadJobs) return
    Promise.all([cache.storeActiveJobIds(NO_JOB_IDS), downloader.evictUnusedJobs()]).catch(
      console.warn
    )
  }, [canReadJobs, cache, downloader])

  if (!canReadJobs) return { status: 'ready', data: NO_JOB_IDS }
  if (subscription.status === 'error' || !activeJobIds) return subscription
  return { status: 'ready', data: activeJobIds }
}
