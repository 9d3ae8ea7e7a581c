import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore'

import type { Invite, JoinAttempts, Organisation, User } from '@domain/team/types'
import { getCollection } from '@functions/common/documents'

export function getOrganisationsCollection(
  firestore: Firestore
): CollectionReference<Organisation> {
  return getCollection(firestore, 'organisations')
}

export function getUsersCollection(firestore: Firestore): CollectionReference<User> {
  return getCollection(firestore, 'users')
}

export function getInvitesCollection(firestore: Firestore): CollectionReference<Invite> {
  return getCollection(firestore, 'invites')
}

export function getJoinAttemptsCollection(firestore: Firestore): CollectionReference<JoinAttempts> {
  return getCollection(firestore, 'joinAttempts')
}

export function getPresenceCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('presence')
}

export function queryMembers(firestore: Firestore, orgId: string): Query<User> {
  return getUsersCollection(firestore).where('orgId', '==', orgId)
}

export function queryActiveMembers(firestore: Firestore, orgId: string): Query<User> {
  return queryMembers(firestore, orgId).where('active', '==', true)
}

export function queryInvitesByEmail(
  firestore: Firestore,
  orgId: string,
  email: string
): Query<Invite> {
  return getInvitesCollection(firestore).where('orgId', '==', orgId).where('email', '==', email)
}

export function queryInviteByCode(firestore: Firestore, code: string): Query<Invite> {
  return getInvitesCollection(firestore).where('code', '==', code).limit(1)
}

export function queryOrganisationByCode(firestore: Firestore, code: string): Query<Organisation> {
  return getOrganisationsCollection(firestore).where('inviteCode', '==', code).limit(1)
}
