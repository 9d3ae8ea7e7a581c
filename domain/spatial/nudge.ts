import { rotateVector, toPoint3, toVector3 } from './pose'
import type { Point3, Pose } from './types'

const NUDGE_DISTANCE_M = 0.01

export type NudgeDirection = 'left' | 'right' | 'up' | 'down' | 'nearer' | 'further'

const CAMERA_AXES: Record<NudgeDirection, Point3> = {
  left: { x: -1, y: 0, z: 0 },
  right: { x: 1, y: 0, z: 0 },
  up: { x: 0, y: 1, z: 0 },
  down: { x: 0, y: -1, z: 0 },
  nearer: { x: 0, y: 0, z: 1 },
  further: { x: 0, y: 0, z: -1 }
}

/** `cameraPose` is the view that the author is looking through, in the tag frame. */
export function nudgeAnchor(anchor: Point3, direction: NudgeDirection, cameraPose: Pose): Point3 {
  const axis = toVector3(rotateVector(CAMERA_AXES[direction], cameraPose.rotation))
  return toPoint3(axis.setLength(NUDGE_DISTANCE_M).add(anchor))
}
