import { DomainError } from '@domain/common/errors'
import type { SignedInContext } from '@functions/common/createCallable'

import { ignoreMissingAccount } from './ignoreMissingAccount'

/** An ID token stays valid for up to an hour after its account is deleted. */
export async function assertAccountExists({ auth, userId }: SignedInContext): Promise<void> {
  const account = await auth.getUser(userId).catch(ignoreMissingAccount)
  if (!account) {
    throw new DomainError('common.unauthenticated', `userId (${userId}) has no Auth account`)
  }
}
