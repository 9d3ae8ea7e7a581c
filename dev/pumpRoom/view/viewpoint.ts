import { MathUtils, Vector3 } from 'three'

import {
  PART_POSITIONS,
  type PartName,
  SKID_CENTER,
  TAG_POSITION
} from '@dev/pumpRoom/model/layout'
import { normalizeAngleDeg } from '@domain/spatial/coverage'
import { toVector3 } from '@domain/spatial/pose'
import type { Point3, Size } from '@domain/spatial/types'

/** Where the simulated user holds the phone, as an orbit around `target` in the room frame. */
export interface Viewpoint {
  target: Point3
  /** 0 is in front of the skid; it increases as the user walks to the right. */
  azimuthDeg: number
  elevationDeg: number
  distanceM: number
  /** Pitches the camera down, which moves `target` above the centre of the view. */
  tiltDeg: number
}

const MIN_TARGET = new Vector3(-0.9, 0.25, -0.4)
const MAX_TARGET = new Vector3(0.9, 1.6, 0.4)

export const TAG_VIEWPOINT: Viewpoint = {
  target: TAG_POSITION,
  azimuthDeg: -10,
  elevationDeg: 8,
  distanceM: 0.72,
  tiltDeg: 4
}

/** Shows the whole skid; a tall view keeps it clear of the card at the bottom of the screen. */
export function getOverviewViewpoint({ width, height }: Size): Viewpoint {
  const framing =
    width / height < 0.6 ? { distanceM: 2.85, tiltDeg: 12.5 } : { distanceM: 2.3, tiltDeg: 5 }
  return { target: SKID_CENTER, azimuthDeg: -26, elevationDeg: 17, ...framing }
}

/** Puts the part at the centre of the view, at arm's length. */
export function getPartViewpoint(partName: PartName): Viewpoint {
  const target = PART_POSITIONS[partName]
  return {
    target,
    azimuthDeg: -18,
    elevationDeg: target.y > 1 ? 10 : 26,
    distanceM: 0.75,
    tiltDeg: 0
  }
}

export function clampViewpoint(viewpoint: Viewpoint): Viewpoint {
  return {
    ...viewpoint,
    target: toVector3(viewpoint.target).clamp(MIN_TARGET, MAX_TARGET),
    elevationDeg: MathUtils.clamp(viewpoint.elevationDeg, -5, 55),
    distanceM: MathUtils.clamp(viewpoint.distanceM, 0.5, 3.1)
  }
}

export function interpolateViewpoint(from: Viewpoint, to: Viewpoint, fraction: number): Viewpoint {
  const turnDeg = normalizeAngleDeg(to.azimuthDeg - from.azimuthDeg)
  return {
    target: toVector3(from.target).lerp(to.target, fraction),
    azimuthDeg: from.azimuthDeg + turnDeg * fraction,
    elevationDeg: MathUtils.lerp(from.elevationDeg, to.elevationDeg, fraction),
    distanceM: MathUtils.lerp(from.distanceM, to.distanceM, fraction),
    tiltDeg: MathUtils.lerp(from.tiltDeg, to.tiltDeg, fraction)
  }
}
