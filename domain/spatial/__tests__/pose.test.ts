import fc from 'fast-check'

import {
  composePoses,
  transformPoint,
  transformTagToWorld,
  transformViewToTag,
  transformWorldToTag
} from '@domain/spatial/pose'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { expectPointNear, pointArbitrary, poseArbitrary } from './support/arbitraries'
import { createPoint, createPose, createView } from './support/fixtures'

it('rotates and then translates a point from the tag frame to the world', () => {
  const originPose = createPose(createPoint(10, 0, 0), { yawDeg: 90 })

  expectPointNear(transformTagToWorld(createPoint(0, 0, 1), originPose), createPoint(11, 0, 0))
})

it('inverts transformTagToWorld with transformWorldToTag', () => {
  fc.assert(
    fc.property(pointArbitrary, poseArbitrary, (point, pose) => {
      expectPointNear(transformWorldToTag(transformTagToWorld(point, pose), pose), point)
    })
  )
})

it('composes poses so that the child applies first', () => {
  fc.assert(
    fc.property(pointArbitrary, poseArbitrary, poseArbitrary, (point, parent, child) => {
      const expectedPoint = transformPoint(transformPoint(point, child), parent)

      expectPointNear(transformPoint(point, composePoses(parent, child)), expectedPoint)
    })
  )
})

it('omits the uri of a photo from its tag-frame view', () => {
  const photo = { ...createView(createPoint(0, 0, 2)), uri: 'file:///photo.jpg' }

  expect(transformViewToTag(photo, IDENTITY_POSE)).not.toHaveProperty('uri')
})
