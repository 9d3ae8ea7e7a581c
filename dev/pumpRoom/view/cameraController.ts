import { MathUtils, Vector3 } from 'three'

import type { RoomModel } from '@dev/pumpRoom/model/roomModel'

import type { GestureHandlers } from './gestures'
import type { RoomCamera } from './RoomCamera'
import {
  clampViewpoint,
  getOverviewViewpoint,
  interpolateViewpoint,
  TAG_VIEWPOINT,
  type Viewpoint
} from './viewpoint'

const WALK_DEG_PER_PX = 0.3
const OVERVIEW_TRANSITION_MS = 1100

interface CameraController extends GestureHandlers {
  getViewpoint(): Viewpoint
  setViewpoint(viewpoint: Viewpoint): void
  /** Eases back to the whole skid, unless the user has moved away from the tag. */
  leaveTag(): void
  /** Applies the running transition, if there is one. */
  advanceTransition(): void
  isInTransition(): boolean
}

export function createCameraController(
  camera: RoomCamera,
  model: RoomModel,
  onChange: () => void
): CameraController {
  let viewpoint = TAG_VIEWPOINT
  let transitionStartMs: number | null = null
  camera.setViewpoint(viewpoint)

  function applyViewpoint(nextViewpoint: Viewpoint): void {
    viewpoint = nextViewpoint
    camera.setViewpoint(viewpoint)
    onChange()
  }

  function setViewpoint(nextViewpoint: Viewpoint): void {
    transitionStartMs = null
    applyViewpoint(nextViewpoint)
  }

  function adjustViewpoint(changes: Partial<Viewpoint>): void {
    setViewpoint(clampViewpoint({ ...viewpoint, ...changes }))
  }

  return {
    getViewpoint: () => viewpoint,
    setViewpoint,
    isInTransition: () => transitionStartMs !== null,
    leaveTag() {
      if (viewpoint !== TAG_VIEWPOINT) return
      if (matchMedia('(prefers-reduced-motion: reduce)').matches) {
        setViewpoint(getOverviewViewpoint(camera.size))
      } else {
        transitionStartMs = performance.now()
      }
    },
    advanceTransition() {
      if (transitionStartMs === null) return
      const elapsedMs = performance.now() - transitionStartMs
      const fraction = MathUtils.smootherstep(elapsedMs, 0, OVERVIEW_TRANSITION_MS)
      if (fraction === 1) transitionStartMs = null
      applyViewpoint(
        interpolateViewpoint(TAG_VIEWPOINT, getOverviewViewpoint(camera.size), fraction)
      )
    },
    onWalk(deltaXPx, deltaYPx) {
      adjustViewpoint({
        azimuthDeg: viewpoint.azimuthDeg - deltaXPx * WALK_DEG_PER_PX,
        elevationDeg: viewpoint.elevationDeg + (deltaYPx * WALK_DEG_PER_PX) / 2
      })
    },
    onAim(deltaXPx, deltaYPx) {
      const viewHeightM = 2 * viewpoint.distanceM * Math.tan(MathUtils.degToRad(camera.fov / 2))
      const offset = new Vector3(-deltaXPx, deltaYPx, 0)
        .multiplyScalar(viewHeightM / camera.size.height)
        .applyQuaternion(camera.quaternion)
      adjustViewpoint({ target: offset.add(viewpoint.target) })
    },
    onApproach(distanceFactor, point) {
      const { distanceM } = clampViewpoint({
        ...viewpoint,
        distanceM: viewpoint.distanceM * distanceFactor
      })
      // Scaling about the surface point keeps that point under the cursor.
      const pivot = model.castRay(camera.createRay(point))
      adjustViewpoint({
        distanceM,
        target: pivot.lerp(viewpoint.target, distanceM / viewpoint.distanceM)
      })
    }
  }
}
