import { createMember, readDocument, server } from '@functions/__tests__/support/members'

let member

beforeEach(async () => {
  member = await createMember({ roles: ['trainee'] })
  await server.auth.createUser({ uid: member.id })
})

/** Updates the member and returns the event of that write. */
async function updateMember(changes) {
  const reference = server.firestore.doc(`users/${member.id}`)
  const before = await reference.get()
  await reference.update(changes)
  return { params: { userId: member.id }, data: { before, after: await reference.get() } }
}

function runTrigger(event) {
  return server.runFunction('handleUserWritten', event)
}

async function readClaims() {
  return (await server.auth.getUser(member.id)).customClaims
}

describe('handleUserWritten', () => {
  it('copies orgId and roles into custom claims', async () => {
    await runTrigger(await updateMember({ roles: ['expert'] }))

    expect(await readClaims()).toEqual({ orgId: member.orgId, roles: ['expert'] })
  })

  it('keeps the latest roles when events arrive out of order', async () => {
    const earlierEvent = await updateMember({ roles: ['manager'] })
    await runTrigger(await updateMember({ roles: ['operator'] }))

    await runTrigger(earlierEvent)

    expect(await readClaims()).toMatchObject({ roles: ['operator'] })
  })

  it('clears the claims of a deactivated member', async () => {
    await runTrigger(await updateMember({ roles: ['expert'] }))

    await runTrigger(await updateMember({ active: false }))

    expect(await readClaims()).toEqual({})
  })

  it('succeeds after the Auth account is deleted', async () => {
    await server.auth.deleteUser(member.id)

    await expect(runTrigger(await updateMember({ active: false }))).resolves.toBeUndefined()
  })

  it('indexes a changed display name', async () => {
    await runTrigger(await updateMember({ displayName: 'Álvaro Núñez' }))

    expect(await readDocument(`users/${member.id}`)).toMatchObject({
      sortName: 'alvaro nunez',
      searchPrefixes: expect.arrayContaining(['alv', 'nunez'])
    })
  })
})
