import { isDeepStrictEqual } from 'node:util'

import type { Firestore } from 'firebase-admin/firestore'

import { createMemberIndexFields } from '@domain/team/memberIndexFields'
import type { User } from '@domain/team/types'
import type { ServerDependencies } from '@functions/common/dependencies'

import { getUsersCollection } from './references'
import { getCustomClaims, syncCustomClaims } from './syncCustomClaims'

interface UserChange {
  userId: string
  before: User | undefined
  after: User | undefined
}

/** Reads the current name, because the event may be older than a later rename. */
async function syncIndexFields(firestore: Firestore, userId: string): Promise<void> {
  const reference = getUsersCollection(firestore).doc(userId)
  await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data()
    if (user) transaction.update(reference, createMemberIndexFields(user))
  })
}

export async function handleUserWritten(
  { userId, before, after }: UserChange,
  dependencies: ServerDependencies
): Promise<void> {
  if (!isDeepStrictEqual(getCustomClaims(before), getCustomClaims(after))) {
    await syncCustomClaims(dependencies, userId)
  }
  if (before && after && before.displayName !== after.displayName) {
    await syncIndexFields(dependencies.firestore, userId)
  }
}
