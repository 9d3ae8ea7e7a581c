import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { Message, Thread } from '@domain/messages/types'
import { getCollection } from '@functions/common/documents'

export function getMessagesCollection(firestore: Firestore): CollectionReference<Message> {
  return getCollection(firestore, 'messages')
}

export function getThreadsCollection(firestore: Firestore): CollectionReference<Thread> {
  return getCollection(firestore, 'threads')
}
