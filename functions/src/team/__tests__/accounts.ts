import { randomUUID } from 'node:crypto'

import {
  createInviteCallable,
  createOrganisationCallable,
  joinOrganisationCallable
} from '@domain/team/callables'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'

export const ORGANISATION_REQUEST = {
  orgName: 'Delta Water',
  displayName: 'Ana Silva',
  language: 'en'
}

/** A signed-in user without a `users` document. */
export async function createAccount() {
  const id = randomUUID()
  const account = { id, email: `${id}@example.com` }
  await server.auth.createUser({ uid: id, email: account.email })
  return { ...account, callFunction: server.createClient(account) }
}

export async function createMemberWithAccount(fields) {
  const member = await createMember(fields)
  await server.auth.createUser({ uid: member.id, email: member.email })
  return member
}

export async function createOrganisationAdmin() {
  const account = await createAccount()
  const { orgId } = await account.callFunction(createOrganisationCallable, ORGANISATION_REQUEST)
  const { inviteCode } = await readDocument(`organisations/${orgId}`)
  return { ...account, orgId, inviteCode }
}

export function inviteAccount(admin, { email }, inviteId = randomUUID()) {
  return admin.callFunction(createInviteCallable, { inviteId, email, roles: ['operator'] })
}

export function joinWithCode(account, code) {
  return account.callFunction(joinOrganisationCallable, {
    code,
    displayName: 'Ben Okafor',
    language: 'en'
  })
}
