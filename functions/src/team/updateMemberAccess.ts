import { hasAnyRole, isActiveAdmin, JOB_READER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'

import { assertAnotherAdminExists } from './assertAnotherAdminExists'
import { getUsersCollection } from './references'

/** Applies `changes` unless they leave the organisation without an active admin. */
export function updateMemberAccess(
  { firestore, caller }: MemberContext,
  userId: string,
  changes: Pick<User, 'roles'> | Pick<User, 'active'>
): Promise<User> {
  const reference = getUsersCollection(firestore).doc(userId)
  return firestore.runTransaction(async (transaction) => {
    const user = requireDocument(await transaction.get(reference), caller.orgId)
    const hadJobRole = user.hadJobRole || hasAnyRole(user, JOB_READER_ROLES)
    const updatedUser = { ...user, ...changes, hadJobRole, isAwaitingRole: false }
    if (isActiveAdmin(user) && !isActiveAdmin(updatedUser)) {
      await assertAnotherAdminExists(transaction, firestore, user)
    }
    transaction.set(reference, updatedUser)
    return updatedUser
  })
}
