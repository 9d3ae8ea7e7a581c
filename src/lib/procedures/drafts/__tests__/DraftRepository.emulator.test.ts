import { randomUUID } from 'node:crypto'

import { doc, getDoc } from 'firebase/firestore'

import { DRAFT_SAVE_CHANNEL } from '@/lib/procedures/drafts/DraftRepository'
import { createDraftServer } from '@/lib/procedures/drafts/draftServer'
import { EMPTY_EDITOR_INPUT } from '@/lib/procedures/drafts/editorInput'
import { hasUnsyncedChanges } from '@/lib/procedures/drafts/localDraft'
import { MAX_SYNCED_DRAFT_COUNT } from '@/lib/procedures/drafts/LocalDraftStore'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import { clients, ORG_ID, seedDocuments, USERS } from '@functions/__tests__/rules/rulesEnvironment'

import { startDevice } from './support/device'
import storedDraft from './support/storedDraft.v1.json'

const equipmentId = randomUUID()

beforeAll(() => seedDocuments({ [`equipment/${equipmentId}`]: { orgId: ORG_ID } }))

function createInsertCommand(titles) {
  return { type: 'insertSteps', steps: titles.map((title) => ({ id: title, title, body: '' })) }
}

function createRenameCommand(stepId, title) {
  return { type: 'editStep', stepId, changes: { title } }
}

function listStepTitles(draft) {
  return draft.steps.map((step) => step.title)
}

function listLocalIds(device) {
  return Object.keys(device.repository.store.getState().localDraftsById)
}

function createStoredItem(fields) {
  const value = { ...storedDraft.value, equipmentId, ...fields }
  const key = `stepmark/${USERS.owner.id}/drafts/${value.procedureId}`
  return [key, JSON.stringify({ ...storedDraft, value })]
}

async function readProcedure(procedureId) {
  return (await getDoc(doc(clients.expert, 'procedures', procedureId))).data()
}

async function readServerTitles(procedureId) {
  const server = createDraftServer(clients.expert, USERS.expert)
  return listStepTitles(await server.fetchDraft(await readProcedure(procedureId)))
}

async function createUnsyncedDraft(stepTitles = ['a', 'b']) {
  const device = await startDevice()
  const procedureId = await device.repository.createDraft({ equipmentId, title: 'Service' })
  await device.editDraft(procedureId, createInsertCommand(stepTitles))
  return { device, procedureId }
}

async function createSyncedDraft(stepTitles) {
  const { device, procedureId } = await createUnsyncedDraft(stepTitles)
  await device.syncDrafts()
  return { device, procedureId }
}

async function editOnSecondDevice(procedureId, command) {
  const device = await startDevice()
  await device.repository.followServer(await readProcedure(procedureId))
  await device.editDraft(procedureId, command)
  await device.syncDrafts()
}

async function transferProcedure(procedureId) {
  const procedure = { ...(await readProcedure(procedureId)), authorId: USERS.expert.id }
  await seedDocuments({ [`procedures/${procedureId}`]: procedure })
}

describe('saving', () => {
  it('sends an offline draft after a restart', async () => {
    const { device, procedureId } = await createUnsyncedDraft()

    await (await startDevice(device.storedItems)).syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(['a', 'b'])
  })

  it('coalesces offline edits into one outbox entry', async () => {
    const { device, procedureId } = await createUnsyncedDraft()

    await device.editDraft(procedureId, createRenameCommand('a', 'edited'))

    expect(device.outbox.getPayloads(DRAFT_SAVE_CHANNEL)).toEqual([{ procedureId }])
  })

  it('does not write unchanged steps', async () => {
    const { device, procedureId } = await createSyncedDraft()
    await seedDocuments({ [`procedures/${procedureId}/steps/b`]: { order: 2, title: 'sentinel' } })

    await device.editDraft(procedureId, createRenameCommand('a', 'edited'))
    await device.syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(['edited', 'sentinel'])
  })

  it('deletes and renumbers steps in a draft of the maximum size', async () => {
    const titles = Array.from({ length: STEP_MAX_COUNT }, (_, index) => `step-${index}`)
    const { device, procedureId } = await createSyncedDraft(titles)

    await device.editDraft(procedureId, { type: 'deleteStep', stepId: 'step-0' })
    await device.syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(titles.slice(1))
  })

  it('sends an edit that is made while a save is in flight', async () => {
    const { device, procedureId } = await createUnsyncedDraft()
    device.interceptNextResponse(() =>
      device.editDraft(procedureId, createRenameCommand('b', 'late'))
    )

    await device.syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(['a', 'late'])
  })

  it('keeps an edit pending until the disk has space', async () => {
    const { device, procedureId } = await createSyncedDraft()
    device.faults.isDiskFull = true
    const failedSave = device.editDraft(procedureId, createRenameCommand('a', 'edited'))
    await expect(failedSave).rejects.toMatchObject({ code: 'common.storage_failed' })

    device.faults.isDiskFull = false
    await device.repository.savePendingEdits()
    await (await startDevice(device.storedItems)).syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(['edited', 'b'])
  })
})

