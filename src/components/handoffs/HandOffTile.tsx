import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionTile } from '@/components/jobs/run/ActionTile'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useTimeLeft } from '@/lib/handoffs/useTimeLeft'
import { useIsOnline } from '@/state/connectionStore'
import { findUserOffer } from '@domain/handoffs/offers'
import type { HandoffOffer } from '@domain/handoffs/types'
import type { JobState } from '@domain/jobs/types'

interface OpenOfferTileProps {
  offer: HandoffOffer
  onPress(): void
}

function OpenOfferTile({ offer, onPress }: OpenOfferTileProps): ReactNode {
  const { t } = useTranslation('handoffs')
  const duration = useTimeLeft(offer)
  const label = duration === null ? t('tile.expired') : t('tile.openOffer', { duration })
  return <ActionTile isActive label={label} icon={Clock01Icon} onPress={onPress} />
}

/** Shows the countdown while the user has an open offer on the job. */
export function HandOffTile({ state, onPress }: { state: JobState; onPress(): void }): ReactNode {
  const { t } = useTranslation('handoffs')
  const isOnline = useIsOnline()
  const offer = findUserOffer(state, useCurrentUser().id)
  if (offer && isOnline) return <OpenOfferTile offer={offer} onPress={onPress} />
  return (
    <ActionTile
      label={t('tile.label')}
      icon={UserSwitchIcon}
      disabled={!isOnline}
      onPress={onPress}
    />
  )
}
