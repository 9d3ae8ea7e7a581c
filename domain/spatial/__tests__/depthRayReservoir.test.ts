import { createDepthRayReservoir } from '@domain/spatial/depthRayReservoir'

import { createPoint, ORIGIN } from './support/fixtures'

function sampleRayIndexes(rayCount, capacity) {
  const reservoir = createDepthRayReservoir(capacity)
  for (let index = 0; index < rayCount; index++) {
    reservoir.addRay({ origin: ORIGIN, end: createPoint(index, 0, 0) })
  }
  return reservoir.getRays().map(({ end }) => end.x)
}

it('keeps every ray up to its capacity', () => {
  expect(sampleRayIndexes(3, 3)).toEqual([0, 1, 2])
})

it('keeps early and late rays equally beyond its capacity', () => {
  const earlyIndexes = sampleRayIndexes(10_000, 1000).filter((index) => index < 5000)

  expect(earlyIndexes.length / 1000).toBeCloseTo(0.5, 1)
})
