import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { JobCard } from '@/components/jobs/JobCard'
import { JobDueText } from '@/components/jobs/JobDueText'
import { JobProgress } from '@/components/jobs/JobProgress'
import { JobSyncText } from '@/components/jobs/JobSyncText'
import { JobDownloadStatus } from '@/components/sync/JobDownloadStatus'
import type { MyJob } from '@/lib/jobs/offline/jobWork'

interface MyJobCardProps {
  myJob: MyJob
  isSelected: boolean
  onPress(): void
}

export function MyJobCard({ myJob, ...cardProps }: MyJobCardProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { job, state, isSignOffPending } = myJob
  const actionName = job.status === 'accepted' ? 'start' : 'continue'
  const labelValues = { title: job.procedureTitle, tagCode: job.tagCode }

  const details = (
    <>
      <JobDueText job={job} />
      {!isSignOffPending && <JobDownloadStatus jobId={job.id} />}
      <JobSyncText work={myJob} />
    </>
  )
  const action = !isSignOffPending && (
    <Button
      label={t(`myJobs.${actionName}`)}
      aria-label={t(`myJobs.${actionName}Label`, labelValues)}
      className="min-w-28 grow"
      onPress={() => router.push(`/jobs/${job.id}/run`)}
    />
  )

  return (
    <JobCard job={job} details={details} areDetailsInteractive action={action} {...cardProps}>
      {state && <JobProgress state={state} />}
    </JobCard>
  )
}
