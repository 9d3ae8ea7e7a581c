import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { JobDueText } from '@/components/jobs/JobDueText'
import { JobHeading } from '@/components/jobs/JobHeading'
import { JobPriorityBadge } from '@/components/jobs/JobPriorityBadge'
import { JobProgress } from '@/components/jobs/JobProgress'
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge'
import { JobSyncText } from '@/components/jobs/JobSyncText'
import { JobDownloadStatus } from '@/components/sync/JobDownloadStatus'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { formatDuration } from '@/lib/time/formatTime'
import { getAssigneeRejection } from '@domain/jobs/permissions'

interface JobStat {
  value: number | string
  label: string
  isDanger?: boolean
}

export function JobOverview({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { id: userId } = useCurrentUser()
  const { job, state } = work
  const { stepCount, dangerStepCount, typicalDurationSec } = job
  const isOpen = job.status === 'open'
  const isOwnActiveJob = getAssigneeRejection(state, userId) === null

  const stats: JobStat[] = [
    { value: stepCount, label: t('detail.stats.steps', { count: stepCount }) },
    {
      value: dangerStepCount,
      label: t('detail.stats.dangerSteps', { count: dangerStepCount }),
      isDanger: dangerStepCount > 0
    }
  ]
  if (typicalDurationSec !== null) {
    stats.push({ value: formatDuration(typicalDurationSec), label: t('detail.stats.duration') })
  }

  return (
    <Card role="region" aria-label={t('detail.overview')} className="gap-3">
      <JobHeading job={job} badge={<JobPriorityBadge priority={job.priority} />} />
      {!isOpen && <JobProgress state={state} />}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <JobDueText job={job} />
          {isOwnActiveJob && <JobDownloadStatus jobId={job.id} />}
          <JobSyncText work={work} />
        </View>
        {isOpen && <JobStatusBadge status={job.status} />}
      </View>
      <View className="flex-row gap-2 border-t border-border pt-3">
        {stats.map(({ value, label, isDanger }) => (
          <View key={label} accessible className="flex-1">
            <Text
              variant="title"
              color={isDanger ? 'danger' : 'foreground'}
              className="text-center"
            >
              {value}
            </Text>
            <Text variant="caption" color="foreground-muted" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
