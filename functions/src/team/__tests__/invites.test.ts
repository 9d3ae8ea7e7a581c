import { randomUUID } from 'node:crypto'

import {
  createInviteCallable,
  replaceInviteCodeCallable,
  revokeInviteCallable
} from '@domain/team/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember } from '@functions/__tests__/support/members'

import { createAccount, createOrganisationAdmin, inviteAccount, joinWithCode } from './accounts'

let admin

beforeAll(async () => {
  admin = await createOrganisationAdmin()
})

function expectInvalidCode(account, code) {
  return expect(joinWithCode(account, code)).rejects.toMatchObject({
    code: 'team.invalid_invite_code'
  })
}

describeCallableAccess(createInviteCallable, async () => {
  const { id, email, roles } = await inviteAccount(admin, await createAccount())
  return { caller: admin, request: { inviteId: id, email, roles } }
})
describeCallableAccess(revokeInviteCallable, async () => {
  const invite = await inviteAccount(admin, await createAccount())
  return { caller: admin, request: { inviteId: invite.id } }
})
describeCallableAccess(replaceInviteCodeCallable, () => ({ caller: admin, request: {} }), {
  hasTargetDocument: false
})

describe('createInvite', () => {
  it('returns the same code on a retry', async () => {
    const invite = await inviteAccount(admin, await createAccount())

    expect(await inviteAccount(admin, invite, invite.id)).toMatchObject({ code: invite.code })
  })

  it('invalidates an earlier invite for the address', async () => {
    const account = await createAccount()
    const earlierInvite = await inviteAccount(admin, account)

    await inviteAccount(admin, account)

    await expectInvalidCode(account, earlierInvite.code)
  })

  it.each([
    [true, 'team.already_member'],
    [false, 'team.member_deactivated']
  ])('rejects the address of a member whose active is %s', async (active, expectedCode) => {
    const member = await createMember({ orgId: admin.orgId, active })

    await expect(inviteAccount(admin, member)).rejects.toMatchObject({ code: expectedCode })
  })
})

describe('revokeInvite', () => {
  it('invalidates the code', async () => {
    const account = await createAccount()
    const invite = await inviteAccount(admin, account)

    await admin.callFunction(revokeInviteCallable, { inviteId: invite.id })

    await expectInvalidCode(account, invite.code)
  })

  it('succeeds for an invite that no longer exists', async () => {
    expect(await admin.callFunction(revokeInviteCallable, { inviteId: randomUUID() })).toEqual({})
  })
})

describe('replaceInviteCode', () => {
  it('invalidates the previous code', async () => {
    await admin.callFunction(replaceInviteCodeCallable, {})

    await expectInvalidCode(await createAccount(), admin.inviteCode)
  })

  it('returns a valid code', async () => {
    const { inviteCode } = await admin.callFunction(replaceInviteCodeCallable, {})

    expect(await joinWithCode(await createAccount(), inviteCode)).toEqual({ orgId: admin.orgId })
  })
})
