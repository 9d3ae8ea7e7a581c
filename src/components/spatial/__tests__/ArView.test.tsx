import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'
import { Profiler, useEffect } from 'react'

import { advanceTime } from '@/__tests__/support/interactions'
import { ArStatusPanel } from '@/components/spatial/ArStatusPanel'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { ArView } from '@/components/spatial/ArView'
import { EQUIPMENT, startDevice } from '@/lib/spatial/__tests__/support/device'
import { saveMap } from '@/lib/spatial/mapping/saveMap'
import { useArSession } from '@/lib/spatial/useArSession'
import { CAMERA_CLOSE_DELAY_MS } from '@/lib/spatial/useCameraRelease'
import { useConnectionStore } from '@/state/connectionStore'
import {
  createMapFixture,
  createPoint,
  createPose,
  createView
} from '@domain/spatial/__tests__/support/fixtures'
import { ALIGNMENT_POSE_COUNT, ALIGNMENT_TIMEOUT_MS } from '@domain/spatial/alignment'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))
jest.mock('firebase/firestore', () => ({}))

const TAG_WORLD_POSE = createPose(createPoint(1, 1, 0))
const WORLD_VIEW = createView(createPoint(1, 1, 2), TAG_WORLD_POSE.position)

function expectPointNear(point, { x, y, z }) {
  expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y), z: expect.closeTo(z) })
}

async function renderSession(device, { equipment = EQUIPMENT, guideTarget = null } = {}) {
  const result = { session: null, onRender: jest.fn() }

  function CameraScreen(props) {
    const session = useArSession(props.equipment)
    useEffect(() => void (result.session = session))
    return (
      <Profiler id="camera" onRender={result.onRender}>
        <ArView session={session} guideTarget={guideTarget} />
        <ArStatusPill session={session} />
        <ArStatusPanel session={session} />
      </Profiler>
    )
  }

  render(<CameraScreen equipment={equipment} />, { wrapper: device.wrapper })
  await advanceTime()
  result.rerender = (nextEquipment) => screen.rerender(<CameraScreen equipment={nextEquipment} />)
  return result
}

function showTag({ camera }, poseCount = ALIGNMENT_POSE_COUNT) {
  act(() => {
    camera.props.onCameraView(WORLD_VIEW)
    for (let index = 0; index < poseCount; index++) camera.props.onTagPose(TAG_WORLD_POSE)
  })
}

async function renderAlignedSession(options) {
  const device = await startDevice()
  const result = await renderSession(device, options)
  showTag(device)
  return Object.assign(result, device)
}

beforeEach(() => useIsFocused.mockReturnValue(true))

it('asks for the tag until it has enough poses', async () => {
  const device = await startDevice()
  await renderSession(device)
  expect(screen.getByText('Point at the equipment tag')).toBeOnTheScreen()

  showTag(device)

  expect(screen.getByText('Aligned to P-101')).toBeOnTheScreen()
})

it('locks after the timeout when the tag is reported only once', async () => {
  const device = await startDevice()
  const result = await renderSession(device)

  showTag(device, 1)
  await advanceTime(ALIGNMENT_TIMEOUT_MS)

  expect(result.session.status.type).toBe('aligned')
})

it('does not render for camera frames', async () => {
  const { camera, onRender } = await renderAlignedSession({ guideTarget: createPoint(0, 0, 0) })
  await advanceTime()
  onRender.mockClear()

  for (let index = 0; index < 60; index++) {
    const position = createPoint(1 + index / 100, 1, 2)
    act(() => {
      camera.props.onCameraView(createView(position, TAG_WORLD_POSE.position))
      camera.props.onTagPose(createPose(position))
      camera.props.onPoints([position])
    })
    await advanceTime(16)
  }

  expect(onRender).not.toHaveBeenCalled()
})

it('points to a target that is off screen', async () => {
  await renderAlignedSession({ guideTarget: createPoint(1.5, 0, 2) })

  await advanceTime(200)

  expect(screen.getByLabelText('The pin is to the right, 1.5 m away')).toBeOnTheScreen()
})

it('returns a hit in the tag frame', async () => {
  const { camera, session } = await renderAlignedSession()
  camera.performHitTest.mockResolvedValue([{ source: 'depth', position: createPoint(1.2, 1, 0.5) }])

  expectPointNear(await session.findSurfacePoint(), createPoint(0.2, 0, 0.5))
})

it('returns a keyframe whose pose is in the tag frame', async () => {
  const { camera, session } = await renderAlignedSession()
  camera.capturePhoto.mockResolvedValue({ ...WORLD_VIEW, uri: 'file:///photo.jpg' })

  const keyframe = await session.captureKeyframe()

  expectPointNear(keyframe.pose.position, createPoint(0, 0, 2))
})

it('aligns with the gravity of an unsent map after an offline restart', async () => {
  useConnectionStore.setState({ hasNetwork: false })
  const map = createMapFixture({ gravity: createPoint(0, -0.8, -0.6) })
  const { engine } = await startDevice()
  await saveMap(engine, EQUIPMENT, { map, coverage: 70 })
  const restartedDevice = await startDevice()
  const result = await renderSession(restartedDevice)

  showTag(restartedDevice)

  expect(result.session.status.alignment.gravity).toEqual(map.gravity)
})

it('keeps the lock when a snapshot repeats the tag pose', async () => {
  const result = await renderAlignedSession()

  result.rerender(JSON.parse(JSON.stringify(EQUIPMENT)))

  expect(result.session.status.type).toBe('aligned')
})

it('drops the lock when the tag pose changes', async () => {
  const result = await renderAlignedSession()

  result.rerender({ ...EQUIPMENT, tagPose: createPose(createPoint(0.5, 0, 0)) })

  expect(result.session.status.type).toBe('searching')
})

it('unmounts the camera when the screen loses focus', async () => {
  const { camera, rerender } = await renderAlignedSession()

  useIsFocused.mockReturnValue(false)
  rerender(EQUIPMENT)

  expect(camera.props).toBeNull()
})

it('runs a task without the camera and then searches for the tag again', async () => {
  const result = await renderAlignedSession()
  let cameraPropsDuringTask

  act(() => {
    cameraPropsDuringTask = result.session.runWithCameraReleased(async () => result.camera.props)
  })
  await advanceTime(CAMERA_CLOSE_DELAY_MS)

  await expect(cameraPropsDuringTask).resolves.toBeNull()
  expect(result.session.status.type).toBe('searching')
})

it('offers the settings when the camera is denied', async () => {
  const device = await startDevice()
  device.services.permissions.requestPermission.mockResolvedValue('denied')
  await renderSession(device)

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }))

  expect(device.services.permissions.openSettings).toHaveBeenCalled()
})

it('does not start the camera on a device without AR', async () => {
  const device = await startDevice()
  device.services.ar.isSupported.mockResolvedValue(false)

  const { session } = await renderSession(device)

  expect(session.status.type).toBe('unsupported')
  expect(device.camera.props).toBeNull()
})

it('stops the camera when the tag is reported as moved', async () => {
  const { camera, rerender } = await renderAlignedSession()

  rerender({ ...EQUIPMENT, isTagMoved: true })

  expect(screen.getByText('The tag was moved')).toBeOnTheScreen()
  expect(camera.props).toBeNull()
})
