import type { CallRequest } from '@domain/calls/callables'
import { rejoinCall } from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import type { MemberContext } from '@functions/common/createCallable'

import { changeCall } from './changeCall'
import { getSignalingCollection } from './references'

/** Deletes the stale signaling messages first, because the change makes the peers send new ones. */
export async function rejoinHelpCall(
  { callId }: CallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller, firestore } = context
  const staleMessages = await getSignalingCollection(firestore, callId)
    .where('toId', '==', caller.id)
    .get()
  await Promise.all(staleMessages.docs.map(({ ref }) => ref.delete()))

  const key = { id: callId, orgId: caller.orgId }
  return changeCall(context, key, (call, nowMs) => rejoinCall(call, caller, nowMs))
}
