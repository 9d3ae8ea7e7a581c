import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useCallable } from '@/lib/query/useCallable'
import { dismissJobAttentionCallable } from '@domain/jobs/callables'
import { getParticipantName } from '@domain/jobs/jobDocument'
import type { AttentionItem, Job } from '@domain/jobs/types'

function AttentionNotice({ job, item }: { job: Job; item: AttentionItem }): ReactNode {
  const { t } = useTranslation(['jobBoard', 'jobs'])
  const isManager = useHasRole('manager')
  const dismissal = useCallable(dismissJobAttentionCallable)
  const { reason, userId, stepOrder, detail } = item

  const stepLabel = stepOrder !== null && t('attention.step', { order: stepOrder })
  const source = [getParticipantName(job, userId), stepLabel].filter(Boolean).join(' · ')
  const dismissAction = {
    label: t('attention.dismiss'),
    isLoading: dismissal.isPending,
    onPress: () => dismissal.mutate({ jobId: job.id, reason })
  }
  return (
    <Notice
      tone="caution"
      title={t(`jobs:attention.${reason}`)}
      message={[detail, source].filter(Boolean).join('\n')}
      action={isManager ? dismissAction : undefined}
    />
  )
}

/** One notice for each attention item. Managers can dismiss them. */
export function JobAttentionList({ job }: { job: Job }): ReactNode {
  return job.attentionItems.map((item) => (
    <AttentionNotice key={item.reason} job={job} item={item} />
  ))
}
