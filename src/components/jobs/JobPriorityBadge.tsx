import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import type { Tone } from '@/lib/theme/tokens'
import type { JobPriority } from '@domain/jobs/types'

const PRIORITY_TONES: Record<JobPriority, Tone> = {
  low: 'neutral',
  normal: 'neutral',
  high: 'caution',
  urgent: 'danger'
}

export function JobPriorityBadge({ priority }: { priority: JobPriority }): ReactNode {
  const { t } = useTranslation('jobs')
  return <Badge label={t(`priority.${priority}`)} tone={PRIORITY_TONES[priority]} />
}
