import { geoEquirectangular, geoPath } from 'd3-geo'
import { feature } from 'topojson-client'
import landTopology from 'world-atlas/land-110m.json'

import { type Coordinates, MAX_LONGITUDE_DEG } from '@domain/equipment/types'
import type { NormalizedPoint } from '@domain/spatial/types'

const NORTH_EDGE_DEG = 84
const SOUTH_EDGE_DEG = -58
const DEGREES_PER_RADIAN = 180 / Math.PI

/** An equirectangular map without the polar regions, in units of one degree. */
export const WORLD_SIZE = { width: 2 * MAX_LONGITUDE_DEG, height: NORTH_EDGE_DEG - SOUTH_EDGE_DEG }

/** Returns the SVG path of all land, in the units of `WORLD_SIZE`. */
export function createLandPath(): string {
  const projection = geoEquirectangular()
    .scale(DEGREES_PER_RADIAN)
    .translate([MAX_LONGITUDE_DEG, NORTH_EDGE_DEG])
    .precision(0)
  return geoPath(projection).digits(1)(feature(landTopology, landTopology.objects.land)) ?? ''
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
