import {
  createLandPath,
  projectCoordinates,
  unprojectCoordinates,
  WORLD_SIZE
} from '@/lib/equipment/worldProjection'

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

it('draws no visible landmass across the whole map', () => {
  const ringWidths = createLandPath()
    .match(/[^MZ]+/g)
    .map((ring) => ring.split('L').map((vertex) => vertex.split(',').map(Number)))
    .filter((vertices) => vertices.some(([, y]) => y < WORLD_SIZE.height))
    .map((vertices) => vertices.map(([x]) => x))
    .map((xValues) => Math.max(...xValues) - Math.min(...xValues))

  expect(Math.max(...ringWidths) / WORLD_SIZE.width).toBeCloseTo(0.58)
})
