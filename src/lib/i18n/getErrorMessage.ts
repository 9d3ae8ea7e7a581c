import { getErrorCode } from '@/lib/query/getErrorCode'
import { DomainError } from '@domain/common/errors'

import { i18n } from './i18n'

/** The text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const params = error instanceof DomainError ? error.params : {}
  return i18n.t(getErrorCode(error), { ns: 'errors', replace: params })
}
