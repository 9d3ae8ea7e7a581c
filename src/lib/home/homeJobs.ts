import { isJobOverdue } from '@/lib/jobs/formatDue'
import type { MyJob } from '@/lib/jobs/offline/jobWork'
import { getSiteDate } from '@/lib/time/siteDate'
import { getCurrentStep } from '@domain/jobs/selectors'
import type { Job, JobStatus } from '@domain/jobs/types'

const STATUS_PRECEDENCE: JobStatus[] = ['in_progress', 'paused', 'accepted']

/** Returns null if `userId` holds no pending step. */
export function getOwnStepOrder({ job, state }: MyJob, userId: string): number | null {
  if (state) return getCurrentStep(state, userId)?.order ?? null
  return job.nextStep?.holderId === userId ? job.nextStep.order : null
}

/** Returns a job that `userId` can work on or sign off: by status, then in the order of `myJobs`. */
export function selectCurrentJob(myJobs: MyJob[], userId: string): MyJob | undefined {
  const actionableJobs = myJobs.filter(
    (myJob) => myJob.job.nextStep === null || getOwnStepOrder(myJob, userId) !== null
  )
  return STATUS_PRECEDENCE.flatMap((status) =>
    actionableJobs.filter(({ job }) => job.status === status)
  )[0]
}

/** "Today" is the site's day. An overdue job counts only as overdue. */
export function countDueJobs(
  jobs: Job[],
  nowMs: number
): { overdueCount: number; dueTodayCount: number } {
  const upcomingJobs = jobs.filter((job) => !isJobOverdue(job, nowMs))
  const jobsDueToday = upcomingJobs.filter((job) =>
    job.dueSiteTime?.startsWith(getSiteDate(nowMs, job.siteTimeZone))
  )
  return { overdueCount: jobs.length - upcomingJobs.length, dueTodayCount: jobsDueToday.length }
}
