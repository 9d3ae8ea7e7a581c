import type { Marker, Point3 } from '@domain/spatial/types'

import { PART_POSITIONS, type PartName } from './model/layout'
import type { RoomSession } from './RoomSession'
import { normalizeClientPoint } from './view/gestures'
import { getOverviewViewpoint, getPartViewpoint, TAG_VIEWPOINT } from './view/viewpoint'

/** CSS pixels from the top left of the browser's viewport. */
export interface ScreenPoint {
  x: number
  y: number
}

/** Lets browser tests and the dev menu move the simulated user and read the ground truth. */
export interface PumpRoomHandle {
  lookAtTag(): void
  aimAtPart(partName: PartName): void
  /** Shows the whole skid, from `azimuthDeg` if it is given. */
  showOverview(azimuthDeg?: number): void
  /** `isSettled` is true once the camera is at rest and the app has received what it sees. */
  getStatus(): { azimuthDeg: number; isSettled: boolean }
  /** Throws if the part is outside the view. */
  getPartScreenPoint(partName: PartName): ScreenPoint
  /** Returns the true surface point in the room frame. */
  getRoomPosition(point: ScreenPoint): Point3
  /** Positions are in the room frame. */
  getDrawnMarkers(): Marker[]
}

declare global {
  interface Window {
    /** Present while the simulated camera is mounted. */
    pumpRoom?: PumpRoomHandle
  }
}

export function createPumpRoomHandle(session: RoomSession): PumpRoomHandle {
  const { camera, controller, model, view } = session
  return {
    lookAtTag: () => controller.setViewpoint(TAG_VIEWPOINT),
    aimAtPart: (partName) => controller.setViewpoint(getPartViewpoint(partName)),
    showOverview(azimuthDeg) {
      const overview = getOverviewViewpoint(camera.size)
      controller.setViewpoint({ ...overview, azimuthDeg: azimuthDeg ?? overview.azimuthDeg })
    },
    getStatus: () => ({
      azimuthDeg: controller.getViewpoint().azimuthDeg,
      isSettled: session.isViewReported && !controller.isInTransition()
    }),
    getPartScreenPoint(partName) {
      const point = camera.projectPoint(PART_POSITIONS[partName])
      if (!point) throw new RangeError(`partName (${partName}) is outside the camera view`)
      const { left, top, width, height } = view.getBoundingClientRect()
      return { x: left + point.x * width, y: top + point.y * height }
    },
    getRoomPosition: (point) => model.castRay(camera.createRay(normalizeClientPoint(view, point))),
    getDrawnMarkers: () => session.getDrawnMarkers()
  }
}
