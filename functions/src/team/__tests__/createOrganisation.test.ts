import {
  createOrganisationCallable,
  deleteAccountCallable,
  joinOrganisationCallable
} from '@domain/team/callables'
import { readDocument, server } from '@functions/__tests__/support/members'

import {
  createAccount,
  createMemberWithAccount,
  createOrganisationAdmin,
  ORGANISATION_REQUEST
} from './accounts'

describe.each([createOrganisationCallable, joinOrganisationCallable, deleteAccountCallable])(
  '$name access',
  (definition) => {
    it('rejects a signed-out user', async () => {
      await expect(server.createClient(null)(definition, {})).rejects.toMatchObject({
        code: 'common.unauthenticated'
      })
    })

    it('rejects a malformed request', async () => {
      const account = await createAccount()
      const response = account.callFunction(definition, { userId: 'another-user' })

      await expect(response).rejects.toMatchObject({ code: 'common.invalid_request' })
    })
  }
)

describe('createOrganisation', () => {
  it('makes the creator an admin and a manager', async () => {
    const { id, orgId, email } = await createOrganisationAdmin()

    expect(await readDocument(`users/${id}`)).toEqual({
      ...ORGANISATION_REQUEST,
      id,
      orgId,
      email,
      roles: ['admin', 'manager'],
      active: true,
      isAwaitingRole: false,
      hadJobRole: false,
      sortName: 'ana silva',
      searchPrefixes: expect.arrayContaining(['an', 'silva']),
      createdAt: expect.any(Number)
    })
  })

  it('returns the same organisation on a retry', async () => {
    const admin = await createOrganisationAdmin()

    const response = await admin.callFunction(createOrganisationCallable, ORGANISATION_REQUEST)

    expect(response).toEqual({ orgId: admin.orgId })
  })

  it.each([true, false])('rejects an existing member whose active is %s', async (active) => {
    const member = await createMemberWithAccount({ active })

    const response = member.callFunction(createOrganisationCallable, ORGANISATION_REQUEST)

    await expect(response).rejects.toMatchObject({ code: 'team.already_in_organisation' })
  })
})
