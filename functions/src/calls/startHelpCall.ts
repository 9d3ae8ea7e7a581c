import type { StartHelpCallRequest } from '@domain/calls/callables'
import { createCallNotification } from '@domain/calls/callNotification'
import { createHelpCall } from '@domain/calls/createHelpCall'
import { leaveCall } from '@domain/calls/transitions'
import { type HelpCall, OPEN_CALL_STATUSES } from '@domain/calls/types'
import { DomainError } from '@domain/common/errors'
import type { MemberContext } from '@functions/common/createCallable'
import { changeExistingJob } from '@functions/jobs/commitJobChange'
import { writeCallMetrics } from '@functions/metrics/writeMetrics'
import { enqueuePush } from '@functions/push/enqueuePush'

import { changeCall } from './changeCall'
import { listReachableExpertIds } from './listReachableExpertIds'
import { getHelpCallsCollection } from './references'
import { scheduleTimeout } from './scheduleTimeout'

async function listOpenCalls({ firestore, caller }: MemberContext): Promise<HelpCall[]> {
  const calls = await getHelpCallsCollection(firestore)
    .where('orgId', '==', caller.orgId)
    .where('status', 'in', OPEN_CALL_STATUSES)
    .get()
  return calls.docs.map((snapshot) => snapshot.data())
}

/** Counts the call on its job and notifies the experts. A retry returns the stored call. */
async function storeCall(
  { callId: id, jobId, stepOrder }: StartHelpCallRequest,
  context: MemberContext,
  onlineExpertIds: string[]
): Promise<HelpCall> {
  const { caller, firestore } = context
  const { orgId } = caller
  const reference = getHelpCallsCollection(firestore).doc(id)

  const update = await changeExistingJob(context, { orgId, jobId }, async (current, scope) => {
    const storedCall = (await scope.transaction.get(reference)).data()
    if (storedCall) {
      const isRetry = storedCall.callerId === caller.id && storedCall.jobId === jobId
      if (isRetry) return { ...current, call: storedCall }
      throw new DomainError('common.id_conflict', `callId (${id}) belongs to a different call`)
    }

    const startedAt = scope.nowMs
    const call = createHelpCall(current, { id, caller, stepOrder, onlineExpertIds, startedAt })
    scope.transaction.create(reference, call)
    writeCallMetrics(scope, current, call)
    enqueuePush(scope, orgId, createCallNotification(call))
    const job = { ...current.job, helpCallCount: current.job.helpCallCount + 1 }
    return { ...current, job, call }
  })
  return update.call
}

/** The caller leaves any earlier call, which stays open on the server if their app was killed. */
export async function startHelpCall(
  request: StartHelpCallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller } = context
  const [openCalls, reachableIds] = await Promise.all([
    listOpenCalls(context),
    listReachableExpertIds(context, caller.orgId)
  ])
  const earlierCalls = openCalls.filter(
    ({ id, participantIds }) => id !== request.callId && participantIds.includes(caller.id)
  )
  const busyIds = openCalls
    .filter(({ callerId }) => callerId !== caller.id)
    .flatMap(({ participantIds }) => participantIds)
  const onlineExpertIds = reachableIds.filter((id) => id !== caller.id && !busyIds.includes(id))

  const call = await storeCall(request, context, onlineExpertIds)
  if (call.status !== 'ringing') return call

  await scheduleTimeout(context, call)
  for (const earlierCall of earlierCalls) {
    await changeCall(context, earlierCall, (current, nowMs) => leaveCall(current, caller, nowMs))
  }
  return call
}
