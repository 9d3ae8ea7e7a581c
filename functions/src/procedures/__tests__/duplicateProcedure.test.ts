import { randomUUID } from 'node:crypto'

import { createKeyframeFixture } from '@domain/procedures/__tests__/support/fixtures'
import { duplicateProcedureCallable } from '@domain/procedures/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember, readDocument } from '@functions/__tests__/support/members'

import { readSteps, storeEquipment, storeProcedure } from './support/procedures'

async function createDuplicateCase(sourceFields = {}) {
  const source = await storeProcedure({
    steps: [{ keyframe: createKeyframeFixture() }],
    ...sourceFields
  })
  const caller = await createMember({ orgId: source.orgId, roles: ['expert'] })
  const procedureId = randomUUID()
  const request = {
    sourceProcedureId: source.procedureId,
    procedureId,
    equipmentId: source.equipmentId,
    title: 'Copy'
  }
  const sendRequest = (fields = {}) =>
    caller.callFunction(duplicateProcedureCallable, { ...request, ...fields })
  return { source, caller, procedureId, request, sendRequest }
}

describeCallableAccess(duplicateProcedureCallable, createDuplicateCase)

describe('duplicateProcedure', () => {
  it('creates an unpublished draft that belongs to the caller', async () => {
    const { caller, procedureId, sendRequest } = await createDuplicateCase({
      status: 'published',
      version: 3,
      publishedDraftRevision: 1
    })

    await sendRequest()

    expect(await readDocument(`procedures/${procedureId}`)).toMatchObject({
      authorId: caller.id,
      title: 'Copy',
      searchPrefixes: ['c', 'co', 'cop', 'copy'],
      status: 'draft',
      version: 0,
      publishedDraftRevision: null
    })
  })

  it('copies steps unchanged onto the same equipment', async () => {
    const { source, procedureId, sendRequest } = await createDuplicateCase()

    await sendRequest()

    expect(await readSteps(procedureId)).toEqual([
      { ...source.draft.steps[0], id: expect.any(String), orgId: source.orgId, procedureId }
    ])
  })

  it('keeps anchors as suggestions without close-ups on other equipment', async () => {
    const { source, procedureId, sendRequest } = await createDuplicateCase()

    await sendRequest({ equipmentId: await storeEquipment(source.orgId) })

    expect(await readSteps(procedureId)).toMatchObject([
      { anchor: source.draft.steps[0].anchor, isAnchorConfirmed: false, keyframe: null }
    ])
  })

  it('copies the steps once when the request is retried', async () => {
    const { procedureId, sendRequest } = await createDuplicateCase({ steps: 200 })

    await sendRequest()
    await sendRequest()

    expect(await readSteps(procedureId)).toHaveLength(200)
  })

  it('refuses a retry with another title', async () => {
    const { sendRequest } = await createDuplicateCase()
    await sendRequest()

    await expect(sendRequest({ title: 'Edited' })).rejects.toMatchObject({
      code: 'procedures.already_duplicated',
      params: { title: 'Copy' }
    })
  })

  it("rejects the id of another expert's procedure", async () => {
    const { source, request, sendRequest } = await createDuplicateCase()
    await source.author.callFunction(duplicateProcedureCallable, request)

    await expect(sendRequest()).rejects.toMatchObject({ code: 'common.id_conflict' })
  })

  it('rejects equipment of another organisation', async () => {
    const { sendRequest } = await createDuplicateCase()
    const equipmentId = await storeEquipment(randomUUID())

    await expect(sendRequest({ equipmentId })).rejects.toMatchObject({ code: 'common.not_found' })
  })
})
