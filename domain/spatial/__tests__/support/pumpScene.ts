import { Box3 } from 'three/src/math/Box3.js'
import { degToRad } from 'three/src/math/MathUtils.js'
import { Ray } from 'three/src/math/Ray.js'
import { Sphere } from 'three/src/math/Sphere.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import type { RandomSource } from '@domain/common/random'
import { toPoint3, toVector3, WORLD_GRAVITY } from '@domain/spatial/pose'
import { createRay } from '@domain/spatial/projection'
import type { ScanOptions } from '@domain/spatial/scan'
import { createScanSession, type ScanSession } from '@domain/spatial/scanSession'
import {
  type CameraView,
  IDENTITY_POSE,
  type NormalizedPoint,
  type Point3
} from '@domain/spatial/types'

import { createPoint, createView } from './fixtures'
import { sampleGaussianVector } from './noise'

export const PUMP_CENTER = createPoint(0, 0.5, 0)

const POINT_NOISE_M = 0.008
const OUTLIER_NOISE_M = 0.1
const OUTLIER_PROBABILITY = 0.02

function createBox(min: number[], max: number[]): Box3 {
  return new Box3(new Vector3().fromArray(min), new Vector3().fromArray(max))
}

const ROOM = createBox([-3, 0, -3], [3, 3, 3])
const PUMP_PARTS = Object.values({
  skid: createBox([-0.9, 0, -0.35], [0.9, 0.15, 0.35]),
  motor: createBox([0.1, 0.15, -0.22], [0.8, 0.62, 0.22]),
  starterBox: createBox([0.35, 0.62, -0.1], [0.6, 0.8, 0.1]),
  coupling: createBox([-0.25, 0.33, -0.07], [0.1, 0.47, 0.07]),
  casing: new Sphere(new Vector3(-0.5, 0.42, 0), 0.28),
  dischargePipe: createBox([-0.55, 0.6, -0.05], [-0.45, 1.6, 0.05]),
  valve: new Sphere(new Vector3(-0.5, 1.1, 0), 0.12),
  handwheel: createBox([-0.62, 0.98, 0.24], [-0.38, 1.22, 0.26])
})

export interface SceneHit {
  position: Vector3
  isOnPump: boolean
}

/** Returns the true surface at `point` in a room that holds a pump, in world coordinates. */
export function castRayAtScene(view: CameraView, point: NormalizedPoint): SceneHit {
  const { origin, direction } = createRay(view, point)
  const ray = new Ray(toVector3(origin), toVector3(direction))
  const [hit] = [ROOM, ...PUMP_PARTS]
    .flatMap((shape) => {
      const position =
        shape instanceof Box3
          ? ray.intersectBox(shape, new Vector3())
          : ray.intersectSphere(shape, new Vector3())
      return position ? [{ position, isOnPump: shape !== ROOM }] : []
    })
    .sort((first, second) => first.position.distanceTo(origin) - second.position.distanceTo(origin))
  if (!hit) throw new RangeError('view must be inside the room')
  return hit
}

/** Returns the view of someone who stands 1.8 m from the pump and looks at it. */
export function createWalkView(azimuthDeg: number): CameraView {
  const position = new Vector3().setFromCylindricalCoords(1.8, degToRad(azimuthDeg), 1.4)
  return createView(position, PUMP_CENTER)
}

/** Returns noisy samples of the surfaces that `view` shows, with a few outliers. */
export function samplePoints(view: CameraView, pointCount: number, random: RandomSource): Point3[] {
  return Array.from({ length: pointCount }, () => {
    const { position } = castRayAtScene(view, { x: random(), y: random() })
    const noiseM = random() < OUTLIER_PROBABILITY ? OUTLIER_NOISE_M : POINT_NOISE_M
    return toPoint3(position.add(sampleGaussianVector(random, noiseM)))
  })
}

/** Starts a scan of the pump from an azimuth of 0, with normal tracking. */
export function startPumpScan(
  overrides: Partial<ScanOptions> = {},
  session: ScanSession = createScanSession()
): ScanSession {
  const alignment = { originPose: IDENTITY_POSE, gravity: WORLD_GRAVITY }
  session.setTrackingState('normal')
  session.setCameraView(createWalkView(0))
  session.startScan({ alignment, scanMode: 'all_round', center: PUMP_CENTER, ...overrides })
  return session
}
