import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AssigneePickerSheet } from '@/components/training/AssigneePickerSheet'
import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { assignJobCallable } from '@domain/jobs/callables'
import type { Job } from '@domain/jobs/types'

export function AssignJobSheet({ job, onClose }: { job: Job; onClose(): void }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const assignment = useCallable(assignJobCallable, {
    onSuccess: () => showToast({ message: t('manage.assigned') })
  })
  return (
    <AssigneePickerSheet
      title={t('manage.assignTitle')}
      procedureId={job.procedureId}
      onSelect={(member) => assignment.mutate({ jobId: job.id, assigneeId: member.id })}
      onClose={onClose}
    />
  )
}
