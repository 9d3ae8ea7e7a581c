import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { mapLoadable } from '@/lib/query/loadable'
import { useNowMs } from '@/lib/time/useNowMs'

import { describeJobItem } from './describeJobItem'
import { type SectionProps, SectionScreen } from './SectionScreen'

export function MyJobsSection(props: SectionProps): ReactNode {
  const { t } = useTranslation(['handsFree', 'common'])
  const nowMs = useNowMs()
  const list = mapLoadable(useMyJobs(), (myJobs) => ({
    items: myJobs.map(({ job }) => ({
      ...describeJobItem(job, nowMs),
      selectItem: () => router.push(`/jobs/${job.id}/run`)
    }))
  }))
  return (
    <SectionScreen
      {...props}
      heading={t('common:destinations.myJobs')}
      list={list}
      emptyMessage={{
        icon: DESTINATIONS.myJobs.icon,
        title: t('start.noJobs'),
        advice: t('start.noJobsAdvice')
      }}
    />
  )
}
