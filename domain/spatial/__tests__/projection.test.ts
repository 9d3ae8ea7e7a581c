import fc from 'fast-check'

import { toVector3 } from '@domain/spatial/pose'
import {
  calculateCoverFit,
  createRay,
  findBestKeyframe,
  getMarkerDirection,
  mapImageToView,
  mapViewToImage,
  projectPoint
} from '@domain/spatial/projection'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { normalizedPointArbitrary, poseArbitrary } from './support/arbitraries'
import { createPoint, createView } from './support/fixtures'

const VIEW = { pose: IDENTITY_POSE, verticalFovDeg: 90, width: 200, height: 100 }

function matchPoint({ x, y }) {
  return expect.objectContaining({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) })
}

describe('projectPoint', () => {
  it('maps the top right of the frustum to (1, 0)', () => {
    expect(projectPoint(VIEW, createPoint(2, 1, -1))).toEqual(matchPoint({ x: 1, y: 0 }))
  })

  it('returns null behind the camera', () => {
    expect(projectPoint(VIEW, createPoint(0, 0, 1))).toBeNull()
  })

  it('inverts createRay', () => {
    fc.assert(
      fc.property(poseArbitrary, normalizedPointArbitrary, (pose, point) => {
        const view = { ...VIEW, pose }
        const { origin, direction } = createRay(view, point)

        expect(projectPoint(view, toVector3(origin).add(direction))).toEqual(matchPoint(point))
      })
    )
  })
})

describe('findBestKeyframe', () => {
  const front = createView(createPoint(0, 0, 2))
  const back = createView(createPoint(0, 0, -2))

  it('selects the keyframe on the same side as the position', () => {
    expect(findBestKeyframe([front, back], createPoint(0, 0, -0.3))).toBe(back)
  })

  it('returns null when no keyframe shows the position', () => {
    expect(findBestKeyframe([front, back], createPoint(0, 9, 0))).toBeNull()
  })
})

describe('getMarkerDirection', () => {
  it('reports the distance of a visible marker', () => {
    expect(getMarkerDirection(VIEW, createPoint(3, 0, -4))).toMatchObject({
      isOnScreen: true,
      distanceM: 5
    })
  })

  it.each([
    ['above', createPoint(0, 5, -1), 0],
    ['on the right', createPoint(5, 0, -1), 90],
    ['behind on the left', createPoint(-0.1, 0, 3), -90],
    ['directly behind', createPoint(0, 0, 3), 90]
  ])('points at a marker %s', (_name, position, expectedAngleDeg) => {
    expect(getMarkerDirection(VIEW, position)).toMatchObject({
      isOnScreen: false,
      angleDeg: expect.closeTo(expectedAngleDeg)
    })
  })
})

describe('calculateCoverFit', () => {
  const imageSize = { width: 400, height: 200 }
  const viewSize = { width: 100, height: 100 }

  it('crops a wide image equally on both sides', () => {
    expect(calculateCoverFit(imageSize, viewSize)).toMatchObject({ left: -50, top: 0, width: 200 })
  })

  it('centres the focus point', () => {
    const focus = { x: 0.3, y: 0.6 }
    const fit = calculateCoverFit(imageSize, viewSize, { focus, zoom: 3 })

    expect(mapImageToView(focus, fit)).toEqual(matchPoint({ x: 0.5, y: 0.5 }))
  })

  it('stops panning at the edge of the image', () => {
    const focus = { x: 1, y: 0 }
    const fit = calculateCoverFit(imageSize, viewSize, { focus, zoom: 2 })

    expect(mapImageToView(focus, fit)).toEqual(matchPoint(focus))
  })

  it('inverts mapImageToView with mapViewToImage', () => {
    fc.assert(
      fc.property(normalizedPointArbitrary, normalizedPointArbitrary, (focus, point) => {
        const fit = calculateCoverFit(imageSize, viewSize, { focus, zoom: 2.5 })

        expect(mapViewToImage(mapImageToView(point, fit), fit)).toEqual(matchPoint(point))
      })
    )
  })
})
