import { Box3, type BufferGeometry, FrontSide, Ray, Vector3 } from 'three'
import { MeshBVH } from 'three-mesh-bvh'

import { ROOM_HALF_SIZE_M, ROOM_HEIGHT_M } from './layout'
import { createSkidGeometry } from './skidGeometry'
import { createSurroundingsGeometry } from './surroundingsGeometry'

const OCCLUSION_TOLERANCE_M = 0.004

const ROOM_BOUNDS = new Box3(
  new Vector3(-ROOM_HALF_SIZE_M, 0, -ROOM_HALF_SIZE_M),
  new Vector3(ROOM_HALF_SIZE_M, ROOM_HEIGHT_M, ROOM_HALF_SIZE_M)
)

/** The true geometry, in the room frame. It needs no DOM, so it also runs in Node. */
export interface RoomModel {
  skid: BufferGeometry
  surroundings: BufferGeometry
  /** Returns the first surface point along `ray`, whose origin must be inside the room. */
  castRay(ray: Ray): Vector3
  hasLineOfSight(origin: Vector3, surfacePoint: Vector3): boolean
}

export function createRoomModel(): RoomModel {
  const skid = createSkidGeometry()
  const surroundings = createSurroundingsGeometry()
  const hierarchies = [skid, surroundings].map((geometry) => new MeshBVH(geometry))

  function castRay(ray: Ray): Vector3 {
    let point = ray.intersectBox(ROOM_BOUNDS, new Vector3()) ?? ray.origin.clone()
    for (const hierarchy of hierarchies) {
      const hit = hierarchy.raycastFirst(ray, FrontSide, 0, point.distanceTo(ray.origin))
      if (hit) point = hit.point
    }
    return point
  }

  function hasLineOfSight(origin: Vector3, surfacePoint: Vector3): boolean {
    const ray = new Ray(origin).lookAt(surfacePoint)
    return castRay(ray).distanceTo(origin) > surfacePoint.distanceTo(origin) - OCCLUSION_TOLERANCE_M
  }

  return { skid, surroundings, castRay, hasLineOfSight }
}
