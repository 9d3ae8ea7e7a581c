import type { ComponentType, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SplitView } from '@/components/core/SplitView'
import { Text } from '@/components/core/Text'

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
    <View className="flex-1 items-center justify-center p-6">
      <Text color="foreground-muted">{t('detail.noSelection')}</Text>
    </View>
  )
  return <SplitView list={children} detail={detail} />
}
