import { FirebaseError } from 'firebase/app'

import { DomainError, type ErrorCode } from '@domain/common/errors'

const FIRESTORE_ERROR_CODES: Record<string, ErrorCode> = {
  'permission-denied': 'common.permission_denied',
  unauthenticated: 'common.unauthenticated',
  unavailable: 'common.unreachable',
  'deadline-exceeded': 'common.unreachable'
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof DomainError) return error.code
  const code = error instanceof FirebaseError ? FIRESTORE_ERROR_CODES[error.code] : undefined
  return code ?? 'common.unexpected'
}
