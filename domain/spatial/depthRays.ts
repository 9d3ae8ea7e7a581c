import { selectBestHit } from './hitTest'
import { calculateKernelWeight } from './kernel'
import { calculateDistance, toPoint3, toVector3 } from './pose'
import type { HitTestResult, Point3 } from './types'
import { CELL_OFFSETS } from './voxelFilter'

/** Depth noise grows with the range, so the smoothing kernel's half-length is a share of it. */
const KERNEL_RANGE_RATIO = 0.045
const MAX_KERNEL_LENGTH_M = 0.12
/** The kernel's radius across the ray, as a share of its half-length. */
const KERNEL_ASPECT_RATIO = 0.55
/** Bounds the cost of smoothing when all rays end on one small part. */
const MAX_NEIGHBORS_PER_CELL = 24

/** One depth measurement: space is empty from the camera at `origin` to the surface at `end`. */
export interface DepthRay {
  origin: Point3
  end: Point3
}

interface DirectedRay extends DepthRay {
  direction: Point3
}

interface Cell {
  index: Point3
  rays: DirectedRay[]
}

/** Returns null without a depth hit, because other hits ignore what stands in front of them. */
export function createDepthRay(hits: HitTestResult[], origin: Point3): DepthRay | null {
  const end = selectBestHit(hits, origin)
  return end && hits.some(({ source }) => source === 'depth') ? { origin, end } : null
}

function getCellKey({ x, y, z }: Point3): string {
  return `${x},${y},${z}`
}

function groupRaysByCell(rays: DepthRay[]): Map<string, Cell> {
  const cells = new Map<string, Cell>()
  for (const { origin, end } of rays) {
    const index = toVector3(end).divideScalar(MAX_KERNEL_LENGTH_M).floor()
    const key = getCellKey(index)
    const cell = cells.get(key) ?? { index, rays: [] }
    cell.rays.push({ origin, end, direction: toVector3(end).sub(origin).normalize() })
    cells.set(key, cell)
  }
  return cells
}

function findNeighbors({ x, y, z }: Point3, cells: Map<string, Cell>): DirectedRay[] {
  return CELL_OFFSETS.flatMap((offset) => {
    const cell = cells.get(getCellKey({ x: x + offset.x, y: y + offset.y, z: z + offset.z }))
    if (!cell) return []
    const stride = Math.ceil(cell.rays.length / MAX_NEIGHBORS_PER_CELL)
    return cell.rays.filter((_, index) => index % stride === 0)
  })
}

function smoothRay({ origin, end, direction }: DirectedRay, neighbors: DirectedRay[]): DepthRay {
  const lengthM = Math.min(KERNEL_RANGE_RATIO * calculateDistance(origin, end), MAX_KERNEL_LENGTH_M)
  const radiusM = KERNEL_ASPECT_RATIO * lengthM
  let weightSum = 0
  let shiftSumM = 0
  for (const { end: otherEnd, direction: other } of neighbors) {
    // A ray from the opposite side measured the other face of a thin part.
    const cosine = direction.x * other.x + direction.y * other.y + direction.z * other.z
    if (cosine <= 0) continue
    const x = otherEnd.x - end.x
    const y = otherEnd.y - end.y
    const z = otherEnd.z - end.z
    const shiftM = x * direction.x + y * direction.y + z * direction.z
    const lateralWeight = calculateKernelWeight(x * x + y * y + z * z - shiftM * shiftM, radiusM)
    if (lateralWeight === 0) continue
    const weight = cosine * lateralWeight * calculateKernelWeight(shiftM * shiftM, lengthM)
    weightSum += weight
    shiftSumM += weight * shiftM
  }
  const meanShiftM = weightSum > 0 ? shiftSumM / weightSum : 0
  return { origin, end: toPoint3(toVector3(end).addScaledVector(direction, meanShiftM)) }
}

/**
 * Moves each `end` along its own ray to the mean depth of its neighbours. A ray's direction is much
 * more accurate than its length, so this removes noise without blurring silhouettes.
 */
export function smoothDepthRays(rays: DepthRay[]): DepthRay[] {
  const cells = groupRaysByCell(rays)
  return [...cells.values()].flatMap((cell) => {
    const neighbors = findNeighbors(cell.index, cells)
    return cell.rays.map((ray) => smoothRay(ray, neighbors))
  })
}
