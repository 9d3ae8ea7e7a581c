import { Matrix4 } from 'three/src/math/Matrix4.js'
import { Quaternion } from 'three/src/math/Quaternion.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import type { CameraView, Point3, Pose, Rotation } from './types'

/** The direction of gravity in the world frame of an AR session. */
export const WORLD_GRAVITY: Point3 = { x: 0, y: -1, z: 0 }

export function toVector3({ x, y, z }: Point3): Vector3 {
  return new Vector3(x, y, z)
}

export function toQuaternion({ x, y, z, w }: Rotation): Quaternion {
  return new Quaternion(x, y, z, w)
}

/** Returns a plain object, because Firestore rejects class instances. */
export function toPoint3({ x, y, z }: Point3): Point3 {
  return { x, y, z }
}

export function toRotation({ x, y, z, w }: Rotation): Rotation {
  return { x, y, z, w }
}

export function calculateDistance(first: Point3, second: Point3): number {
  return Math.sqrt(
    (first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2
  )
}

export function calculateCentroid(points: Point3[]): Point3 {
  const sum = points.reduce<Vector3>((total, point) => total.add(point), new Vector3())
  return toPoint3(sum.divideScalar(points.length))
}

export function rotateVector(vector: Point3, rotation: Rotation): Point3 {
  return toPoint3(toVector3(vector).applyQuaternion(rotation))
}

/** Transforms `point` from the local frame of `pose` to its parent frame. */
export function transformPoint(point: Point3, pose: Pose): Point3 {
  return toPoint3(toVector3(point).applyQuaternion(pose.rotation).add(pose.position))
}

/** Returns `child`, which is given in the local frame of `parent`, in the parent's own parent frame. */
export function composePoses(parent: Pose, child: Pose): Pose {
  const rotation = toQuaternion(parent.rotation).multiply(toQuaternion(child.rotation))
  return { position: transformPoint(child.position, parent), rotation: toRotation(rotation) }
}

export function invertPose(pose: Pose): Pose {
  const rotation = toRotation(toQuaternion(pose.rotation).invert())
  return { position: rotateVector(toVector3(pose.position).negate(), rotation), rotation }
}

/** `originPose` is the world pose of the tag frame. */
export function transformTagToWorld(point: Point3, originPose: Pose): Point3 {
  return transformPoint(point, originPose)
}

export function transformWorldToTag(point: Point3, originPose: Pose): Point3 {
  return transformPoint(point, invertPose(originPose))
}

/** Converts a live view or a photo to the tag frame. The result has only `CameraView`'s keys. */
export function transformViewToTag(view: CameraView, originPose: Pose): CameraView {
  const { pose, verticalFovDeg, width, height } = view
  return { pose: composePoses(invertPose(originPose), pose), verticalFovDeg, width, height }
}

/** Returns the pose of an upright camera at `position` that looks at `target`. */
export function createLookAtPose(position: Point3, target: Point3, gravity: Point3): Pose {
  const up = toVector3(gravity).negate()
  const matrix = new Matrix4().lookAt(toVector3(position), toVector3(target), up)
  return {
    position: toPoint3(position),
    rotation: toRotation(new Quaternion().setFromRotationMatrix(matrix))
  }
}
