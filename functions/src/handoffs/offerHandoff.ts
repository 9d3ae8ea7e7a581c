import { DomainError } from '@domain/common/errors'
import type { OfferHandoffRequest } from '@domain/handoffs/callables'
import { HANDOFF_TIMEOUT_MS } from '@domain/handoffs/offers'
import type { Handoff } from '@domain/handoffs/types'
import type { JobResponse } from '@domain/jobs/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { changeExistingJob } from '@functions/jobs/commitJobChange'
import { applyAction, requireStepHolder } from '@functions/jobs/jobActions'

import { getHandoffsCollection } from './references'

function isRetry(existing: Handoff, request: OfferHandoffRequest, callerId: string): boolean {
  const keys = ['jobId', 'toId', 'fromOrder', 'toOrder', 'note'] as const
  return existing.fromId === callerId && keys.every((key) => existing[key] === request[key])
}

export async function offerHandoff(
  request: OfferHandoffRequest,
  context: MemberContext
): Promise<JobResponse> {
  const { handoffId, jobId, toId, fromOrder, toOrder, note } = request
  const { caller, firestore } = context
  const { orgId } = caller
  const handoffReference = getHandoffsCollection(firestore).doc(handoffId)

  const { state } = await changeExistingJob(context, { orgId, jobId }, async (current, scope) => {
    const existing = (await scope.transaction.get(handoffReference)).data()
    if (existing) {
      if (isRetry(existing, request, caller.id)) return current
      throw new DomainError(
        'common.id_conflict',
        `handoffId (${handoffId}) belongs to a different offer`
      )
    }
    const receiver = await requireStepHolder(scope, orgId, toId)
    const expiresAt = scope.nowMs + HANDOFF_TIMEOUT_MS
    const offer = { id: handoffId, fromId: caller.id, toId, fromOrder, toOrder, expiresAt }
    const payload = { type: 'handoffOffered', offer, note } as const
    return applyAction(current, { payload, actor: caller, receiver }, scope.nowMs)
  })
  return { revision: state.revision }
}
