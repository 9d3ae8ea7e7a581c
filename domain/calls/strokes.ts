import { clamp } from 'three/src/math/MathUtils.js'

import type { NormalizedPoint, Size } from '@domain/spatial/types'

import { MAX_STROKE_POINT_COUNT } from './limits'
import type { StrokeAnnotation } from './types'

const COORDINATE_DECIMAL_COUNT = 4

export type StrokeIdentity = Pick<StrokeAnnotation, 'id' | 'authorRole' | 'frameId'>

export function normalizeCoordinate(value: number): number {
  return Number(clamp(value, 0, 1).toFixed(COORDINATE_DECIMAL_COUNT))
}

/** Keeps the first point, the last point and evenly spaced ones between them. */
function downsamplePoints(points: NormalizedPoint[]): NormalizedPoint[] {
  if (points.length <= MAX_STROKE_POINT_COUNT) return points
  const stride = (points.length - 1) / (MAX_STROKE_POINT_COUNT - 1)
  return Array.from({ length: MAX_STROKE_POINT_COUNT }).flatMap(
    (_, index) => points[Math.round(index * stride)] ?? []
  )
}

/** Points outside the frame move to its edge. */
export function createStroke(
  identity: StrokeIdentity,
  points: NormalizedPoint[]
): StrokeAnnotation {
  const [x, y, ...coordinates] = downsamplePoints(points)
    .flatMap((point) => [point.x, point.y])
    .map(normalizeCoordinate)
  if (x === undefined || y === undefined) throw new RangeError('points must not be empty')
  return { ...identity, type: 'stroke', x, y, coordinates }
}

/** Returns SVG path data. The first point is repeated, so that a single point draws a dot. */
export function createStrokePath({ x, y, coordinates }: StrokeAnnotation, size: Size): string {
  const values = [x, y, x, y, ...coordinates].map((value, index) =>
    (value * (index % 2 === 0 ? size.width : size.height)).toFixed(1)
  )
  return `M${values.slice(0, 2).join(' ')}L${values.slice(2).join(' ')}`
}

/** Returns the largest size with the aspect ratio of `frameSize` that fits in `viewSize`. */
export function calculateContainedSize(frameSize: Size, viewSize: Size): Size {
  const scale = Math.min(viewSize.width / frameSize.width, viewSize.height / frameSize.height)
  return { width: frameSize.width * scale, height: frameSize.height * scale }
}
