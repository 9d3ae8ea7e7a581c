import { DomainError } from '@domain/common/errors'

import type { Alignment } from './alignment'
import { type Correspondence, fitOriginPose } from './levelFrame'
import {
  calculateCentroid,
  calculateDistance,
  composePoses,
  invertPose,
  rotateVector,
  toVector3
} from './pose'
import type { Point3, Pose } from './types'

export const MIN_REFERENCE_SEPARATION_M = 0.5
const MAX_REFERENCE_MISMATCH_M = 0.05

/** Whether two points in the tag frame are far enough apart horizontally to fix a heading. */
export function canUseReferencePoints(first: Point3, second: Point3, gravity: Point3): boolean {
  const horizontalOffset = toVector3(second).sub(first).projectOnPlane(toVector3(gravity))
  return horizontalOffset.length() >= MIN_REFERENCE_SEPARATION_M
}

/**
 * Returns the equipment's new `tagPose`. `alignment` is a lock on the moved tag. Each reference
 * point pairs a stored position with where the expert pointed at it in the same AR session.
 */
export function calculateMovedTagPose(
  { gravity, tagWorldPose }: Pick<Alignment, 'gravity' | 'tagWorldPose'>,
  first: Correspondence,
  second: Correspondence
): Pose {
  if (!canUseReferencePoints(first.tag, second.tag, gravity)) {
    throw new DomainError(
      'spatial.reference_points_too_close',
      `The reference points must be at least ${MIN_REFERENCE_SEPARATION_M} m apart horizontally`,
      { minSeparationCm: MIN_REFERENCE_SEPARATION_M * 100 }
    )
  }
  const midpoint = {
    tag: calculateCentroid([first.tag, second.tag]),
    world: calculateCentroid([first.world, second.world])
  }
  const offset = {
    tag: toVector3(second.tag).sub(first.tag),
    world: toVector3(second.world).sub(first.world)
  }
  const originPose = fitOriginPose(gravity, midpoint, [offset])

  const mismatchM = calculateDistance(rotateVector(offset.tag, originPose.rotation), offset.world)
  if (mismatchM > MAX_REFERENCE_MISMATCH_M) {
    throw new DomainError(
      'spatial.reference_points_mismatch',
      `The measured separation differs from the stored one by ${mismatchM} m`,
      { mismatchCm: Math.round(mismatchM * 100) }
    )
  }
  return composePoses(invertPose(originPose), tagWorldPose)
}
