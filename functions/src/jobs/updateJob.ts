import type { JobResponse, UpdateJobRequest } from '@domain/jobs/callables'
import { hasJobDetails, setJobDetails } from '@domain/jobs/jobDocument'
import type { JobDetails } from '@domain/jobs/types'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeExistingJob, type JobUpdate } from './commitJobChange'
import { applyAction } from './jobActions'

export function applyJobDetails(
  current: JobUpdate,
  { details, actor }: { details: JobDetails; actor: User },
  nowMs: number
): JobUpdate {
  if (hasJobDetails(current.job, details)) return current
  const edited = { ...current, job: setJobDetails(current.job, details) }
  return applyAction(edited, { payload: { type: 'jobEdited', details }, actor }, nowMs)
}

export async function updateJob(
  { jobId, ...details }: UpdateJobRequest,
  context: MemberContext
): Promise<JobResponse> {
  const { caller } = context
  const key = { orgId: caller.orgId, jobId }
  const { state } = await changeExistingJob(context, key, (current, { nowMs }) =>
    applyJobDetails(current, { details, actor: caller }, nowMs)
  )
  return { revision: state.revision }
}
