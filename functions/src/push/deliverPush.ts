import { randomUUID } from 'node:crypto'

import type { DocumentReference, Firestore } from 'firebase-admin/firestore'
import * as logger from 'firebase-functions/logger'

import { createPushMessage } from '@domain/push/pushMessage'
import { hasAnyRole, JOB_READER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'
import type { ServerDependencies } from '@functions/common/dependencies'
import { getUsersCollection, queryMembers } from '@functions/team/references'

import { getNotificationsCollection, type PushRequest } from './references'

async function listRecipients(
  firestore: Firestore,
  { orgId, audience }: PushRequest
): Promise<User[]> {
  const { userIds, role, excludedUserId } = audience
  const [userSnapshots, roleSnapshot] = await Promise.all([
    Promise.all(userIds.map((userId) => getUsersCollection(firestore).doc(userId).get())),
    role && queryMembers(firestore, orgId).where('roles', 'array-contains', role).get()
  ])
  const users = [...userSnapshots, ...(roleSnapshot?.docs ?? [])]
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter((user) => user.orgId === orgId && user.active && user.id !== excludedUserId)
    .filter((user) => hasAnyRole(user, JOB_READER_ROLES))
  return [...new Map(users.map((user) => [user.id, user])).values()]
}

/**
 * Stores each recipient's in-app banner, which needs no gateway, and then sends their push. Logs a
 * failure for one recipient and continues with the others.
 */
export async function deliverPush(
  { firestore, pushSender }: ServerDependencies,
  request: PushRequest
): Promise<void> {
  const recipients = await listRecipients(firestore, request)
  await Promise.all(
    recipients.map(async (recipient) => {
      const message = createPushMessage(request, recipient)
      const notification = { ...message, orgId: request.orgId, deliveryId: randomUUID() }
      try {
        await getNotificationsCollection(firestore).doc(recipient.id).set(notification)
        await pushSender.send(recipient.id, message)
      } catch (error) {
        logger.error(`Push ${request.kind} to user ${recipient.id} failed`, error)
      }
    })
  )
}

/** Claims the request before it delivers it, because a trigger can fire twice for one document. */
export async function deliverPushOnce(
  dependencies: ServerDependencies,
  reference: DocumentReference<PushRequest>
): Promise<void> {
  const request = await dependencies.firestore.runTransaction(async (transaction) => {
    const storedRequest = (await transaction.get(reference)).data()
    if (!storedRequest || storedRequest.isClaimed) return null
    transaction.update(reference, { isClaimed: true })
    return storedRequest
  })
  if (request) await deliverPush(dependencies, request)
}
