import { Color } from 'three/src/math/Color.js'
import { smoothstep } from 'three/src/math/MathUtils.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { COLORS } from '@/lib/theme/tokens'
import { createLevelRotation } from '@domain/spatial/levelFrame'
import { getCoverKeyframe, packPoints } from '@domain/spatial/mapFile'
import { estimateFloorHeight } from '@domain/spatial/plan'
import { calculateDistance, toQuaternion, toVector3 } from '@domain/spatial/pose'
import type { SpatialMapFile, SurfacePlane } from '@domain/spatial/types'

const GRID_CELL_SIZE_M = 0.25
const GRID_HALF_CELL_COUNT = 12
const FLOOR_BRIGHTNESS = 0.05
const SURROUNDINGS_BRIGHTNESS = 0.06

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

/** Points are brighter the higher they are, and fade outside the circle that the expert walked. */
export function createSceneGeometry(map: SpatialMapFile): SceneGeometry {
  const up = toVector3(map.gravity).negate()
  const walkRadiusM = calculateDistance(getCoverKeyframe(map).pose.position, map.center)
  const offsets = Array.from({ length: map.points.length / 3 }, (_, index) =>
    new Vector3().fromArray(map.points, index * 3).sub(map.center)
  )
  const floorHeightM = estimateFloorHeight(offsets.map((offset) => offset.dot(up)))

  const darkColor = new Color(COLORS.dark.background)
  const brightColor = new Color(COLORS.dark.primary)
  const color = new Color()
  const pointColors = new Float32Array(map.points.length)
  offsets.forEach((offset, index) => {
    const height = smoothstep(offset.dot(up) - floorHeightM, 0, walkRadiusM / 3.5)
    const proximity = 1 - smoothstep(offset.length(), walkRadiusM * 0.6, walkRadiusM)
    const brightness =
      Math.max(height, FLOOR_BRIGHTNESS) * Math.max(proximity, SURROUNDINGS_BRIGHTNESS)
    color
      .lerpColors(darkColor, brightColor, brightness)
      .convertLinearToSRGB()
      .toArray(pointColors, index * 3)
  })

  return {
    pointPositions: new Float32Array(map.points),
    pointColors,
    planeTriangles: new Float32Array(map.planes.flatMap(triangulatePlane)),
    gridLines: new Float32Array(createGridLines(map, floorHeightM))
  }
}
