import type { ArController } from '@/lib/spatial/ArController'
import { transformViewToTag, transformWorldToTag } from '@domain/spatial/pose'
import { createRay } from '@domain/spatial/projection'
import { castRayAtMap } from '@domain/spatial/rayCast'
import type { Point3 } from '@domain/spatial/types'

import type { CapturedFrame } from './callStore'

const GRID_SIDE_COUNT = 14
const GRID_FRACTIONS = Array.from(
  { length: GRID_SIDE_COUNT },
  (_, index) => (index + 0.5) / GRID_SIDE_COUNT
)

/** Returns world positions: a grid of hit tests, row by row, and the latest feature points. */
async function sampleLivePoints(controller: ArController): Promise<Point3[]> {
  let featurePoints: Point3[] = []
  const removeListener = controller.addListener({ onPoints: (points) => (featurePoints = points) })
  const hits: (Point3 | null)[] = []
  for (const y of GRID_FRACTIONS) {
    hits.push(
      ...(await Promise.all(GRID_FRACTIONS.map((x) => controller.findWorldPoint({ x, y }))))
    )
  }
  removeListener()
  return [...hits.filter((hit) => hit !== null), ...featurePoints]
}

/** Keeps the photo's pose and the surfaces in view, so a tap resolves after the camera has moved. */
export async function captureArFrame(controller: ArController): Promise<CapturedFrame> {
  const { uri, ...worldView } = await controller.capturePhoto()
  const alignment = controller.getAlignment()
  const frame = { uri, width: worldView.width, height: worldView.height }
  if (!alignment) return frame

  const { originPose } = alignment
  const view = transformViewToTag(worldView, originPose)
  const livePoints = sampleLivePoints(controller)

  return {
    ...frame,
    async findSurfacePoint(point, map) {
      const liveCoordinates = (await livePoints)
        .map((position) => transformWorldToTag(position, originPose))
        .flatMap(({ x, y, z }) => [x, y, z])
      const points = liveCoordinates.concat(map?.points ?? [])
      const ray = createRay(view, point)
      // The map's depth rays are a fallback, because they would override the newer live points.
      const position = castRayAtMap(ray, { points, depthRays: [], planes: map?.planes ?? [] })
      return position ?? (map && castRayAtMap(ray, map))
    }
  }
}
