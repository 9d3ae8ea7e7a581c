import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { EmptyState } from '@/components/core/EmptyState'
import type { IllustrationProps } from '@/components/core/Illustration'
import { mergeClasses } from '@/lib/theme/mergeClasses'

export type SyncSummary = 'synced' | 'unsent' | 'needsReview'

const ILLUSTRATIONS: Record<SyncSummary, IllustrationProps> = {
  synced: { icon: Tick02Icon, tone: 'success' },
  unsent: { icon: CloudUploadIcon, tone: 'info' },
  needsReview: { icon: Alert02Icon, tone: 'caution' }
}

interface SyncSummaryCardProps {
  summary: SyncSummary
  className?: string
}

export function SyncSummaryCard({ summary, className }: SyncSummaryCardProps): ReactNode {
  const { t } = useTranslation('sync')
  return (
    <Card className={mergeClasses('p-0', className)}>
      <EmptyState
        {...ILLUSTRATIONS[summary]}
        title={t(`${summary}.title`)}
        message={t(`${summary}.message`)}
      />
    </Card>
  )
}
