import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { MemberPickerSheet } from '@/components/team/MemberPickerSheet'
import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { assignJobCallable } from '@domain/jobs/callables'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

export function AssignJobSheet({ jobId, onClose }: { jobId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const assignment = useCallable(assignJobCallable, {
    onSuccess: () => showToast({ message: t('manage.assigned') })
  })
  return (
    <MemberPickerSheet
      title={t('manage.assignTitle')}
      roles={STEP_HOLDER_ROLES}
      onSelect={(member) => assignment.mutate({ jobId, assigneeId: member.id })}
      onClose={onClose}
    />
  )
}
