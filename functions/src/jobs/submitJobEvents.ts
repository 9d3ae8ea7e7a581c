import type { SubmitJobEventsRequest, SubmitJobEventsResponse } from '@domain/jobs/callables'
import { decideWorkBatch, getLogEntryId } from '@domain/jobs/decideWorkBatch'
import { addParticipant } from '@domain/jobs/jobDocument'
import type { MemberContext } from '@functions/common/createCallable'

import { changeExistingJob } from './commitJobChange'
import { getJobLogCollection } from './references'

export async function submitJobEvents(
  { jobId, events }: SubmitJobEventsRequest,
  context: MemberContext
): Promise<SubmitJobEventsResponse> {
  const { caller, firestore } = context
  const key = { orgId: caller.orgId, jobId }
  const log = getJobLogCollection(firestore, jobId)
  const entryReferences = [...new Set(events.map(getLogEntryId))].map((id) => log.doc(id))

  const { response } = await changeExistingJob(context, key, async ({ job, state }, scope) => {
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
