import { transferProcedureCallable } from '@domain/procedures/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember, readDocument } from '@functions/__tests__/support/members'

import { storeProcedure } from './support/procedures'

async function createTransferCase(recipientFields = {}) {
  const { orgId, procedureId, path } = await storeProcedure()
  const caller = await createMember({ orgId, roles: ['admin', 'manager'] })
  const recipient = await createMember({ orgId, roles: ['expert'], ...recipientFields })
  return { caller, path, request: { procedureId, authorId: recipient.id } }
}

describeCallableAccess(transferProcedureCallable, createTransferCase)

describe('transferProcedure', () => {
  it('makes the recipient the author', async () => {
    const { caller, path, request } = await createTransferCase()

    await caller.callFunction(transferProcedureCallable, request)

    expect(await readDocument(path)).toMatchObject({ authorId: request.authorId })
  })

  it.each([
    [{ active: false }, 'procedures.author_not_expert'],
    [{ roles: ['operator'] }, 'procedures.author_not_expert'],
    [{ orgId: 'other-organisation' }, 'common.not_found']
  ])('rejects a recipient with %j', async (recipientFields, code) => {
    const { caller, request } = await createTransferCase(recipientFields)

    await expect(caller.callFunction(transferProcedureCallable, request)).rejects.toMatchObject({
      code
    })
  })
})
