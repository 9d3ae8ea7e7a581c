import { INVITE_VALIDITY_MS } from '@domain/team/inviteCode'
import { JOIN_FAILURE_WINDOW_MS, MAX_JOIN_FAILURES } from '@domain/team/joinRateLimit'
import { getResultCode } from '@functions/__tests__/support/jobs'
import { readDocument, serverClock } from '@functions/__tests__/support/members'

import {
  createAccount,
  createMemberWithAccount,
  createOrganisationAdmin,
  inviteAccount,
  joinWithCode
} from './accounts'

const WRONG_CODE = '0000-0000'

let admin
let account

beforeAll(async () => {
  admin = await createOrganisationAdmin()
})

beforeEach(async () => {
  account = await createAccount()
})

async function submitWrongCodes(count) {
  for (let index = 0; index < count; index++) {
    await expect(joinWithCode(account, WRONG_CODE)).rejects.toMatchObject({
      code: 'team.invalid_invite_code'
    })
  }
}

describe('with the organisation code', () => {
  it('adds a trainee who awaits a role', async () => {
    await joinWithCode(account, ` ${admin.inviteCode.toLowerCase()} `)

    expect(await readDocument(`users/${account.id}`)).toMatchObject({
      orgId: admin.orgId,
      orgName: 'Delta Water',
      roles: ['trainee'],
      isAwaitingRole: true
    })
  })

  it('rejects a member of another organisation', async () => {
    await expect(
      joinWithCode(await createMemberWithAccount(), admin.inviteCode)
    ).rejects.toMatchObject({
      code: 'team.already_in_organisation'
    })
  })

  it('rejects a deactivated member', async () => {
    const member = await createMemberWithAccount({ orgId: admin.orgId, active: false })

    await expect(joinWithCode(member, admin.inviteCode)).rejects.toMatchObject({
      code: 'team.already_in_organisation'
    })
  })
})

describe('with an e-mail invite', () => {
  let invite

  beforeEach(async () => {
    invite = await inviteAccount(admin, { email: account.email.toUpperCase() })
  })

  it('grants the roles of the invite', async () => {
    await joinWithCode(account, invite.code)

    expect(await readDocument(`users/${account.id}`)).toMatchObject({
      orgId: admin.orgId,
      roles: ['operator'],
      isAwaitingRole: false
    })
  })

  it('deletes the used invite', async () => {
    await joinWithCode(account, invite.code)

    expect(await readDocument(`invites/${invite.id}`)).toBeUndefined()
  })

  it('succeeds on a retry', async () => {
    await joinWithCode(account, invite.code)

    expect(await joinWithCode(account, invite.code)).toEqual({ orgId: admin.orgId })
  })

  it('rejects another address', async () => {
    await expect(joinWithCode(await createAccount(), invite.code)).rejects.toMatchObject({
      code: 'team.invite_email_mismatch'
    })
  })

  it('rejects an expired invite', async () => {
    serverClock.offsetMs = INVITE_VALIDITY_MS

    await expect(joinWithCode(account, invite.code)).rejects.toMatchObject({
      code: 'team.invite_expired'
    })
  })
})

describe('rate limit', () => {
  it('rejects even a valid code once the limit is reached', async () => {
    await submitWrongCodes(MAX_JOIN_FAILURES)

    await expect(joinWithCode(account, admin.inviteCode)).rejects.toMatchObject({
      code: 'team.too_many_attempts',
      params: { minutes: 15 }
    })
  })

  it('accepts a valid code after the window', async () => {
    await submitWrongCodes(MAX_JOIN_FAILURES)
    serverClock.offsetMs = JOIN_FAILURE_WINDOW_MS

    expect(await joinWithCode(account, admin.inviteCode)).toEqual({ orgId: admin.orgId })
  })

  it('gives the last attempt to one of three concurrent requests', async () => {
    await submitWrongCodes(MAX_JOIN_FAILURES - 1)

    const codes = await Promise.all(
      [1, 2, 3].map(() => getResultCode(joinWithCode(account, WRONG_CODE)))
    )

    expect(codes.sort()).toEqual([
      'team.invalid_invite_code',
      'team.too_many_attempts',
      'team.too_many_attempts'
    ])
  })
})
