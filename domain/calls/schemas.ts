import Joi from 'joi'

import { idSchema, numberSchema } from '@domain/common/schemas'
import { point3Schema } from '@domain/spatial/schemas'

import { MAX_ANNOTATION_COUNT, MAX_STROKE_POINT_COUNT } from './limits'

/** One custom rule, because a schema per item is too slow for a stroke that is being drawn. */
function validateCoordinates(values: unknown[]): unknown[] {
  const isInRange = values.every((value) => typeof value === 'number' && value >= 0 && value <= 1)
  if (!isInRange || values.length % 2 !== 0) {
    throw new RangeError('its items must be pairs of numbers from 0 to 1')
  }
  return values
}

const fractionSchema = numberSchema.min(0).max(1)
const identityKeys = { id: idSchema, authorRole: Joi.valid('caller', 'expert') }

export const stepOrderSchema = numberSchema.integer().min(1)
export const normalizedPointSchema = Joi.object({ x: fractionSchema, y: fractionSchema })

const strokeSchema = normalizedPointSchema.keys({
  ...identityKeys,
  type: 'stroke',
  coordinates: Joi.array()
    .max(2 * (MAX_STROKE_POINT_COUNT - 1))
    .custom(validateCoordinates),
  frameId: idSchema.allow(null)
})

const markerSchema = Joi.object({ ...identityKeys, type: 'marker' }).concat(point3Schema)

export const annotationSchema = Joi.alternatives(strokeSchema, markerSchema)
export const annotationListSchema = Joi.array()
  .items(annotationSchema)
  .max(MAX_ANNOTATION_COUNT)
  .unique('id')
export const annotationIdListSchema = Joi.array().items(idSchema).max(MAX_ANNOTATION_COUNT)
