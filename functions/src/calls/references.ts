import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { HelpCall } from '@domain/calls/types'
import { getCollection } from '@functions/common/documents'

export function getHelpCallsCollection(firestore: Firestore): CollectionReference<HelpCall> {
  return getCollection(firestore, 'helpCalls')
}

export function getSignalingCollection(firestore: Firestore, callId: string): CollectionReference {
  return firestore.collection(`helpCalls/${callId}/signalingMessages`)
}
