import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { JobSplitView } from '@/components/jobs/detail/JobSplitView'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'

import { MyJobCard } from './MyJobCard'

function MyJobsEmptyState(): ReactNode {
  const { t } = useTranslation('jobBoard', { keyPrefix: 'myJobs.empty' })
  const isOperator = useHasRole('operator')
  return (
    <EmptyState
      icon={DESTINATIONS.myJobs.icon}
      title={t('title')}
      message={t(isOperator ? 'operatorMessage' : 'expertMessage')}
      action={{
        label: t(isOperator ? 'openBoard' : 'openInbox'),
        onPress: () => router.navigate(isOperator ? '/board' : '/inbox')
      }}
    />
  )
}

export function MyJobsScreen(): ReactNode {
  const { t } = useTranslation()
  const myJobs = useMyJobs()
  const { selectedId, openDetail } = useDetailSelection({
    basePath: '/jobs',
    firstId: myJobs.data?.[0]?.job.id,
    filterKey: ''
  })

  return (
    <JobSplitView jobId={selectedId}>
      <Screen isDestination title={t('destinations.myJobs')}>
        <LoadableView loadable={myJobs}>
          {(items) =>
            items.length === 0 ? (
              <MyJobsEmptyState />
            ) : (
              <View className="gap-3">
                {items.map((myJob) => (
                  <MyJobCard
                    key={myJob.job.id}
                    myJob={myJob}
                    isSelected={myJob.job.id === selectedId}
                    onPress={() => openDetail(myJob.job.id)}
                  />
                ))}
              </View>
            )
          }
        </LoadableView>
      </Screen>
    </JobSplitView>
  )
}
