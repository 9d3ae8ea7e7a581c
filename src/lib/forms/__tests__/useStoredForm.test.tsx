import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook } from '@testing-library/react-native'
import Joi from 'joi'

import { advanceTime } from '@/__tests__/support/interactions'
import { FormDraftStore } from '@/lib/forms/FormDraftStore'
import { useStoredForm } from '@/lib/forms/useStoredForm'
import { UserStorage } from '@/lib/sync/UserStorage'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'

const SCHEMA = Joi.object()
const SERVER_VALUES = { name: 'Pump', model: 'X1' }

jest.useFakeTimers()

beforeEach(() => AsyncStorage.clear())

/** A second call in one test is a restart of the same device. */
async function launchForm({ userId = 'ana', draftId = 'pump', serverValues = SERVER_VALUES } = {}) {
  const formDrafts = new FormDraftStore(new UserStorage(AsyncStorage, userId))
  await formDrafts.loadDrafts()
  const engine = { formDrafts }
  const { result, rerender } = renderHook((values) => useStoredForm(draftId, SCHEMA, values), {
    initialProps: serverValues,
    wrapper: ({ children }) => <SyncEngineContext value={engine}>{children}</SyncEngineContext>
  })
  await advanceTime()
  return {
    getDraft: () => result.current.draft,
    getValues: () => result.current.getValues(),
    receiveServerValues: rerender,
    setValue: (name, value) => act(async () => result.current.setValue(name, value))
  }
}

async function restartAfterEdit(changes, launchOptions) {
  const form = await launchForm()
  for (const [name, value] of Object.entries(changes)) await form.setValue(name, value)
  return launchForm(launchOptions)
}

describe('after a restart', () => {
  it('restores the changed fields', async () => {
    const form = await restartAfterEdit({ name: 'Feed pump' })

    expect(form.getValues()).toEqual({ name: 'Feed pump', model: 'X1' })
  })

  it('counts restored values as changes', async () => {
    const form = await restartAfterEdit({ name: 'Feed pump' })

    expect(form.getDraft().hasChanges).toBe(true)
  })

  it('reports the time of the last edit, and not of the last opening', async () => {
    await (await launchForm()).setValue('name', 'Feed pump')
    const editedAt = Date.now()
    await advanceTime(60_000)
    await launchForm()

    const form = await launchForm()

    expect(form.getDraft().restoredDraft.savedAt).toBe(editedAt)
  })

  it.each([
    ['user', { userId: 'ben' }],
    ['form', { draftId: 'valve' }]
  ])('restores nothing for another %s', async (_title, launchOptions) => {
    const form = await restartAfterEdit({ name: 'Feed pump' }, launchOptions)

    expect(form.getValues()).toEqual(SERVER_VALUES)
  })

  it('omits a field that the server has changed, and reports the conflict', async () => {
    const serverValues = { name: 'Main pump', model: 'X1' }

    const form = await restartAfterEdit({ name: 'Feed pump', model: 'X2' }, { serverValues })

    expect(form.getValues()).toEqual({ name: 'Main pump', model: 'X2' })
    expect(form.getDraft().restoredDraft.hasConflicts).toBe(true)
  })

  it('has no draft once the form was reset', async () => {
    const form = await restartAfterEdit({ name: 'Feed pump' })
    await act(async () => form.getDraft().resetForm())

    expect((await launchForm()).getDraft().restoredDraft).toBeNull()
  })

  it('has no draft once it was removed, despite a later change', async () => {
    const form = await restartAfterEdit({ name: 'Feed pump' })
    form.getDraft().removeDraft()
    await form.setValue('model', 'X2')

    expect((await launchForm()).getDraft().restoredDraft).toBeNull()
  })
})

describe('the submission id', () => {
  async function submitForm() {
    const form = await launchForm()
    await form.setValue('name', 'Feed pump')
    return { form, submissionId: await form.getDraft().reserveSubmissionId() }
  }

  it('survives a later edit and a restart', async () => {
    const { form, submissionId } = await submitForm()
    await form.setValue('model', 'X2')

    const restoredForm = await launchForm()

    expect(await restoredForm.getDraft().reserveSubmissionId()).toBe(submissionId)
  })

  it('changes when the form is reset', async () => {
    const { submissionId } = await submitForm()
    const form = await launchForm()

    await act(async () => form.getDraft().resetForm())

    expect(await form.getDraft().reserveSubmissionId()).not.toBe(submissionId)
  })

  it('is not restored from a draft whose every change is outdated', async () => {
    const { submissionId } = await submitForm()

    const form = await launchForm({ serverValues: { name: 'Main pump', model: 'X1' } })

    expect(await form.getDraft().reserveSubmissionId()).not.toBe(submissionId)
  })
})

describe('when the server changes an open form', () => {
  const NEWER_VALUES = { name: 'Main pump', model: 'X3' }

  it('updates only the fields that the user has not edited', async () => {
    const form = await launchForm()
    await form.setValue('name', 'Feed pump')

    form.receiveServerValues(NEWER_VALUES)

    expect(form.getValues()).toEqual({ name: 'Feed pump', model: 'X3' })
  })

  it('replaces a restored value', async () => {
    const form = await restartAfterEdit({ name: 'Feed pump' })

    form.receiveServerValues(NEWER_VALUES)

    expect(form.getValues()).toEqual(NEWER_VALUES)
  })
})
