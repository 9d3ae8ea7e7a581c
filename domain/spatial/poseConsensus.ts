import { degToRad } from 'three/src/math/MathUtils.js'
import { Vector4 } from 'three/src/math/Vector4.js'

import { calculateCentroid, calculateDistance, toRotation } from './pose'
import type { Pose, Rotation } from './types'

const INLIER_DISTANCE_M = 0.02
const INLIER_ANGLE_DEG = 4
const MIN_INLIER_DOT_PRODUCT = Math.cos(degToRad(INLIER_ANGLE_DEG) / 2)

function calculateDotProduct(first: Rotation, second: Rotation): number {
  return first.x * second.x + first.y * second.y + first.z * second.z + first.w * second.w
}

function filterNearbyPoses(poses: Pose[], reference: Pose): Pose[] {
  return poses.filter(
    ({ position, rotation }) =>
      calculateDistance(position, reference.position) <= INLIER_DISTANCE_M &&
      Math.abs(calculateDotProduct(rotation, reference.rotation)) >= MIN_INLIER_DOT_PRODUCT
  )
}

/** `poses` must not be empty, and their rotations must be close together. */
export function calculateMeanPose(poses: Pose[]): Pose {
  const rotationSum = new Vector4(0, 0, 0, 0)
  for (const { rotation } of poses) {
    // q and -q are the same rotation, and would cancel in the sum.
    const sign = calculateDotProduct(rotationSum, rotation) < 0 ? -1 : 1
    rotationSum.addScaledVector(new Vector4().copy(rotation), sign)
  }
  return {
    position: calculateCentroid(poses.map(({ position }) => position)),
    rotation: toRotation(rotationSum.normalize())
  }
}

/** Returns the largest cluster of `poses`. A tie goes to the latest, as trackers refine over time. */
export function selectInlierPoses(poses: Pose[]): Pose[] {
  const cluster = poses
    .map((pose) => filterNearbyPoses(poses, pose))
    .reduce((largest, candidate) => (candidate.length >= largest.length ? candidate : largest), [])
  if (cluster.length === 0) return []
  return filterNearbyPoses(poses, calculateMeanPose(cluster))
}
