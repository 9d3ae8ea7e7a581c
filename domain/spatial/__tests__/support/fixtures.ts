import { Euler } from 'three/src/math/Euler.js'
import { degToRad } from 'three/src/math/MathUtils.js'
import { Quaternion } from 'three/src/math/Quaternion.js'

import { createLookAtPose, toRotation, WORLD_GRAVITY } from '@domain/spatial/pose'
import type { CameraView, Point3, Pose, SpatialMapFile, SurfacePlane } from '@domain/spatial/types'

export function createPoint(x: number, y: number, z: number): Point3 {
  return { x, y, z }
}

export const ORIGIN = createPoint(0, 0, 0)

/** As a tag pose, a `pitchDeg` of 0 is on a wall and -90 is lying flat. */
export function createPose(position: Point3, { yawDeg = 0, pitchDeg = 0, rollDeg = 0 } = {}): Pose {
  const euler = new Euler(degToRad(pitchDeg), degToRad(yawDeg), degToRad(rollDeg), 'YXZ')
  return { position, rotation: toRotation(new Quaternion().setFromEuler(euler)) }
}

export function createView(position: Point3, target: Point3 = ORIGIN): CameraView {
  const pose = createLookAtPose(position, target, WORLD_GRAVITY)
  return { pose, verticalFovDeg: 60, width: 1200, height: 900 }
}

export function createFloorPlane(halfSizeM: number, heightM = 0): SurfacePlane {
  return {
    id: 'floor',
    vertices: [
      createPoint(-halfSizeM, heightM, -halfSizeM),
      createPoint(-halfSizeM, heightM, halfSizeM),
      createPoint(halfSizeM, heightM, halfSizeM),
      createPoint(halfSizeM, heightM, -halfSizeM)
    ]
  }
}

export function createMapFixture(overrides: Partial<SpatialMapFile> = {}): SpatialMapFile {
  return {
    formatVersion: 1,
    scanMode: 'all_round',
    center: ORIGIN,
    gravity: WORLD_GRAVITY,
    planes: [createFloorPlane(2, -1)],
    points: [0.1, 0.2, 0.3],
    depthRays: [],
    keyframes: [{ ...createView(createPoint(0, 0, 2)), mediaKey: 'org/user/keyframe/front.jpg' }],
    ...overrides
  }
}
