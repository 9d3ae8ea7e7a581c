import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { GestureSurface } from '@/components/core/GestureSurface'
import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { getMediaPath } from '@/lib/media/mediaPaths'
import { startDevice } from '@/lib/spatial/__tests__/support/device'
import {
  createFloorPlane,
  createMapFixture,
  createPoint,
  createView,
  ORIGIN
} from '@domain/spatial/__tests__/support/fixtures'
import { calculateDistance } from '@domain/spatial/pose'

jest.mock('firebase/firestore', () => ({}))
jest.mock('expo-gl', () => ({
  GLView() {
    throw new Error('No OpenGL context')
  }
}))

const FRONT = { ...createView(createPoint(0, 1, 2)), mediaKey: 'org/user/keyframe/front.jpg' }
const BACK = { ...createView(createPoint(0, 1, -2)), mediaKey: 'org/user/keyframe/back.jpg' }
const MAP = createMapFixture({
  keyframes: [FRONT, BACK],
  planes: [createFloorPlane(1)],
  points: []
})
const MARKERS = [
  { id: 'front', label: '1', variant: 'done', position: createPoint(0, 0, 0.5) },
  { id: 'back', label: '2', variant: 'pending', position: createPoint(0, 0, -0.5) }
]

async function renderViewer(props, layout = { width: 400, height: 300 }) {
  const { services, wrapper } = await startDevice()
  for (const { mediaKey } of MAP.keyframes) {
    await services.fileStore.writeText(getMediaPath('user', mediaKey), 'JPEG')
  }
  render(<EquipmentViewer map={MAP} markers={MARKERS} {...props} />, { wrapper })
  fireEvent(screen.getByTestId('viewer-frame'), 'layout', { nativeEvent: { layout } })
  await advanceTime()
}

function tapSurface(point) {
  act(() => screen.UNSAFE_getByType(GestureSurface).props.onTap(point))
}

it('draws two digits with a status icon at a font size of 18', async () => {
  await renderViewer({ markers: [{ ...MARKERS[0], label: '12' }] })

  expect(screen.getByText('12')).toHaveStyle({ fontSize: 18 })
})

it('turns to the best photo of a newly focused marker', async () => {
  await renderViewer({ focusedMarkerId: 'front' })

  screen.rerender(<EquipmentViewer map={MAP} markers={MARKERS} focusedMarkerId="back" />)
  await advanceTime()

  expect(screen.getByLabelText('Photo 2 of 2 of the equipment')).toBeOnTheScreen()
})

it('wraps from the first photo to the last', async () => {
  await renderViewer()

  fireEvent.press(screen.getByRole('button', { name: 'Previous photo' }))
  await advanceTime()

  expect(screen.getByLabelText('Photo 2 of 2 of the equipment')).toBeOnTheScreen()
})

it('reports the id of a pressed marker', async () => {
  const onMarkerPress = jest.fn()
  await renderViewer({ onMarkerPress })

  fireEvent.press(screen.getByRole('button', { name: 'Pin 1, done' }))

  expect(onMarkerPress).toHaveBeenCalledWith('front')
})

it.each(['photo', '2d'])('reports the surface under a tap in %s mode', async (initialMode) => {
  const onSurfacePress = jest.fn()
  await renderViewer({ initialMode, onSurfacePress })

  tapSurface({ x: 0.5, y: 0.5 })

  expect(calculateDistance(onSurfacePress.mock.lastCall[0], ORIGIN)).toBeCloseTo(0)
})

it('reports null for a tap that hits no mapped surface', async () => {
  const onSurfacePress = jest.fn()
  await renderViewer({ onSurfacePress })

  tapSurface({ x: 0.5, y: 0.01 })

  expect(onSurfacePress).toHaveBeenCalledWith(null)
})

it('reports a tap beside the photo to onOutsidePress only', async () => {
  const handlers = { onSurfacePress: jest.fn(), onOutsidePress: jest.fn() }
  await renderViewer(handlers, { width: 300, height: 600 })
  act(() => screen.UNSAFE_getByType(GestureSurface).props.onPinch(0.1))

  tapSurface({ x: 0.5, y: 0.01 })

  expect(handlers.onOutsidePress).toHaveBeenCalledTimes(1)
  expect(handlers.onSurfacePress).not.toHaveBeenCalled()
})

it('shows every marker on the plan, also outside the scanned points', async () => {
  await renderViewer({ initialMode: '2d' })

  expect(screen.getAllByLabelText(/^Pin/)).toHaveLength(MARKERS.length)
})

it('falls back to the plan when the 3D canvas fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation()

  await renderViewer({ modes: ['photo', '3d'], initialMode: '3d' })
  consoleError.mockRestore()

  expect(screen.getByRole('radio', { name: '2D' })).toBeChecked()
})
