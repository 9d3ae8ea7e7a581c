import Share08Icon from '@hugeicons/core-free-icons/Share08Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { OnlineButton } from '@/components/core/OnlineButton'
import { ExportSheet } from '@/components/jobs/history/ExportSheet'
import { useReportExport } from '@/lib/jobs/history/export/useReportExport'
import type { JobWork } from '@/lib/jobs/offline/jobWork'

export function ShareReportButton({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobHistory', { keyPrefix: 'report' })
  const reportExport = useReportExport(work)
  return (
    <>
      <OnlineButton
        icon={Share08Icon}
        label={t('action')}
        disabledReason={work.pendingEventCount > 0 ? t('waitingToSync') : undefined}
        onPress={reportExport.startExport}
      />
      <ExportSheet kind="report" description={t('description')} control={reportExport} />
    </>
  )
}
