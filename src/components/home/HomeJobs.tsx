import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Text } from '@/components/core/Text'
import { JobPriorityBadge } from '@/components/jobs/JobPriorityBadge'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { selectCurrentJob } from '@/lib/home/homeJobs'
import { formatDue } from '@/lib/jobs/formatDue'
import { getJobTitle, type MyJob } from '@/lib/jobs/offline/jobWork'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useNowMs } from '@/lib/time/useNowMs'

import { CurrentJobCard } from './CurrentJobCard'

const MAX_OTHER_JOB_COUNT = 3

function OtherJobList({ myJobs }: { myJobs: MyJob[] }): ReactNode {
  const { t } = useTranslation('home')
  const nowMs = useNowMs()
  return (
    <ListGroup className="grow">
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

/** The job to continue, and on a tablet the user's other jobs. */
export function HomeJobs(): ReactNode {
  const { isTablet, isWide } = useLayout()
  const myJobs = useMyJobs().data ?? []
  const currentJob = selectCurrentJob(myJobs, useCurrentUser().id)
  if (!currentJob) return null

  const otherJobs = myJobs.filter((myJob) => myJob !== currentJob && !myJob.isSignOffPending)
  const columnClassName = isWide ? 'flex-1' : undefined
  return (
    <View className={mergeClasses('gap-2.5', isWide && 'flex-row')}>
      <View className={columnClassName}>
        <CurrentJobCard myJob={currentJob} />
      </View>
      {isTablet && otherJobs.length > 0 && (
        <View className={columnClassName}>
          <OtherJobList myJobs={otherJobs} />
        </View>
      )}
    </View>
  )
}