describe('a lost response', () => {
  it('does not increment draftRevision on the retry', async () => {
    const { device, procedureId } = await createUnsyncedDraft()
    await device.syncWithLostResponse()

    await device.syncDrafts()

    expect((await readProcedure(procedureId)).draftRevision).toBe(1)
    expect(hasUnsyncedChanges(device.repository.requireLocalDraft(procedureId))).toBe(false)
  })

  it('is not a conflict after another edit and a restart', async () => {
    const { device, procedureId } = await createUnsyncedDraft()
    await device.syncWithLostResponse()

    await device.editDraft(procedureId, { type: 'deleteStep', stepId: 'a' })
    const restartedDevice = await startDevice(device.storedItems)
    await restartedDevice.syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(['b'])
    expect(listLocalIds(restartedDevice)).toEqual([procedureId])
  })
})

describe('conflicts', () => {
  it('keeps both copies of a draft that two devices edited', async () => {
    const { device, procedureId } = await createSyncedDraft()
    await device.editDraft(procedureId, createRenameCommand('a', 'first device'))
    await editOnSecondDevice(procedureId, createRenameCommand('a', 'second device'))

    await device.syncDrafts()

    const [copyId] = listLocalIds(device)
    expect(await readServerTitles(procedureId)).toEqual(['second device', 'b'])
    expect(await readServerTitles(copyId)).toEqual(['first device', 'b'])
  })

  it('moves unsynced edits to an own copy when the author has changed', async () => {
    const { device, procedureId } = await createSyncedDraft()
    await device.editDraft(procedureId, createRenameCommand('a', 'edited'))
    await transferProcedure(procedureId)

    await device.syncDrafts()

    const [copyId] = listLocalIds(device)
    const expectedFields = { authorId: USERS.owner.id, title: 'Service (copy)' }
    expect(await readProcedure(copyId)).toMatchObject(expectedFields)
  })

  it('moves an open editor to the copy, with what was typed meanwhile', async () => {
    const { device, procedureId } = await createSyncedDraft()
    await device.editDraft(procedureId, createRenameCommand('a', 'first device'))
    await editOnSecondDevice(procedureId, createRenameCommand('a', 'second device'))
    const { store } = device.openEditor(procedureId)
    device.interceptNextResponse(() => store.applyCommand(createRenameCommand('b', 'typing')))

    await device.syncDrafts()

    expect(await readServerTitles(store.getState().procedureId)).toEqual(['first device', 'typing'])
  })
})

describe('following the server', () => {
  it('updates an open editor that has no changes', async () => {
    const { device, procedureId } = await createSyncedDraft()
    const { store } = device.openEditor(procedureId)
    await editOnSecondDevice(procedureId, createRenameCommand('a', 'second device'))

    await device.repository.followServer(await readProcedure(procedureId))

    expect(listStepTitles(store.getState().draft)).toEqual(['second device', 'b'])
  })

  it('does not replace an edit that is waiting for autosave', async () => {
    const { device, procedureId } = await createSyncedDraft()
    await editOnSecondDevice(procedureId, createRenameCommand('a', 'second device'))
    const procedure = await readProcedure(procedureId)
    const { store, disconnect } = device.openEditor(procedureId)
    store.applyCommand(createRenameCommand('b', 'typing'))

    await device.repository.followServer(procedure)
    disconnect()

    expect(listStepTitles(store.getState().draft)).toEqual(['a', 'typing'])
  })

  it('removes the synced copy of a transferred procedure', async () => {
    const { device, procedureId } = await createSyncedDraft()
    await transferProcedure(procedureId)

    await device.repository.followServer(await readProcedure(procedureId))

    expect(listLocalIds(device)).toEqual([])
  })
})

describe('loading', () => {
  it('sends a version 1 record that has no outbox entry', async () => {
    const procedureId = randomUUID()
    const device = await startDevice(new Map([createStoredItem({ procedureId })]))

    await device.syncDrafts()

    expect(await readServerTitles(procedureId)).toEqual(['Check the pressure'])
  })

  it.each([
    ['unsynced changes', { input: EMPTY_EDITOR_INPUT }],
    ['editor input', { saveId: null }]
  ])('evicts the oldest synced draft and never one with %s', async (_, retainedFields) => {
    const syncedFields = { saveId: null, input: EMPTY_EDITOR_INPUT }
    const syncedItems = Array.from({ length: MAX_SYNCED_DRAFT_COUNT + 1 }, (_item, index) =>
      createStoredItem({ ...syncedFields, procedureId: `synced-${index}`, updatedAt: index + 1 })
    )
    const retainedItem = createStoredItem({
      ...retainedFields,
      procedureId: 'retained',
      updatedAt: 0
    })

    const device = await startDevice(new Map([...syncedItems, retainedItem]))

    expect(listLocalIds(device)).toContain('retained')
    expect(listLocalIds(device)).not.toContain('synced-0')
  })
})
