import { ArController } from '@/lib/spatial/ArController'
import { KEYFRAME_RETRY_DELAY_MS, ScanRecorder } from '@/lib/spatial/mapping/ScanRecorder'
import {
  createFloorPlane,
  createPoint,
  createPose
} from '@domain/spatial/__tests__/support/fixtures'
import { createWalkView, PUMP_CENTER } from '@domain/spatial/__tests__/support/pumpScene'
import { calculateDistance } from '@domain/spatial/pose'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { mountCamera } from './support/mountCamera'

function startRecorder() {
  const controller = new ArController({ gravity: null, tagPose: IDENTITY_POSE })
  mountCamera(controller, IDENTITY_POSE)
  const importCapture = jest.fn(async () => 'org/user/keyframe/photo.jpg')
  const recorder = new ScanRecorder(
    { controller, mediaImporter: { importCapture } },
    { alignment: controller.getAlignment(), scanMode: 'all_round', center: PUMP_CENTER }
  )
  const onProgress = jest.fn()
  recorder.startRecording(onProgress)
  return { controller, recorder, importCapture, onProgress }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

it('takes one keyframe of a sector that hit tests have covered', async () => {
  const { recorder, importCapture } = startRecorder()

  await jest.advanceTimersByTimeAsync(2000)

  expect((await recorder.buildMap()).coverage).toBe(5)
  expect(importCapture).toHaveBeenCalledTimes(1)
})

it('reports no progress while the camera stays in a covered sector', async () => {
  const { onProgress } = startRecorder()
  await jest.advanceTimersByTimeAsync(2000)
  onProgress.mockClear()

  await jest.advanceTimersByTimeAsync(1000)

  expect(onProgress).not.toHaveBeenCalled()
})

it('reports a failed keyframe until a retry stores it', async () => {
  const { importCapture, onProgress } = startRecorder()
  const error = new Error('The disk is full')
  importCapture.mockRejectedValueOnce(error)

  await jest.advanceTimersByTimeAsync(1500)
  expect(onProgress.mock.lastCall[0].keyframeError).toBe(error)

  await jest.advanceTimersByTimeAsync(KEYFRAME_RETRY_DELAY_MS)
  expect(onProgress.mock.lastCall[0].keyframeError).toBeNull()
})

it('continues in the same tag frame after the camera remounts with another origin', async () => {
  const { controller, recorder } = startRecorder()
  await jest.advanceTimersByTimeAsync(2000)

  controller.cameraProps.ref(null)
  const moveCamera = mountCamera(controller, createPose(createPoint(3, -1, 2), { yawDeg: 130 }))
  moveCamera(90)
  await jest.advanceTimersByTimeAsync(2000)

  const { map } = await recorder.buildMap()
  const expectedPosition = createWalkView(90).pose.position
  expect(calculateDistance(map.keyframes[1].pose.position, expectedPosition)).toBeCloseTo(0)
})

it('continues a snapshot in the same tag frame in a new AR session', async () => {
  const { recorder: firstRecorder, importCapture } = startRecorder()
  await jest.advanceTimersByTimeAsync(2000)
  const controller = new ArController({ gravity: null, tagPose: IDENTITY_POSE })
  const dependencies = { controller, mediaImporter: { importCapture } }
  const recorder = new ScanRecorder(dependencies, firstRecorder.createSnapshot())
  recorder.startRecording(jest.fn())

  mountCamera(controller, createPose(createPoint(3, -1, 2), { yawDeg: 130 }))(90)
  await jest.advanceTimersByTimeAsync(2000)

  const { map, coverage } = await recorder.buildMap()
  const expectedPosition = createWalkView(90).pose.position
  expect(coverage).toBe(10)
  expect(calculateDistance(map.keyframes[1].pose.position, expectedPosition)).toBeCloseTo(0)
})

it('does not tilt the rest of a first scan when a later lock measures another tag tilt', async () => {
  const { controller, recorder } = startRecorder()
  await jest.advanceTimersByTimeAsync(2000)

  controller.cameraProps.ref(null)
  const tiltedTagPose = createPose(IDENTITY_POSE.position, { pitchDeg: 3 })
  mountCamera(controller, IDENTITY_POSE, tiltedTagPose)(90)
  await jest.advanceTimersByTimeAsync(2000)

  const { map } = await recorder.buildMap()
  const expectedPosition = createWalkView(90).pose.position
  expect(calculateDistance(map.keyframes[1].pose.position, expectedPosition)).toBeCloseTo(0)
})

it('adds a plane that the remounted camera found before the tag', async () => {
  const { controller, recorder } = startRecorder()
  controller.cameraProps.ref(null)

  controller.cameraProps.onPlaneUpdate(createFloorPlane(2))
  mountCamera(controller, IDENTITY_POSE)

  expect((await recorder.buildMap()).map.planes).toHaveLength(1)
})
