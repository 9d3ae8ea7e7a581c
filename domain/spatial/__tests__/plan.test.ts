import { packPoints } from '@domain/spatial/mapFile'
import { calculatePlanBounds, createPlan, projectToPlan } from '@domain/spatial/plan'

import { createMapFixture, createPoint } from './support/fixtures'

const FLOOR_POINT = createPoint(1, -1, 1)

function getFootprintHeights(points) {
  const map = createMapFixture({ points: packPoints([FLOOR_POINT, ...points]) })
  return createPlan(map).points.map(({ heightM }) => heightM)
}

it.each([
  ['on a wall', createPoint(0, -1, 0), createPoint(1, 3, 2)],
  ['lying flat', createPoint(0, 0, -1), createPoint(1, -2, 3)],
  ['sideways on a wall', createPoint(1, 0, 0), createPoint(-3, 1, 2)]
])('projects along gravity for a tag %s', (_name, gravity, position) => {
  expect(projectToPlan(position, gravity)).toEqual({
    x: expect.closeTo(1),
    y: expect.closeTo(2),
    heightM: expect.closeTo(3)
  })
})

it('omits the floor from the footprint', () => {
  expect(getFootprintHeights([])).toEqual([])
})

it('keeps the highest point of a cell', () => {
  expect(getFootprintHeights([createPoint(0.1, 0.5, 0.1), createPoint(0.1, 0.2, 0.1)])).toEqual([
    0.5
  ])
})

it('omits points beyond the keyframe positions', () => {
  expect(getFootprintHeights([createPoint(3, 0, 0)])).toEqual([])
})

it('pads the bounds around the tag and the points', () => {
  expect(calculatePlanBounds([{ x: 2, y: -1, heightM: 0 }])).toEqual({
    x: -0.3,
    y: -1.3,
    width: expect.closeTo(2.6),
    height: expect.closeTo(1.6)
  })
})
