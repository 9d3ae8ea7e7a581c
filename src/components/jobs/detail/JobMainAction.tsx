import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { OnlineButton } from '@/components/core/OnlineButton'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useAcceptJob } from '@/lib/jobs/useAcceptJob'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { ACTIVE_JOB_STATUSES, type Job } from '@domain/jobs/types'

import { AssignJobSheet } from './AssignJobSheet'

export function JobMainAction({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { id: userId, roles } = useCurrentUser()
  const { acceptJob, pendingJobId } = useAcceptJob()
  const [isAssigning, setIsAssigning] = useState(false)
  const isActive = ACTIVE_JOB_STATUSES.includes(job.status)

  if (pendingJobId !== null || (job.status === 'open' && roles.includes('operator'))) {
    return (
      <OnlineButton
        label={t('detail.acceptJob')}
        isLoading={pendingJobId !== null}
        onPress={() => acceptJob(job.id)}
      />
    )
  }
  if (job.status === 'open' && roles.includes('manager')) {
    return (
      <>
        <OnlineButton label={t('detail.assignJob')} onPress={() => setIsAssigning(true)} />
        {isAssigning && <AssignJobSheet job={job} onClose={() => setIsAssigning(false)} />}
      </>
    )
  }
  if (isActive && job.assigneeIds.includes(userId)) {
    return (
      <Button
        size="large"
        label={t(job.status === 'accepted' ? 'detail.startJob' : 'detail.continueJob')}
        onPress={() => router.push(`/jobs/${job.id}/run`)}
      />
    )
  }

  const names = job.assigneeIds.map((assigneeId) => getParticipantName(job, assigneeId)).join(', ')
  return (
    <>
      {isActive && (
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('detail.takenBy', { names })}
        </Text>
      )}
      <Button
        size="large"
        variant="secondary"
        label={t('detail.viewRecord')}
        onPress={() => router.push(`/history/${job.id}`)}
      />
    </>
  )
}
