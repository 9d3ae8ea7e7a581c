import type { ReactNode } from 'react'

import { Notice } from '@/components/core/Notice'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'

/** The failure of a form's request. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" title={getErrorMessage(error)} /> : null
}
