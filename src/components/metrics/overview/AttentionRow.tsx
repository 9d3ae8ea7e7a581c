import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import ArrowDataTransferVerticalIcon from '@hugeicons/core-free-icons/ArrowDataTransferVerticalIcon'
import CallMissed01Icon from '@hugeicons/core-free-icons/CallMissed01Icon'
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon'
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import DashboardSpeed01Icon from '@hugeicons/core-free-icons/DashboardSpeed01Icon'
import UserRemove01Icon from '@hugeicons/core-free-icons/UserRemove01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconSource } from '@/components/core/Icon'
import { IconTile } from '@/components/core/IconTile'
import { ListRow } from '@/components/core/ListRow'
import { Text } from '@/components/core/Text'
import { type AttentionKind, describeAttention } from '@/lib/metrics/attention'
import type { AttentionReason } from '@domain/jobs/types'

import type { JobRowProps } from './JobListSheet'

const REASON_ICONS: Record<AttentionReason | 'overdue', IconSource> = {
  overdue: Clock01Icon,
  problem_reported: Alert02Icon,
  reading_out_of_limits: DashboardSpeed01Icon,
  call_missed: CallMissed01Icon,
  work_not_applied: CancelCircleIcon,
  work_out_of_order: ArrowDataTransferVerticalIcon,
  holder_deactivated: UserRemove01Icon
}

interface AttentionRowProps extends JobRowProps {
  kind: AttentionKind
  nowMs: number
}

export function AttentionRow({
  job,
  kind,
  nowMs,
  className,
  onOpenJob
}: AttentionRowProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { reason, title } = describeAttention({ job, kind }, nowMs)
  return (
    <ListRow
      leading={
        <IconTile icon={REASON_ICONS[reason]} tone={kind === 'overdue' ? 'caution' : 'danger'} />
      }
      title={title}
      subtitle={
        <>
          <Text variant="caption">{job.procedureTitle}</Text>
          {'\n'}
          {t('attention.location', { tagCode: job.tagCode, site: job.siteName })}
        </>
      }
      className={className}
      onPress={() => onOpenJob(job.id)}
    />
  )
}
