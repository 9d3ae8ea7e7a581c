import type { JoinCallRequest } from '@domain/calls/callables'
import { addViewer, answerCall } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeCall } from './changeCall'
import { getSignalingCollection } from './references'

const JOIN_TRANSITIONS = { expert: answerCall, viewer: addViewer }

/** Makes the user a participant, and stores their offers in the same transaction. */
export function joinHelpCall(
  role: keyof typeof JOIN_TRANSITIONS,
  { callId, offers = [] }: JoinCallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller, firestore } = context
  const sender = { orgId: caller.orgId, fromId: caller.id, fromRole: role }
  const messages = getSignalingCollection(firestore, callId)

  return changeCall(context, { id: callId, orgId: caller.orgId }, (call, nowMs, transaction) => {
    const nextCall = JOIN_TRANSITIONS[role](call, caller, nowMs)
    for (const offer of offers.filter(({ toId }) => nextCall.participantIds.includes(toId))) {
      transaction.set(messages.doc(`${caller.id}-${offer.sequenceNumber}`), { ...offer, ...sender })
    }
    return nextCall
  })
}
