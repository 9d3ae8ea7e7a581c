import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { getRangeParams } from '@/lib/handoffs/getRangeParams'

import { CountdownBadge } from './CountdownBadge'
import { OfferButtons, type OfferButtonsProps } from './OfferButtons'
import { OfferDetails } from './OfferDetails'

interface OfferCardProps extends OfferButtonsProps {
  /** A row above the offer, for screens that do not name the job. */
  header?: ReactNode
}

/** An offer that the user sent or received. Its height does not change when it closes. */
export function OfferCard({ offer, header, onAccepted }: OfferCardProps): ReactNode {
  const { t } = useTranslation('handoffs')
  const isSender = useCurrentUser().id === offer.fromId
  const isOpen = offer.status === 'offered'
  const name = isSender ? offer.toName : offer.fromName
  const title = t('offer.title', getRangeParams(offer))

  return (
    <ListGroup role="group" aria-label={title}>
      {header}
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center gap-2.5">
          <Avatar name={name} />
          <View className="min-w-32 flex-1">
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="foreground-muted">
              {t(isSender ? 'offer.to' : 'offer.from', { name })}
            </Text>
          </View>
          <View aria-hidden={!isOpen} className={isOpen ? 'opacity-100' : 'opacity-0'}>
            <CountdownBadge offer={offer} />
          </View>
        </View>
        <OfferDetails offer={offer} />
        <OfferButtons offer={offer} onAccepted={onAccepted} />
      </View>
    </ListGroup>
  )
}
