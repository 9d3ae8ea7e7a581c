import type { EmptyObject } from '@domain/common/callable'
import { isActiveAdmin } from '@domain/team/roles'
import type { User } from '@domain/team/types'
import type { SignedInContext } from '@functions/common/createCallable'
import { releaseUserWork } from '@functions/jobs/releaseUserWork'
import { getNotificationsCollection, queryPushTokens } from '@functions/push/references'
import { withdrawOpenAssignments } from '@functions/training/withdrawOpenAssignments'

import { assertAnotherAdminExists } from './assertAnotherAdminExists'
import { ignoreMissingAccount } from './ignoreMissingAccount'
import { getPresenceCollection, getUsersCollection, queryActiveMembers } from './references'

/** Returns null if the caller has no organisation. Its only active member may always leave. */
function deactivateCaller({ firestore, userId }: SignedInContext): Promise<User | null> {
  const reference = getUsersCollection(firestore).doc(userId)
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data()
    if (!user) return null
    if (isActiveAdmin(user)) {
      const members = await transaction.get(queryActiveMembers(firestore, user.orgId).limit(2))
      if (members.size > 1) await assertAnotherAdminExists(transaction, firestore, user)
    }
    transaction.update(reference, { active: false })
    return { ...user, active: false }
  })
}

async function deleteUserDocuments({ firestore, userId }: SignedInContext): Promise<void> {
  const pushTokens = await queryPushTokens(firestore, userId).get()
  const batch = firestore.batch()
  for (const pushToken of pushTokens.docs) batch.delete(pushToken.ref)
  batch.delete(getNotificationsCollection(firestore).doc(userId))
  batch.delete(getPresenceCollection(firestore).doc(userId))
  batch.delete(getUsersCollection(firestore).doc(userId))
  await batch.commit()
}

/** Deletes the Auth account last, so that the user can retry after a failure at any stage. */
export async function deleteAccount(
  _request: EmptyObject,
  context: SignedInContext
): Promise<EmptyObject> {
  const user = await deactivateCaller(context)
  if (user) {
    await Promise.all([
      releaseUserWork(context, user),
      withdrawOpenAssignments(context.firestore, user.id)
    ])
    await deleteUserDocuments(context)
  }
  await context.auth.deleteUser(context.userId).catch(ignoreMissingAccount)
  return {}
}
