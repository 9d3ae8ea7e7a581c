import { MathUtils, Quaternion, Vector3 } from 'three'

import { TAG_POSITION } from '@dev/pumpRoom/model/layout'
import type { RoomModel } from '@dev/pumpRoom/model/roomModel'
import type { RoomCamera } from '@dev/pumpRoom/view/RoomCamera'
import { createSeededRandom, type RandomSource } from '@domain/common/random'
import { TAG_SIZE_MM } from '@domain/equipment/tag/tagImage'
import { toPoint3, toRotation, toVector3 } from '@domain/spatial/pose'
import type {
  CameraView,
  HitTestResult,
  NormalizedPoint,
  Point3,
  Pose,
  SurfacePlane
} from '@domain/spatial/types'

import { createLandmarks } from './landmarks'
import { sampleNoise, sampleRotationNoise, sampleVectorNoise } from './noise'
import { createPlaneDetector } from './planeDetector'

const UP = new Vector3(0, 1, 0)
const TAG_NORMAL = new Vector3(0, 0, 1)
const TAG_CORNERS = [-1, 1].flatMap((x) =>
  [-1, 1].map((y) => new Vector3(x, y, 0).multiplyScalar(TAG_SIZE_MM / 2000).add(TAG_POSITION))
)

const TAG_MAX_DISTANCE_M = 1.5
const TAG_MAX_VIEW_ANGLE_DEG = 60
const MAX_RANGE_M = 5
const LANDMARK_DETECTION_RATE = 0.8
const FEATURE_HIT_RADIUS_M = 0.02

// Standard deviations. A ratio is a share of the distance from the camera. A bias is constant for
// a session, so averaging does not remove it.
const TAG_POSITION_NOISE_RATIO = 0.003
const TAG_ROTATION_NOISE_DEG = 0.6
const TAG_POSITION_BIAS_M = 0.0015
const TAG_ROTATION_BIAS_DEG = 0.25
const DEPTH_NOISE_RATIO = 0.01

/** What a phone with depth estimation measures through `camera`, in its own world frame. */
export interface Sensors {
  getCameraView(): CameraView
  detectTag(): Pose | null
  /** Returns the current frame's feature points and the planes that they extended. */
  detectSurfaces(): { points: Point3[]; planes: SurfacePlane[] }
  performHitTest(point: NormalizedPoint): HitTestResult[]
  /** The ground truth, which the app never receives. */
  transformWorldToRoom(point: Point3): Vector3
}

export function createSensors(model: RoomModel, camera: RoomCamera, seed: string): Sensors {
  // One sequence per sensor keeps its noise independent of how often the others are read.
  const setupRandom = createSeededRandom(`${seed}/setup`)
  const tagRandom = createSeededRandom(`${seed}/tag`)
  const pointRandom = createSeededRandom(`${seed}/points`)
  const depthRandom = createSeededRandom(`${seed}/depth`)

  const heading = new Quaternion().setFromAxisAngle(UP, setupRandom() * 2 * Math.PI)
  const translation = sampleVectorNoise(setupRandom, 1.5)
  const biasedTagPosition = sampleVectorNoise(setupRandom, TAG_POSITION_BIAS_M).add(TAG_POSITION)
  const biasedTagRotation = sampleRotationNoise(setupRandom, TAG_ROTATION_BIAS_DEG)
  const landmarks = createLandmarks(model, setupRandom)
  const planeDetector = createPlaneDetector()
  let featurePoints: Vector3[] = []

  function transformRoomToWorld(point: Vector3): Point3 {
    return toPoint3(point.clone().applyQuaternion(heading).add(translation))
  }

  function createWorldPose(position: Vector3, rotation: Quaternion): Pose {
    return {
      position: transformRoomToWorld(position),
      rotation: toRotation(heading.clone().multiply(rotation))
    }
  }

  function isInRange(point: Vector3): boolean {
    return point.distanceTo(camera.position) <= MAX_RANGE_M
  }

  function isVisible(point: Vector3): boolean {
    return (
      isInRange(point) &&
      camera.projectPoint(point) !== null &&
      model.hasLineOfSight(camera.position, point)
    )
  }

  function addDepthNoise(point: Vector3, random: RandomSource): Vector3 {
    return point.clone().lerp(camera.position, sampleNoise(random, DEPTH_NOISE_RATIO))
  }

  function createHits(source: HitTestResult['source'], points: Vector3[]): HitTestResult[] {
    return points.map((point) => ({ source, position: transformRoomToWorld(point) }))
  }

  return {
    getCameraView: () => ({
      pose: createWorldPose(camera.position, camera.quaternion),
      verticalFovDeg: camera.fov,
      ...camera.size
    }),
    detectTag() {
      const tagToCamera = camera.position.clone().sub(TAG_POSITION)
      const distanceM = tagToCamera.length()
      const viewAngleDeg = MathUtils.radToDeg(tagToCamera.angleTo(TAG_NORMAL))
      if (distanceM > TAG_MAX_DISTANCE_M || viewAngleDeg > TAG_MAX_VIEW_ANGLE_DEG) return null
      if (!TAG_CORNERS.every(isVisible)) return null
      return createWorldPose(
        sampleVectorNoise(tagRandom, TAG_POSITION_NOISE_RATIO * distanceM).add(biasedTagPosition),
        sampleRotationNoise(tagRandom, TAG_ROTATION_NOISE_DEG).multiply(biasedTagRotation)
      )
    },
    detectSurfaces() {
      const detectedLandmarks = landmarks.filter(
        (landmark) => pointRandom() < LANDMARK_DETECTION_RATE && isVisible(landmark)
      )
      featurePoints = detectedLandmarks.map((landmark) => addDepthNoise(landmark, pointRandom))
      const planes = planeDetector
        .observeLandmarks(detectedLandmarks)
        .map(({ id, vertices }) => ({ id, vertices: vertices.map(transformRoomToWorld) }))
      return { points: featurePoints.map(transformRoomToWorld), planes }
    },
    performHitTest(point) {
      const ray = camera.createRay(point)
      const depthPoint = addDepthNoise(model.castRay(ray), depthRandom)
      const nearbyFeatures = featurePoints.filter(
        (feature) => ray.distanceToPoint(feature) < FEATURE_HIT_RADIUS_M
      )
      return [
        ...createHits('depth', [depthPoint].filter(isInRange)),
        ...createHits('plane', planeDetector.intersectPlanes(ray)),
        ...createHits('feature_point', nearbyFeatures)
      ]
    },
    transformWorldToRoom: (point) =>
      toVector3(point).sub(translation).applyQuaternion(heading.clone().invert())
  }
}
