import Joi from 'joi'

import { DomainError } from '@domain/common/errors'
import { numberSchema, VALIDATION_OPTIONS } from '@domain/common/schemas'

import { keyframeSchema, MAX_COORDINATE_M, point3Schema, unitVectorSchema } from './schemas'
import type { Keyframe, Point3, SpatialMapFile } from './types'

export const MAP_FORMAT_VERSION = 1
export const MAX_MAP_POINTS = 20_000
export const MAX_MAP_DEPTH_RAYS = 10_000
export const DEPTH_RAY_STRIDE = 6
export const MAX_MAP_PLANES = 64
export const MAX_PLANE_VERTICES = 32
const MAX_MAP_KEYFRAMES = 20
export const MAX_MAP_FILE_LENGTH = 2_000_000
const MAX_PLANE_ID_LENGTH = 128

/** One pass over the array, because a joi schema per item is too slow for 60,000 numbers. */
function validateCoordinates(values: unknown[], stride: number): unknown[] {
  if (values.length % stride !== 0) {
    throw new RangeError(`its length (${values.length}) must be a multiple of ${stride}`)
  }
  const invalidIndex = values.findIndex(
    (value) => typeof value !== 'number' || Math.abs(value) > MAX_COORDINATE_M
  )
  if (invalidIndex >= 0) throw new RangeError(`item ${invalidIndex} is not a coordinate`)
  return values
}

function createCoordinatesSchema(stride: number, maxItemCount: number): Joi.ArraySchema {
  return Joi.array()
    .max(stride * maxItemCount)
    .custom((values: unknown[]) => validateCoordinates(values, stride))
}

const planeSchema = Joi.object({
  id: Joi.string().max(MAX_PLANE_ID_LENGTH),
  vertices: Joi.array().items(point3Schema).min(3).max(MAX_PLANE_VERTICES)
})

export const mapFileSchema = Joi.object<SpatialMapFile>({
  formatVersion: Joi.valid(MAP_FORMAT_VERSION),
  scanMode: Joi.valid('all_round', 'against_wall'),
  center: point3Schema,
  gravity: unitVectorSchema,
  planes: Joi.array().items(planeSchema).max(MAX_MAP_PLANES),
  points: createCoordinatesSchema(3, MAX_MAP_POINTS),
  depthRays: createCoordinatesSchema(DEPTH_RAY_STRIDE, MAX_MAP_DEPTH_RAYS),
  raySource: Joi.valid('depth', 'feature_point').optional(),
  keyframes: Joi.array().items(keyframeSchema).min(1).max(MAX_MAP_KEYFRAMES)
})

const newerFormatSchema = Joi.object({
  formatVersion: numberSchema.integer().greater(MAP_FORMAT_VERSION)
}).unknown()

export function roundToMillimeter(valueM: number): number {
  return Math.round(valueM * 1000) / 1000
}

function roundPoint({ x, y, z }: Point3): Point3 {
  return { x: roundToMillimeter(x), y: roundToMillimeter(y), z: roundToMillimeter(z) }
}

function createCorruptMapError(reason: string): DomainError {
  return new DomainError('spatial.corrupt_map', `The map file is invalid: ${reason}`)
}

function parseMapJson(text: string): unknown {
  if (text.length > MAX_MAP_FILE_LENGTH) {
    throw createCorruptMapError(`its length (${text.length}) exceeds ${MAX_MAP_FILE_LENGTH}`)
  }
  try {
    return JSON.parse(text)
  } catch (error) {
    throw createCorruptMapError(String(error))
  }
}

/** Rounds points, depth rays and plane vertices to 1 mm. */
export function serializeMapFile(map: SpatialMapFile): string {
  return JSON.stringify({
    ...map,
    planes: map.planes.map(({ id, vertices }) => ({ id, vertices: vertices.map(roundPoint) })),
    points: map.points.map(roundToMillimeter),
    depthRays: map.depthRays.map(roundToMillimeter)
  })
}

/** Throws `spatial.corrupt_map` or `spatial.unsupported_map_version`. */
export function parseMapFile(text: string): SpatialMapFile {
  const json = parseMapJson(text)
  if (!newerFormatSchema.validate(json, VALIDATION_OPTIONS).error) {
    throw new DomainError(
      'spatial.unsupported_map_version',
      `The map file's formatVersion is greater than ${MAP_FORMAT_VERSION}`
    )
  }
  const result = mapFileSchema.validate(json, VALIDATION_OPTIONS)
  if (result.error) throw createCorruptMapError(result.error.message)
  return result.value
}

/** Converts consecutive x, y, z triples to points. */
export function unpackPoints(coordinates: readonly number[]): Point3[] {
  const points: Point3[] = []
  for (let index = 0; index + 2 < coordinates.length; index += 3) {
    points.push({
      x: coordinates[index] ?? 0,
      y: coordinates[index + 1] ?? 0,
      z: coordinates[index + 2] ?? 0
    })
  }
  return points
}

export function packPoints(points: readonly Point3[]): number[] {
  return points.flatMap(({ x, y, z }) => [x, y, z])
}

/** Returns the front view: a scan starts in its first sector, or in its middle one against a wall. */
export function getCoverKeyframe(map: Pick<SpatialMapFile, 'scanMode' | 'keyframes'>): Keyframe {
  const index = map.scanMode === 'all_round' ? 0 : Math.floor(map.keyframes.length / 2)
  const keyframe = map.keyframes[index]
  if (!keyframe) throw new RangeError('map.keyframes must not be empty')
  return keyframe
}
