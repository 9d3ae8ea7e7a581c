import type { Auth } from 'firebase-admin/auth'
import type { Firestore } from 'firebase-admin/firestore'

import type { ObjectStore } from '@functions/media/objectStore'
import type { PushSender } from '@functions/push/pushSender'

/** What an entry point passes to the functions. */
export interface ServerDependencies {
  auth: Auth
  firestore: Firestore
  objectStore: ObjectStore
  pushSender: PushSender
  getNowMs(): number
}
