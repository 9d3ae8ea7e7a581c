import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { HelpCall, SignalingMessage } from '@domain/calls/types'
import { getCollection } from '@functions/common/documents'

export function getHelpCallsCollection(firestore: Firestore): CollectionReference<HelpCall> {
  return getCollection(firestore, 'helpCalls')
}

export function getSignalingCollection(
  firestore: Firestore,
  callId: string
): CollectionReference<SignalingMessage> {
  return getCollection(firestore, `helpCalls/${callId}/signalingMessages`)
}
