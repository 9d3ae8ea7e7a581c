import { smoothDepthRays } from '@domain/spatial/depthRays'

import { createPoint } from './support/fixtures'

function createVerticalRay(x, endHeightM, originHeightM = 3) {
  return { origin: createPoint(x, originHeightM, 0), end: createPoint(x, endHeightM, 0) }
}

const NOISY_RAYS = [createVerticalRay(0, 0.02), createVerticalRay(0.01, -0.02)]

it('reduces the depth noise of neighbouring rays', () => {
  const errorsM = smoothDepthRays(NOISY_RAYS).map(({ end }) => Math.abs(end.y))

  expect(Math.max(...errorsM)).toBeLessThan(0.005)
})

it('keeps each end on its own ray', () => {
  expect(smoothDepthRays(NOISY_RAYS).map(({ end }) => end.x)).toEqual([0, 0.01])
})

it('keeps the depth step at a silhouette', () => {
  const rays = [createVerticalRay(0, 0), createVerticalRay(0.01, 0.2)]

  expect(smoothDepthRays(rays)).toEqual(rays)
})

it('keeps the two faces of a thin part apart', () => {
  const rays = [createVerticalRay(0, 0.02), createVerticalRay(0, -0.02, -3)]

  expect(smoothDepthRays(rays)).toEqual(rays)
})
