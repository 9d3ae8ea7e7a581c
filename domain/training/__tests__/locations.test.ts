import { createStepFixture } from '@domain/procedures/__tests__/support/fixtures'
import { IDENTITY_POSE } from '@domain/spatial/types'
import { addMissingKeyframes, groupStepsByLocation } from '@domain/training/locations'

import { createAttemptFixture } from './fixtures'

function listOrders(anchorXs) {
  return createAttemptFixture(anchorXs).locations.map(({ steps }) =>
    steps.map(({ order }) => order)
  )
}

/** Shows the point (`x`, 0, 0) from a distance of 1 m. */
function createKeyframeAt(x) {
  const pose = { ...IDENTITY_POSE, position: { x, y: 0, z: 1 } }
  return { mediaKey: `photo-${x}`, pose, verticalFovDeg: 60, width: 100, height: 100 }
}

it('gives steps within 3 cm one location', () => {
  expect(listOrders([0, 0.05, 0.02])).toEqual([[1, 3], [2]])
})

it('orders locations by position and not by step', () => {
  expect(listOrders([2, 0, 1])).toEqual([[2], [3], [1]])
})

it('adds a close-up only for a location that the map does not show', () => {
  const steps = [0.1, 5].map((x) =>
    createStepFixture({ anchor: { x, y: 0, z: 0 }, keyframe: createKeyframeAt(x) })
  )

  const map = addMissingKeyframes({ keyframes: [createKeyframeAt(0)] }, groupStepsByLocation(steps))

  expect(map.keyframes.map(({ mediaKey }) => mediaKey)).toEqual(['photo-0', 'photo-5'])
})
