import { DomainError, type ErrorParams } from '@domain/common/errors'

import type { ProcedureErrorCode } from './errorCodes'
import {
  PREREQUISITE_MAX_COUNT,
  PREREQUISITE_MAX_LENGTH,
  PROCEDURE_TITLE_MAX_LENGTH,
  READING_UNIT_MAX_LENGTH,
  STEP_BODY_MAX_LENGTH,
  STEP_MAX_COUNT,
  STEP_MEDIA_MAX_COUNT,
  STEP_TITLE_MAX_LENGTH,
  VERSION_MAX_SIZE_KB
} from './limits'

const LIMITS_BY_CODE = {
  'procedures.title_too_long': PROCEDURE_TITLE_MAX_LENGTH,
  'procedures.prerequisite_invalid': PREREQUISITE_MAX_LENGTH,
  'procedures.too_many_prerequisites': PREREQUISITE_MAX_COUNT,
  'procedures.too_many_steps': STEP_MAX_COUNT,
  'procedures.too_large': VERSION_MAX_SIZE_KB,
  'procedures.step_title_too_long': STEP_TITLE_MAX_LENGTH,
  'procedures.step_body_too_long': STEP_BODY_MAX_LENGTH,
  'procedures.step_too_many_media': STEP_MEDIA_MAX_COUNT,
  'procedures.step_reading_unit_invalid': READING_UNIT_MAX_LENGTH
}

/** Returns the `limit` parameter for a `code` whose text names a limit. */
export function getLimitParams(code: ProcedureErrorCode): ErrorParams {
  const limits: Partial<Record<ProcedureErrorCode, number>> = LIMITS_BY_CODE
  const limit = limits[code]
  return limit === undefined ? {} : { limit }
}

export function assertWithinLimit(
  code: keyof typeof LIMITS_BY_CODE,
  size: number,
  params?: ErrorParams
): void {
  const limit = LIMITS_BY_CODE[code]
  if (size > limit) {
    throw new DomainError(code, `size (${size}) exceeds the limit (${limit})`, { ...params, limit })
  }
}
