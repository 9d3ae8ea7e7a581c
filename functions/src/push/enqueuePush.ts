import { millisecondsInDay } from 'date-fns/constants'
import { Timestamp } from 'firebase-admin/firestore'

import type { PushNotification } from '@domain/push/types'
import type { TransactionScope } from '@functions/common/documents'

import { getPushRequestsCollection } from './references'

/**
 * Stores `notification` in the transaction of the action that causes it; a trigger sends it. The
 * action therefore never waits for the gateway, and a retry that commits nothing sends nothing.
 */
export function enqueuePush(
  { firestore, transaction }: TransactionScope,
  orgId: string,
  notification: PushNotification
): void {
  transaction.create(getPushRequestsCollection(firestore).doc(), {
    ...notification,
    orgId,
    isClaimed: false,
    deleteAt: Timestamp.fromMillis(Date.now() + millisecondsInDay)
  })
}
