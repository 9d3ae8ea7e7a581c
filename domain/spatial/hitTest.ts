import { calculateDistance, transformViewToTag, transformWorldToTag } from './pose'
import { createRay } from './projection'
import { castRayAtMap, type MapSurfaces } from './rayCast'
import type { CameraView, HitTestResult, NormalizedPoint, Point3, Pose } from './types'

const MIN_HIT_DISTANCE_M = 0.15
const MAX_HIT_DISTANCE_M = 5

/** Feature points are noisy, so one must be this much nearer than a surface to outrank it. */
const FEATURE_POINT_MARGIN_M = 0.1

interface AnchorQuery {
  /** The result of `performHitTest(point)`. */
  hits: HitTestResult[]
  point: NormalizedPoint
  /** The live view, in world coordinates. */
  view: CameraView
  originPose: Pose
  map: MapSurfaces | null
}

export function isInHitRange(position: Point3, cameraPosition: Point3): boolean {
  const distanceM = calculateDistance(position, cameraPosition)
  return distanceM >= MIN_HIT_DISTANCE_M && distanceM <= MAX_HIT_DISTANCE_M
}

/** Returns the world position of the most reliable of `hits`, or null if none is in range. */
export function selectBestHit(hits: HitTestResult[], cameraPosition: Point3): Point3 | null {
  function calculateCost({ source, position }: HitTestResult): number {
    const marginM = source === 'feature_point' ? FEATURE_POINT_MARGIN_M : 0
    return calculateDistance(position, cameraPosition) + marginM
  }

  const [bestHit] = hits
    .filter(({ position }) => isInHitRange(position, cameraPosition))
    .sort((first, second) => calculateCost(first) - calculateCost(second))
  return bestHit?.position ?? null
}

/** Returns the tag-frame position of a tap in live AR: the best hit, or else the saved map's. */
export function resolveAnchor({ hits, point, view, originPose, map }: AnchorQuery): Point3 | null {
  const liveHit = selectBestHit(hits, view.pose.position)
  if (liveHit) return transformWorldToTag(liveHit, originPose)
  if (!map) return null
  const ray = createRay(transformViewToTag(view, originPose), point)
  const mapHit = castRayAtMap(ray, map)
  return mapHit && isInHitRange(mapHit, ray.origin) ? mapHit : null
}
