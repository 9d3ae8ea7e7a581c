import { MathUtils, type Quaternion } from 'three'

import type { TrackingState } from '@domain/spatial/types'

const INITIALIZATION_MS = 400
const MOTION_WINDOW_MS = 300
const MAX_TURN_IN_WINDOW_DEG = 90

/** Returns a function that derives the tracking state from each frame's camera rotation. */
export function createTrackingMonitor(): (rotation: Quaternion, nowMs: number) => TrackingState {
  let startMs: number | null = null
  let samples: { rotation: Quaternion; timeMs: number }[] = []

  return (rotation, nowMs) => {
    startMs ??= nowMs
    samples = samples.filter((sample) => nowMs - sample.timeMs <= MOTION_WINDOW_MS)
    samples.push({ rotation: rotation.clone(), timeMs: nowMs })
    if (nowMs - startMs < INITIALIZATION_MS) return 'initializing'
    const turnAngle = Math.max(...samples.map((sample) => sample.rotation.angleTo(rotation)))
    return MathUtils.radToDeg(turnAngle) > MAX_TURN_IN_WINDOW_DEG ? 'excessive_motion' : 'normal'
  }
}
