import { MathUtils, PerspectiveCamera, Ray, Vector3 } from 'three'

import { ROOM_HALF_SIZE_M, ROOM_HEIGHT_M } from '@dev/pumpRoom/model/layout'
import type { NormalizedPoint, Point3, Size } from '@domain/spatial/types'

import type { Viewpoint } from './viewpoint'

/** Tangents of half the field of view of a 4:3 phone camera (66° by 52°). */
const LONG_SIDE_TANGENT = 0.65
const SHORT_SIDE_TANGENT = 0.4875

const WALKABLE_HALF_SIZE_M = ROOM_HALF_SIZE_M - 0.35
const MIN_POSITION = new Vector3(-WALKABLE_HALF_SIZE_M, 0.3, -WALKABLE_HALF_SIZE_M)
const MAX_POSITION = new Vector3(WALKABLE_HALF_SIZE_M, ROOM_HEIGHT_M - 0.3, WALKABLE_HALF_SIZE_M)

/** The phone's camera in the room frame. Its image is cropped to fill the view. */
export class RoomCamera extends PerspectiveCamera {
  size: Size = { width: 1, height: 1 }

  constructor() {
    super(undefined, undefined, 0.05, 12)
  }

  setSize({ width, height }: Size): void {
    this.size = { width, height }
    this.aspect = width / height
    const tangent =
      height > width
        ? Math.min(LONG_SIDE_TANGENT, SHORT_SIDE_TANGENT / this.aspect)
        : Math.min(SHORT_SIDE_TANGENT, LONG_SIDE_TANGENT / this.aspect)
    this.fov = MathUtils.radToDeg(2 * Math.atan(tangent))
    this.updateProjectionMatrix()
  }

  setViewpoint({ target, azimuthDeg, elevationDeg, distanceM, tiltDeg }: Viewpoint): void {
    const polarAngle = MathUtils.degToRad(90 - elevationDeg)
    this.position
      .setFromSphericalCoords(distanceM, polarAngle, MathUtils.degToRad(azimuthDeg))
      .add(target)
      .clamp(MIN_POSITION, MAX_POSITION)
    this.lookAt(target.x, target.y, target.z)
    this.rotateX(-MathUtils.degToRad(tiltDeg))
    this.updateMatrixWorld()
  }

  createRay({ x, y }: NormalizedPoint): Ray {
    const farPoint = new Vector3(2 * x - 1, 1 - 2 * y, 1).unproject(this)
    return new Ray(this.position.clone()).lookAt(farPoint)
  }

  /** Returns null for a point outside the view. */
  projectPoint(point: Point3): NormalizedPoint | null {
    const { x, y, z } = new Vector3().copy(point).project(this)
    if (Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) > 1) return null
    return { x: (x + 1) / 2, y: (1 - y) / 2 }
  }
}
