import { DomainError } from '@domain/common/errors'
import type { CreateInviteRequest } from '@domain/team/callables'
import { INVITE_VALIDITY_MS } from '@domain/team/inviteCode'
import type { Invite } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'
import { findExistingDocument } from '@functions/common/documents'

import { createUnusedInviteCode } from './createUnusedInviteCode'
import { getInvitesCollection, queryInvitesByEmail, queryMembers } from './references'

/** Replaces any earlier invite for `email`. A retry with the same `email` keeps its code. */
export async function createInvite(
  { inviteId, email, roles }: CreateInviteRequest,
  { firestore, caller, getNowMs }: MemberContext
): Promise<Invite> {
  const { orgId } = caller
  const reference = getInvitesCollection(firestore).doc(inviteId)
  const unusedCode = await createUnusedInviteCode(firestore)

  return firestore.runTransaction(async (transaction) => {
    const existingInvite = findExistingDocument(await transaction.get(reference), orgId)
    const [members, earlierInvites] = await Promise.all([
      transaction.get(queryMembers(firestore, orgId).where('email', '==', email).limit(1)),
      transaction.get(queryInvitesByEmail(firestore, orgId, email))
    ])
    const member = members.docs[0]?.data()
    if (member) {
      throw new DomainError(
        member.active ? 'team.already_member' : 'team.member_deactivated',
        `email belongs to member ${member.id}`,
        { name: member.displayName }
      )
    }

    const createdAt = getNowMs()
    const invite: Invite = {
      id: inviteId,
      orgId,
      email,
      roles,
      code: existingInvite?.email === email ? existingInvite.code : unusedCode,
      createdBy: caller.id,
      createdAt,
      expiresAt: createdAt + INVITE_VALIDITY_MS
    }
    for (const earlierInvite of earlierInvites.docs) {
      if (earlierInvite.id !== inviteId) transaction.delete(earlierInvite.ref)
    }
    transaction.set(reference, invite)
    return invite
  })
}
