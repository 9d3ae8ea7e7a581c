import fc from 'fast-check'

import { calculateDistance } from '@domain/spatial/pose'

import { createPose } from './fixtures'

fc.configureGlobal({ seed: 1 })

const coordinateArbitrary = fc.integer({ min: -5000, max: 5000 }).map((valueMm) => valueMm / 1000)
const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000)

export const angleArbitrary = fc.oneof(
  fc.constantFrom(-90, 0, 90, 180),
  fc.integer({ min: -180, max: 180 })
)

export const pointArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  z: coordinateArbitrary
})

export const normalizedPointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary })

export const poseArbitrary = fc
  .tuple(pointArbitrary, angleArbitrary, angleArbitrary, angleArbitrary)
  .map(([position, yawDeg, pitchDeg, rollDeg]) =>
    createPose(position, { yawDeg, pitchDeg, rollDeg })
  )

/** The transform between two AR sessions, which share only the direction of gravity. */
export const worldChangeArbitrary = fc
  .tuple(pointArbitrary, angleArbitrary)
  .map(([position, yawDeg]) => createPose(position, { yawDeg }))

export function expectPointNear(actual, expected, toleranceM = 1e-6) {
  expect(calculateDistance(actual, expected)).toBeLessThan(toleranceM)
}
