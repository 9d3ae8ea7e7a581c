import { act, screen } from '@testing-library/react-native'
import { speak } from 'expo-speech'

import { advanceTime, pressButton } from '@/__tests__/support/interactions'
import { renderJobRun } from '@/components/jobs/run/__tests__/support/renderJobRun'

import { createCallStore } from '@/lib/calls/callStore'
import { useHandsFreeStore } from '@/lib/handsFree/handsFreeMode'
import { postMessage } from '@/lib/messages/postMessage'
import { usePreferencesStore } from '@/state/preferencesStore'
import { createActiveCall, createRingingCall } from '@domain/calls/__tests__/fixtures'
import { createEvent, createStepEvent } from '@domain/jobs/__tests__/fixtures'

jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useIsFocused: () => true,
  useNavigation: () => ({ setOptions: () => undefined })
}))
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }))
jest.mock('@/lib/messages/postMessage')

const DANGER_STEPS = [{ warning: 'danger' }, {}]
/** A change of view first waits for the camera to close. */
const VIEW_CHANGE_DURATION_MS = 2000

async function renderHudJobRun(options) {
  usePreferencesStore.setState({ handsFreeMode: 'on', isDwellOn: true })
  useHandsFreeStore.setState({ isListening: true })
  const { services, ...run } = await renderJobRun(options)
  return { ...run, sayText: services.speechRecognizer.sayText }
}

async function remountHudView() {
  for (const handsFreeMode of ['off', 'on']) {
    await act(async () => usePreferencesStore.setState({ handsFreeMode }))
    await advanceTime(VIEW_CHANGE_DURATION_MS)
  }
}

describe('a danger step', () => {
  it.each([
    [['complete step'], 0],
    [['complete step', 'complete step'], 0],
    [['complete step', 'cancel', 'confirm'], 0],
    [['complete step', 'confirm'], 1]
  ])('after %j has %d completions', async (utterances, expectedCount) => {
    const { sayText, listQueuedEvents } = await renderHudJobRun({ steps: DANGER_STEPS })

    await sayText(...utterances)

    expect(listQueuedEvents('stepCompleted')).toHaveLength(expectedCount)
  })

  it('is not confirmed by a press while the app listens', async () => {
    const { listQueuedEvents } = await renderHudJobRun({ steps: DANGER_STEPS })
    await pressButton('Complete step')

    await pressButton('Confirm')

    expect(listQueuedEvents('stepCompleted')).toEqual([])
  })

  it('is confirmed by a press once the app has stopped listening', async () => {
    const { listQueuedEvents } = await renderHudJobRun({ steps: DANGER_STEPS })
    await pressButton('Complete step')
    await pressButton('Stop listening')

    await pressButton('Confirm')

    expect(listQueuedEvents('stepCompleted')).toHaveLength(1)
  })

  it('is not confirmed by holding still', async () => {
    const { sayText, listQueuedEvents } = await renderHudJobRun({ steps: DANGER_STEPS })
    await sayText('complete step')

    await act(() => jest.advanceTimersByTimeAsync(10_000))

    expect(listQueuedEvents('stepCompleted')).toEqual([])
  })

  it('cannot be confirmed once the job is paused', async () => {
    const events = [createStepEvent('stepStarted', 1)]
    const run = await renderHudJobRun({ steps: DANGER_STEPS, events })
    await run.sayText('complete step')
    await run.receiveEvent(createEvent('jobPaused'))

    await run.sayText('confirm')

    expect(run.listQueuedEvents('stepCompleted')).toEqual([])
  })
})

it.each([
  ['record note', 'evidenceAdded', { evidence: { kind: 'note', text: 'The seal is wet' } }],
  ['skip step', 'stepSkipped', { reason: 'The seal is wet' }],
  ['report a problem', 'problemReported', { text: 'The seal is wet' }]
])('records the dictation after "%s" as %s', async (command, eventType, expectedFields) => {
  const { sayText, listQueuedEvents } = await renderHudJobRun()

  await sayText(command, 'the seal is wet', 'finish dictation', 'confirm')

  expect(listQueuedEvents(eventType)).toMatchObject([expectedFields])
})

