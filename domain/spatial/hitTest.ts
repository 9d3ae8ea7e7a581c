import { calculateDistance, transformViewToTag, transformWorldToTag } from './pose'
import { createRay } from './projection'
import { castRayAtMap, type MapSurfaces } from './rayCast'
import type { CameraView, HitTestResult, NormalizedPoint, Point3, Pose } from './types'

export const MIN_HIT_DISTANCE_M = 0.15
export const MAX_HIT_DISTANCE_M = 5

/** Feature points are noisy, so one must be this much nearer than a surface to outrank it. */
const FEATURE_POINT_MARGIN_M = 0.1

const GRID_SIZE = 4
const GRID_MARGIN = 0.1
/** Increments of the R2 low-discrepancy sequence, which fills a square evenly without repeating. */
const GRID_OFFSET_STEP = { x: 0.7548776662, y: 0.569840291 }

export interface AnchorQuery {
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

/** Returns the view points to hit-test while scanning. Each `passIndex` shifts the grid. */
export function createHitTestGrid(passIndex: number): NormalizedPoint[] {
  const cellSize = (1 - 2 * GRID_MARGIN) / GRID_SIZE
  const offsetX = (0.5 + passIndex * GRID_OFFSET_STEP.x) % 1
  const offsetY = (0.5 + passIndex * GRID_OFFSET_STEP.y) % 1
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
    x: GRID_MARGIN + ((index % GRID_SIZE) + offsetX) * cellSize,
    y: GRID_MARGIN + (Math.floor(index / GRID_SIZE) + offsetY) * cellSize
  }))
}
