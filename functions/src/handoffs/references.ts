import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { Handoff } from '@domain/handoffs/types'
import { getCollection } from '@functions/common/documents'

export function getHandoffsCollection(firestore: Firestore): CollectionReference<Handoff> {
  return getCollection(firestore, 'handoffs')
}
