import { clamp, degToRad, radToDeg } from 'three/src/math/MathUtils.js'
import { Spherical } from 'three/src/math/Spherical.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { createLevelRotation } from './levelFrame'
import { createLookAtPose, toQuaternion, toVector3 } from './pose'
import type { CameraView, Point3, Size, SpatialMapFile } from './types'

const VERTICAL_FOV_DEG = 50
const MIN_ELEVATION_DEG = -10
const MAX_ELEVATION_DEG = 85
const MIN_DISTANCE_M = 0.4
const MAX_DISTANCE_M = 15

export type OrbitTarget = Pick<SpatialMapFile, 'center' | 'gravity'>

export interface Orbit {
  /** 0 is in front of the tag. A larger value moves the camera to its right. */
  azimuthDeg: number
  /** 0 is level with the centre, and 90 is directly above it. */
  elevationDeg: number
  distanceM: number
}

/** Limits the result of a drag or a pinch. */
export function clampOrbit({ azimuthDeg, elevationDeg, distanceM }: Orbit): Orbit {
  return {
    azimuthDeg,
    elevationDeg: clamp(elevationDeg, MIN_ELEVATION_DEG, MAX_ELEVATION_DEG),
    distanceM: clamp(distanceM, MIN_DISTANCE_M, MAX_DISTANCE_M)
  }
}

/** Returns the orbit whose camera is at `position`, such as that of a keyframe. */
export function calculateOrbit({ center, gravity }: OrbitTarget, position: Point3): Orbit {
  const offset = toVector3(position).sub(center).applyQuaternion(createLevelRotation(gravity))
  const { theta, phi, radius } = new Spherical().setFromVector3(offset)
  return { azimuthDeg: radToDeg(theta), elevationDeg: 90 - radToDeg(phi), distanceM: radius }
}

/** Returns an upright view of the map's centre, in the tag frame. */
export function createOrbitView(
  { center, gravity }: OrbitTarget,
  { azimuthDeg, elevationDeg, distanceM }: Orbit,
  { width, height }: Size
): CameraView {
  const position = new Vector3()
    .setFromSphericalCoords(distanceM, degToRad(90 - elevationDeg), degToRad(azimuthDeg))
    .applyQuaternion(toQuaternion(createLevelRotation(gravity)).invert())
    .add(center)
  const pose = createLookAtPose(position, center, gravity)
  return { pose, verticalFovDeg: VERTICAL_FOV_DEG, width, height }
}
