import { clamp, degToRad, radToDeg } from 'three/src/math/MathUtils.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { calculateDistance, invertPose, rotateVector, transformPoint } from './pose'
import type { CameraView, NormalizedPoint, Point3, Ray, Size } from './types'

export const VIEW_CENTER: NormalizedPoint = { x: 0.5, y: 0.5 }

const NEAR_PLANE_M = 0.01

interface ProjectedPoint extends NormalizedPoint {
  /** Distance along the camera's viewing axis. */
  depthM: number
}

interface MarkerDirection {
  isOnScreen: boolean
  /** On-screen direction from the view's centre, clockwise from up: 90 is right, -90 is left. */
  angleDeg: number
  distanceM: number
}

/** The rectangle of an image that covers a view, in the units of `viewSize`. */
export interface CoverFit extends Size {
  left: number
  top: number
  viewSize: Size
}

interface CoverFitOptions {
  /** The image point to show as near to the view's centre as the image's edges allow. */
  focus?: NormalizedPoint
  /** 1 is the smallest scale that covers the view. */
  zoom?: number
}

/** Returns the size of the view frustum at a depth of 1 m. */
function getFrustumSize(view: CameraView): Size {
  const height = 2 * Math.tan(degToRad(view.verticalFovDeg) / 2)
  return { width: (height * view.width) / view.height, height }
}

/** Returns null behind the camera. Outside the view, `x` or `y` is outside [0, 1]. */
export function projectPoint(view: CameraView, position: Point3): ProjectedPoint | null {
  const local = transformPoint(position, invertPose(view.pose))
  const depthM = -local.z
  if (depthM < NEAR_PLANE_M) return null
  const frustum = getFrustumSize(view)
  return {
    x: 0.5 + local.x / (depthM * frustum.width),
    y: 0.5 - local.y / (depthM * frustum.height),
    depthM
  }
}

/** Returns 0 at the view's centre, 1 on its edge and Infinity behind the camera. */
function calculateCenterOffset(view: CameraView, position: Point3): number {
  const point = projectPoint(view, position)
  return point ? 2 * Math.max(Math.abs(point.x - 0.5), Math.abs(point.y - 0.5)) : Infinity
}

export function isInView(view: CameraView, position: Point3): boolean {
  return calculateCenterOffset(view, position) <= 1
}

/** Returns the ray through `point`, in the frame that `view.pose` is given in. */
export function createRay(view: CameraView, point: NormalizedPoint): Ray {
  const frustum = getFrustumSize(view)
  const local = new Vector3((point.x - 0.5) * frustum.width, (0.5 - point.y) * frustum.height, -1)
  return {
    origin: view.pose.position,
    direction: rotateVector(local.normalize(), view.pose.rotation)
  }
}

/**
 * Returns the keyframe that shows `position` from nearest and most centrally, or null if it is
 * outside all of them. The nearest camera is usually on the same side of the equipment.
 */
export function findBestKeyframe<View extends CameraView>(
  keyframes: readonly View[],
  position: Point3
): View | null {
  let bestKeyframe: View | null = null
  let lowestCost = Infinity
  for (const keyframe of keyframes) {
    const centerOffset = calculateCenterOffset(keyframe, position)
    const cost = calculateDistance(keyframe.pose.position, position) * (1 + centerOffset ** 4)
    if (centerOffset <= 1 && cost < lowestCost) {
      bestKeyframe = keyframe
      lowestCost = cost
    }
  }
  return bestKeyframe
}

export function getMarkerDirection(view: CameraView, position: Point3): MarkerDirection {
  const local = transformPoint(position, invertPose(view.pose))
  // Distance behind the camera counts as sideways, because the user has to turn round.
  const side = local.x < 0 ? -1 : 1
  const sidewaysM = side * Math.hypot(local.x, Math.max(local.z, 0))
  return {
    isOnScreen: isInView(view, position),
    angleDeg: radToDeg(Math.atan2(sidewaysM, local.y)),
    distanceM: calculateDistance(view.pose.position, position)
  }
}

export function calculateCoverFit(
  imageSize: Size,
  viewSize: Size,
  { focus = VIEW_CENTER, zoom = 1 }: CoverFitOptions = {}
): CoverFit {
  const coverScale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height)
  const scale = coverScale * Math.max(zoom, 1)
  const width = imageSize.width * scale
  const height = imageSize.height * scale
  return {
    left: clamp(viewSize.width / 2 - focus.x * width, viewSize.width - width, 0),
    top: clamp(viewSize.height / 2 - focus.y * height, viewSize.height - height, 0),
    width,
    height,
    viewSize
  }
}

export function mapImageToView(point: NormalizedPoint, fit: CoverFit): NormalizedPoint {
  return {
    x: (fit.left + point.x * fit.width) / fit.viewSize.width,
    y: (fit.top + point.y * fit.height) / fit.viewSize.height
  }
}

export function mapViewToImage(point: NormalizedPoint, fit: CoverFit): NormalizedPoint {
  return {
    x: (point.x * fit.viewSize.width - fit.left) / fit.width,
    y: (point.y * fit.viewSize.height - fit.top) / fit.height
  }
}
