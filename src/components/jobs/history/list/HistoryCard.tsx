import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import Task01Icon from '@hugeicons/core-free-icons/Task01Icon'
import UserIcon from '@hugeicons/core-free-icons/UserIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconText } from '@/components/core/IconText'
import { BadgeRow } from '@/components/jobs/history/BadgeRow'
import { JobCard } from '@/components/jobs/JobCard'
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge'
import { formatAssigneeNames } from '@/lib/jobs/history/describeJob'
import { describeJobTime } from '@/lib/jobs/history/describeListItem'
import { listJobBadges } from '@/lib/jobs/history/exceptionBadges'
import { isJobClosed } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

interface HistoryCardProps {
  job: Job
  isSelected: boolean
  onPress(): void
}

export function HistoryCard({ job, ...cardProps }: HistoryCardProps): ReactNode {
  const { t } = useTranslation('jobs')
  const progress = t('progress', { count: job.stepCount, finishedCount: job.finishedStepCount })
  const facts = [
    { icon: Clock01Icon, text: describeJobTime(job) },
    { icon: UserIcon, text: formatAssigneeNames(job) },
    { icon: Task01Icon, text: isJobClosed(job) ? '' : progress }
  ].filter(({ text }) => text !== '')

  const details = (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {facts.map(({ icon, text }) => (
          <View key={text} className="max-w-full">
            <IconText icon={icon} text={text} />
          </View>
        ))}
      </View>
      <BadgeRow badges={listJobBadges(job)} />
    </View>
  )
  return (
    <JobCard
      job={job}
      badge={<JobStatusBadge status={job.status} />}
      details={details}
      {...cardProps}
    />
  )
}
