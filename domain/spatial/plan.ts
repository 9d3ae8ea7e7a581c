import { Box2 } from 'three/src/math/Box2.js'
import { Vector2 } from 'three/src/math/Vector2.js'

import { createLevelRotation } from './levelFrame'
import { unpackPoints } from './mapFile'
import { rotateVector } from './pose'
import type { Point3, Rotation, Size, SpatialMapFile } from './types'

export const PLAN_CELL_SIZE_M = 0.04

const BOUNDS_PADDING_M = 0.3
/** Clears the depth noise of floor points, which would otherwise look like equipment. */
const FLOOR_CLEARANCE_M = 0.15
/** The floor is at this quantile of the heights, so that outliers below it are ignored. */
const FLOOR_QUANTILE = 0.05

/** Metres from the tag, seen from above: x to the right and y down the page, towards its reader. */
export interface PlanPoint {
  x: number
  y: number
  heightM: number
}

/** A rectangle in plan metres, in the form of an SVG `viewBox`. */
export interface PlanBounds extends Size {
  x: number
  y: number
}

export interface Plan {
  center: PlanPoint
  /** The equipment's footprint: the highest point of each `PLAN_CELL_SIZE_M` cell. */
  points: PlanPoint[]
  planes: { id: string; vertices: PlanPoint[] }[]
}

function projectWithRotation(position: Point3, levelRotation: Rotation): PlanPoint {
  const level = rotateVector(position, levelRotation)
  return { x: level.x, y: level.z, heightM: level.y }
}

export function projectToPlan(position: Point3, gravity: Point3): PlanPoint {
  return projectWithRotation(position, createLevelRotation(gravity))
}

export function estimateFloorHeight(heightsM: number[]): number {
  return Float64Array.from(heightsM).sort()[Math.floor(heightsM.length * FLOOR_QUANTILE)] ?? 0
}

/** Drops the floor and keeps the highest point of each cell. */
function selectFootprint(points: PlanPoint[]): PlanPoint[] {
  const sortedPoints = [...points].sort((first, second) => first.heightM - second.heightM)
  const floorHeightM = estimateFloorHeight(points.map(({ heightM }) => heightM))
  const pointsByCell = new Map<string, PlanPoint>()
  for (const point of sortedPoints) {
    if (point.heightM < floorHeightM + FLOOR_CLEARANCE_M) continue
    const column = Math.floor(point.x / PLAN_CELL_SIZE_M)
    const row = Math.floor(point.y / PLAN_CELL_SIZE_M)
    pointsByCell.set(`${column},${row}`, point)
  }
  return [...pointsByCell.values()]
}

/** Projects a map along gravity. Points outside the circle that the expert walked are left out. */
export function createPlan(map: SpatialMapFile): Plan {
  const levelRotation = createLevelRotation(map.gravity)
  const projectPosition = (position: Point3): PlanPoint =>
    projectWithRotation(position, levelRotation)
  const center = projectPosition(map.center)
  const getRadiusM = ({ x, y }: PlanPoint): number => Math.hypot(x - center.x, y - center.y)

  const cameraRadiiM = map.keyframes.map(({ pose }) => getRadiusM(projectPosition(pose.position)))
  const walkRadiusM = cameraRadiiM.reduce((sum, radiusM) => sum + radiusM, 0) / cameraRadiiM.length
  const nearbyPoints = unpackPoints(map.points)
    .map(projectPosition)
    .filter((point) => getRadiusM(point) <= walkRadiusM)
  return {
    center,
    points: selectFootprint(nearbyPoints),
    planes: map.planes.map(({ id, vertices }) => ({ id, vertices: vertices.map(projectPosition) }))
  }
}

/** Returns the padded rectangle that contains the tag and `points`. */
export function calculatePlanBounds(points: PlanPoint[]): PlanBounds {
  const { min, max } = new Box2()
    .setFromPoints(points.map(({ x, y }) => new Vector2(x, y)))
    .expandByPoint(new Vector2(0, 0))
    .expandByScalar(BOUNDS_PADDING_M)
  return { x: min.x, y: min.y, width: max.x - min.x, height: max.y - min.y }
}
