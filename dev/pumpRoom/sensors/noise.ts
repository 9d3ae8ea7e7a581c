import { Euler, MathUtils, Quaternion, Vector3 } from 'three'

import type { RandomSource } from '@domain/common/random'

/** Approximately normal, and never beyond three times `deviation`. */
export function sampleNoise(random: RandomSource, deviation: number): number {
  return (random() + random() + random() - 1.5) * 2 * deviation
}

export function sampleVectorNoise(random: RandomSource, deviation: number): Vector3 {
  return new Vector3(
    sampleNoise(random, deviation),
    sampleNoise(random, deviation),
    sampleNoise(random, deviation)
  )
}

export function sampleRotationNoise(random: RandomSource, deviationDeg: number): Quaternion {
  const angles = sampleVectorNoise(random, MathUtils.degToRad(deviationDeg))
  return new Quaternion().setFromEuler(new Euler().setFromVector3(angles))
}
