import type { Firestore } from 'firebase-admin/firestore'

import type { PushMessage } from '@domain/push/types'
import { createPushRegistry } from '@functions/push/createPushRegistry'
import type { PushSender } from '@functions/push/pushSender'

interface FakePushSender extends PushSender {
  sentMessages: (PushMessage & { userId: string })[]
}

/** Stores tokens as production does, and lists every message whether or not its user has a device. */
export function createFakePushSender(firestore: Firestore): FakePushSender {
  const sentMessages: FakePushSender['sentMessages'] = []
  return {
    ...createPushRegistry(firestore),
    sentMessages,
    async send(userId, message) {
      sentMessages.push({ ...message, userId })
    }
  }
}
