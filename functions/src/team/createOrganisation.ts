import { DomainError } from '@domain/common/errors'
import type { CreateOrganisationRequest, MembershipResponse } from '@domain/team/callables'
import { isActiveAdmin, normalizeRoles } from '@domain/team/roles'
import type { SignedInContext } from '@functions/common/createCallable'

import { assertAccountExists } from './assertAccountExists'
import { createUnusedInviteCode } from './createUnusedInviteCode'
import { createUserDocument } from './createUserDocument'
import { getOrganisationsCollection, getUsersCollection } from './references'

/** The server generates the id, because it is the key of every access check. */
export async function createOrganisation(
  request: CreateOrganisationRequest,
  context: SignedInContext
): Promise<MembershipResponse> {
  await assertAccountExists(context)
  const { firestore, userId } = context
  const { orgName } = request
  const userReference = getUsersCollection(firestore).doc(userId)
  const organisationReference = getOrganisationsCollection(firestore).doc()
  const inviteCode = await createUnusedInviteCode(firestore)

  return firestore.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(userReference)).data()
    if (existingUser) {
      const isRetry = isActiveAdmin(existingUser) && existingUser.orgName === orgName
      if (isRetry) return { orgId: existingUser.orgId }
      throw new DomainError('team.already_in_organisation', `User ${userId} is already a member`)
    }

    const orgId = organisationReference.id
    const roles = normalizeRoles(['admin'])
    const user = createUserDocument(context, request, {
      orgId,
      orgName,
      roles,
      isAwaitingRole: false
    })
    transaction.create(organisationReference, {
      id: orgId,
      name: orgName,
      inviteCode,
      createdAt: user.createdAt
    })
    transaction.create(userReference, user)
    return { orgId }
  })
}
