import { createSeededRandom } from '@domain/common/random'
import { packPoints } from '@domain/spatial/mapFile'
import { createRay } from '@domain/spatial/projection'
import { castRayAtMap } from '@domain/spatial/rayCast'

import { expectPointNear } from './support/arbitraries'
import { createFloorPlane, createPoint, ORIGIN } from './support/fixtures'
import { castRayAtScene, createWalkView, samplePoints, startPumpScan } from './support/pumpScene'

/** Returns a horizontal 36 cm square of points that are 4 cm apart. */
function createSurface(heightM, centerX = 0) {
  const offsetsM = Array.from({ length: 10 }, (_, index) => (index - 4.5) * 0.04)
  return offsetsM.flatMap((x) => offsetsM.map((z) => createPoint(centerX + x, heightM, z)))
}

function createDepthRays(ends, origin = createPoint(0, 2, 0)) {
  return packPoints(ends.flatMap((end) => [origin, end]))
}

function castRayDown({ points = [], depthRays = [], planes = [], x = 0 }) {
  const ray = { origin: createPoint(x, 2, 0), direction: createPoint(0, -1, 0) }
  return castRayAtMap(ray, { points: packPoints(points), depthRays, planes })
}

describe('planes', () => {
  it('hits the nearest plane', () => {
    expectPointNear(castRayDown({ planes: [createFloorPlane(1, -1), createFloorPlane(1)] }), ORIGIN)
  })

  it('hits a plane with the opposite winding', () => {
    const plane = createFloorPlane(1)
    plane.vertices.reverse()

    expectPointNear(castRayDown({ planes: [plane] }), ORIGIN)
  })

  it('misses outside the polygon', () => {
    expect(castRayDown({ planes: [createFloorPlane(1)], x: 1.1 })).toBeNull()
  })

  it('prefers a plane to its own noisy points', () => {
    expectPointNear(
      castRayDown({ planes: [createFloorPlane(1)], points: createSurface(0.02) }),
      ORIGIN
    )
  })

  it('hits points that occlude a plane', () => {
    expectPointNear(
      castRayDown({ planes: [createFloorPlane(1, -1)], points: createSurface(0) }),
      ORIGIN
    )
  })
})

describe('points', () => {
  it('hits the front surface between its points', () => {
    expectPointNear(castRayDown({ points: [...createSurface(-0.3), ...createSurface(0)] }), ORIGIN)
  })

  it('passes the silhouette of a nearer part', () => {
    expectPointNear(
      castRayDown({ points: [...createSurface(0.5, 0.22), ...createSurface(0)] }),
      ORIGIN
    )
  })

  it.each([0.1, 0.5])('ignores an outlier %f m in front of a surface', (heightM) => {
    expectPointNear(
      castRayDown({ points: [createPoint(0, heightM, 0), ...createSurface(0)] }),
      ORIGIN
    )
  })

  it('returns null beside the mapped surface', () => {
    expect(castRayDown({ points: createSurface(0), x: 0.25 })).toBeNull()
  })
})

describe('depth rays', () => {
  const SIDE_CAMERA = createPoint(1.5, 2, 0)

  function expectHeightNear(hit, expectedHeightM) {
    expect(Math.abs(hit.y - expectedHeightM)).toBeLessThan(0.025)
  }

  it('hits a surface that was measured from another direction', () => {
    expectHeightNear(castRayDown({ depthRays: createDepthRays(createSurface(0), SIDE_CAMERA) }), 0)
  })

  it('hits the end of a depth ray that coincides with the cast ray', () => {
    expectHeightNear(castRayDown({ depthRays: createDepthRays([ORIGIN]) }), 0)
  })

  it('hits the nearer of two surfaces', () => {
    const depthRays = createDepthRays([...createSurface(-1), ...createSurface(0)], SIDE_CAMERA)

    expectHeightNear(castRayDown({ depthRays }), 0)
  })

  it('passes stray points in space that was measured as empty', () => {
    const depthRays = createDepthRays(createSurface(0))

    expectHeightNear(castRayDown({ depthRays, points: createSurface(0.5) }), 0)
  })

  it('hits the points of a nearer part that has no depth measurement', () => {
    const depthRays = createDepthRays(createSurface(0), SIDE_CAMERA)

    expectHeightNear(castRayDown({ depthRays, points: createSurface(1) }), 1)
  })

  it('returns null in space that depth rays only pass through', () => {
    expect(
      castRayDown({ depthRays: createDepthRays(createSurface(0), SIDE_CAMERA), x: 0.7 })
    ).toBeNull()
  })

  it('ignores a depth ray of zero length', () => {
    expect(castRayDown({ depthRays: createDepthRays([ORIGIN], ORIGIN) })).toBeNull()
  })
})

it('ignores surfaces behind the origin of the ray', () => {
  expect(castRayDown({ planes: [createFloorPlane(1, 3)], points: createSurface(3) })).toBeNull()
})

it('places 90% of taps on a scanned pump within 5 cm of its surface', () => {
  const random = createSeededRandom('taps')
  const session = startPumpScan()
  session.updatePlane(createFloorPlane(3))
  for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 10) {
    const view = createWalkView(azimuthDeg)
    session.setCameraView(view)
    session.addPoints(samplePoints(view, 800, random))
  }
  const map = session.buildMapFile()
  const taps = Array.from({ length: 1500 }, () => {
    const view = createWalkView(360 * random())
    const point = { x: random(), y: random() }
    return { ray: createRay(view, point), ...castRayAtScene(view, point) }
  }).filter(({ isOnPump }) => isOnPump)

  const accurateTaps = taps.filter(({ ray, position }) => {
    const hit = castRayAtMap(ray, map)
    return hit && position.distanceTo(hit) <= 0.05
  })

  expect(accurateTaps.length / taps.length).toBeGreaterThanOrEqual(0.9)
})
