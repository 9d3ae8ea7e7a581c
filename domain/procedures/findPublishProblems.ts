import type Joi from 'joi'

import type { ErrorParams } from '@domain/common/errors'
import { VALIDATION_OPTIONS } from '@domain/common/schemas'

import type { ProcedureErrorCode } from './errorCodes'
import { getLimitParams } from './errors'
import { VERSION_MAX_SIZE_KB } from './limits'
import { publishableDraftSchema, publishedStepSchema } from './schemas'
import type { ProcedureDraft, Step } from './types'

/** `code` and `params` translate like those of a `DomainError`. */
export interface PublishProblem {
  code: ProcedureErrorCode
  params: ErrorParams
  /** Null for a problem of the whole procedure. */
  stepId: string | null
}

function getDraftErrorCode({ path, type }: Joi.ValidationErrorItem): ProcedureErrorCode {
  switch (path[0]) {
    case 'title':
      return type === 'string.max' ? 'procedures.title_too_long' : 'procedures.title_missing'
    case 'steps':
      return type === 'array.max' ? 'procedures.too_many_steps' : 'procedures.no_steps'
    default:
      return type === 'array.max'
        ? 'procedures.too_many_prerequisites'
        : 'procedures.prerequisite_invalid'
  }
}

function getStepErrorCode({ path, type }: Joi.ValidationErrorItem): ProcedureErrorCode {
  switch (path[0]) {
    case 'title':
      return type === 'string.max'
        ? 'procedures.step_title_too_long'
        : 'procedures.step_title_missing'
    case 'body':
      return 'procedures.step_body_too_long'
    case 'anchor':
      return 'procedures.step_anchor_missing'
    case 'isAnchorConfirmed':
      return 'procedures.step_anchor_unconfirmed'
    case 'mediaKeys':
      return type === 'array.max' ? 'procedures.step_too_many_media' : 'procedures.step_malformed'
    case 'reading':
      return path[1] === 'unit'
        ? 'procedures.step_reading_unit_invalid'
        : 'procedures.step_reading_limits_invalid'
    default:
      return 'procedures.step_malformed'
  }
}

function listValidationErrors(schema: Joi.Schema, value: unknown): Joi.ValidationErrorItem[] {
  return schema.validate(value, { ...VALIDATION_OPTIONS, abortEarly: false }).error?.details ?? []
}

function calculateSizeKb(draft: ProcedureDraft): number {
  return new TextEncoder().encode(JSON.stringify(draft)).length / 1000
}

/** Validates one step, so that a memoised row does not validate the whole draft. */
export function findStepProblems(step: Step): PublishProblem[] {
  const codes = new Set(listValidationErrors(publishedStepSchema, step).map(getStepErrorCode))
  return [...codes].map((code) => ({
    code,
    params: { ...getLimitParams(code), order: step.order },
    stepId: step.id
  }))
}

/** Lists the problems of the whole procedure, then those of each step in order. */
export function findPublishProblems(draft: ProcedureDraft): PublishProblem[] {
  const codes = new Set(listValidationErrors(publishableDraftSchema, draft).map(getDraftErrorCode))
  if (calculateSizeKb(draft) > VERSION_MAX_SIZE_KB) codes.add('procedures.too_large')
  return [
    ...[...codes].map((code) => ({ code, params: getLimitParams(code), stepId: null })),
    ...draft.steps.flatMap(findStepProblems)
  ]
}
