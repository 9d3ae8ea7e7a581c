import { fromViroTransform, toViroTransform } from '@/adapters/viro/coordinates'
import {
  convertCameraTransform,
  convertHitResults,
  convertImageAnchor,
  convertPlaneAnchor,
  convertTrackingState
} from '@/adapters/viro/payloads'
import { rotateVector, transformPoint } from '@domain/spatial/pose'

import {
  ANDROID_IMAGE_ANCHOR,
  ANDROID_PLANE_ANCHOR,
  IOS_IMAGE_ANCHOR,
  IOS_PLANE_ANCHOR
} from './support/anchors'

function matchPoint(x: number, y: number, z: number) {
  return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6), z: expect.closeTo(z, 6) }
}

it('applies the x rotation before the y rotation', () => {
  const { rotation } = fromViroTransform({ position: [0, 0, 0], rotation: [90, 90, 0] })

  expect(rotateVector({ x: 0, y: 1, z: 0 }, rotation)).toEqual(matchPoint(1, 0, 0))
})

it('converts a pose back to the same Euler angles', () => {
  const pose = fromViroTransform({ position: [0, 0, 0], rotation: [20, -50, 130] })

  expect(toViroTransform(pose).rotation.map(Math.round)).toEqual([20, -50, 130])
})

it('builds the camera rotation from the forward and up vectors', () => {
  const pose = convertCameraTransform({ position: [1, 2, 3], forward: [1, 0, 0], up: [0, 0, 1] })

  expect(transformPoint({ x: 0, y: 1, z: -2 }, pose)).toEqual(matchPoint(3, 2, 4))
})

describe.each([
  ['iOS', IOS_IMAGE_ANCHOR, IOS_PLANE_ANCHOR],
  ['Android', ANDROID_IMAGE_ANCHOR, ANDROID_PLANE_ANCHOR]
])('%s', (_platform, imageAnchor, planeAnchor) => {
  it('gives a wall tag x to its right, y to its top and z out of the paper', () => {
    const pose = convertImageAnchor(imageAnchor)

    expect(transformPoint({ x: 0.1, y: 0.2, z: 0.3 }, pose)).toEqual(matchPoint(1.1, 2.2, 3.3))
  })

  it('converts plane vertices to world coordinates', () => {
    expect(convertPlaneAnchor(planeAnchor)).toEqual({
      id: 'plane-1',
      vertices: [matchPoint(0, 1, -2), matchPoint(1, 1, -2), matchPoint(0, 0, -2)]
    })
  })

  it('does not treat an image anchor as a plane', () => {
    expect(convertPlaneAnchor(imageAnchor)).toBeNull()
  })
})

it.each(['lastKnownPose', 'notTracking'])(
  'drops an Android tag pose that is %s',
  (trackingMethod) => {
    expect(convertImageAnchor({ ...ANDROID_IMAGE_ANCHOR, trackingMethod })).toBeNull()
  }
)

it.each([
  ['DepthPoint', ['depth']],
  ['ExistingPlaneUsingExtent', ['plane']],
  ['FeaturePoint', ['feature_point']],
  ['ExistingPlane', []],
  ['EstimatedHorizontalPlane', []]
])('converts a hit of type %s to the sources %j', (type, expectedSources) => {
  const hits = convertHitResults([{ type, transform: { position: [1, 2, 3] } }])

  expect(hits.map((hit) => hit.source)).toEqual(expectedSources)
})

it.each([
  ['iOS', 2, 1, 'initializing'],
  ['iOS', 2, 2, 'excessive_motion'],
  ['iOS', 2, 3, 'insufficient_features'],
  ['iOS', 3, 1, 'normal'],
  ['Android', 1, 1, 'unavailable'],
  ['Android', 1, 2, 'excessive_motion'],
  ['Android', 1, 4, 'low_light']
])('converts %s tracking state %i with reason %i to %s', (_platform, state, reason, expected) => {
  expect(convertTrackingState(state, reason)).toBe(expected)
})
