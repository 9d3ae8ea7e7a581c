import type { JobResponse, UpdateJobRequest } from '@domain/jobs/callables'
import { hasJobDetails, setJobDetails } from '@domain/jobs/jobDocument'
import type { MemberContext } from '@functions/common/createCallable'

import { changeExistingJob } from './commitJobChange'
import { applyAction } from './jobActions'

export async function updateJob(
  { jobId, ...details }: UpdateJobRequest,
  context: MemberContext
): Promise<JobResponse> {
  const { caller } = context
  const key = { orgId: caller.orgId, jobId }
  const { state } = await changeExistingJob(context, key, (current, { nowMs }) => {
    if (hasJobDetails(current.job, details)) return current
    const edited = { ...current, job: setJobDetails(current.job, details) }
    return applyAction(edited, { payload: { type: 'jobEdited', details }, actor: caller }, nowMs)
  })
  return { revision: state.revision }
}