it('shows an unconfirmed dictation again after a restart', async () => {
  await (await renderHudJobRun()).sayText('record note', 'the seal is wet', 'finish dictation')
  screen.unmount()
  const { sayText, listQueuedEvents } = await renderHudJobRun({ expectedText: /The seal is wet/ })

  await sayText('confirm')

  expect(listQueuedEvents('evidenceAdded')).toMatchObject([
    { evidence: { text: 'The seal is wet' } }
  ])
})

it('does not reopen a restored dictation that was confirmed when the view changes', async () => {
  await (await renderHudJobRun()).sayText('record note', 'the seal is wet', 'finish dictation')
  screen.unmount()
  const { sayText } = await renderHudJobRun({ expectedText: /The seal is wet/ })
  await sayText('confirm')

  await remountHudView()

  expect(screen.queryByText(/finish dictation/i, { includeHiddenElements: true })).toBeNull()
})

it('keeps an unconfirmed dictation open when the view changes', async () => {
  const { sayText } = await renderHudJobRun()
  await sayText('record note', 'the seal is wet', 'finish dictation')

  await remountHudView()

  expect(screen.getByText(/The seal is wet/, { includeHiddenElements: true })).toBeOnTheScreen()
})

it('records only the reading that replaces a misheard one', async () => {
  const steps = [{ reading: { unit: 'bar', min: 0, max: 2 } }]
  const { sayText, listQueuedEvents } = await renderHudJobRun({ steps })
  await sayText('record reading', 'one pint five', 'finish dictation', 'confirm')

  await sayText('try again', 'one point five', 'finish dictation', 'confirm')

  expect(listQueuedEvents('readingRecorded')).toMatchObject([{ value: 1.5 }])
})

it('recognises commands only after it has finished reading aloud', async () => {
  const { sayText } = await renderHudJobRun()
  await sayText('read aloud', 'next step')

  act(() => speak.mock.lastCall[1].onDone())
  await sayText('next step')

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
})

it('warns of isolated equipment when the job is cancelled', async () => {
  const events = [createStepEvent('stepCompleted', 1)]
  const { receiveEvent } = await renderHudJobRun({ steps: DANGER_STEPS, events })

  await receiveEvent(createEvent('jobCancelled'))

  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen()
  expect(screen.getByText('The equipment may still be isolated')).toBeOnTheScreen()
})

describe('a missed call', () => {
  async function renderMissedCall() {
    const run = await renderHudJobRun()
    const missedCall = { ...createRingingCall(), status: 'missed' }
    await act(async () => run.callManager.store.setState({ missedCall }))
    return run
  }

  it('takes a dictated question', async () => {
    const { sayText } = await renderMissedCall()

    await sayText('record note', 'is this seal worn?', 'finish dictation', 'confirm')

    expect(postMessage.mock.calls).toMatchObject([
      [{}, {}, { kind: 'question', text: 'Is this seal worn?' }]
    ])
  })

  it('is dismissed by voice', async () => {
    const { sayText, callManager } = await renderMissedCall()

    await sayText('cancel')

    expect(callManager.store.getState().missedCall).toBeNull()
  })
})

it('ends a call from a screen that does not show the step', async () => {
  const prerequisites = { tools: ['Spanner'], parts: [], protectiveEquipment: [] }
  const { callManager } = await renderHudJobRun({ version: { prerequisites } })
  const leaveCall = jest.spyOn(callManager, 'leaveCall').mockImplementation()
  const session = { role: 'caller', store: createCallStore(createActiveCall()) }
  await act(async () => callManager.store.setState({ session }))

  await pressButton('End call')

  expect(leaveCall).toHaveBeenCalledTimes(1)
})

it.each([
  ['Mute', 'setMuted', true],
  ['Stop video', 'setVideoShared', false]
])('has a %s button during a call', async (label, methodName, expectedValue) => {
  const { callManager } = await renderHudJobRun()
  const call = createActiveCall()
  const store = createCallStore(call)
  const session = { role: 'caller', jobId: call.jobId, store, [methodName]: jest.fn() }
  await act(async () => callManager.store.setState({ session }))

  await pressButton(label)

  expect(session[methodName]).toHaveBeenCalledWith(expectedValue)
})
