import { act, render, screen } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { PixelRatio } from 'react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { ViroArCamera } from '@/adapters/viro/ViroArCamera'
import { renderTagPng } from '@domain/equipment/tag/tagPng'
import { VIEW_CENTER } from '@domain/spatial/projection'

import { ANDROID_IMAGE_ANCHOR, ANDROID_PLANE_ANCHOR, IOS_IMAGE_ANCHOR } from './support/anchors'
import {
  nativeCalls,
  ViroARImageMarker,
  ViroARSceneNavigator,
  ViroARTrackingTargets,
  ViroNode
} from './support/fakeViro'
import { emitFrames, getSceneProps, renderArCamera, resizeView } from './support/renderArCamera'

jest.mock('@reactvision/react-viro', () => jest.requireActual('./support/fakeViro'))
jest.useFakeTimers()
beforeEach(() => jest.clearAllMocks())

/** Starts `operation` and advances the clock past every timeout. */
async function runToCompletion<Result>(operation: () => Promise<Result>) {
  let result
  await act(async () => {
    result = operation()
    void Promise.allSettled([result])
  })
  await advanceTime(10_000)
  return result
}

it('turns off the hosted anchor provider', async () => {
  await renderArCamera()

  expect(screen.UNSAFE_getByType(ViroARSceneNavigator).props.provider).toBe('none')
})

it('leaves every touch to the enclosing views', async () => {
  await renderArCamera()

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' })
})

it('creates the native view after the commit in which its screen locks the orientation', () => {
  render(<ViroArCamera />)

  expect(screen.UNSAFE_queryByType(ViroARSceneNavigator)).toBeNull()
})

describe('tag detection', () => {
  it('registers the printed image at its physical size', async () => {
    await renderArCamera()

    const target = ViroARTrackingTargets.createTargets.mock.lastCall[0]['pump-1']
    expect(target).toMatchObject({ physicalWidth: 0.18, orientation: 'Up' })
    const bytes = Buffer.from(await new File(target.source.uri).bytes())
    expect(bytes.equals(renderTagPng('pump-1'))).toBe(true)
  })

  it('deletes the target on unmount', async () => {
    await renderArCamera()

    screen.unmount()

    expect(ViroARTrackingTargets.deleteTarget).toHaveBeenCalledWith('pump-1')
  })

  it.each([
    ['iOS', IOS_IMAGE_ANCHOR],
    ['Android', ANDROID_IMAGE_ANCHOR]
  ])('reports a found and an updated %s anchor', async (_platform, anchor) => {
    const { onTagPose } = await renderArCamera()
    const { onAnchorFound, onAnchorUpdated } = screen.UNSAFE_getByType(ViroARImageMarker).props

    onAnchorFound(anchor)
    onAnchorUpdated(anchor)

    expect(onTagPose).toHaveBeenCalledTimes(2)
  })
})

describe('camera view', () => {
  it('has the measured field of view and the size in points', async () => {
    const { onCameraView } = await renderArCamera()

    expect(onCameraView.mock.lastCall[0]).toMatchObject({
      verticalFovDeg: expect.closeTo(90),
      width: 400,
      height: 800
    })
  })

  it('never combines a new size with the previous field of view', async () => {
    const { onCameraView } = await renderArCamera()
    onCameraView.mockClear()

    resizeView(800, 400)
    await emitFrames(2)

    expect(onCameraView.mock.calls[0][0].verticalFovDeg).toBeCloseTo(53.13)
  })

  it('ignores a sample whose rays come from different frames', async () => {
    const { onCameraView } = await renderArCamera()

    nativeCalls.unproject.mockResolvedValueOnce({ position: [0, 0, -50] })
    await emitFrames(2)

    expect(onCameraView.mock.lastCall[0].verticalFovDeg).toBeCloseTo(90)
  })
})

