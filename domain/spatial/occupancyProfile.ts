import { Vector3 } from 'three/src/math/Vector3.js'

import { calculateKernelWeight } from './kernel'
import { DEPTH_RAY_STRIDE } from './mapFile'
import type { Ray, RaySource } from './types'

const STEP_M = 0.01
/** The occupied layer is centred behind a depth ray's end, because parts are solid. */
const LAYER_CENTER_M = 0.028
const LAYER_HALF_DEPTH_M = 0.05
/** Free evidence fades over this last part of a depth ray, where its length is uncertain. */
const FREE_FADE_M = 0.08
/** Free evidence that every step starts with, so that the fringe of a kernel is not a surface. */
const PRIOR_FREE_WEIGHT = 0.015
/** The probability that a fully occupied step stops the ray. */
const MAX_STEP_OPACITY = 0.5
const MODE_RADIUS_M = 0.09
const MIN_SURFACE_PROBABILITY = 0.1

/** A depth ray is evidence for the space within these distances of its line. */
interface Kernel {
  occupiedRadiusM: number
  freeRadiusM: number
  freeWeight: number
}

/** Feature points lie on edges and bolts, so their kernel has to span the plain surface between. */
const KERNELS: Record<RaySource, Kernel> = {
  depth: { occupiedRadiusM: 0.05, freeRadiusM: 0.035, freeWeight: 2 },
  feature_point: { occupiedRadiusM: 0.11, freeRadiusM: 0.06, freeWeight: 4 }
}

interface Evidence {
  occupiedWeight: number
  freeWeight: number
}

/** What the depth rays measured along a cast ray, by step index. Unobserved steps are absent. */
type OccupancyProfile = Map<number, Evidence>

/** The cast ray relative to one depth ray. Both coordinates are linear in the cast distance. */
interface Crossing {
  rangeM: number
  /** How far the cast ray's origin is behind the depth ray's end. Negative is in front of it. */
  depthM: number
  depthSlope: number
  /** From the depth ray's line to the cast ray's origin. */
  offset: Vector3
  offsetSlope: Vector3
}

interface Stop {
  distanceM: number
  probability: number
}

function addEvidence(profile: OccupancyProfile, crossing: Crossing, kernel: Kernel): void {
  const { occupiedRadiusM, freeRadiusM, freeWeight } = kernel
  const { rangeM, offset, offsetSlope } = crossing
  const squaredSlope = Math.max(offsetSlope.lengthSq(), Number.EPSILON)
  const closestDistanceM = -offset.dot(offsetSlope) / squaredSlope
  const squaredGap = offset.lengthSq() - squaredSlope * closestDistanceM ** 2
  if (squaredGap >= occupiedRadiusM ** 2) return

  const halfSpanM = Math.sqrt((occupiedRadiusM ** 2 - squaredGap) / squaredSlope)
  // Parallel rays never diverge, so the span is also limited to the depth ray's extent.
  const endM = Math.min(closestDistanceM + halfSpanM, Math.abs(crossing.depthM) + rangeM)
  const firstStep = Math.max(1, Math.ceil((closestDistanceM - halfSpanM) / STEP_M))
  for (let step = firstStep; step * STEP_M <= endM; step++) {
    const depthM = crossing.depthM + crossing.depthSlope * step * STEP_M
    if (depthM < -rangeM || depthM > LAYER_CENTER_M + LAYER_HALF_DEPTH_M) continue
    const squaredOffset = squaredGap + squaredSlope * (step * STEP_M - closestDistanceM) ** 2
    const layerWeight = calculateKernelWeight((depthM - LAYER_CENTER_M) ** 2, LAYER_HALF_DEPTH_M)
    const fadeWeight = depthM < 0 ? freeWeight * Math.min(1, -depthM / FREE_FADE_M) : 0

    const evidence = profile.get(step) ?? { occupiedWeight: 0, freeWeight: 0 }
    evidence.occupiedWeight +=
      layerWeight * calculateKernelWeight(squaredOffset, occupiedRadiusM) ** 2
    evidence.freeWeight += fadeWeight * calculateKernelWeight(squaredOffset, freeRadiusM) ** 2
    profile.set(step, evidence)
  }
}

/** `depthRays` has the layout of `SpatialMapFile.depthRays`. */
export function createOccupancyProfile(
  ray: Ray,
  depthRays: number[],
  raySource: RaySource = 'depth'
): OccupancyProfile {
  const profile: OccupancyProfile = new Map()
  const origin = new Vector3()
  const end = new Vector3()
  const direction = new Vector3()
  const offset = new Vector3()
  const offsetSlope = new Vector3()
  for (let index = 0; index < depthRays.length; index += DEPTH_RAY_STRIDE) {
    origin.fromArray(depthRays, index)
    end.fromArray(depthRays, index + 3)
    const rangeM = direction.subVectors(end, origin).length()
    if (rangeM === 0) continue
    direction.divideScalar(rangeM)
    const depthM = offset.subVectors(ray.origin, end).dot(direction)
    const depthSlope = direction.dot(ray.direction)
    offset.addScaledVector(direction, -depthM)
    offsetSlope.copy(ray.direction).addScaledVector(direction, -depthSlope)
    addEvidence(profile, { rangeM, depthM, depthSlope, offset, offsetSlope }, KERNELS[raySource])
  }
  return profile
}

/** Returns the probability that the ray stops at each step, as in volume rendering. */
function calculateStops(profile: OccupancyProfile): Stop[] {
  const occupiedSteps = [...profile]
    .filter(([, { occupiedWeight }]) => occupiedWeight > 0)
    .sort(([firstStep], [secondStep]) => firstStep - secondStep)
  const stops: Stop[] = []
  let transmittance = 1
  for (const [step, { occupiedWeight, freeWeight }] of occupiedSteps) {
    const occupancy = occupiedWeight / (occupiedWeight + freeWeight + PRIOR_FREE_WEIGHT)
    const probability = transmittance * MAX_STEP_OPACITY * occupancy ** 2
    stops.push({ distanceM: step * STEP_M, probability })
    transmittance -= probability
  }
  return stops
}

function sumProbabilityNear(distanceM: number, stops: Stop[]): number {
  return stops.reduce((sum, stop) => {
    const weight = calculateKernelWeight((stop.distanceM - distanceM) ** 2, MODE_RADIUS_M)
    return sum + weight * stop.probability
  }, 0)
}

/**
 * Returns the distance at which the ray most probably stops, or null. It takes the mode, because
 * at a silhouette the mean would lie in mid-air between two surfaces.
 */
export function findSurfaceDistance(profile: OccupancyProfile): number | null {
  const stops = calculateStops(profile)
  let bestDistanceM: number | null = null
  let bestProbability = MIN_SURFACE_PROBABILITY
  for (const { distanceM } of stops) {
    const probability = sumProbabilityNear(distanceM, stops)
    if (probability > bestProbability) {
      bestDistanceM = distanceM
      bestProbability = probability
    }
  }
  return bestDistanceM
}

/** Returns whether a depth ray passed or ended near the point at `distanceM`. */
export function isDistanceObserved(profile: OccupancyProfile, distanceM: number): boolean {
  return profile.has(Math.round(distanceM / STEP_M))
}
