import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema, numberSchema } from '@domain/common/schemas'
import { siteTimeSchema } from '@domain/common/siteTime'

import { MAX_SCORE } from './score'
import type { TrainingAssignment } from './types'

export const DEFAULT_PASS_SCORE = 80
export const MIN_PASS_SCORE = 5
export const ASSIGNEE_MAX_COUNT = 100

const siteDateSchema = Joi.string().custom((date: string, helpers) =>
  siteTimeSchema.validate(`${date}T00:00`).error ? helpers.error('any.invalid') : date
)

export interface AssignTrainingRequest extends Pick<
  TrainingAssignment,
  'requestId' | 'procedureId' | 'dueDate' | 'passScore'
> {
  userIds: string[]
}

export const assignTrainingCallable: CallableDefinition<AssignTrainingRequest, EmptyObject> = {
  name: 'assignTraining',
  access: ['manager'],
  requestSchema: Joi.object({
    requestId: idSchema,
    procedureId: idSchema,
    userIds: Joi.array().items(idSchema.optional()).min(1).max(ASSIGNEE_MAX_COUNT).unique(),
    dueDate: siteDateSchema,
    passScore: numberSchema.integer().min(MIN_PASS_SCORE).max(MAX_SCORE)
  })
}

export interface WithdrawTrainingRequest {
  assignmentId: string
}

export const withdrawTrainingCallable: CallableDefinition<WithdrawTrainingRequest, EmptyObject> = {
  name: 'withdrawTraining',
  access: ['manager'],
  requestSchema: Joi.object({ assignmentId: idSchema })
}
