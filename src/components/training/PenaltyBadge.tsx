import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import Idea01Icon from '@hugeicons/core-free-icons/Idea01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import type { IconSource } from '@/components/core/Icon'
import type { Tone } from '@/lib/theme/tokens'
import { type MistakeType, PENALTY_POINTS } from '@domain/training/score'

export const MISTAKE_STYLES: Record<MistakeType, { tone: Tone; icon: IconSource }> = {
  wrong_tap: { tone: 'danger', icon: Cancel01Icon },
  hint: { tone: 'caution', icon: Idea01Icon }
}

export function PenaltyBadge({ type }: { type: MistakeType }): ReactNode {
  const { t } = useTranslation('training')
  const label = t('penalty', { points: PENALTY_POINTS[type] })
  return <Badge tone={MISTAKE_STYLES[type].tone} label={label} />
}
