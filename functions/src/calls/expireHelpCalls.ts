import { setTimeout } from 'node:timers/promises'

import * as logger from 'firebase-functions/logger'

import type { CallRequest } from '@domain/calls/callables'
import { createCallNotification } from '@domain/calls/callNotification'
import { expireCall } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import { raiseAttention } from '@domain/jobs/attention'
import type { ServerDependencies } from '@functions/common/dependencies'
import { requireDocument } from '@functions/common/documents'
import { changeExistingJob } from '@functions/jobs/commitJobChange'
import { enqueuePush } from '@functions/push/enqueuePush'

import { changeCall, writeCall } from './changeCall'
import { getHelpCallsCollection } from './references'

/** The next run, a minute later, takes any remainder. */
const MAX_CALLS_PER_RUN = 200

/** Does nothing unless the call is still ringing and its time is up. */
async function markCallMissed(
  dependencies: ServerDependencies,
  { id, orgId, jobId }: HelpCall
): Promise<void> {
  const reference = getHelpCallsCollection(dependencies.firestore).doc(id)

  await changeExistingJob(dependencies, { orgId, jobId }, async (current, scope) => {
    const storedCall = requireDocument(await scope.transaction.get(reference), orgId)
    const call = expireCall(storedCall, scope.nowMs)
    if (storedCall.status !== 'ringing' || call.status !== 'missed') return current

    writeCall(scope.transaction, reference, call)
    enqueuePush(scope, orgId, createCallNotification(call))
    const job = raiseAttention(current.job, {
      reason: 'call_missed',
      raisedAt: scope.nowMs,
      userId: call.callerId,
      stepOrder: call.stepOrder,
      detail: null
    })
    return { ...current, job }
  })
}

/** The task that a new call schedules. It waits if the queue dispatches it before `expiresAt`. */
export async function timeOutHelpCall(
  dependencies: ServerDependencies,
  { callId }: CallRequest
): Promise<void> {
  const { firestore, getNowMs } = dependencies
  const call = (await getHelpCallsCollection(firestore).doc(callId).get()).data()
  if (call?.status !== 'ringing' || call.expiresAt === null) return

  while (getNowMs() < call.expiresAt) await setTimeout(call.expiresAt - getNowMs())
  await markCallMissed(dependencies, call)
}

async function expireHelpCall(dependencies: ServerDependencies, call: HelpCall): Promise<void> {
  try {
    if (call.status === 'ringing') await markCallMissed(dependencies, call)
    else await changeCall(dependencies, call, expireCall)
  } catch (error) {
    logger.error(`Expiry of call ${call.id} failed`, error)
  }
}

/** Ends abandoned calls, and ringing calls whose task was lost. The next run retries a failure. */
export async function expireHelpCalls(dependencies: ServerDependencies): Promise<void> {
  const calls = await getHelpCallsCollection(dependencies.firestore)
    .where('expiresAt', '<=', dependencies.getNowMs())
    .limit(MAX_CALLS_PER_RUN)
    .get()
  await Promise.all(calls.docs.map((snapshot) => expireHelpCall(dependencies, snapshot.data())))
}
