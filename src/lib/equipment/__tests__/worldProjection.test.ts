import { projectCoordinates, unprojectCoordinates } from '@/lib/equipment/worldProjection'

it.each([
  { lat: 51.9, lng: 4.5 },
  { lat: -33.9, lng: 151.2 },
  { lat: 29.8, lng: -95.4 }
])('restores %j from its projection', (coordinates) => {
  expect(unprojectCoordinates(projectCoordinates(coordinates))).toEqual(coordinates)
})

it('clamps an Antarctic site to the bottom edge', () => {
  expect(projectCoordinates({ lat: -78, lng: 90 })).toEqual({ x: 0.75, y: 1 })
})
