import fc from 'fast-check'

import { calculateMovedTagPose } from '@domain/spatial/movedTag'
import {
  composePoses,
  invertPose,
  rotateVector,
  transformPoint,
  transformWorldToTag,
  WORLD_GRAVITY
} from '@domain/spatial/pose'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { expectPointNear, pointArbitrary, poseArbitrary } from './support/arbitraries'
import { createPoint, ORIGIN } from './support/fixtures'

const ALIGNMENT = { gravity: WORLD_GRAVITY, tagWorldPose: IDENTITY_POSE }
const FIRST_POINT = { tag: ORIGIN, world: ORIGIN }

it('recovers any new tagPose from two reference points', () => {
  fc.assert(
    fc.property(poseArbitrary, poseArbitrary, pointArbitrary, (originPose, expectedPose, point) => {
      const gravity = rotateVector(WORLD_GRAVITY, invertPose(originPose).rotation)
      const tagWorldPose = composePoses(originPose, expectedPose)
      const [first, second] = [ORIGIN, createPoint(1, 0.4, -0.5)].map((world) => ({
        tag: transformWorldToTag(world, originPose),
        world
      }))

      const tagPose = calculateMovedTagPose({ gravity, tagWorldPose }, first, second)

      expectPointNear(transformPoint(point, tagPose), transformPoint(point, expectedPose))
    })
  )
})

it('refuses points that are far apart only vertically', () => {
  const position = createPoint(0.2, 2, 0)

  expect(() =>
    calculateMovedTagPose(ALIGNMENT, FIRST_POINT, { tag: position, world: position })
  ).toThrow(expect.objectContaining({ code: 'spatial.reference_points_too_close' }))
})

it.each([
  ['horizontal', createPoint(0, 0, 1.25)],
  ['vertical', createPoint(1, 0.25, 0)]
])('refuses points whose measured %s separation disagrees', (_name, world) => {
  expect(() =>
    calculateMovedTagPose(ALIGNMENT, FIRST_POINT, { tag: createPoint(1, 0, 0), world })
  ).toThrow(
    expect.objectContaining({
      code: 'spatial.reference_points_mismatch',
      params: { mismatchCm: 25 }
    })
  )
})
