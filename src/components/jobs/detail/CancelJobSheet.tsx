import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import { showToast } from '@/lib/feedback/toast'
import { useJobCallable } from '@/lib/jobs/offline/useJobCallable'
import { cancelJobCallable } from '@domain/jobs/callables'
import { listDoneDangerSteps } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

export function CancelJobSheet({
  state,
  onClose
}: {
  state: JobState
  onClose(): void
}): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { jobId } = state
  const cancellation = useJobCallable(cancelJobCallable, jobId, {
    onSuccess: () => showToast({ message: t('manage.cancelled') }),
    // `TextEntrySheet` shows the error beside the reason.
    onError: () => undefined
  })
  const warnings = listDoneDangerSteps(state).map(({ order, title }) =>
    t('manage.doneDangerStep', { order, title })
  )

  return (
    <TextEntrySheet
      title={t('manage.cancelTitle')}
      field={{ label: t('manage.reason'), autoFocus: warnings.length === 0 }}
      submitButton={{ label: t('manage.cancel'), variant: 'danger' }}
      onSubmit={(reason) => cancellation.mutateAsync({ jobId, reason })}
      onClose={onClose}
    >
      {warnings.length > 0 && (
        <Notice tone="danger" title={t('manage.dangerWarning')} message={warnings.join('\n')} />
      )}
      <Text color="foreground-muted">{t('manage.cancelMessage')}</Text>
    </TextEntrySheet>
  )
}
