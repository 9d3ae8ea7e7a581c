import { Matrix4 } from 'three/src/math/Matrix4.js'
import { Quaternion } from 'three/src/math/Quaternion.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { rotateVector, toPoint3, toQuaternion, toRotation, toVector3 } from './pose'
import type { Point3, Pose, Rotation } from './types'

/** Above this vertical component, the tag's x axis is too steep to define a heading. */
const MAX_HEADING_AXIS_SLOPE = 0.9

/** One position or direction, in both frames. */
export interface Correspondence {
  tag: Point3
  world: Point3
}

/**
 * Returns the rotation from the tag frame to the level frame, in which y points up, x to the right
 * of someone reading the tag and z towards them, whether the tag is on a wall or lies flat.
 */
export function createLevelRotation(gravity: Point3): Rotation {
  const up = toVector3(gravity).negate().normalize()
  const right =
    Math.abs(up.x) < MAX_HEADING_AXIS_SLOPE
      ? new Vector3(1, 0, 0).projectOnPlane(up).normalize()
      : new Vector3(0, 0, -1).cross(up).normalize()
  const basis = new Matrix4().makeBasis(right, up, right.clone().cross(up))
  return toRotation(new Quaternion().setFromRotationMatrix(basis).invert())
}

/**
 * Returns the world pose of the tag frame that maps `gravity` straight down and `pivot` exactly.
 * The remaining rotation about gravity is the least-squares fit of `directions`.
 */
export function fitOriginPose(
  gravity: Point3,
  pivot: Correspondence,
  directions: Correspondence[]
): Pose {
  const levelRotation = createLevelRotation(gravity)
  let sineSum = 0
  let cosineSum = 0
  for (const { tag, world } of directions) {
    const level = rotateVector(tag, levelRotation)
    sineSum += level.z * world.x - level.x * world.z
    cosineSum += level.x * world.x + level.z * world.z
  }
  const rotation = new Quaternion()
    .setFromAxisAngle(new Vector3(0, 1, 0), Math.atan2(sineSum, cosineSum))
    .multiply(toQuaternion(levelRotation))
  const position = toVector3(pivot.world).sub(rotateVector(pivot.tag, rotation))
  return { position: toPoint3(position), rotation: toRotation(rotation) }
}
