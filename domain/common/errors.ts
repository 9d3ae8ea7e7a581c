import type { AuthErrorCode } from '@domain/auth/errorCodes'
import type { CallErrorCode } from '@domain/calls/errorCodes'
import type { EquipmentErrorCode } from '@domain/equipment/errorCodes'
import type { HandoffErrorCode } from '@domain/handoffs/errorCodes'
import type { JobErrorCode } from '@domain/jobs/errorCodes'
import type { MediaErrorCode } from '@domain/media/errorCodes'
import type { ProcedureErrorCode } from '@domain/procedures/errorCodes'
import type { SpatialErrorCode } from '@domain/spatial/errorCodes'
import type { TeamErrorCode } from '@domain/team/errorCodes'
import type { TrainingErrorCode } from '@domain/training/errorCodes'

type CommonErrorCode =
  | 'common.unauthenticated'
  | 'common.permission_denied'
  | 'common.invalid_request'
  | 'common.not_found'
  | 'common.id_conflict'
  | 'common.unreachable'
  | 'common.storage_failed'
  | 'common.unexpected'

/** Each code is also the key of its user-facing text in the `errors` translation namespace. */
export type ErrorCode =
  | AuthErrorCode
  | CallErrorCode
  | CommonErrorCode
  | EquipmentErrorCode
  | HandoffErrorCode
  | JobErrorCode
  | MediaErrorCode
  | ProcedureErrorCode
  | SpatialErrorCode
  | TeamErrorCode
  | TrainingErrorCode

/** Values interpolated into the user-facing text of an error. */
export type ErrorParams = Record<string, string | number>

/** An expected failure. `message` is for logs; the app translates `code` with `params`. */
export class DomainError extends Error {
  override readonly name = 'DomainError'
  readonly code: ErrorCode
  readonly params: ErrorParams

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message)
    this.code = code
    this.params = params
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof DomainError && error.code === code
}
