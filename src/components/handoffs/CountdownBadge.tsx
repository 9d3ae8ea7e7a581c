import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import { useTimeLeft } from '@/lib/handoffs/useTimeLeft'
import type { HandoffOffer } from '@domain/handoffs/types'

export function CountdownBadge({ offer }: { offer: HandoffOffer }): ReactNode {
  const { t } = useTranslation('handoffs')
  const duration = useTimeLeft(offer)
  if (duration === null) return <Badge label={t('outcome.timeout')} />
  return <Badge tone="caution" icon={Clock01Icon} label={t('offer.timeLeft', { duration })} />
}
