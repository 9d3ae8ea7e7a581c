import { Vector3 } from 'three/src/math/Vector3.js'

import { MAX_MAP_PLANES, MAX_PLANE_VERTICES } from './mapFile'
import { calculateCentroid, toVector3 } from './pose'
import type { Point3, Ray, SurfacePlane } from './types'

const MIN_PLANE_AREA_M2 = 0.001
const MIN_HORIZONTAL_NORMAL_Y = 0.99

export interface PlaneHit {
  distanceM: number
  /** Cosine of the angle between the ray and the plane's normal: near 0 for a grazing ray. */
  incidenceCosine: number
}

/** Returns the cross product of each edge's end points, both taken relative to `origin`. */
function calculateEdgeProducts(vertices: Point3[], origin: Point3): Vector3[] {
  return vertices.map((vertex, index) => {
    const nextVertex = vertices[(index + 1) % vertices.length] ?? vertex
    return toVector3(vertex).sub(origin).cross(toVector3(nextVertex).sub(origin))
  })
}

/** Returns the polygon's normal, scaled by its area. */
function calculateAreaVector(vertices: Point3[]): Vector3 {
  return calculateEdgeProducts(vertices, new Vector3())
    .reduce((sum, product) => sum.add(product), new Vector3())
    .divideScalar(2)
}

export function intersectPlane(ray: Ray, { vertices }: SurfacePlane): PlaneHit | null {
  const normal = calculateAreaVector(vertices).normalize()
  const cosine = normal.dot(ray.direction)
  const distanceM = toVector3(calculateCentroid(vertices)).sub(ray.origin).dot(normal) / cosine
  if (!Number.isFinite(distanceM) || distanceM <= 0) return null
  const position = toVector3(ray.direction).multiplyScalar(distanceM).add(ray.origin)
  const isInside = calculateEdgeProducts(vertices, position).every(
    (product) => product.dot(normal) >= 0
  )
  return isInside ? { distanceM, incidenceCosine: Math.abs(cosine) } : null
}

/** Returns the height of a plane in world coordinates, or null if it is not horizontal. */
export function calculatePlaneHeight({ vertices }: SurfacePlane): number | null {
  const normal = calculateAreaVector(vertices).normalize()
  return Math.abs(normal.y) >= MIN_HORIZONTAL_NORMAL_Y ? calculateCentroid(vertices).y : null
}

function limitVertexCount({ id, vertices }: SurfacePlane): SurfacePlane {
  const stride = Math.ceil(vertices.length / MAX_PLANE_VERTICES)
  return { id, vertices: vertices.filter((_, index) => index % stride === 0) }
}

/** Returns the largest planes, simplified to the limits of a map file. */
export function selectMapPlanes(planes: SurfacePlane[]): SurfacePlane[] {
  return planes
    .map((plane) => ({ plane, areaM2: calculateAreaVector(plane.vertices).length() }))
    .filter(({ areaM2 }) => areaM2 >= MIN_PLANE_AREA_M2)
    .sort((first, second) => second.areaM2 - first.areaM2)
    .slice(0, MAX_MAP_PLANES)
    .map(({ plane }) => limitVertexCount(plane))
}
