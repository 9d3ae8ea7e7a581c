import { createOccupancyProfile, findSurfaceDistance, isDistanceObserved } from './occupancyProfile'
import { intersectPlane, type PlaneHit } from './planes'
import { intersectPointCloud } from './pointCloudIntersection'
import { toPoint3, toVector3 } from './pose'
import type { Point3, Ray, SpatialMapFile } from './types'

/** Points this near to a plane are noisy samples of it, and the plane is the better estimate. */
const PLANE_TOLERANCE_M = 0.025
/** Estimates from feature rays and from points that are this close are of one surface. */
const SAME_SURFACE_TOLERANCE_M = 0.1

export type MapSurfaces = Pick<SpatialMapFile, 'points' | 'depthRays' | 'raySource' | 'planes'>

/** Depth rays decide wherever they reach. Points cover the rest. */
function intersectMeasurements(ray: Ray, map: MapSurfaces): number | null {
  const profile = createOccupancyProfile(ray, map.depthRays, map.raySource)
  const depthDistanceM = findSurfaceDistance(profile)
  const pointDistanceM = intersectPointCloud(ray, map.points)
  if (depthDistanceM === null) return pointDistanceM
  if (pointDistanceM === null) return depthDistanceM
  const isSameSurface = Math.abs(depthDistanceM - pointDistanceM) < SAME_SURFACE_TOLERANCE_M
  // The wide kernel of feature rays blurs a textured part, which its points resolve.
  if (map.raySource === 'feature_point' && isSameSurface)
    return (depthDistanceM + pointDistanceM) / 2
  if (isDistanceObserved(profile, pointDistanceM)) return depthDistanceM
  return Math.min(depthDistanceM, pointDistanceM)
}

function selectHitDistance(
  planeHit: PlaneHit | null,
  pointDistanceM: number | null
): number | null {
  if (!planeHit) return pointDistanceM
  if (pointDistanceM === null) return planeHit.distanceM
  const heightAbovePlaneM = (planeHit.distanceM - pointDistanceM) * planeHit.incidenceCosine
  return heightAbovePlaneM > PLANE_TOLERANCE_M ? pointDistanceM : planeHit.distanceM
}

/** Returns the first mapped surface along `ray`, or null. Both are in the tag frame. */
export function castRayAtMap(ray: Ray, map: MapSurfaces): Point3 | null {
  const [planeHit = null] = map.planes
    .flatMap((plane) => intersectPlane(ray, plane) ?? [])
    .sort((first, second) => first.distanceM - second.distanceM)
  const distanceM = selectHitDistance(planeHit, intersectMeasurements(ray, map))
  if (distanceM === null) return null
  return toPoint3(toVector3(ray.direction).multiplyScalar(distanceM).add(ray.origin))
}
