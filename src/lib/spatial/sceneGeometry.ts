import { Color } from 'three/src/math/Color.js'
import { smoothstep } from 'three/src/math/MathUtils.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { COLORS } from '@/lib/theme/tokens'
import { createLevelRotation } from '@domain/spatial/levelFrame'
import { DEPTH_RAY_STRIDE, getCoverKeyframe, packPoints } from '@domain/spatial/mapFile'
import { estimateFloorHeight } from '@domain/spatial/plan'
import { calculateDistance, toQuaternion, toVector3 } from '@domain/spatial/pose'
import type { SpatialMapFile, SurfacePlane } from '@domain/spatial/types'

const GRID_CELL_SIZE_M = 0.25
const GRID_HALF_CELL_COUNT = 12
/** Low points are mixed with the brand's navy, because a dimmed `primary` looks grey. */
const LOW_POINT_BRAND_RATIO = 0.88
const FLOOR_FADE_HEIGHT_M = 0.2
/** Of the floor and the surroundings. */
const MIN_BRIGHTNESS = 0.08

/** Consecutive triples for vertex buffers. Positions are in the tag frame; colours are sRGB. */
export interface SceneGeometry {
  pointPositions: Float32Array
  pointColors: Float32Array
  planeTriangles: Float32Array
  gridLines: Float32Array
}

function triangulatePlane({ vertices }: SurfacePlane): number[] {
  return vertices
    .slice(2)
    .flatMap((_, index) =>
      packPoints([...vertices.slice(0, 1), ...vertices.slice(index + 1, index + 3)])
    )
}

function createGridLines(map: SpatialMapFile, floorHeightM: number): number[] {
  const levelToTag = toQuaternion(createLevelRotation(map.gravity)).invert()
  const edgeM = GRID_HALF_CELL_COUNT * GRID_CELL_SIZE_M
  const createVertex = (x: number, z: number): Vector3 =>
    new Vector3(x, floorHeightM, z).applyQuaternion(levelToTag).add(map.center)

  const vertices: Vector3[] = []
  for (let offsetM = -edgeM; offsetM <= edgeM; offsetM += GRID_CELL_SIZE_M) {
    vertices.push(createVertex(offsetM, -edgeM), createVertex(offsetM, edgeM))
    vertices.push(createVertex(-edgeM, offsetM), createVertex(edgeM, offsetM))
  }
  return packPoints(vertices)
}

/** The end of each depth ray is a measured surface point too, and more accurate than a voxel. */
function listSurfaceCoordinates({ points, depthRays }: SpatialMapFile): number[] {
  return points.concat(depthRays.filter((_, index) => index % DEPTH_RAY_STRIDE >= 3))
}

/** Points are brighter the higher they are, and fade outside the circle that the expert walked. */
export function createSceneGeometry(map: SpatialMapFile): SceneGeometry {
  const up = toVector3(map.gravity).negate()
  const walkRadiusM = calculateDistance(getCoverKeyframe(map).pose.position, map.center)
  const coordinates = listSurfaceCoordinates(map)
  const offsets = Array.from({ length: coordinates.length / 3 }, (_, index) =>
    new Vector3().fromArray(coordinates, index * 3).sub(map.center)
  )
  // Depth rays aim at the equipment, so they would raise the estimate.
  const voxelOffsets = offsets.slice(0, map.points.length / 3)
  const floorHeightM = estimateFloorHeight(voxelOffsets.map((offset) => offset.dot(up)))

  const darkColor = new Color(COLORS.dark.background)
  const lowColor = new Color(COLORS.dark.primary).lerp(
    new Color(COLORS.dark.brand),
    LOW_POINT_BRAND_RATIO
  )
  const highColor = new Color(COLORS.dark.primary)
  const color = new Color()
  const pointColors = new Float32Array(coordinates.length)
  offsets.forEach((offset, index) => {
    const heightM = offset.dot(up) - floorHeightM
    const clearance = smoothstep(heightM, 0, FLOOR_FADE_HEIGHT_M)
    const proximity = 1 - smoothstep(offset.length(), walkRadiusM * 0.6, walkRadiusM)
    color
      .lerpColors(lowColor, highColor, smoothstep(heightM, 0, walkRadiusM / 2))
      .lerp(darkColor, 1 - Math.max(clearance * proximity, MIN_BRIGHTNESS))
      .convertLinearToSRGB()
      .toArray(pointColors, index * 3)
  })

  return {
    pointPositions: new Float32Array(coordinates),
    pointColors,
    planeTriangles: new Float32Array(map.planes.flatMap(triangulatePlane)),
    gridLines: new Float32Array(createGridLines(map, floorHeightM))
  }
}
