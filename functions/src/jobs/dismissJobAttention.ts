import { dismissAttention } from '@domain/jobs/attention'
import type { DismissJobAttentionRequest, JobResponse } from '@domain/jobs/callables'
import type { MemberContext } from '@functions/common/createCallable'

import { changeExistingJob } from './commitJobChange'

export async function dismissJobAttention(
  { jobId, reason }: DismissJobAttentionRequest,
  context: MemberContext
): Promise<JobResponse> {
  const key = { orgId: context.caller.orgId, jobId }
  const { state } = await changeExistingJob(context, key, (current) => ({
    ...current,
    job: dismissAttention(current.job, reason)
  }))
  return { revision: state.revision }
}
