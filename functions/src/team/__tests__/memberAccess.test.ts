import {
  deleteAccountCallable,
  setUserActiveCallable,
  setUserRolesCallable
} from '@domain/team/callables'
import { isActiveAdmin } from '@domain/team/roles'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { setUpOffer } from '@functions/__tests__/support/jobs'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'
import { queryMembers } from '@functions/team/references'

async function createTeam(memberFields = {}) {
  const admin = await createMember()
  const member = await createMember({ orgId: admin.orgId, roles: ['trainee'], ...memberFields })
  return { admin, member }
}

describe.each([
  { definition: setUserRolesCallable, changes: { roles: ['operator'] } },
  { definition: setUserActiveCallable, changes: { active: false } }
])('$definition.name', ({ definition, changes }) => {
  describeCallableAccess(definition, async () => {
    const { admin, member } = await createTeam()
    return { caller: admin, request: { userId: member.id, ...changes } }
  })

  it('stores the change and clears isAwaitingRole', async () => {
    const { admin, member } = await createTeam({ isAwaitingRole: true })

    await admin.callFunction(definition, { userId: member.id, ...changes })

    expect(await readDocument(`users/${member.id}`)).toMatchObject({
      ...changes,
      isAwaitingRole: false
    })
  })
})

it('reactivates a member with their previous roles', async () => {
  const { admin, member } = await createTeam({ active: false, roles: ['expert'] })

  await admin.callFunction(setUserActiveCallable, { userId: member.id, active: true })

  expect(await readDocument(`users/${member.id}`)).toMatchObject({
    active: true,
    roles: ['expert']
  })
})

describe.each([
  [
    'demotion',
    ({ id, callFunction }) => callFunction(setUserRolesCallable, { userId: id, roles: ['manager'] })
  ],
  [
    'deactivation',
    ({ id, callFunction }) => callFunction(setUserActiveCallable, { userId: id, active: false })
  ],
  ['deletion', ({ callFunction }) => callFunction(deleteAccountCallable, {})]
])('%s of an admin', (_name, removeAdmin) => {
  it('is rejected if the only other admin is deactivated', async () => {
    const { admin } = await createTeam()
    await createMember({ orgId: admin.orgId, active: false })

    await expect(removeAdmin(admin)).rejects.toMatchObject({ code: 'team.last_admin' })
  })

  it('leaves one admin when two request it concurrently', async () => {
    const { admin } = await createTeam()
    const secondAdmin = await createMember({ orgId: admin.orgId })

    await Promise.allSettled([admin, secondAdmin].map(removeAdmin))

    const members = await queryMembers(server.firestore, admin.orgId).get()
    expect(members.docs.filter((member) => isActiveAdmin(member.data()))).toHaveLength(1)
  })
})

describe.each([
  [
    'deactivation',
    (admin, { id }) => admin.callFunction(setUserActiveCallable, { userId: id, active: false })
  ],
  ['deletion', (_admin, operator) => operator.callFunction(deleteAccountCallable, {})]
])('%s of an operator', (_name, removeOperator) => {
  let setup

  beforeAll(async () => {
    setup = await setUpOffer()
    await removeOperator(await createMember({ orgId: setup.orgId }), setup.operator)
  })

  it('withdraws their offer', async () => {
    expect(await readDocument(`handoffs/${setup.handoffId}`)).toMatchObject({ status: 'expired' })
  })

  it('keeps their name on the job', async () => {
    const { participantNames } = await readDocument(`jobs/${setup.jobId}`)

    expect(participantNames[setup.operator.id]).toBe(setup.operator.displayName)
  })
})
