import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { speak } from 'expo-speech'

import { getButton, pressButton, typeText } from '@/__tests__/support/interactions'
import { usePreferencesStore } from '@/state/preferencesStore'
import { createEvent, createStepEvent, JOB_ID } from '@domain/jobs/__tests__/fixtures'

import { renderJobRun, submitText, waitForConfirmationEnd } from './support/renderJobRun'

jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, useIsFocused: () => true }))
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }))

const PREREQUISITES = { tools: ['Padlock'], parts: [], protectiveEquipment: [] }

beforeEach(() => usePreferencesStore.setState({ isAutoReadAloudOn: false }))

describe('starting a step', () => {
  it('waits until "Before you start" is dismissed', async () => {
    const { listQueuedEvents } = await renderJobRun({ version: { prerequisites: PREREQUISITES } })
    expect(listQueuedEvents('stepStarted')).toEqual([])

    await pressButton('Start work')

    expect(listQueuedEvents('stepStarted')).toMatchObject([{ stepId: 'step-1' }])
  })

  it('does not start a step that is only browsed', async () => {
    const { listQueuedEvents } = await renderJobRun()

    await pressButton('Next step')

    expect(listQueuedEvents('stepStarted')).toMatchObject([{ stepId: 'step-1' }])
  })

  it('starts the following step after a completion', async () => {
    const { listQueuedEvents } = await renderJobRun()

    await pressButton('Complete step')

    expect(listQueuedEvents('stepStarted').at(-1)).toMatchObject({ stepId: 'step-2' })
  })
})

describe('completing a step', () => {
  it('records one completion for two taps before the screen updates', async () => {
    const { listQueuedEvents } = await renderJobRun()

    fireEvent.press(getButton('Complete step'))
    await pressButton('Complete step')

    expect(listQueuedEvents('stepCompleted')).toMatchObject([{ stepId: 'step-1' }])
  })

  it('shows the following step with a confirmation where a second tap would land', async () => {
    await renderJobRun()

    await pressButton('Complete step')

    expect(screen.getByText('Step 2 of 3')).toBeVisible()
    expect(screen.getByText('Step 1 done')).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Complete step' })).toBeNull()
  })

  it('opens the summary only after the confirmation of the last step', async () => {
    await renderJobRun({ steps: 1 })
    await pressButton('Complete step')
    expect(router.replace).not.toHaveBeenCalled()

    await waitForConfirmationEnd()

    expect(router.replace.mock.calls).toMatchObject([[{ pathname: '/jobs/[jobId]/summary' }]])
  })
})

describe('entering text', () => {
  it.each([
    ['1.2.3', 'Enter one number, such as 12 or 1.5.'],
    ['1,500', 'This could mean thousands or decimals. Write it like 1500 or 1.5.']
  ])('keeps the reading "%s" and names the cause', async (text, expectedMessage) => {
    await renderJobRun({ steps: [{ reading: { unit: 'bar', min: null, max: null } }] })

    await pressButton('Enter reading')
    await submitText('Reading in bar', text, 'Save reading')

    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(screen.getByLabelText('Reading in bar')).toHaveDisplayValue(text)
  })

  it('does not skip a step without a reason', async () => {
    const { listQueuedEvents } = await renderJobRun()

    await pressButton('Skip')
    await submitText('Reason', '  ', 'Skip step')

    expect(listQueuedEvents('stepSkipped')).toEqual([])
  })

  it('reopens a finished step with a reason', async () => {
    await renderJobRun({ events: [createStepEvent('stepCompleted', 1)], stepId: 'step-1' })

    await pressButton('Reopen')
    await submitText('Reason', 'It leaks', 'Reopen step')
    await waitForConfirmationEnd()

    expect(getButton('Complete step')).toBeEnabled()
  })

  it('pauses the job for a problem that is reported with only a photo', async () => {
    await renderJobRun()

    await pressButton('More actions')
    await pressButton(/^Report a problem/)
    await pressButton('Add a photo')
    await pressButton('Report problem')

    expect(screen.getByText('This job is paused')).toBeVisible()
  })
})

describe('reading aloud', () => {
  const steps = [{ title: 'Lock out', body: 'Fit your padlock.', warning: 'danger' }]

  it('speaks the warning, title and body on request', async () => {
    await renderJobRun({ steps })

    await pressButton('Read aloud')

    expect(speak.mock.calls.map(([text]) => text)).toEqual([
      'Step 1. Danger. Lock out. Fit your padlock.'
    ])
  })

  it('speaks each step once when auto read-aloud is on', async () => {
    usePreferencesStore.setState({ isAutoReadAloudOn: true })
    await renderJobRun()

    await pressButton('Complete step')

    expect(speak.mock.calls.map(([text]) => text.split('.')[0])).toEqual(['Step 1', 'Step 2'])
  })
})

describe('interruptions', () => {
  it('returns to the same step after a restart', async () => {
    await renderJobRun()
    await pressButton('Step 3: Step 3')
    screen.unmount()

    await renderJobRun()

    expect(screen.getByText('Step 3 of 3')).toBeVisible()
  })

  it('warns of isolated equipment when the job is cancelled after a danger step', async () => {
    const events = [createStepEvent('stepCompleted', 1)]
    const { receiveEvent } = await renderJobRun({ steps: [{ warning: 'danger' }, {}], events })

    await receiveEvent(createEvent('jobCancelled'))

    expect(screen.getByText('This job was cancelled')).toBeVisible()
    expect(screen.getByText('The equipment may still be isolated')).toBeVisible()
  })

  it('counts rejected work on a step that has moved to a teammate', async () => {
    const { receiveEvent, notAppliedLog } = await renderJobRun()
    await receiveEvent(createEvent('stepsReassigned', { stepIds: ['step-1'] }))
    const event = createStepEvent('stepCompleted', 1)

    await act(() =>
      notAppliedLog.addItems([{ jobId: JOB_ID, event, rejectionReason: 'not_holder' }])
    )

    expect(screen.getByText('1 change was not applied')).toBeVisible()
  })

  it('names the new assignee when every step is reassigned', async () => {
    const { receiveEvent } = await renderJobRun({ steps: 1 })

    await receiveEvent(createEvent('stepsReassigned', { stepIds: ['step-1'] }))

    expect(screen.getByText(/^It is assigned to Ben\./)).toBeVisible()
  })
})

describe('a cancellation while a note is being typed', () => {
  async function cancelDuringNote() {
    const run = await renderJobRun()
    await pressButton('Add evidence')
    await pressButton(/^Write a note/)
    await typeText('Note', 'Seal is wet')
    await run.receiveEvent(createEvent('jobCancelled'))
    return run
  }

  it('is reported in the sheet, which keeps its text', async () => {
    await cancelDuringNote()

    expect(screen.getByText('This job has been cancelled.')).toBeVisible()
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Seal is wet')
  })

  it('queues the saved note for the log and then ends the run', async () => {
    const { listQueuedEvents } = await cancelDuringNote()

    await pressButton('Save note')

    expect(listQueuedEvents('evidenceAdded')).toMatchObject([{ evidence: { text: 'Seal is wet' } }])
    expect(screen.getByText('This job was cancelled')).toBeVisible()
  })
})
