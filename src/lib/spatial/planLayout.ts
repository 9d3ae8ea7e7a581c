import { createLevelRotation } from '@domain/spatial/levelFrame'
import {
  calculatePlanBounds,
  type Plan,
  type PlanBounds,
  type PlanPoint
} from '@domain/spatial/plan'
import { rotateVector, toQuaternion } from '@domain/spatial/pose'
import { castRayAtMap } from '@domain/spatial/rayCast'
import type { NormalizedPoint, Point3, Size, SpatialMapFile } from '@domain/spatial/types'

import { calculateImageFit, type Framing } from './framing'

const HEIGHT_BAND_COUNT = 5
const RAY_CLEARANCE_M = 1

interface PlanDrawing {
  bounds: PlanBounds
  topHeightM: number
  /** SVG paths of dots, one per height band, lowest first. */
  bandPaths: string[]
  /** An SVG path of the planes' outlines. A wall is a line. */
  planePath: string
}

function formatPoint({ x, y }: PlanPoint): string {
  return `${x.toFixed(3)} ${y.toFixed(3)}`
}

export function createPlanDrawing(
  { points, center, planes }: Plan,
  markerPoints: PlanPoint[]
): PlanDrawing {
  const bottomHeightM = points.reduce((min, { heightM }) => Math.min(min, heightM), center.heightM)
  const topHeightM = points.reduce((max, { heightM }) => Math.max(max, heightM), center.heightM)
  const bandHeightM = (topHeightM - bottomHeightM) / (HEIGHT_BAND_COUNT - 1) || 1
  const bandPaths = Array.from({ length: HEIGHT_BAND_COUNT }, (_, bandIndex) =>
    points
      .filter(({ heightM }) => Math.round((heightM - bottomHeightM) / bandHeightM) === bandIndex)
      .map((point) => `M${formatPoint(point)}h0.001`)
      .join('')
  )
  const planePath = planes
    .map(({ vertices }) => `M${vertices.map(formatPoint).join('L')}Z`)
    .join('')
  return {
    bounds: calculatePlanBounds([...points, ...markerPoints]),
    topHeightM,
    bandPaths,
    planePath
  }
}

/** Returns the rectangle of the plan that fills the view. At a zoom of 1 it contains `bounds`. */
export function calculateViewBox(bounds: PlanBounds, viewSize: Size, framing: Framing): PlanBounds {
  const fit = calculateImageFit(viewSize, viewSize, framing)
  const pointsPerM = Math.min(fit.width / bounds.width, fit.height / bounds.height)
  return {
    x: bounds.x + bounds.width / 2 - (fit.width / 2 + fit.left) / pointsPerM,
    y: bounds.y + bounds.height / 2 - (fit.height / 2 + fit.top) / pointsPerM,
    width: viewSize.width / pointsPerM,
    height: viewSize.height / pointsPerM
  }
}

/** Returns the highest mapped surface below `point` of the view, in the tag frame. */
export function findPlanSurface(
  map: SpatialMapFile,
  { viewBox, topHeightM }: { viewBox: PlanBounds; topHeightM: number },
  point: NormalizedPoint
): Point3 | null {
  const levelOrigin = {
    x: viewBox.x + point.x * viewBox.width,
    y: topHeightM + RAY_CLEARANCE_M,
    z: viewBox.y + point.y * viewBox.height
  }
  const origin = rotateVector(levelOrigin, toQuaternion(createLevelRotation(map.gravity)).invert())
  return castRayAtMap({ origin, direction: map.gravity }, map)
}
