import { degToRad } from 'three/src/math/MathUtils.js'
import { Quaternion } from 'three/src/math/Quaternion.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import type { RandomSource } from '@domain/common/random'
import { toPoint3, toRotation } from '@domain/spatial/pose'
import type { Pose } from '@domain/spatial/types'

/** Box-Muller transform. */
function sampleGaussian(random: RandomSource): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
}

export function sampleGaussianVector(random: RandomSource, standardDeviation: number): Vector3 {
  const vector = new Vector3(sampleGaussian(random), sampleGaussian(random), sampleGaussian(random))
  return vector.multiplyScalar(standardDeviation)
}

/** `angleDeg` and `distanceM` are standard deviations per axis. */
export function samplePoseError(random: RandomSource, angleDeg: number, distanceM: number): Pose {
  const rotationVector = sampleGaussianVector(random, degToRad(angleDeg))
  const angle = rotationVector.length()
  return {
    position: toPoint3(sampleGaussianVector(random, distanceM)),
    rotation: toRotation(new Quaternion().setFromAxisAngle(rotationVector.normalize(), angle))
  }
}
