import type { ComponentType, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailPlaceholder } from '@/components/core/DetailPlaceholder'
import { SplitView } from '@/components/core/SplitView'
import { DESTINATIONS } from '@/lib/navigation/destinations'

import { JobDetailScreen } from './JobDetailScreen'

interface JobSplitViewProps {
  jobId: string | undefined
  DetailScreen?: ComponentType<{ jobId: string }>
  /** The list. */
  children: ReactNode
}

export function JobSplitView({
  jobId,
  DetailScreen = JobDetailScreen,
  children
}: JobSplitViewProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const detail = jobId ? (
    <DetailScreen key={jobId} jobId={jobId} />
  ) : (
    <DetailPlaceholder icon={DESTINATIONS.jobBoard.icon} message={t('detail.noSelection')} />
  )
  return <SplitView list={children} detail={detail} />
}
