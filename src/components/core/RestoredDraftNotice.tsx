import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { FormDraftState } from '@/lib/forms/useStoredForm'
import { formatDateTime } from '@/lib/time/formatTime'

import { Notice } from './Notice'

/** The first child of every form that uses `useStoredForm`. */
export function RestoredDraftNotice({ draft }: { draft: FormDraftState }): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'restoredDraft' })
  if (!draft.restoredDraft) return null

  const { savedAt, values, hasConflicts, submissionId } = draft.restoredDraft
  const time = formatDateTime(savedAt)
  if (Object.keys(values).length === 0)
    return <Notice title={t('outdatedTitle')} message={t('conflictMessage', { time })} />

  const message = t(hasConflicts ? 'conflictMessage' : 'message', { time })
  return (
    <Notice
      title={t('title')}
      message={submissionId ? t('submittedMessage', { time }) : message}
      action={{ label: t('reset'), onPress: draft.resetForm }}
    />
  )
}
