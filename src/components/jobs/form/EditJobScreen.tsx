import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { DiscardGuard } from '@/components/core/DiscardGuard'
import { LoadableView } from '@/components/core/LoadableView'
import { OnlineButton } from '@/components/core/OnlineButton'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Screen } from '@/components/core/Screen'
import { JobHeading } from '@/components/jobs/JobHeading'
import { showToast } from '@/lib/feedback/toast'
import { useStoredForm } from '@/lib/forms/useStoredForm'
import { createJobDetails, createJobFormValues, jobFormSchema } from '@/lib/jobs/jobForm'
import { useJobCallable } from '@/lib/jobs/offline/useJobCallable'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { updateJobCallable } from '@domain/jobs/callables'
import { getClosedJobRejection } from '@domain/jobs/permissions'
import type { Job } from '@domain/jobs/types'

import { JobDetailsFields } from './JobDetailsFields'

function EditJobForm({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['jobBoard', 'errors'])
  const { control, draft, handleSubmit } = useStoredForm(
    `job/${job.id}`,
    jobFormSchema,
    createJobFormValues(job)
  )
  const { mutate, isPending, isSuccess } = useJobCallable(updateJobCallable, job.id, {
    onSuccess() {
      draft.removeDraft()
      showToast({ message: t('form.saved') })
    }
  })

  // Runs after the render in which `DiscardGuard` stops blocking.
  useEffect(() => {
    if (isSuccess) navigateBack()
  }, [isSuccess])

  const rejection = getClosedJobRejection(job)
  const footer = (
    <OnlineButton
      label={t('form.save')}
      disabledReason={rejection ? t(`errors:jobs.${rejection}`) : undefined}
      isLoading={isPending}
      onPress={handleSubmit((values) => mutate({ jobId: job.id, ...createJobDetails(values) }))}
    />
  )

  return (
    <Screen isNarrow title={t('manage.edit')} offlineMessage={t('form.offline')} footer={footer}>
      <RestoredDraftNotice draft={draft} />
      <Card className="p-3">
        <JobHeading job={job} />
      </Card>
      <JobDetailsFields control={control} timeZone={job.siteTimeZone} />
      <DiscardGuard
        hasUnsavedChanges={draft.hasChanges && !isSuccess}
        onDiscard={draft.removeDraft}
      />
    </Screen>
  )
}

export function EditJobScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const job = useLiveDocument<Job>('jobs', jobId)
  if (job.status === 'ready') return <EditJobForm job={job.data} />

  return (
    <Screen isNarrow title={t('manage.edit')}>
      <LoadableView loadable={job} skeletonLayout="form" />
    </Screen>
  )
}
