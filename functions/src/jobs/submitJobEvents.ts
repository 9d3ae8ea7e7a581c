import { DomainError } from '@domain/common/errors'
import type { SubmitJobEventsRequest, SubmitJobEventsResponse } from '@domain/jobs/callables'
import { decideWorkBatch, getLogEntryId } from '@domain/jobs/decideWorkBatch'
import { addParticipant } from '@domain/jobs/jobDocument'
import type { Job } from '@domain/jobs/types'
import { hasAnyRole, JOB_READER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeExistingJob } from './commitJobChange'
import { getJobLogCollection } from './references'

/** The response contains the job's state, so a user whose roles were removed must be part of `job`. */
function assertJobAccess(job: Job, caller: User): void {
  if (hasAnyRole(caller, JOB_READER_ROLES) || caller.id in job.participantNames) return
  throw new DomainError(
    'common.permission_denied',
    `User ${caller.id} is not a participant of job ${job.id}`
  )
}

export async function submitJobEvents(
  { jobId, events }: SubmitJobEventsRequest,
  context: MemberContext
): Promise<SubmitJobEventsResponse> {
  const { caller, firestore } = context
  const key = { orgId: caller.orgId, jobId }
  const log = getJobLogCollection(firestore, jobId)
  const entryReferences = [...new Set(events.map(getLogEntryId))].map((id) => log.doc(id))

  const { response } = await changeExistingJob(context, key, async ({ job, state }, scope) => {
    assertJobAccess(job, caller)
    const entrySnapshots = await scope.transaction.getAll(...entryReferences)
    const decision = decideWorkBatch({
      state,
      inputs: events,
      loggedEntries: entrySnapshots.flatMap((snapshot) => snapshot.data() ?? []),
      caller,
      receivedAt: scope.nowMs
    })
    return { ...decision, job: addParticipant(job, caller) }
  })
  return response
}
