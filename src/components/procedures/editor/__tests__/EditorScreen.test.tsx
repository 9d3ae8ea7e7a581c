import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { advanceTime, pressButton } from '@/__tests__/support/interactions'
import { PROCEDURE_ID, renderEditor } from './support/renderEditor'

import { showToast } from '@/lib/feedback/toast'
import { AUTOSAVE_DELAY_MS } from '@/lib/procedures/drafts/DraftRepository'
import { MAX_STORED_TEXT_LENGTH } from '@/lib/sync/UserStorage'
import { useConnectionStore } from '@/state/connectionStore'

const PHOTO = { kind: 'photo', uri: 'file:///photo.jpg' }

async function typeFirstTitle(title) {
  await pressButton('Step 1: Step 1')
  fireEvent.changeText(screen.getByLabelText('Title'), title)
}

async function pickPhotoForStep(order) {
  await pressButton(`Step ${order}: Step ${order}`)
  await pressButton('Add a photo or video')
  await pressButton('Choose from the library')
}

describe('autosave', () => {
  function moveToBackground() {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background')
  }

  it.each([
    ['after a pause', () => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS)],
    ['on leaving', () => screen.unmount()],
    ['when the app moves to the background', moveToBackground]
  ])('stores an edit %s', async (_, triggerSave) => {
    const { readStoredSteps } = await renderEditor()
    await typeFirstTitle('Close the valve')

    await act(async () => triggerSave())

    expect((await readStoredSteps())[0].title).toBe('Close the valve')
  })
})

describe('after a restart', () => {
  const OVERLONG_TITLE = 'Loosen the bolts '.repeat(6)

  async function restartEditor() {
    await advanceTime(AUTOSAVE_DELAY_MS)
    await act(async () => screen.unmount())
    await renderEditor()
  }

  async function typeInSheet(actionName, fieldLabel, text) {
    await pressButton('More actions')
    await pressButton(actionName)
    fireEvent.changeText(screen.getByLabelText(fieldLabel), text)
  }

  it('flags the step with a title past its limit, and shows the whole title', async () => {
    await renderEditor()
    await typeFirstTitle(OVERLONG_TITLE)

    await restartEditor()
    await pressButton(/^Step 1: .*needs fixing$/)

    expect(screen.getByLabelText('Title').props.value).toBe(OVERLONG_TITLE)
  })

  it.each([
    ['Before you start', 'Tools'],
    ['Paste steps', 'Your list'],
    ['Rename', 'Procedure title']
  ])('reopens the %s sheet with its text', async (actionName, fieldLabel) => {
    await renderEditor()
    await typeInSheet(actionName, fieldLabel, 'Torque wrench')

    await restartEditor()

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Torque wrench')
  })

  it('keeps the change note', async () => {
    await renderEditor()
    await pressButton('Publish')
    fireEvent.changeText(screen.getByLabelText('Change note (optional)'), 'New torque')

    await restartEditor()
    await pressButton('Publish')

    expect(screen.getByLabelText('Change note (optional)')).toHaveDisplayValue('New torque')
  })

  it('does not reopen a submitted sheet', async () => {
    await renderEditor()
    await typeInSheet('Before you start', 'Tools', 'Torque wrench')
    await pressButton('Save')

    await restartEditor()

    expect(screen.queryByLabelText('Tools')).toBeNull()
  })

  it('does not restore a paste that is longer than MAX_STORED_TEXT_LENGTH', async () => {
    await renderEditor()
    await typeInSheet('Paste steps', 'Your list', 'a'.repeat(MAX_STORED_TEXT_LENGTH + 1))

    await restartEditor()

    expect(screen.queryByLabelText('Your list')).toBeNull()
  })
})

it('adds the next step on a second Return in the last body', async () => {
  const { readStoredSteps } = await renderEditor({ steps: 1 })
  await pressButton('Step 1: Step 1')

  fireEvent.changeText(screen.getByLabelText('Instructions'), 'Turn it.\n')
  fireEvent.changeText(screen.getByLabelText('Instructions'), 'Turn it.\n\n')
  await advanceTime(AUTOSAVE_DELAY_MS)

  expect(await readStoredSteps()).toMatchObject([{ body: 'Turn it.' }, { title: '' }])
})

describe('the publish sheet', () => {
  it('names a missing connection', async () => {
    useConnectionStore.setState({ hasNetwork: false })
    await renderEditor()

    await pressButton('Publish')

    expect(screen.getByText('Publishing needs a connection')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Publish version 1' })).toBeDisabled()
  })

  it('names an unfinished upload', async () => {
    await renderEditor({ mediaCapture: { pickFromLibrary: async () => PHOTO } })
    await pickPhotoForStep(1)

    await pressButton('Publish')

    expect(screen.getByText('1 file has to upload first')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Publish version 1' })).toBeDisabled()
  })
})

describe('the saved map, on a device without AR', () => {
  async function renderSavedMap(steps) {
    const editor = await renderEditor({ steps, isArSupported: false })
    await screen.findByText(/^Tap to/)
    return { ...editor, viewer: screen.UNSAFE_getByType('EquipmentViewer') }
  }

  it('places nothing for a tap that hits no surface, and says so', async () => {
    const { viewer } = await renderSavedMap([{ anchor: null }])

    fireEvent(viewer, 'surfacePress', null)

    expect(screen.getByText('Tap to place pin 1')).toBeVisible()
    const message = 'That spot is not on the saved map'
    expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ message }))
  })

  it('selects the step of a pressed marker', async () => {
    const { viewer } = await renderSavedMap(2)

    fireEvent(viewer, 'markerPress', 'step-2')

    expect(screen.getByRole('button', { name: 'Step 2: Step 2' })).toBeSelected()
  })

  it('selects the next copied anchor after one is confirmed', async () => {
    await renderSavedMap([{ isAnchorConfirmed: false }, {}, { isAnchorConfirmed: false }])

    await pressButton('Confirm pin')

    expect(screen.getByRole('button', { name: 'Step 3: Step 3' })).toBeSelected()
  })
})

it('reopens the editor with the photo attached after the app is killed during a capture', async () => {
  await renderEditor({ mediaCapture: { pickFromLibrary: () => new Promise(() => undefined) } })
  await pickPhotoForStep(2)
  await act(async () => screen.unmount())

  const { readStoredSteps } = await renderEditor({
    mediaCapture: { getPendingCapture: async () => PHOTO }
  })
  await advanceTime(AUTOSAVE_DELAY_MS)

  const { router } = jest.requireMock('expo-router')
  expect(router.navigate).toHaveBeenCalledWith(`/procedures/${PROCEDURE_ID}/editor`)
  expect((await readStoredSteps())[1].mediaKeys).toHaveLength(1)
})
