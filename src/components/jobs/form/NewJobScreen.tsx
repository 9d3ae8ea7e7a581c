import { router } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DiscardGuard } from '@/components/core/DiscardGuard'
import { OnlineButton } from '@/components/core/OnlineButton'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Screen } from '@/components/core/Screen'
import { StepHolderField } from '@/components/jobs/StepHolderField'
import { showToast } from '@/lib/feedback/toast'
import { useStoredForm } from '@/lib/forms/useStoredForm'
import { createJobDetails, EMPTY_JOB_FORM, jobFormSchema } from '@/lib/jobs/jobForm'
import { useJobSubject } from '@/lib/jobs/useJobSubject'
import { useCallable } from '@/lib/query/useCallable'
import { createJobCallable } from '@domain/jobs/callables'

import { JobDetailsFields } from './JobDetailsFields'
import { ProcedureField } from './ProcedureField'

export function NewJobScreen({ procedureId = '' }: { procedureId?: string }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const initialValues = { ...EMPTY_JOB_FORM, procedureId }
  const { control, draft, handleSubmit, setValue } = useStoredForm(
    `newJob/${procedureId}`,
    jobFormSchema,
    initialValues
  )
  const [selectedProcedureId, assignee] = useWatch({ control, name: ['procedureId', 'assignee'] })
  const subject = useJobSubject(selectedProcedureId)
  const { mutate, isPending, isSuccess, variables } = useCallable(createJobCallable, {
    onSuccess() {
      draft.removeDraft()
      showToast({ message: t('form.created') })
    }
  })

  const createdJobId = isSuccess ? variables.jobId : null

  // Runs after the render in which `DiscardGuard` stops blocking.
  useEffect(() => {
    if (createdJobId) router.replace(`/jobs/${createdJobId}`)
  }, [createdJobId])

  const submitForm = handleSubmit(async (values) => {
    const jobId = await draft.reserveSubmissionId()
    const assigneeId = values.assignee?.id ?? null
    mutate({ jobId, procedureId: values.procedureId, assigneeId, ...createJobDetails(values) })
  })

  return (
    <Screen
      isNarrow
      title={t('newJob')}
      offlineMessage={t('form.offline')}
      footer={<OnlineButton label={t('form.create')} isLoading={isPending} onPress={submitForm} />}
    >
      <RestoredDraftNotice draft={draft} />
      <ProcedureField control={control} subject={subject} />
      <JobDetailsFields control={control} timeZone={subject.data?.siteTimeZone} />
      <StepHolderField
        isOptional
        procedureId={selectedProcedureId}
        label={t('form.assignee')}
        placeholder={t('form.noAssignee')}
        member={assignee}
        onChange={(member) => setValue('assignee', member)}
      />
      <DiscardGuard
        hasUnsavedChanges={draft.hasChanges && !isSuccess}
        onDiscard={draft.removeDraft}
      />
    </Screen>
  )
}
