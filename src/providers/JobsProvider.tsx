import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { loadJobsEngine } from '@/lib/jobs/offline/jobsEngine'
import { useActiveJobIds } from '@/lib/jobs/offline/useActiveJobIds'
import { useAutomaticDownload } from '@/lib/jobs/offline/useAutomaticDownload'
import { useCaptureRecovery } from '@/lib/jobs/offline/useCaptureRecovery'
import { JobsEngineContext, useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { useNotAppliedToast } from '@/lib/jobs/offline/useNotAppliedToast'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'

function ActiveJobSync({ jobId }: { jobId: string }): ReactNode {
  useAutomaticDownload(jobId)
  return null
}

function JobsSync(): ReactNode {
  const { eventQueue } = useJobsEngine()
  useNotAppliedToast()
  useCaptureRecovery()
  useEffect(() => eventQueue.startSending(), [eventQueue])

  return useActiveJobIds().data?.map((jobId) => <ActiveJobSync key={jobId} jobId={jobId} />)
}

/** Keeps the user's active jobs on the device, and sends the work that they record. */
export function JobsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const syncEngine = useSyncEngine()
  const { id: userId } = useCurrentUser()
  const { data: engine } = useQuery({
    queryKey: ['jobsEngine'],
    queryFn: () => loadJobsEngine(services, syncEngine, userId),
    staleTime: 'static',
    throwOnError: true
  })
  if (!engine) return null

  return (
    <JobsEngineContext value={engine}>
      <JobsSync />
      {children}
    </JobsEngineContext>
  )
}
