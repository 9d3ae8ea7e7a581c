import { resolveAnchor, selectBestHit } from '@domain/spatial/hitTest'
import { VIEW_CENTER } from '@domain/spatial/projection'

import { expectPointNear } from './support/arbitraries'
import { createFloorPlane, createPoint, createPose, createView, ORIGIN } from './support/fixtures'

describe('selectBestHit', () => {
  it.each([
    ['the nearer of depth and plane', { depth: 2, plane: 1.9 }, 1.9],
    ['a surface over a slightly nearer feature point', { plane: 2, feature_point: 1.95 }, 2],
    ['a clearly nearer feature point', { plane: 2, feature_point: 1.5 }, 1.5],
    ['a feature point when there is no surface', { feature_point: 3 }, 3],
    ['nothing that is out of range', { depth: 0.1, plane: 5.1 }, undefined]
  ])('selects %s', (_name, distancesM, expectedDistanceM) => {
    const hits = Object.entries(distancesM).map(([source, z]) => ({
      source,
      position: createPoint(0, 0, z)
    }))

    expect(selectBestHit(hits, ORIGIN)?.z).toBe(expectedDistanceM)
  })
})

describe('resolveAnchor', () => {
  const query = {
    hits: [],
    point: VIEW_CENTER,
    view: createView(createPoint(0, 1, 1)),
    originPose: createPose(createPoint(1, 0, 0)),
    map: { points: [], depthRays: [], planes: [createFloorPlane(3)] }
  }

  it('prefers a live hit to the saved map', () => {
    const hits = [{ source: 'depth', position: createPoint(0, 0.5, 0.5) }]

    expectPointNear(resolveAnchor({ ...query, hits }), createPoint(-1, 0.5, 0.5))
  })

  it('falls back to the saved map', () => {
    expectPointNear(resolveAnchor(query), createPoint(-1, 0, 0))
  })

  it('returns null without a hit or a map', () => {
    expect(resolveAnchor({ ...query, map: null })).toBeNull()
  })
})
