import { deleteAccountCallable, findDeletedAccountsCallable } from '@domain/team/callables'
import { server } from '@functions/__tests__/support/members'

import { createMemberWithAccount } from './accounts'

async function findDeletedIdsSignedOut(userIds) {
  return (await server.createClient(null)(findDeletedAccountsCallable, { userIds })).userIds
}

describe('findDeletedAccounts', () => {
  it('returns only the deleted account to a signed-out caller', async () => {
    const deletedMember = await createMemberWithAccount()
    const otherMember = await createMemberWithAccount()
    await deletedMember.callFunction(deleteAccountCallable, {})

    const deletedIds = await findDeletedIdsSignedOut([otherMember.id, deletedMember.id])

    expect(deletedIds).toEqual([deletedMember.id])
  })

  it('omits a deactivated member', async () => {
    const { id } = await createMemberWithAccount({ active: false })

    expect(await findDeletedIdsSignedOut([id])).toEqual([])
  })

  it.each([
    ['was disabled', (id) => server.auth.updateUser(id, { disabled: true })],
    ['has a new password', (id) => server.auth.updateUser(id, { password: 'new-password' })],
    ['has revoked sessions', (id) => server.auth.revokeRefreshTokens(id)]
  ])('omits an account that %s', async (_title, changeAccount) => {
    const { id } = await createMemberWithAccount()
    await changeAccount(id)

    expect(await findDeletedIdsSignedOut([id])).toEqual([])
  })
})
