import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { IconTile } from '@/components/core/IconTile'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { LoadableView } from '@/components/core/LoadableView'
import { Notice } from '@/components/core/Notice'
import { Skeleton } from '@/components/core/Skeleton'
import { Text } from '@/components/core/Text'
import { JobPriorityBadge } from '@/components/jobs/JobPriorityBadge'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { selectCurrentJob } from '@/lib/home/homeJobs'
import { formatDue } from '@/lib/jobs/formatDue'
import { getJobTitle, type MyJob } from '@/lib/jobs/offline/jobWork'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { useLayout } from '@/lib/layout/useLayout'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import type { Loadable } from '@/lib/query/loadable'
import { useNowMs } from '@/lib/time/useNowMs'

import { CurrentJobCard } from './CurrentJobCard'
import { NextTrainingCard } from './NextTrainingCard'

const MAX_OTHER_JOB_COUNT = 3

function OtherJobList({ myJobs }: { myJobs: MyJob[] }): ReactNode {
  const { t } = useTranslation('home')
  const nowMs = useNowMs()
  return (
    <ListGroup>
      <Text role="heading" variant="heading" className="px-4 py-3">
        {t('otherJobs')}
      </Text>
      {myJobs.slice(0, MAX_OTHER_JOB_COUNT).map(({ job }) => (
        <ListRow
          key={job.id}
          title={getJobTitle(job)}
          subtitle={formatDue(job, nowMs)}
          trailing={<JobPriorityBadge priority={job.priority} />}
          onPress={() => router.push(`/jobs/${job.id}`)}
        />
      ))}
    </ListGroup>
  )
}

/** Smaller than the states of `LoadableView`, so that the tiles below stay in view. */
function CompactPlaceholder({ loadable }: { loadable: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation(['home', 'common'])
  if (loadable.status === 'error') {
    const action = { label: t('common:retry'), onPress: loadable.retry }
    return <Notice tone="danger" title={t('jobsFailed')} action={action} />
  }
  if (loadable.status === 'offline') {
    return (
      <Notice
        tone="caution"
        title={t('common:offline.notLoadedTitle')}
        message={t('jobsOffline')}
      />
    )
  }
  return <Skeleton rowCount={1} />
}

/** Fills the column beside the tiles. */
function ColumnPlaceholder({ loadable }: { loadable: Loadable<unknown> }): ReactNode {
  if (loadable.status === 'loading') return <Skeleton layout="photoDetail" />
  return (
    <Card className="grow p-0">
      <LoadableView loadable={loadable} />
    </Card>
  )
}

/** As high as the skeleton, so that the tiles below do not move when loading ends. */
function NoJobCard(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'noJob' })
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon={DESTINATIONS.myJobs.icon} tone="info" className="h-14 w-14" />
      <View className="flex-1">
        <Text variant="heading">{t('title')}</Text>
        <Text variant="caption" color="foreground-muted">
          {t('message')}
        </Text>
      </View>
    </Card>
  )
}

interface HomeJobsProps {
  /** Replaces the compact card that stands in when there is no job and no training. */
  fallback?: ReactNode
}

/** The job to continue, or else the next training. A tablet also lists the user's other jobs. */
export function HomeJobs({ fallback }: HomeJobsProps): ReactNode {
  const { isTablet, isWide } = useLayout()
  const loadable = useMyJobs()
  const myJobs = loadable.data ?? []
  const currentJob = selectCurrentJob(myJobs, useCurrentUser().id)
  const Placeholder = isWide ? ColumnPlaceholder : CompactPlaceholder
  if (loadable.status !== 'ready') return <Placeholder loadable={loadable} />
  if (!currentJob) return <NextTrainingCard fallback={fallback ?? <NoJobCard />} />

  const otherJobs = myJobs.filter((myJob) => myJob !== currentJob && !myJob.isSignOffPending)
  return (
    <>
      <CurrentJobCard myJob={currentJob} />
      {isTablet && otherJobs.length > 0 && <OtherJobList myJobs={otherJobs} />}
    </>
  )
}
