import type { NotAppliedWork } from './jobsStore'
import { useJobsState } from './useJobsEngine'

/** The user's rejected work on `jobId`, or on every job, that they have not cleared. */
export function useNotAppliedWork(jobId?: string): NotAppliedWork[] {
  return useJobsState(({ notAppliedWork }) =>
    notAppliedWork.filter((item) => jobId === undefined || item.jobId === jobId)
  )
}
