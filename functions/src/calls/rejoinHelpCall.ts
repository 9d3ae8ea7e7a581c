import type { JoinCallRequest } from '@domain/calls/callables'
import { rejoinCall } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

import { joinHelpCall } from './joinHelpCall'
import { getSignalingCollection } from './references'

/** Deletes the stale signaling messages first, because the change makes the peers send new ones. */
export async function rejoinHelpCall(
  request: JoinCallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller, firestore } = context
  const staleMessages = await getSignalingCollection(firestore, request.callId)
    .where('toId', '==', caller.id)
    .get()
  await Promise.all(staleMessages.docs.map(({ ref }) => ref.delete()))
  return joinHelpCall(rejoinCall, request, context)
}
