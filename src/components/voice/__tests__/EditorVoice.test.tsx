import { act, fireEvent, renderHook, screen } from '@testing-library/react-native'

import { advanceTime, pressButton } from '@/__tests__/support/interactions'
import { renderEditor } from '@/components/procedures/editor/__tests__/support/renderEditor'

import { playCommandTone } from '@/lib/voice/playCommandTone'
import { DICTATION_TIMEOUT_MS } from '@/lib/voice/useDictation'
import { useVoiceSuspension } from '@/lib/voice/voiceSuspension'
import { STEP_BODY_MAX_LENGTH } from '@domain/procedures/limits'

jest.mock('@/lib/voice/playCommandTone')

async function renderListeningEditor(steps) {
  const { services, readStoredSteps } = await renderEditor({ steps })
  fireEvent.press(screen.getByRole('switch', { name: 'Voice commands' }))
  await advanceTime(0)
  await advanceTime(1000)

  async function readStepsAfterSilence() {
    await advanceTime(DICTATION_TIMEOUT_MS)
    await advanceTime(5000)
    return readStoredSteps()
  }
  return { ...services, readStepsAfterSilence }
}

describe('a dictation after a restart', () => {
  async function reopenNoteAfter(...utterances) {
    const { speechRecognizer } = await renderListeningEditor(1)
    await speechRecognizer.sayText('record note', ...utterances)
    screen.unmount()
    const editor = await renderListeningEditor(1)
    await editor.speechRecognizer.sayText('record note')
    return editor
  }

  it('continues the interrupted text', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await reopenNoteAfter('place the gasket.')

    await speechRecognizer.sayText('Save the old bolts.')

    expect(await readStepsAfterSilence()).toMatchObject([
      { body: 'Place the gasket. Save the old bolts.' }
    ])
  })

  it('shows the interrupted text without submitting it', async () => {
    const { readStepsAfterSilence } = await reopenNoteAfter('place the gasket.')

    expect(await readStepsAfterSilence()).toMatchObject([{ body: '' }])
    expect(screen.getByText(/Place the gasket/)).toBeVisible()
  })

  it('omits a cancelled text', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await reopenNoteAfter('wrong', 'cancel')

    await speechRecognizer.sayText('hand-tight')

    expect(await readStepsAfterSilence()).toMatchObject([{ body: 'Hand-tight' }])
  })
})

describe('dictation', () => {
  it('joins the sentences that precede a silence', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)

    await speechRecognizer.sayText('record note', 'place the gasket.', 'Save the old bolts.')

    expect(await readStepsAfterSilence()).toMatchObject([
      { body: 'Place the gasket. Save the old bolts.' }
    ])
  })

  it('keeps the words that a failed recognition session had heard', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)
    await speechRecognizer.sayText('record note')
    await act(async () => speechRecognizer.listener.onTranscript('never', false))

    await act(async () => speechRecognizer.endSession('failed'))
    await speechRecognizer.sayText('open the valve')

    expect(await readStepsAfterSilence()).toMatchObject([{ body: 'Never open the valve' }])
  })

  it('is stored before a command that follows it runs', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)

    await speechRecognizer.sayText('record title', 'close the valve', 'next step')

    expect(await readStepsAfterSilence()).toMatchObject([
      { title: 'Close the valve' },
      { title: '' }
    ])
  })

  it('starts empty when it directly follows another dictation', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)

    await speechRecognizer.sayText('record title', 'close the valve', 'record note', 'hand-tight')

    expect(await readStepsAfterSilence()).toMatchObject([
      { title: 'Close the valve', body: 'Hand-tight' }
    ])
  })

  it('treats a command of another screen as text', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)

    await speechRecognizer.sayText('record title', 'sign off')

    expect(await readStepsAfterSilence()).toMatchObject([{ title: 'Sign off' }])
  })

  it('is discarded by "cancel"', async () => {
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)

    await speechRecognizer.sayText('record note', 'wrong words', 'cancel')

    expect(await readStepsAfterSilence()).toMatchObject([{ body: '' }])
  })

  it('continues in a new step when the body would exceed its limit', async () => {
    const body = 'x'.repeat(STEP_BODY_MAX_LENGTH)
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor([{ body }])

    await speechRecognizer.sayText('record note', 'one more thing')

    expect(await readStepsAfterSilence()).toMatchObject([{ body }, { body: 'One more thing' }])
  })

  it('is split between steps when it is longer than a body', async () => {
    const note = 'Turn the wheel. '.repeat(200).trim()
    const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)

    await speechRecognizer.sayText('record note', note)

    expect((await readStepsAfterSilence()).map(({ body }) => body).join(' ')).toBe(note)
  })
})

it.each([
  ['warning danger', [[true]]],
  ['undo', [[false]]],
  ['pass me the spanner', []]
])('answers "%s" with the tones %j', async (utterance, expectedCalls) => {
  const { speechRecognizer } = await renderListeningEditor(1)
  playCommandTone.mockClear()

  await speechRecognizer.sayText(utterance)

  expect(playCommandTone.mock.calls).toEqual(expectedCalls)
})

it('explains a blocked publish', async () => {
  const { speechRecognizer } = await renderListeningEditor([{}, { anchor: null }])

  await speechRecognizer.sayText('publish')

  expect(screen.getByText('Step 2 has not been placed.')).toBeOnTheScreen()
})

it('runs a command from its button in help', async () => {
  const { speechRecognizer, readStepsAfterSilence } = await renderListeningEditor(1)
  await speechRecognizer.sayText('help')

  await pressButton('Require photo')

  expect(await readStepsAfterSilence()).toMatchObject([{ evidenceRequired: 'photo' }])
})

it('leads to the settings when the microphone is denied', async () => {
  const { speechRecognizer, permissions } = await renderListeningEditor(1)
  act(() => speechRecognizer.endSession('denied'))

  await pressButton('Open settings')

  expect(permissions.openSettings).toHaveBeenCalled()
})

it('releases the microphone for the duration of a suspension', async () => {
  const { speechRecognizer } = await renderListeningEditor(1)

  const { rerender } = renderHook(useVoiceSuspension, { initialProps: true })
  expect(speechRecognizer.listener).toBeNull()

  rerender(false)
  await advanceTime(1000)
  expect(speechRecognizer.listener).not.toBeNull()
})
