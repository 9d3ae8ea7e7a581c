import { Box3, Vector3 } from 'three'

import { createSeededRandom } from '@domain/common/random'
import { transformTagToWorld } from '@domain/spatial/pose'
import { createRay } from '@domain/spatial/projection'
import { castRayAtMap } from '@domain/spatial/rayCast'

import { BASE_PLATE_HEIGHT_M } from './model/layout'
import type { RoomModel } from './model/roomModel'
import type { AlignedDevice, RoomScan } from './scanRoom'

const SAMPLES_PER_KEYFRAME = 300

/** Everything on the base plate, including thin parts such as the handwheel and the cable. */
const PUMP_BOUNDS = new Box3(
  new Vector3(-0.8, BASE_PLATE_HEIGHT_M + 0.005, -0.4),
  new Vector3(0.8, 1.5, 0.4)
)

/**
 * Taps the pump at random points of every keyframe of the device's scan, and returns each tap's
 * distance from the true surface in metres. A tap that hits nothing in the map gives Infinity.
 */
export function measureMapTapErrors(
  model: RoomModel,
  { camera, sensors, alignment }: AlignedDevice,
  { map, viewpoints }: RoomScan
): number[] {
  const random = createSeededRandom('taps')

  return map.keyframes.flatMap((keyframe) => {
    const viewpoint = viewpoints.get(keyframe.mediaKey)
    if (!viewpoint) throw new Error(`mediaKey (${keyframe.mediaKey}) has no viewpoint`)
    camera.setViewpoint(viewpoint)

    const taps = Array.from({ length: SAMPLES_PER_KEYFRAME }, () => ({ x: random(), y: random() }))
    return taps.flatMap((tap) => {
      const surfacePoint = model.castRay(camera.createRay(tap))
      if (!PUMP_BOUNDS.containsPoint(surfacePoint)) return []
      const anchor = castRayAtMap(createRay(keyframe, tap), map)
      if (!anchor) return Infinity
      const worldPosition = transformTagToWorld(anchor, alignment.originPose)
      return sensors.transformWorldToRoom(worldPosition).distanceTo(surfacePoint)
    })
  })
}
