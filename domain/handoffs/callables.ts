import Joi from 'joi'

import type { CallableDefinition } from '@domain/common/callable'
import { idSchema, noteSchema, numberSchema } from '@domain/common/schemas'
import type { JobRequest, JobResponse } from '@domain/jobs/callables'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

import type { StepRange } from './types'

interface HandoffRequest {
  handoffId: string
}

export interface OfferHandoffRequest extends HandoffRequest, JobRequest, StepRange {
  toId: string
  /** May be empty. */
  note: string
}

const orderSchema = numberSchema.integer().min(1)
const handoffRequestSchema = Joi.object<HandoffRequest>({ handoffId: idSchema })

export const offerHandoffCallable: CallableDefinition<OfferHandoffRequest, JobResponse> = {
  name: 'offerHandoff',
  access: STEP_HOLDER_ROLES,
  isLatencySensitive: true,
  requestSchema: Joi.object({
    handoffId: idSchema,
    jobId: idSchema,
    toId: idSchema,
    fromOrder: orderSchema,
    toOrder: orderSchema,
    note: noteSchema.allow('')
  })
}

export const acceptHandoffCallable: CallableDefinition<HandoffRequest, JobResponse> = {
  name: 'acceptHandoff',
  access: STEP_HOLDER_ROLES,
  isLatencySensitive: true,
  requestSchema: handoffRequestSchema
}

export const declineHandoffCallable: CallableDefinition<HandoffRequest, JobResponse> = {
  name: 'declineHandoff',
  access: STEP_HOLDER_ROLES,
  requestSchema: handoffRequestSchema
}

export const withdrawHandoffCallable: CallableDefinition<HandoffRequest, JobResponse> = {
  name: 'withdrawHandoff',
  access: STEP_HOLDER_ROLES,
  requestSchema: handoffRequestSchema
}
