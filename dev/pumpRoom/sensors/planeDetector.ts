import { Box3, type Ray, Vector3 } from 'three'

import { PLINTH_HEIGHT_M, ROOM_HALF_SIZE_M } from '@dev/pumpRoom/model/layout'

const MIN_LANDMARK_COUNT = 5
const COPLANAR_TOLERANCE_M = 0.001

/** The surfaces that are large and flat enough for a phone to detect. */
const SURFACES = [
  { id: 'floor', axis: 'y', offset: 0 },
  { id: 'plinth', axis: 'y', offset: PLINTH_HEIGHT_M },
  { id: 'back-wall', axis: 'z', offset: -ROOM_HALF_SIZE_M },
  { id: 'front-wall', axis: 'z', offset: ROOM_HALF_SIZE_M },
  { id: 'left-wall', axis: 'x', offset: -ROOM_HALF_SIZE_M },
  { id: 'right-wall', axis: 'x', offset: ROOM_HALF_SIZE_M }
] as const

interface PlaneDetector {
  /** Grows each plane over the `landmarks` on it, and returns the planes that changed. */
  observeLandmarks(landmarks: Vector3[]): { id: string; vertices: Vector3[] }[]
  /** Like a phone's plane hit test, it ignores whatever stands in front of a plane. */
  intersectPlanes(ray: Ray): Vector3[]
}

export function createPlaneDetector(): PlaneDetector {
  const planes = SURFACES.map((surface) => ({
    ...surface,
    bounds: new Box3(),
    landmarks: new Set<Vector3>()
  }))

  return {
    observeLandmarks: (landmarks) =>
      planes.flatMap((plane) => {
        const previousCount = plane.landmarks.size
        for (const landmark of landmarks) {
          if (Math.abs(landmark[plane.axis] - plane.offset) > COPLANAR_TOLERANCE_M) continue
          plane.landmarks.add(landmark)
          plane.bounds.expandByPoint(landmark)
        }
        const { size } = plane.landmarks
        if (size === previousCount || size < MIN_LANDMARK_COUNT) return []
        return { id: plane.id, vertices: getCorners(plane.bounds, plane.axis === 'y') }
      }),
    intersectPlanes: (ray) =>
      planes
        .filter((plane) => plane.landmarks.size >= MIN_LANDMARK_COUNT)
        .flatMap((plane) => ray.intersectBox(plane.bounds, new Vector3()) ?? [])
  }
}

function getCorners({ min, max }: Box3, isHorizontal: boolean): Vector3[] {
  return isHorizontal
    ? [min.clone(), min.clone().setZ(max.z), max.clone(), max.clone().setZ(min.z)]
    : [min.clone(), min.clone().setY(max.y), max.clone(), max.clone().setY(min.y)]
}
