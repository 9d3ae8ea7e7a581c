import type { CallRequest } from '@domain/calls/callables'
import { ANSWERING_PEERS } from '@domain/calls/peers'
import { rejoinCall, requireRole } from '@domain/calls/transitions'
import type { CallRole, HelpCall, SignalingMessage } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeCall } from './changeCall'
import { getSignalingCollection } from './references'

/** Excludes answers, which are not sent again and so must outlast a late duplicate request. */
function isResentOnRejoin({ fromRole, toPeerId }: SignalingMessage, role: CallRole): boolean {
  return toPeerId === role && ANSWERING_PEERS[fromRole].some((peer) => peer.role === role)
}

/** Also deletes the offers to the speaker, because the change makes their peers send new ones. */
export async function rejoinHelpCall(
  { callId }: CallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller, firestore } = context
  const messages = await getSignalingCollection(firestore, callId).get()

  return changeCall(context, { id: callId, orgId: caller.orgId }, (call, nowMs, transaction) => {
    const nextCall = rejoinCall(call, caller, nowMs)
    const role = requireRole(call, caller)
    for (const message of messages.docs) {
      if (isResentOnRejoin(message.data(), role)) transaction.delete(message.ref)
    }
    return nextCall
  })
}
