import { createOrganisationCallable, deleteAccountCallable } from '@domain/team/callables'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'

import {
  createAccount,
  createMemberWithAccount,
  createOrganisationAdmin,
  joinWithCode,
  ORGANISATION_REQUEST
} from './accounts'

describe('deleteAccount', () => {
  it.each([
    ['an active member', () => createMemberWithAccount({ roles: ['operator'] })],
    ['a deactivated member', () => createMemberWithAccount({ active: false })],
    ['an admin who is the only member', createOrganisationAdmin],
    ['a user without an organisation', createAccount]
  ])('deletes %s', async (_name, createUser) => {
    const { id, callFunction } = await createUser()

    await callFunction(deleteAccountCallable, {})

    expect(await readDocument(`users/${id}`)).toBeUndefined()
    await expect(server.auth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })

  it.each(['presence', 'pushTokens'])('deletes the document in %s', async (collectionName) => {
    const { id, orgId, callFunction } = await createMember()
    await server.firestore.doc(`${collectionName}/${id}`).set({ orgId, userId: id })

    await callFunction(deleteAccountCallable, {})

    expect(await readDocument(`${collectionName}/${id}`)).toBeUndefined()
  })

  it('succeeds on a retry', async () => {
    const { callFunction } = await createMember()
    await callFunction(deleteAccountCallable, {})

    expect(await callFunction(deleteAccountCallable, {})).toEqual({})
  })

  it('prevents an unexpired token from creating an organisation', async () => {
    const { callFunction } = await createAccount()
    await callFunction(deleteAccountCallable, {})

    const response = callFunction(createOrganisationCallable, ORGANISATION_REQUEST)

    await expect(response).rejects.toMatchObject({ code: 'common.unauthenticated' })
  })

  it('prevents an unexpired token from joining an organisation', async () => {
    const { inviteCode } = await createOrganisationAdmin()
    const account = await createAccount()
    await account.callFunction(deleteAccountCallable, {})

    await expect(joinWithCode(account, inviteCode)).rejects.toMatchObject({
      code: 'common.unauthenticated'
    })
  })

  it('closes the organisation to new members when its last member leaves', async () => {
    const admin = await createOrganisationAdmin()

    await admin.callFunction(deleteAccountCallable, {})

    await expect(joinWithCode(await createAccount(), admin.inviteCode)).rejects.toMatchObject({
      code: 'team.invalid_invite_code'
    })
  })
})
