import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useCallable } from '@/lib/query/useCallable'
import { reportTagMovedCallable } from '@domain/spatial/callables'

export function TagMovedSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { id: equipmentId, tagCode } = run.work.equipment
  const report = useCallable(reportTagMovedCallable, { onSuccess: run.closeDialog })
  return (
    <ConfirmSheet
      title={t('tagMoved.title')}
      message={t('tagMoved.message', { tagCode })}
      confirm={{
        label: t('tagMoved.confirm'),
        isLoading: report.isPending,
        onPress: () => report.mutate({ equipmentId })
      }}
      onClose={run.closeDialog}
    />
  )
}
