import { uploadBytes } from '@dev/seed/builders/media'
import { createKeyframeFixture } from '@domain/procedures/__tests__/support/fixtures'
import { publishProcedureCallable } from '@domain/procedures/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { createMember, readDocument } from '@functions/__tests__/support/members'
import { createVideoFile } from '@functions/media/__tests__/createVideoFile'
import { createOwnKey } from '@functions/media/__tests__/mediaFixtures'

import {
  createStepMediaKey,
  storeConfirmedMedia,
  storeProcedure,
  updateDocument
} from './support/procedures'

function publishDraft({ author, procedureId }, fields = {}) {
  const request = { procedureId, expectedDraftRevision: 1, changeNote: '', ...fields }
  return author.callFunction(publishProcedureCallable, request)
}

describeCallableAccess(publishProcedureCallable, async () => {
  const { author, procedureId } = await storeProcedure()
  return { caller: author, request: { procedureId, expectedDraftRevision: 1, changeNote: '' } }
})

describe('publishProcedure', () => {
  it('marks the procedure as published at version 1', async () => {
    const procedure = await storeProcedure()

    await publishDraft(procedure)

    expect(await readDocument(procedure.path)).toMatchObject({
      status: 'published',
      version: 1,
      publishedDraftRevision: 1,
      publishedSummary: { title: expect.any(String), stepCount: 3 }
    })
  })

  it('stores the steps in order with the map, author and change note', async () => {
    const procedure = await storeProcedure({ steps: 12 })

    await publishDraft(procedure, { changeNote: 'First issue' })

    expect(await readDocument(`${procedure.path}/versions/1`)).toEqual({
      ...procedure.draft,
      orgId: procedure.orgId,
      procedureId: procedure.procedureId,
      version: 1,
      equipmentId: procedure.equipmentId,
      spatialMapId: 'map-1',
      changeNote: 'First issue',
      publishedBy: procedure.author.id,
      publishedAt: expect.any(Number)
    })
  })

  it('trims text and removes blank prerequisites', async () => {
    const prerequisites = { tools: [' Spanner ', ' ', ''], parts: [], protectiveEquipment: [] }
    const procedure = await storeProcedure({ prerequisites, steps: [{ title: ' Isolate ' }] })

    await publishDraft(procedure)

    expect(await readDocument(`${procedure.path}/versions/1`)).toMatchObject({
      prerequisites: { tools: ['Spanner'] },
      steps: [{ title: 'Isolate' }]
    })
  })

  it('leaves version 1 unchanged when an edit is published as version 2', async () => {
    const procedure = await storeProcedure()
    await publishDraft(procedure)
    await updateDocument(`${procedure.path}/steps/step-1`, { title: 'Edited' })
    await updateDocument(procedure.path, { draftRevision: 2 })

    await publishDraft(procedure, { expectedDraftRevision: 2 })

    expect((await readDocument(`${procedure.path}/versions/1`)).steps[0].title).toBe('Step 1')
    expect((await readDocument(`${procedure.path}/versions/2`)).steps[0].title).toBe('Edited')
  })

  it('returns the existing version for a retry, even after a later save', async () => {
    const procedure = await storeProcedure()
    await publishDraft(procedure)
    await updateDocument(procedure.path, { draftRevision: 2 })

    expect(await publishDraft(procedure)).toEqual({ version: 1 })
  })

  it('rejects an expert who is not the author', async () => {
    const { orgId, procedureId } = await storeProcedure()
    const author = await createMember({ orgId })

    await expect(publishDraft({ author, procedureId })).rejects.toMatchObject({
      code: 'procedures.not_author'
    })
  })

  it.each([
    ['procedures.draft_changed', { draftRevision: 2 }],
    ['procedures.archived', { status: 'archived' }],
    ['procedures.equipment_not_mapped', { spatialMapId: null }],
    ['procedures.no_steps', { steps: 0 }],
    ['procedures.step_anchor_unconfirmed', { steps: [{ isAnchorConfirmed: false }] }]
  ])('rejects with %s given %j', async (code, fields) => {
    await expect(publishDraft(await storeProcedure(fields))).rejects.toMatchObject({ code })
  })

  it('names the first invalid step', async () => {
    const procedure = await storeProcedure({ steps: [{}, { anchor: null }, { title: '' }] })

    await expect(publishDraft(procedure)).rejects.toMatchObject({
      code: 'procedures.step_anchor_missing',
      params: { order: 2 }
    })
  })

  it('publishes media whose upload is confirmed', async () => {
    const procedure = await storeProcedure()
    const mediaKeys = [await storeConfirmedMedia(procedure.author)]
    await updateDocument(`${procedure.path}/steps/step-1`, { mediaKeys })

    expect(await publishDraft(procedure)).toEqual({ version: 1 })
  })

  it('counts the attachments and close-ups that are not uploaded', async () => {
    const procedure = await storeProcedure()
    await updateDocument(`${procedure.path}/steps/step-1`, {
      mediaKeys: [
        await storeConfirmedMedia(procedure.author),
        createStepMediaKey(procedure.author)
      ],
      keyframe: createKeyframeFixture()
    })

    await expect(publishDraft(procedure)).rejects.toMatchObject({
      code: 'procedures.uploads_pending',
      params: { pendingCount: 2 }
    })
  })

  it('rejects media of another organisation', async () => {
    const mediaKeys = [await storeConfirmedMedia(await createMember())]
    const procedure = await storeProcedure({ steps: [{ mediaKeys }] })

    await expect(publishDraft(procedure)).rejects.toMatchObject({
      code: 'procedures.uploads_pending'
    })
  })
})

describe('a draft with a video in step 2', () => {
  async function publishWithVideo(durationSec, purpose = 'step') {
    const procedure = await storeProcedure()
    const key = createOwnKey(procedure.author, { purpose, contentType: 'video/mp4' })
    await uploadBytes(procedure.author, key, await createVideoFile(durationSec))
    await updateDocument(`${procedure.path}/steps/step-2`, { mediaKeys: [key] })
    return publishDraft(procedure)
  }

  it('is published if the file lasts 60 s', async () => {
    expect(await publishWithVideo(60)).toEqual({ version: 1 })
  })

  it('is rejected if the file lasts 61 s', async () => {
    await expect(publishWithVideo(61)).rejects.toMatchObject({
      code: 'procedures.step_video_too_long',
      params: { order: 2, limit: 60 }
    })
  })

  it('is rejected if the duration of the file is unknown', async () => {
    await expect(publishWithVideo(1, 'evidence')).rejects.toMatchObject({
      code: 'procedures.step_video_unreadable'
    })
  })
})
