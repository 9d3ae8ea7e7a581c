import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { View } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { advanceTime, pressButton } from '@/__tests__/support/interactions'
import { HudPanel } from '@/components/handsFree/hud/HudPanel'
import { renderEditor } from '@/components/procedures/editor/__tests__/support/renderEditor'

import { DWELL_DURATION_MS } from '@/lib/handsFree/DwellDetector'
import { setHandsFree } from '@/lib/handsFree/handsFreeMode'
import { CAMERA_CLOSE_DELAY_MS } from '@/lib/spatial/useCameraRelease'
import { usePreferencesStore } from '@/state/preferencesStore'

async function renderHudEditor({ steps = 2, isDwellOn = false } = {}) {
  setHandsFree(false)
  usePreferencesStore.setState({ isDwellOn })
  const editor = await renderEditor({ steps, isArSupported: false })
  await pressButton('More actions')
  await pressButton('Hands-free')
  await advanceTime(CAMERA_CLOSE_DELAY_MS)
  return editor
}

async function turnAndHoldStill({ motionSensor }) {
  await advanceTime(500)
  const [onDirection] = motionSensor.subscribeToDirection.mock.lastCall
  onDirection({ yawDeg: 0, pitchDeg: 0 })
  onDirection({ yawDeg: 0, pitchDeg: -6 })
  await advanceTime(DWELL_DURATION_MS + 500)
  await advanceTime(5000)
}

describe('dwell', () => {
  it.each([
    [true, 'Placed'],
    [false, 'Not placed']
  ])('with isDwellOn %s leaves a new step "%s"', async (isDwellOn, expectedStatus) => {
    const { services } = await renderHudEditor({ steps: [{ anchor: null }], isDwellOn })

    await turnAndHoldStill(services)

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen()
  })

  it('does not move a placed anchor', async () => {
    const anchor = { x: 9, y: 9, z: 9 }
    const { services, readStoredSteps } = await renderHudEditor({
      steps: [{ anchor }],
      isDwellOn: true
    })

    await turnAndHoldStill(services)

    expect(await readStoredSteps()).toMatchObject([{ anchor }])
  })
})

it('selects the next step after a swipe to the left', async () => {
  await renderHudEditor()
  const events = [
    { state: State.BEGAN, absoluteX: 500 },
    { state: State.ACTIVE, absoluteX: 400 },
    { state: State.END, absoluteX: 300 }
  ]

  await act(async () => fireGestureHandler(getByGestureTestId('swipe'), events))

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen()
})

it('starts dictating a note after a hold', async () => {
  await renderHudEditor()

  await act(async () => fireGestureHandler(getByGestureTestId('hold')))

  expect(screen.getByText('Note for step 1')).toBeOnTheScreen()
})

it('lets a gesture that starts on the step card reach the scene', async () => {
  await renderHudEditor()

  const [card] = screen.UNSAFE_getAllByType(HudPanel)

  expect(card.findByType(View).props.style).toContainEqual({ pointerEvents: 'none' })
})

it('marks the control that has the D-pad focus', async () => {
  await renderHudEditor()
  const button = screen.getByRole('button', { name: 'Next step' })

  fireEvent(button, 'focus')

  expect(within(button).getByTestId('focus-ring')).toBeOnTheScreen()
})

it('shares its undo history with the touch view', async () => {
  const { services, readStoredSteps } = await renderHudEditor()
  await services.speechRecognizer.sayText('delete step', 'exit')
  await advanceTime(CAMERA_CLOSE_DELAY_MS)
  expect(screen.getAllByRole('button', { name: /^Step \d: / })).toHaveLength(1)

  await pressButton('Undo')
  await advanceTime(5000)

  expect(await readStoredSteps()).toHaveLength(2)
})
