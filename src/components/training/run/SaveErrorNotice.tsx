import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { AttemptSession } from '@/lib/training/useAttempt'

export function SaveErrorNotice({ session }: { session: AttemptSession }): ReactNode {
  const { t } = useTranslation(['training', 'common'])
  if (session.saveError === null) return null
  return (
    <Notice
      tone="danger"
      title={t('run.notSaved')}
      message={getErrorMessage(session.saveError)}
      action={{ label: t('common:retry'), onPress: session.retrySave }}
    />
  )
}
