import type { EmptyObject } from '@domain/common/callable'
import type { RevokeInviteRequest } from '@domain/team/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { findExistingDocument } from '@functions/common/documents'

import { getInvitesCollection } from './references'

/** Succeeds if the invite is already deleted, so that a retry is not an error. */
export async function revokeInvite(
  { inviteId }: RevokeInviteRequest,
  { firestore, caller }: MemberContext
): Promise<EmptyObject> {
  const reference = getInvitesCollection(firestore).doc(inviteId)
  await firestore.runTransaction(async (transaction) => {
    const invite = findExistingDocument(await transaction.get(reference), caller.orgId)
    if (invite) transaction.delete(reference)
  })
  return {}
}
