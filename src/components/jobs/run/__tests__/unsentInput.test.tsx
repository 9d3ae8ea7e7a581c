import { screen } from '@testing-library/react-native'

import { pressButton, typeText } from '@/__tests__/support/interactions'
import { createEvent, JOB_ID } from '@domain/jobs/__tests__/fixtures'

import { renderJobRun, submitText } from './support/renderJobRun'

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: () => true }))
jest.mock('@/components/handoffs/TeammateField', () => ({ TeammateField: () => null }))
jest.mock('@/lib/handoffs/useOffers', () => ({
  useOpenJobOffers: () => ({ status: 'ready', data: [] })
}))
jest.mock('@/lib/time/useServerNowMs', () => ({ useServerNowMs: () => 0 }))

function restartApp() {
  screen.unmount()
  return renderJobRun()
}

describe('after a restart', () => {
  it('reopens a note with its text', async () => {
    await renderJobRun()
    await pressButton('Add evidence')
    await pressButton(/^Write a note/)
    await typeText('Note', 'Seal is wet')

    await restartApp()

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Seal is wet')
  })

  it('reopens a problem report with its photo', async () => {
    await renderJobRun()
    await pressButton('More actions')
    await pressButton(/^Report a problem/)
    await pressButton('Add a photo')

    await restartApp()

    expect(screen.getByText('Photo of the problem')).toBeVisible()
  })

  it('has no draft of a submitted reason', async () => {
    await renderJobRun()
    await pressButton('Skip')
    await submitText('Reason', 'Not fitted', 'Skip step')

    const { inputDrafts } = await restartApp()

    expect(inputDrafts.listDrafts(JOB_ID)).toEqual([])
  })
})

describe('a cancellation while a hand-off note is being typed', () => {
  async function cancelDuringNote() {
    const run = await renderJobRun()
    await pressButton('Hand off')
    await typeText('Add a note for your teammate', 'My padlock is still on')
    await run.receiveEvent(createEvent('jobCancelled'))
    return run
  }

  it('shows the note with the cancellation', async () => {
    await cancelDuringNote()

    expect(screen.getByText('This job was cancelled')).toBeVisible()
    expect(screen.getByText('My padlock is still on')).toBeVisible()
  })

  it('lets the user move the note to a message', async () => {
    const { inputDrafts } = await cancelDuringNote()

    await pressButton('Use in a message')

    expect(inputDrafts.listDrafts(JOB_ID)).toMatchObject([
      { kind: 'message', text: 'My padlock is still on' }
    ])
  })
})
