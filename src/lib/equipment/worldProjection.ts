import { feature } from 'topojson-client'
import landTopology from 'world-atlas/land-110m.json'

import { type Coordinates, MAX_LONGITUDE_DEG } from '@domain/equipment/types'
import type { NormalizedPoint } from '@domain/spatial/types'

const NORTH_EDGE_DEG = 84
const SOUTH_EDGE_DEG = -58
/** Afro-Eurasia, the widest, spans 58% of the map. */
const MAX_LANDMASS_WIDTH_FRACTION = 0.75

/** An equirectangular map without the polar regions, in units of one degree. */
export const WORLD_SIZE = { width: 2 * MAX_LONGITUDE_DEG, height: NORTH_EDGE_DEG - SOUTH_EDGE_DEG }

/** A ring that crosses the antimeridian continues past the map's right edge. */
function createRingPath(ring: number[][]): string {
  const points = ring.map(([lng = 0, lat = 0]) => projectCoordinates({ lat, lng }))
  const maxX = Math.max(...points.map(({ x }) => x))
  const vertices = points.map(({ x, y }) => {
    const unwrappedX = maxX - x > MAX_LANDMASS_WIDTH_FRACTION ? x + 1 : x
    return `${(unwrappedX * WORLD_SIZE.width).toFixed(1)},${(y * WORLD_SIZE.height).toFixed(1)}`
  })
  return `M${vertices.join('L')}Z`
}

/** Returns the SVG path of all land, in the units of `WORLD_SIZE`. */
export function createLandPath(): string {
  return feature(landTopology, landTopology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []
    )
    .map(createRingPath)
    .join('')
}

/** A polar latitude is clamped to the map's edge. */
export function projectCoordinates({ lat, lng }: Coordinates): NormalizedPoint {
  const clampedLat = Math.min(Math.max(lat, SOUTH_EDGE_DEG), NORTH_EDGE_DEG)
  return {
    x: (lng + MAX_LONGITUDE_DEG) / WORLD_SIZE.width,
    y: (NORTH_EDGE_DEG - clampedLat) / WORLD_SIZE.height
  }
}

/** Rounds to 0.1°, because a tap is no more precise than that. */
export function unprojectCoordinates({ x, y }: NormalizedPoint): Coordinates {
  return {
    lat: Number((NORTH_EDGE_DEG - y * WORLD_SIZE.height).toFixed(1)),
    lng: Number((x * WORLD_SIZE.width - MAX_LONGITUDE_DEG).toFixed(1))
  }
}
