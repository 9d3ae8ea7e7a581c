import { Euler } from 'three/src/math/Euler.js'
import { degToRad, radToDeg } from 'three/src/math/MathUtils.js'
import { Quaternion } from 'three/src/math/Quaternion.js'

import { toQuaternion, toRotation } from '@domain/spatial/pose'
import type { Point3, Pose } from '@domain/spatial/types'

type ViroVector = [x: number, y: number, z: number]

interface ViroTransform {
  position: ViroVector
  /** Euler angles in degrees. */
  rotation: ViroVector
}

/** Viro composes a rotation as Rz·Ry·Rx. */
const EULER_ORDER = 'ZYX'

export function fromViroVector([x, y, z]: [...ViroVector, ...number[]]): Point3 {
  return { x, y, z }
}

export function toViroVector({ x, y, z }: Point3): ViroVector {
  return [x, y, z]
}

export function fromViroTransform({ position, rotation: [x, y, z] }: ViroTransform): Pose {
  const euler = new Euler(degToRad(x), degToRad(y), degToRad(z), EULER_ORDER)
  return {
    position: fromViroVector(position),
    rotation: toRotation(new Quaternion().setFromEuler(euler))
  }
}

export function toViroTransform({ position, rotation }: Pose): ViroTransform {
  const { x, y, z } = new Euler().setFromQuaternion(toQuaternion(rotation), EULER_ORDER)
  return { position: toViroVector(position), rotation: [radToDeg(x), radToDeg(y), radToDeg(z)] }
}
