import Joi from 'joi'

import { numberSchema } from '@domain/common/schemas'
import { mediaKeySchema } from '@domain/media/mediaKey'

import type { Keyframe, Point3, Pose, Rotation } from './types'

export const MAX_COORDINATE_M = 1000

const MAX_IMAGE_SIZE_PX = 20_000
const UNIT_LENGTH_TOLERANCE = 0.005

function validateUnitLength<Value extends Point3 | Rotation>(value: Value): Value {
  const length = Math.hypot(...Object.values(value))
  if (Math.abs(length - 1) > UNIT_LENGTH_TOLERANCE) {
    throw new RangeError(`its length (${length}) must be 1`)
  }
  return value
}

const coordinateSchema = numberSchema.min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M)
const coordinateKeys = { x: coordinateSchema, y: coordinateSchema, z: coordinateSchema }
const imageSizeSchema = numberSchema.positive().max(MAX_IMAGE_SIZE_PX)

export const point3Schema = Joi.object<Point3>(coordinateKeys)

export const unitVectorSchema = point3Schema.custom(validateUnitLength)

export const poseSchema = Joi.object<Pose>({
  position: point3Schema,
  rotation: Joi.object({ ...coordinateKeys, w: coordinateSchema }).custom(validateUnitLength)
})

export const keyframeSchema = Joi.object<Keyframe>({
  mediaKey: mediaKeySchema,
  pose: poseSchema,
  verticalFovDeg: numberSchema.greater(0).less(180),
  width: imageSizeSchema,
  height: imageSizeSchema
})
