import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import type { User } from '@domain/team/types'

import { queryActiveMembers } from './references'

/** The query locks the admins that it returns, so two admins cannot remove each other at once. */
export async function assertAnotherAdminExists(
  transaction: Transaction,
  firestore: Firestore,
  admin: User
): Promise<void> {
  const admins = await transaction.get(
    queryActiveMembers(firestore, admin.orgId).where('roles', 'array-contains', 'admin').limit(2)
  )
  if (admins.docs.every(({ id }) => id === admin.id)) {
    throw new DomainError('team.last_admin', `User ${admin.id} is the last active admin`)
  }
}
