import { isDeepStrictEqual } from 'node:util'

import type { Firestore } from 'firebase-admin/firestore'

import type { User } from '@domain/team/types'
import type { ServerDependencies } from '@functions/common/dependencies'

import { ignoreMissingAccount } from './ignoreMissingAccount'
import { getUsersCollection } from './references'

type CustomClaims = Pick<User, 'orgId' | 'roles'>

/** A deactivated or deleted user has no claims. */
export function getCustomClaims(user: User | undefined): CustomClaims | null {
  return user?.active ? { orgId: user.orgId, roles: user.roles } : null
}

async function readCustomClaims(
  firestore: Firestore,
  userId: string
): Promise<CustomClaims | null> {
  return getCustomClaims((await getUsersCollection(firestore).doc(userId).get()).data())
}

/**
 * Trigger invocations overlap and arrive in any order, so this copies the current document and
 * repeats if that changed during the copy.
 */
export async function syncCustomClaims(
  dependencies: ServerDependencies,
  userId: string
): Promise<void> {
  const { auth, firestore } = dependencies
  const claims = await readCustomClaims(firestore, userId)
  await auth.setCustomUserClaims(userId, claims).catch(ignoreMissingAccount)
  const latestClaims = await readCustomClaims(firestore, userId)
  if (!isDeepStrictEqual(claims, latestClaims)) await syncCustomClaims(dependencies, userId)
}
