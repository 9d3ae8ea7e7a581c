import { radToDeg } from 'three/src/math/MathUtils.js'

import { toVector3 } from '@domain/spatial/pose'
import type { Point3 } from '@domain/spatial/types'

export const DWELL_DURATION_MS = 2000
const MAX_DRIFT_DEG = 1.5
/** Larger than a head's sway, so that a new step is not placed where the last one was. */
const MIN_ARMING_ANGLE_DEG = 4

function calculateAngleDeg(first: Point3, second: Point3): number {
  return radToDeg(toVector3(first).angleTo(toVector3(second)))
}

/** Detects an aim that has moved to a new direction and then stayed there. */
export class DwellDetector {
  private restDirection: Point3 | null = null
  private dwell: { direction: Point3; startTimeMs: number } | null = null

  /** Returns the progress from 0 to 1. It is 1 for a single sample of each dwell. */
  addSample(direction: Point3, timeMs: number): number {
    this.restDirection ??= direction
    if (!this.dwell && calculateAngleDeg(this.restDirection, direction) < MIN_ARMING_ANGLE_DEG) {
      return 0
    }
    if (!this.dwell || calculateAngleDeg(this.dwell.direction, direction) > MAX_DRIFT_DEG) {
      this.dwell = { direction, startTimeMs: timeMs }
    }

    const progress = (timeMs - this.dwell.startTimeMs) / DWELL_DURATION_MS
    if (progress < 1) return progress
    this.restDirection = direction
    this.dwell = null
    return 1
  }
}
