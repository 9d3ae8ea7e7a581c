import fc from 'fast-check'

import { calculateOrbit, clampOrbit, createOrbitView } from '@domain/spatial/orbit'
import { rotateVector, toVector3, WORLD_GRAVITY } from '@domain/spatial/pose'
import { projectPoint } from '@domain/spatial/projection'

import {
  angleArbitrary,
  expectPointNear,
  pointArbitrary,
  poseArbitrary
} from './support/arbitraries'

const SIZE = { width: 400, height: 300 }

const mapArbitrary = poseArbitrary.map(({ position, rotation }) => ({
  center: position,
  gravity: rotateVector(WORLD_GRAVITY, rotation)
}))

it('shows gravity pointing down from the middle of the view', () => {
  fc.assert(
    fc.property(mapArbitrary, angleArbitrary, (map, azimuthDeg) => {
      const view = createOrbitView(map, { azimuthDeg, elevationDeg: 30, distanceM: 3 }, SIZE)

      const point = projectPoint(view, toVector3(map.center).add(map.gravity))

      expect(point.x).toBeCloseTo(0.5)
      expect(point.y).toBeGreaterThan(0.5)
    })
  )
})

it('finds the orbit of a camera position', () => {
  fc.assert(
    fc.property(mapArbitrary, pointArbitrary, (map, position) => {
      expectPointNear(
        createOrbitView(map, calculateOrbit(map, position), SIZE).pose.position,
        position
      )
    })
  )
})

it('clamps elevation and distance but not azimuth', () => {
  expect(clampOrbit({ azimuthDeg: 400, elevationDeg: 120, distanceM: 0 })).toEqual({
    azimuthDeg: 400,
    elevationDeg: 85,
    distanceM: 0.4
  })
})
