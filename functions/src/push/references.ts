import type { CollectionReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore'

import type { LatestNotification, PushDevice, PushNotification } from '@domain/push/types'
import { getCollection } from '@functions/common/documents'

export interface PushToken extends PushDevice {
  userId: string
}

export interface PushRequest extends PushNotification {
  orgId: string
  isClaimed: boolean
  /** A `Timestamp`, because Firestore's time-to-live policy accepts no other type. */
  deleteAt: Timestamp
}

export function getPushTokensCollection(firestore: Firestore): CollectionReference<PushToken> {
  return getCollection(firestore, 'pushTokens')
}

export function queryPushTokens(firestore: Firestore, userId: string): Query<PushToken> {
  return getPushTokensCollection(firestore).where('userId', '==', userId)
}

export function getPushRequestsCollection(firestore: Firestore): CollectionReference<PushRequest> {
  return getCollection(firestore, 'pushRequests')
}

export function getNotificationsCollection(
  firestore: Firestore
): CollectionReference<LatestNotification> {
  return getCollection(firestore, 'notifications')
}
