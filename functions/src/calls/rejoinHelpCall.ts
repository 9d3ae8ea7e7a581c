import type { CallRequest } from '@domain/calls/callables'
import { rejoinCall, requireRole } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeCall } from './changeCall'
import { getSignalingCollection } from './references'

/** Also deletes the signaling messages to the speaker, because the change makes their peers send new ones. */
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
      if (message.data().toPeerId === role) transaction.delete(message.ref)
    }
    return nextCall
  })
}
