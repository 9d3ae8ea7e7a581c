import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconText } from '@/components/core/IconText'
import type { MyJob } from '@/lib/jobs/offline/jobWork'

/** Renders nothing once the server has all of the user's events for the job. */
export function JobSyncText({ work }: { work: MyJob }): ReactNode {
  const { t } = useTranslation('jobBoard')
  if (work.pendingEventCount === 0) return null
  const text = work.isSignOffPending
    ? t('myJobs.signOffWaiting')
    : t('myJobs.waiting', { count: work.pendingEventCount })
  return <IconText icon={CloudUploadIcon} text={text} color="caution" />
}
