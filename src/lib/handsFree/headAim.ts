import { clamp, euclideanModulo } from 'three/src/math/MathUtils.js'

import type { HeadDirection } from '@/services/motionSensor'
import type { NormalizedPoint, Size } from '@domain/spatial/types'

/** The head turn that crosses a whole photo at zoom 1. Zooming in slows the aim in proportion. */
export const PHOTO_WIDTH_DEG = 50

interface HeadTurn {
  from: HeadDirection
  to: HeadDirection
}

/** Moves `aim` like a mouse pointer: it stops at the photo's edge and returns with the head. */
export function moveAim(
  aim: NormalizedPoint,
  { from, to }: HeadTurn,
  photo: Size & { zoom: number }
): NormalizedPoint {
  const widthDeg = PHOTO_WIDTH_DEG * photo.zoom
  const heightDeg = (widthDeg * photo.height) / photo.width
  const yawChangeDeg = euclideanModulo(to.yawDeg - from.yawDeg + 180, 360) - 180
  return {
    x: clamp(aim.x + yawChangeDeg / widthDeg, 0, 1),
    y: clamp(aim.y - (to.pitchDeg - from.pitchDeg) / heightDeg, 0, 1)
  }
}
