import type { Transaction } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import { isInviteExpired } from '@domain/team/inviteCode'
import type { SignedInContext } from '@functions/common/createCallable'

import type { Membership } from './createUserDocument'
import { queryActiveMembers, queryInviteByCode, queryOrganisationByCode } from './references'

/** Returns the membership that `code` grants to the caller, or the error that rejects it. */
export async function resolveInviteCode(
  transaction: Transaction,
  { firestore, email, getNowMs }: SignedInContext,
  code: string
): Promise<Membership | DomainError> {
  const [organisations, invites] = await Promise.all([
    transaction.get(queryOrganisationByCode(firestore, code)),
    transaction.get(queryInviteByCode(firestore, code))
  ])
  const invite = invites.docs[0]?.data()
  const orgId = invite?.orgId ?? organisations.docs[0]?.id
  if (!orgId) {
    return new DomainError('team.invalid_invite_code', 'code matches no organisation or invite')
  }

  // Codes of an organisation whose last member has left must not expose its data.
  const members = await transaction.get(queryActiveMembers(firestore, orgId).limit(1))
  const member = members.docs[0]?.data()
  if (!member) {
    return new DomainError('team.invalid_invite_code', 'The organisation has no active member')
  }

  const { orgName } = member
  if (!invite) return { orgId, orgName, roles: ['trainee'], isAwaitingRole: true }
  if (invite.email !== email.toLowerCase()) {
    return new DomainError('team.invite_email_mismatch', `Invite ${invite.id} has another email`)
  }
  if (isInviteExpired(invite, getNowMs())) {
    return new DomainError('team.invite_expired', `Invite ${invite.id} is past its expiresAt`)
  }
  return { orgId, orgName, roles: invite.roles, isAwaitingRole: false }
}
