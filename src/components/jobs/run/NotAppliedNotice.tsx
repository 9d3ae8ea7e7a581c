import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { useNotAppliedWork } from '@/lib/jobs/offline/useNotAppliedWork'

/** The user's work on `jobId` that the server rejected. Renders nothing if there is none. */
export function NotAppliedNotice({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation(['sync', 'errors'])
  const items = useNotAppliedWork(jobId)
  const latestItem = items.at(-1)
  if (!latestItem) return null

  return (
    <Notice
      tone="caution"
      title={t('notApplied.count', { count: items.length })}
      message={t(`errors:jobs.${latestItem.rejectionReason}`)}
      action={{ label: t('view'), onPress: () => router.push('/settings/sync') }}
    />
  )
}
