import fc from 'fast-check'

import { createVoxelFilter } from '@domain/spatial/voxelFilter'

import { pointArbitrary } from './support/arbitraries'
import { createPoint, ORIGIN } from './support/fixtures'

/** Six points in separate fine voxels, which span two coarse ones. */
function createRow(y = 0) {
  return Array.from({ length: 6 }, (_, index) => createPoint(0.01 + index * 0.03, y, 0))
}

function filterPoints(points, { maxVoxelCount = 100, floorHeightM = Infinity } = {}) {
  const filter = createVoxelFilter({ center: ORIGIN, detailRadiusM: 2, maxVoxelCount })
  filter.setFloorHeight(floorHeightM)
  for (const point of points) filter.addPoint(point)
  return filter.getPoints()
}

it('averages the points of one voxel', () => {
  expect(filterPoints([ORIGIN, createPoint(0.02, 0, 0)])).toEqual([createPoint(0.01, 0, 0)])
})

it('uses fine voxels near the centre', () => {
  expect(filterPoints(createRow())).toHaveLength(6)
})

it('uses coarse voxels beyond the detail radius', () => {
  expect(filterPoints(createRow(3))).toHaveLength(2)
})

it('uses coarse voxels on the floor', () => {
  expect(filterPoints(createRow(-1), { floorHeightM: -1 })).toHaveLength(2)
})

it('omits scatter beside a well-observed point', () => {
  expect(filterPoints([ORIGIN, ORIGIN, ORIGIN, createPoint(0, 0, 0.03)])).toEqual([ORIGIN])
})

it('does not sample the depth noise above the floor', () => {
  const filter = createVoxelFilter({ center: ORIGIN, detailRadiusM: 2, maxVoxelCount: 100 })
  filter.setFloorHeight(-1)

  filter.addPoint(createPoint(0, -0.94, 0))

  expect(filter.sampleDetailPoint(() => 0)).toBeNull()
})

it('admits a new surface at the limit', () => {
  const newPoint = createPoint(1, 1, 1)

  expect(filterPoints([...createRow(), newPoint], { maxVoxelCount: 6 })).toContainEqual(newPoint)
})

it('keeps an old, sparse surface at the limit', () => {
  const oldPoint = createPoint(-1, -1, -1)

  expect(
    filterPoints([oldPoint, ...createRow(), ...createRow(1)], { maxVoxelCount: 7 })
  ).toContainEqual(oldPoint)
})

it('never exceeds the limit', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 30 }), (points) => {
      expect(
        filterPoints([...createRow(), ...points], { maxVoxelCount: 10 }).length
      ).toBeLessThanOrEqual(10)
    })
  )
})
