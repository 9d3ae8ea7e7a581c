import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useTimeLeft } from '@/lib/handoffs/useTimeLeft'
import { useIsOnline } from '@/state/connectionStore'
import type { HandoffOffer } from '@domain/handoffs/types'

import { StepRow, type StepRowProps } from './StepRow'

interface OfferedStepRowProps extends StepRowProps {
  offer: HandoffOffer
  receiverName: string | null
}

/** Shows `subtitle` once `offer` has expired, unless its outcome is unknown to an offline device. */
export function OfferedStepRow({
  offer,
  receiverName: name,
  subtitle,
  ...rowProps
}: OfferedStepRowProps): ReactNode {
  const { t } = useTranslation('jobRun', { keyPrefix: 'holders' })
  const isOnline = useIsOnline()
  const isExpired = useTimeLeft(offer) === null

  function getSubtitle(): string | undefined {
    if (!isExpired) return t('offeredTo', { name })
    return isOnline ? subtitle : t('offerUnconfirmed', { name })
  }

  return <StepRow {...rowProps} subtitle={getSubtitle()} />
}
