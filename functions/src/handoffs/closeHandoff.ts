import { DomainError } from '@domain/common/errors'
import {
  ERROR_CODES_BY_OUTCOME,
  getHandoffOutcome,
  OUTCOMES_BY_EVENT_TYPE
} from '@domain/handoffs/handoffDocument'
import type { JobResponse } from '@domain/jobs/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import { changeExistingJob } from '@functions/jobs/commitJobChange'
import { applyAction } from '@functions/jobs/jobActions'

import { getHandoffsCollection } from './references'

/** Accepts, declines or withdraws an offer. Repeating the action that closed it succeeds. */
export async function closeHandoff(
  context: MemberContext,
  handoffId: string,
  type: 'handoffAccepted' | 'handoffDeclined' | 'handoffWithdrawn'
): Promise<JobResponse> {
  const { caller, firestore } = context
  const { orgId } = caller
  const reference = getHandoffsCollection(firestore).doc(handoffId)
  // These fields are immutable, so they can be read before the transaction.
  const { jobId, fromId, toId, fromOrder, toOrder, expiresAt } = requireDocument(
    await reference.get(),
    orgId
  )
  if (caller.id !== (type === 'handoffWithdrawn' ? fromId : toId)) {
    throw new DomainError(
      'jobs.not_offer_party',
      `User ${caller.id} cannot record ${type} for offer ${handoffId}`
    )
  }

  const { state } = await changeExistingJob(context, { orgId, jobId }, async (current, scope) => {
    const handoff = requireDocument(await scope.transaction.get(reference), orgId)
    const outcome = getHandoffOutcome(handoff, scope.nowMs)
    if (outcome === OUTCOMES_BY_EVENT_TYPE[type]) return current
    if (outcome !== null) {
      throw new DomainError(
        ERROR_CODES_BY_OUTCOME[outcome],
        `Offer ${handoffId} has the outcome ${outcome}`
      )
    }
    const offer = { id: handoffId, fromId, toId, fromOrder, toOrder, expiresAt }
    return applyAction(current, { payload: { type, offer }, actor: caller }, scope.nowMs)
  })
  return { revision: state.revision }
}
