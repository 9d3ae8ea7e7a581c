import { Quaternion } from 'three/src/math/Quaternion.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { calculateDistance, toPoint3, toVector3 } from './pose'
import type { Point3, Ray } from './types'

// This module works in the ray frame: z is the distance along the ray, and x and y are lateral.

const SEARCH_RADIUS_M = 0.15
const MAX_SEED_OFFSET_M = 0.08
const PATCH_RADIUS_M = 0.15
const MAX_PATCH_SIZE = 16
/** A sample's spacing is the distance to its neighbour of this rank. */
const SPACING_NEIGHBOR_RANK = 3
/** A sample is an outlier if its spacing exceeds that of its nearest neighbours by this factor. */
const OUTLIER_SPACING_RATIO = 1.5
/** Samples stop short of a part's outline, so a ray within this share of the spacing hits it. */
const SILHOUETTE_SPACING_RATIO = 0.25
const LAYER_HALF_DEPTH_M = 0.07
const WEIGHT_RADIUS_M = 0.03

function getLateralOffset({ x, y }: Point3): number {
  return Math.sqrt(x * x + y * y)
}

/** Returns the points near the ray in the ray frame, nearest first. */
function collectSamples(ray: Ray, coordinates: number[]): Point3[] {
  const rotation = new Quaternion().setFromUnitVectors(
    toVector3(ray.direction),
    new Vector3(0, 0, 1)
  )
  const samples: Point3[] = []
  const sample = new Vector3()
  for (let index = 0; index < coordinates.length; index += 3) {
    sample.fromArray(coordinates, index).sub(ray.origin).applyQuaternion(rotation)
    if (sample.z > 0 && getLateralOffset(sample) <= SEARCH_RADIUS_M) samples.push(toPoint3(sample))
  }
  return samples.sort((first, second) => first.z - second.z)
}

/** Returns `seed` with its nearest neighbours, so a patch is wider where the points are sparser. */
function findPatch(seed: Point3, samples: Point3[]): Point3[] {
  return samples
    .filter((sample) => calculateDistance(sample, seed) <= PATCH_RADIUS_M)
    .sort((first, second) => calculateDistance(first, seed) - calculateDistance(second, seed))
    .slice(0, MAX_PATCH_SIZE)
}

/** Returns Infinity for an isolated sample. */
function calculateSpacing(patch: Point3[]): number {
  const [seed] = patch
  const neighbor = patch[SPACING_NEIGHBOR_RANK]
  return seed && neighbor ? calculateDistance(seed, neighbor) : Infinity
}

function isOutlier(patch: Point3[], samples: Point3[]): boolean {
  const neighborSpacingSumM = patch
    .slice(1, SPACING_NEIGHBOR_RANK + 1)
    .reduce((sum, neighbor) => sum + calculateSpacing(findPatch(neighbor, samples)), 0)
  const meanSpacingM = neighborSpacingSumM / SPACING_NEIGHBOR_RANK
  return calculateSpacing(patch) >= OUTLIER_SPACING_RATIO * meanSpacingM
}

/** The ray is outside the patch's convex hull if all samples lie on one side of some sample. */
function isRayInsidePatch(patch: Point3[]): boolean {
  return patch.every((first) => patch.some((second) => first.x * second.y < first.y * second.x))
}

/** Returns the median depth, weighted towards the samples that are nearest to the ray. */
function estimateDepth(samples: Point3[]): number {
  const weightedSamples = samples
    .map((sample) => ({
      depthM: sample.z,
      weight: 1 / (getLateralOffset(sample) ** 2 + WEIGHT_RADIUS_M ** 2) ** 2
    }))
    .sort((first, second) => first.depthM - second.depthM)
  let remainingWeight = weightedSamples.reduce((sum, { weight }) => sum + weight, 0) / 2
  for (const { depthM, weight } of weightedSamples) {
    remainingWeight -= weight
    if (remainingWeight <= 0) return depthM
  }
  throw new RangeError('samples must not be empty')
}

/**
 * Returns the distance along `ray` to the first patch of points that it passes through, or null.
 * An isolated point forms no patch, and a part that the ray only passes does not enclose it.
 */
export function intersectPointCloud(ray: Ray, coordinates: number[]): number | null {
  const samples = collectSamples(ray, coordinates)
  for (const seed of samples) {
    const offsetM = getLateralOffset(seed)
    if (offsetM > MAX_SEED_OFFSET_M) continue
    const patch = findPatch(seed, samples)
    const marginM = SILHOUETTE_SPACING_RATIO * calculateSpacing(patch)
    if (offsetM > marginM && !isRayInsidePatch(patch)) continue
    if (isOutlier(patch, samples)) continue
    // The first patch lies on the near side of the noise, so the whole layer gives the depth.
    const patchDepthM = estimateDepth(patch)
    return estimateDepth(samples.filter(({ z }) => Math.abs(z - patchDepthM) <= LAYER_HALF_DEPTH_M))
  }
  return null
}
