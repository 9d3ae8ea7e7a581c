import { setProcedureArchivedCallable } from '@domain/procedures/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember, readDocument } from '@functions/__tests__/support/members'

import { storeProcedure } from './support/procedures'

function setArchived(caller, procedureId, isArchived) {
  return caller.callFunction(setProcedureArchivedCallable, { procedureId, isArchived })
}

describeCallableAccess(setProcedureArchivedCallable, async () => {
  const { author, procedureId } = await storeProcedure()
  return { caller: author, request: { procedureId, isArchived: true } }
})

describe('setProcedureArchived', () => {
  it("lets an admin archive another member's procedure", async () => {
    const { orgId, procedureId, path } = await storeProcedure()
    const admin = await createMember({ orgId, roles: ['admin', 'manager'] })

    await setArchived(admin, procedureId, true)

    expect(await readDocument(path)).toMatchObject({ status: 'archived' })
  })

  it('rejects an expert who is not the author', async () => {
    const { orgId, procedureId } = await storeProcedure()
    const expert = await createMember({ orgId, roles: ['expert'] })

    await expect(setArchived(expert, procedureId, true)).rejects.toMatchObject({
      code: 'procedures.not_author'
    })
  })

  it.each([
    [0, 'draft'],
    [2, 'published']
  ])('restores a procedure at version %i as %s', async (version, expectedStatus) => {
    const { author, procedureId, path } = await storeProcedure({ status: 'archived', version })

    await setArchived(author, procedureId, false)

    expect(await readDocument(path)).toMatchObject({ status: expectedStatus, version })
  })
})
