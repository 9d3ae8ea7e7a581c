import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/core/SegmentedControl'
import { ATTENTION_KINDS, type AttentionKind } from '@/lib/metrics/attention'
import { describeAttentionJobs } from '@/lib/metrics/metricsQueries'

import { AttentionRow } from './AttentionRow'
import { JobListSheet } from './JobListSheet'

interface AttentionSheetProps {
  siteId: string | undefined
  initialKind: AttentionKind
  onClose(): void
}

export function AttentionSheet({ siteId, initialKind, onClose }: AttentionSheetProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const [kind, setKind] = useState(initialKind)
  const [openedAt] = useState(Date.now)

  return (
    <JobListSheet
      title={t('attention.title')}
      query={describeAttentionJobs(kind, siteId, openedAt)}
      header={
        <SegmentedControl<AttentionKind>
          label={t('attention.kindLabel')}
          options={ATTENTION_KINDS.map((value) => ({
            value,
            label: t(`attention.kinds.${value}`)
          }))}
          value={kind}
          onChange={setKind}
        />
      }
      renderRow={(rowProps) => <AttentionRow kind={kind} nowMs={openedAt} {...rowProps} />}
      onClose={onClose}
    />
  )
}
