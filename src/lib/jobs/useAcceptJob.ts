import { router } from 'expo-router'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { useCallable } from '@/lib/query/useCallable'
import { acceptJobCallable } from '@domain/jobs/callables'

interface JobAcceptance {
  /** The job whose request is awaiting its response. */
  pendingJobId: string | null
  /** Opens Job run on success. Ignored while another request is pending. */
  acceptJob(jobId: string): void
}

export function useAcceptJob(): JobAcceptance {
  const { mutate, isPending, variables } = useCallable(acceptJobCallable, {
    onSuccess(_response, { jobId }) {
      playSuccessHaptic()
      router.push(`/jobs/${jobId}/run`)
    }
  })
  return {
    pendingJobId: isPending ? variables.jobId : null,
    acceptJob(jobId) {
      if (!isPending) mutate({ jobId })
    }
  }
}