describe('scene events', () => {
  it('reports a plane and its removal', async () => {
    const { onPlaneUpdate, onPlaneRemove } = await renderArCamera()

    getSceneProps().onAnchorFound(ANDROID_PLANE_ANCHOR)
    getSceneProps().onAnchorRemoved(ANDROID_PLANE_ANCHOR)

    expect(onPlaneUpdate).toHaveBeenCalledWith(expect.objectContaining({ id: 'plane-1' }))
    expect(onPlaneRemove).toHaveBeenCalledWith('plane-1')
  })

  it('reports feature points without their confidence', async () => {
    const { onPoints } = await renderArCamera()

    getSceneProps().onARPointCloudUpdate({ points: [[1, 2, 3, 0.8]], identifiers: [7] })

    expect(onPoints).toHaveBeenCalledWith([{ x: 1, y: 2, z: 3 }])
  })

  it('reports tracking as unavailable only after it has been normal', async () => {
    const { onTrackingChange } = await renderArCamera()

    for (const state of [1, 3, 1]) getSceneProps().onTrackingUpdated(state, 1)

    expect(onTrackingChange.mock.calls.flat()).toEqual(['initializing', 'normal', 'unavailable'])
  })
})

describe('performHitTest', () => {
  const NATIVE_HITS = [{ type: 'DepthPoint', transform: { position: [0, 0, -1] } }]
  const EXPECTED_HITS = [{ source: 'depth', position: { x: 0, y: 0, z: -1 } }]

  it('tests the point in integer physical pixels', async () => {
    const { camera } = await renderArCamera()
    nativeCalls.performARHitTestWithPoint.mockResolvedValue(NATIVE_HITS)

    expect(await camera.performHitTest({ x: 0.2501, y: 0.75 })).toEqual(EXPECTED_HITS)
    expect(nativeCalls.performARHitTestWithPoint).toHaveBeenCalledWith(
      100 * PixelRatio.get(),
      600 * PixelRatio.get()
    )
  })

  it.each([
    ['never settles on iOS', () => new Promise(() => {})],
    ['rejects on Android', () => Promise.reject(new Error('Invalid view'))]
  ])('returns no hits when the native call %s', async (_name, implementation) => {
    const { camera } = await renderArCamera()
    nativeCalls.performARHitTestWithPoint.mockImplementation(implementation)

    expect(await runToCompletion(() => camera.performHitTest({ x: 0.2, y: 0.2 }))).toEqual([])
  })

  it.each([
    ['uses a current', 0, EXPECTED_HITS],
    ['ignores a stale', 500, []]
  ])('%s per-frame result for the centre', async (_name, ageMs, expectedHits) => {
    const { camera } = await renderArCamera()
    nativeCalls.performARHitTestWithPoint.mockResolvedValue([])

    getSceneProps().onCameraARHitTest({ hitTestResults: NATIVE_HITS })
    await advanceTime(ageMs)

    expect(await camera.performHitTest(VIEW_CENTER)).toEqual(expectedHits)
  })
})

describe('capturePhoto', () => {
  function writeScreenshot(url: string) {
    new File(`file://${url}`).create({ intermediates: true })
    return { success: true, url, errorCode: -1 }
  }

  function getVisibility() {
    return {
      markers: screen.UNSAFE_getByType(ViroNode).props.visible,
      points: getSceneProps().displayPointCloud !== undefined
    }
  }

  it.each([
    ['iOS', '/private/var/mobile/tmp/photo.png'],
    ['Android', '/storage/emulated/0/Android/data/app/files/photo.jpg']
  ])('returns the %s screenshot from the cache with its camera view', async (_platform, url) => {
    const { camera } = await renderArCamera()
    nativeCalls.takeScreenshot.mockResolvedValue(writeScreenshot(url))

    expect(await runToCompletion(camera.capturePhoto)).toMatchObject({
      uri: new File(Paths.cache, Paths.basename(url)).uri,
      verticalFovDeg: expect.closeTo(90),
      height: 800 * PixelRatio.get()
    })
  })

  it('hides markers and points during the screenshot', async () => {
    const { camera } = await renderArCamera({ isPointCloudVisible: true })
    let visibility
    nativeCalls.takeScreenshot.mockImplementation(async () => {
      visibility = getVisibility()
      return writeScreenshot('/tmp/scene.png')
    })

    await runToCompletion(camera.capturePhoto)

    expect(visibility).toEqual({ markers: false, points: false })
  })

  it.each([
    ['fails', async () => ({ success: false, errorCode: 3 })],
    ['never settles', () => new Promise(() => {})]
  ])('rejects and restores the scene when the screenshot %s', async (_name, implementation) => {
    const { camera } = await renderArCamera({ isPointCloudVisible: true })
    nativeCalls.takeScreenshot.mockImplementation(implementation)

    await expect(runToCompletion(camera.capturePhoto)).rejects.toThrow('did not capture a photo')
    expect(getVisibility()).toEqual({ markers: true, points: true })
  })
})
