import { degToRad } from 'three/src/math/MathUtils.js'

import { DWELL_DURATION_MS, DwellDetector } from '@/lib/handsFree/DwellDetector'

/** Samples each angle half a dwell after the previous one. */
function listProgress(anglesDeg) {
  const detector = new DwellDetector()
  return anglesDeg.map(degToRad).map((angle, index) => {
    const direction = { x: Math.sin(angle), y: 0, z: -Math.cos(angle) }
    return detector.addSample(direction, (index * DWELL_DURATION_MS) / 2)
  })
}

it('does not start before the aim has moved', () => {
  expect(listProgress([0, 1, 0, 1])).toEqual([0, 0, 0, 0])
})

it('completes despite a small sway', () => {
  expect(listProgress([0, 10, 11, 9.5])).toEqual([0, 0, 0.5, 1])
})

it('starts again when the aim drifts', () => {
  expect(listProgress([0, 10, 10, 13, 13])).toEqual([0, 0, 0.5, 0, 0.5])
})

it('completes once for one dwell', () => {
  expect(listProgress([0, 10, 10, 10, 10, 10, 10])).toEqual([0, 0, 0.5, 1, 0, 0, 0])
})
