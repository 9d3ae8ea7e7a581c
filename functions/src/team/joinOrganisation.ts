import { millisecondsInMinute } from 'date-fns/constants'
import type { Transaction } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import type { JoinOrganisationRequest, MembershipResponse } from '@domain/team/callables'
import { appendJoinFailure, getJoinRetryDelayMs } from '@domain/team/joinRateLimit'
import type { SignedInContext } from '@functions/common/createCallable'
import { readDocumentPair } from '@functions/common/documents'

import { assertAccountExists } from './assertAccountExists'
import { createUserDocument } from './createUserDocument'
import { getJoinAttemptsCollection, getUsersCollection, queryInvitesByEmail } from './references'
import { resolveInviteCode } from './resolveInviteCode'

function assertWithinRateLimit(failureTimes: number[], nowMs: number): void {
  const retryDelayMs = getJoinRetryDelayMs(failureTimes, nowMs)
  if (retryDelayMs > 0) {
    throw new DomainError('team.too_many_attempts', `Rate-limited for ${retryDelayMs} ms`, {
      minutes: Math.ceil(retryDelayMs / millisecondsInMinute)
    })
  }
}

/** Returns the error for a rejected code, because throwing would roll back the failure count. */
async function attemptJoin(
  transaction: Transaction,
  request: JoinOrganisationRequest,
  context: SignedInContext
): Promise<MembershipResponse | DomainError> {
  const { firestore, userId, getNowMs } = context
  const userReference = getUsersCollection(firestore).doc(userId)
  const attemptsReference = getJoinAttemptsCollection(firestore).doc(userId)
  const [attemptsSnapshot, userSnapshot] = await readDocumentPair(
    transaction,
    attemptsReference,
    userReference
  )
  const attempts = attemptsSnapshot.data()
  const existingUser = userSnapshot.data()
  if (existingUser) {
    if (attempts?.acceptedCode === request.code) return { orgId: existingUser.orgId }
    throw new DomainError('team.already_in_organisation', `User ${userId} is already a member`)
  }

  const failureTimes = attempts?.failureTimes ?? []
  assertWithinRateLimit(failureTimes, getNowMs())
  const membership = await resolveInviteCode(transaction, context, request.code)
  if (membership instanceof DomainError) {
    transaction.set(attemptsReference, {
      failureTimes: appendJoinFailure(failureTimes, getNowMs()),
      acceptedCode: null
    })
    return membership
  }

  const user = createUserDocument(context, request, membership)
  const invites = await transaction.get(queryInvitesByEmail(firestore, user.orgId, user.email))
  for (const invite of invites.docs) transaction.delete(invite.ref)
  transaction.create(userReference, user)
  transaction.set(attemptsReference, { failureTimes, acceptedCode: request.code })
  return { orgId: user.orgId }
}

export async function joinOrganisation(
  request: JoinOrganisationRequest,
  context: SignedInContext
): Promise<MembershipResponse> {
  await assertAccountExists(context)
  const result = await context.firestore.runTransaction((transaction) =>
    attemptJoin(transaction, request, context)
  )
  if (result instanceof DomainError) throw result
  return result
}
