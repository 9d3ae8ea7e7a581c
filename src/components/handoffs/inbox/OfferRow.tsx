import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import { CountdownBadge } from '@/components/handoffs/CountdownBadge'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { getRangeParams } from '@/lib/handoffs/getRangeParams'
import type { Tone } from '@/lib/theme/tokens'
import { getHandoffOutcome, type HandoffOutcome } from '@domain/handoffs/handoffDocument'
import type { Handoff } from '@domain/handoffs/types'

import { InboxRow, type InboxSelection } from './InboxRow'

const OUTCOME_TONES: Partial<Record<HandoffOutcome, Tone>> = {
  accepted: 'success',
  declined: 'danger'
}

export function OfferRow({
  offer,
  selection
}: {
  offer: Handoff
  selection: InboxSelection
}): ReactNode {
  const { t } = useTranslation('handoffs')
  const isSender = useCurrentUser().id === offer.fromId
  const params = { ...getRangeParams(offer), name: isSender ? offer.toName : offer.fromName }
  const changedAt = offer.closedAt ?? offer.createdAt
  const outcome = getHandoffOutcome(offer, changedAt)

  return (
    <InboxRow
      subject={offer}
      summary={t(isSender ? 'offer.sent' : 'offer.received', params)}
      timeMs={changedAt}
      badge={
        outcome ? (
          <Badge label={t(`outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
        ) : (
          <CountdownBadge offer={offer} />
        )
      }
      isUnread={!outcome && !isSender}
      selection={selection}
    />
  )
}
