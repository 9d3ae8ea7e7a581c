import { createHash } from 'node:crypto'

import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import type { PushRegistry } from './pushSender'
import { getPushTokensCollection, type PushToken } from './references'

/** Keys each document by the hash of its token, so that a device has one user. */
export function createPushRegistry(firestore: Firestore): PushRegistry {
  function getTokenReference(token: string): DocumentReference<PushToken> {
    return getPushTokensCollection(firestore).doc(createHash('sha256').update(token).digest('hex'))
  }

  return {
    async register(userId, device) {
      await getTokenReference(device.token).set({ ...device, userId })
    },
    async unregister(userId, token) {
      await firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getTokenReference(token))
        if (snapshot.data()?.userId === userId) transaction.delete(snapshot.ref)
      })
    }
  }
}
