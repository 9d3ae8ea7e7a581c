import { deleteAccountCallable } from '@domain/team/callables'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'

import { createAccount, createOrganisationAdmin, joinWithCode } from './accounts'

describe('deleteAccount', () => {
  it.each([
    ['an active member', () => createMember({ roles: ['operator'] })],
    ['a deactivated member', () => createMember({ active: false })],
    ['an admin who is the only member', createOrganisationAdmin],
    ['a user without an organisation', createAccount]
  ])('deletes %s', async (_name, createUser) => {
    const { id, email, callFunction } = await createUser()
    await server.auth.createUser({ uid: id, email })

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

  it('closes the organisation to new members when its last member leaves', async () => {
    const admin = await createOrganisationAdmin()

    await admin.callFunction(deleteAccountCallable, {})

    await expect(joinWithCode(createAccount(), admin.inviteCode)).rejects.toMatchObject({
      code: 'team.invalid_invite_code'
    })
  })
})
