import type { JoinCallRequest } from '@domain/calls/callables'
import { type CallTransition, requireRole } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeCall } from './changeCall'
import { getSignalingCollection } from './references'

/** Applies `transition`, which makes the user a participant, and stores their offers with it. */
export function joinHelpCall(
  transition: CallTransition,
  { callId, offers }: JoinCallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller, firestore } = context
  const messages = getSignalingCollection(firestore, callId)

  return changeCall(context, { id: callId, orgId: caller.orgId }, (call, nowMs, transaction) => {
    const nextCall = transition(call, caller, nowMs)
    const fromRole = requireRole(nextCall, caller)
    const sender = { orgId: caller.orgId, fromId: caller.id, fromRole }
    for (const offer of offers.filter(({ toId }) => nextCall.participantIds.includes(toId))) {
      transaction.set(messages.doc(`${caller.id}-${offer.sequenceNumber}`), { ...offer, ...sender })
    }
    return nextCall
  })
}
