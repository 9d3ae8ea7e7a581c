import { screen } from '@testing-library/react-native'

import { getButton, pressButton } from '@/__tests__/support/interactions'
import { useConnectionStore } from '@/state/connectionStore'
import {
  createEvent,
  createHandoffEvents,
  createOffer,
  createOfferEvent,
  createStepEvent
} from '@domain/jobs/__tests__/fixtures'

import { renderJobRun, submitText, waitForConfirmationEnd } from './support/renderJobRun'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const PRESSURE = { unit: 'bar', min: 0, max: 0.2 }
const PAUSE_EVENTS = [createStepEvent('stepStarted', 1), createEvent('jobPaused')]
const OFFER_EVENTS = [createOfferEvent(createOffer({ fromOrder: 1 }))]

describe('"Complete step"', () => {
  it.each([
    ['Add a photo first', { steps: [{ evidenceRequired: 'photo' }] }],
    ['Add a video first', { steps: [{ evidenceRequired: 'video' }] }],
    ['Add a note first', { steps: [{ evidenceRequired: 'note' }] }],
    ['Add a reading first', { steps: [{ reading: PRESSURE }] }],
    ['Do danger step 1 first', { steps: [{ warning: 'danger' }, {}], stepId: 'step-2' }],
    [
      'Waiting for Ben to do danger step 1',
      {
        steps: [{ warning: 'danger' }, {}],
        events: createHandoffEvents({ fromOrder: 1, toOrder: 1 })
      }
    ],
    ['Ben has this step', { events: createHandoffEvents(), stepId: 'step-2' }],
    ['Done by Ana', { events: [createStepEvent('stepCompleted', 1)], stepId: 'step-1' }],
    ['This job is paused', { events: PAUSE_EVENTS }],
    [
      'The reading is outside the limits',
      {
        steps: [{ warning: 'danger', reading: PRESSURE }],
        events: [createStepEvent('readingRecorded', 1, { value: 3 })]
      }
    ]
  ])('is disabled beside the reason "%s"', async (expectedReason, options) => {
    await renderJobRun(options)

    expect(getButton('Complete step')).toBeDisabled()
    expect(screen.getByText(expectedReason)).toBeVisible()
  })

  it('stays disabled when a note is added to a step that requires a photo', async () => {
    await renderJobRun({ steps: [{ evidenceRequired: 'photo' }] })

    await pressButton('Add evidence')
    await pressButton(/^Write a note/)
    await submitText('Note', 'Seal is dry', 'Save note')
    await waitForConfirmationEnd()

    expect(screen.getByText('Seal is dry')).toBeVisible()
    expect(getButton('Complete step')).toBeDisabled()
  })

  it('is enabled once the required photo is stored', async () => {
    await renderJobRun({ steps: [{ evidenceRequired: 'photo' }] })

    await pressButton('Add evidence')
    await pressButton(/^Take a photo/)
    await waitForConfirmationEnd()

    expect(getButton('Complete step')).toBeEnabled()
  })

  it('stays disabled when the photo cannot be stored', async () => {
    const { services } = await renderJobRun({ steps: [{ evidenceRequired: 'photo' }] })
    services.fileStore.copyFile = () => Promise.reject(new Error('ENOSPC'))

    await pressButton('Add evidence')
    await pressButton(/^Take a photo/)
    await waitForConfirmationEnd()

    expect(getButton('Complete step')).toBeDisabled()
  })

  it('is enabled by an out-of-limits reading on a normal step, which is flagged', async () => {
    await renderJobRun({ steps: [{ reading: PRESSURE }] })

    await pressButton('Enter reading')
    await submitText('Reading in bar', ' 1,5 ', 'Save reading')
    await waitForConfirmationEnd()

    expect(screen.getByText('1.5 bar')).toBeVisible()
    expect(screen.getByText('Out of limits: 0 to 0.2 bar')).toBeVisible()
    expect(getButton('Complete step')).toBeEnabled()
  })

  it('is enabled when the job is resumed', async () => {
    await renderJobRun({ events: PAUSE_EVENTS })

    await pressButton('Resume')

    expect(getButton('Complete step')).toBeEnabled()
  })

  it('is enabled on an offered step while the sender is online', async () => {
    await renderJobRun({ events: OFFER_EVENTS })

    expect(getButton('Complete step')).toBeEnabled()
  })

  it('is disabled on an offered step until an offline sender dismisses the warning', async () => {
    useConnectionStore.setState({ hasNetwork: false })
    await renderJobRun({ events: OFFER_EVENTS })
    expect(screen.getByText('You offered this step to Ben')).toBeVisible()
    expect(getButton('Complete step')).toBeDisabled()

    await pressButton('Work on it anyway')

    expect(getButton('Complete step')).toBeEnabled()
  })
})
