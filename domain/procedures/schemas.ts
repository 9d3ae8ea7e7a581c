import Joi from 'joi'

import { createTextSchema, idSchema } from '@domain/common/schemas'
import { mediaKeySchema } from '@domain/media/mediaKey'
import { keyframeSchema, point3Schema } from '@domain/spatial/schemas'

import {
  PREREQUISITE_MAX_COUNT,
  PREREQUISITE_MAX_LENGTH,
  PROCEDURE_TITLE_MAX_LENGTH,
  READING_UNIT_MAX_LENGTH,
  STEP_BODY_MAX_LENGTH,
  STEP_MAX_COUNT,
  STEP_MEDIA_MAX_COUNT,
  STEP_TITLE_MAX_LENGTH
} from './limits'
import {
  EVIDENCE_REQUIREMENTS,
  type Prerequisites,
  type ProcedureDraft,
  type PublishedStep,
  type ReadingRequirement,
  WARNING_LEVELS
} from './types'

export const procedureTitleSchema = createTextSchema(PROCEDURE_TITLE_MAX_LENGTH)

const readingRequirementSchema = Joi.object<ReadingRequirement>({
  unit: createTextSchema(READING_UNIT_MAX_LENGTH),
  min: Joi.number().allow(null),
  max: Joi.number()
    .allow(null)
    .when('min', { is: Joi.number(), then: Joi.number().min(Joi.ref('min')) })
})

/** Blank items, which a draft holds while the author types, are removed. */
const prerequisiteListSchema = Joi.array()
  .items(
    Joi.string().trim().valid('').strip().optional(),
    createTextSchema(PREREQUISITE_MAX_LENGTH).optional()
  )
  .max(PREREQUISITE_MAX_COUNT)

export const prerequisitesSchema = Joi.object<Prerequisites>({
  tools: prerequisiteListSchema,
  parts: prerequisiteListSchema,
  protectiveEquipment: prerequisiteListSchema
})

export const publishedStepSchema = Joi.object<PublishedStep>({
  id: idSchema,
  order: Joi.number().integer().min(1),
  title: createTextSchema(STEP_TITLE_MAX_LENGTH),
  body: createTextSchema(STEP_BODY_MAX_LENGTH).allow(''),
  warning: Joi.valid(...WARNING_LEVELS),
  anchor: point3Schema,
  isAnchorConfirmed: Joi.valid(true),
  keyframe: keyframeSchema.allow(null),
  mediaKeys: Joi.array().items(mediaKeySchema.optional()).max(STEP_MEDIA_MAX_COUNT),
  evidenceRequired: Joi.valid(...EVIDENCE_REQUIREMENTS),
  reading: readingRequirementSchema.allow(null)
})

/** Checks only the number of `steps`; `publishedStepSchema` checks each one. */
export const publishableDraftSchema = Joi.object<ProcedureDraft>({
  title: procedureTitleSchema,
  prerequisites: prerequisitesSchema,
  steps: Joi.array().min(1).max(STEP_MAX_COUNT)
})
