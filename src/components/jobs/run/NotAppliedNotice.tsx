import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { useNotAppliedWork } from '@/lib/jobs/offline/useNotAppliedWork'
import type { Job } from '@domain/jobs/types'

/** The user's work on `job` that the server rejected. Renders nothing if there is none. */
export function NotAppliedNotice({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['sync', 'errors'])
  const items = useNotAppliedWork(job.id)
  const latestItem = items.at(-1)
  if (!latestItem) return null

  // A reason can ask the user to sign off again, which no longer applies to a done job.
  const message =
    job.status === 'done' ? t('notApplied.hint') : t(`errors:jobs.${latestItem.rejectionReason}`)
  return (
    <Notice
      tone="caution"
      title={t('notApplied.count', { count: items.length })}
      message={message}
      action={{ label: t('view'), onPress: () => router.push('/settings/sync') }}
    />
  )
}
