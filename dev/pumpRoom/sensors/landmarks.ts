import { Ray, Triangle, Vector3 } from 'three'

import type { RoomModel } from '@dev/pumpRoom/model/roomModel'
import type { RandomSource } from '@domain/common/random'

import { sampleVectorNoise } from './noise'

const SKID_LANDMARK_COUNT = 700
const ROOM_LANDMARK_COUNT = 700

/**
 * Returns the fixed surface points that a tracker can detect, so standing still reveals no new
 * ones. Each triangle of the skid is equally likely, which puts most landmarks on bolts and edges
 * and few on plain paint. Many are hidden inside other parts.
 */
export function createLandmarks(model: RoomModel, random: RandomSource): Vector3[] {
  const positions = model.skid.getAttribute('position')
  const skidLandmarks = Array.from({ length: SKID_LANDMARK_COUNT }, () => {
    const index = 3 * Math.floor((random() * positions.count) / 3)
    return new Triangle()
      .setFromAttributeAndIndices(positions, index, index + 1, index + 2)
      .getMidpoint(new Vector3())
  })
  const roomLandmarks = Array.from({ length: ROOM_LANDMARK_COUNT }, () => {
    const origin = sampleVectorNoise(random, 0.6).setY(1.6)
    const direction = sampleVectorNoise(random, 1).add({ x: 0, y: -1, z: 0 }).normalize()
    return model.castRay(new Ray(origin, direction))
  })
  return [...skidLandmarks, ...roomLandmarks]
}
