import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, type ButtonProps } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { type OfferAction, useOfferActions } from '@/lib/handoffs/useOfferActions'
import { useTimeLeft } from '@/lib/handoffs/useTimeLeft'
import { useIsOnline } from '@/state/connectionStore'
import type { Handoff } from '@domain/handoffs/types'

export interface OfferButtonsProps {
  offer: Handoff
  onAccepted?(jobId: string): void
}

/** Accept and Decline for the receiver, Withdraw for the sender. */
export function OfferButtons({ offer, onAccepted }: OfferButtonsProps): ReactNode {
  const { t } = useTranslation('handoffs')
  const { id: userId } = useCurrentUser()
  const isOnline = useIsOnline()
  const isExpired = useTimeLeft(offer) === null
  const { pendingAction, runAction } = useOfferActions(offer, onAccepted)
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false)

  function getButtonProps(action: OfferAction): ButtonProps {
    return {
      label: t(`offer.${action}`),
      isLoading: pendingAction === action,
      disabled: !isOnline || isExpired,
      onPress: () => runAction(action)
    }
  }

  function confirmDecline(): void {
    setIsConfirmingDecline(false)
    runAction('decline')
  }

  if (offer.status !== 'offered')
    return (
      <Button
        {...getButtonProps('accept')}
        disabled
        variant="secondary"
        label={t('offer.closed')}
      />
    )
  if (offer.fromId === userId) return <Button {...getButtonProps('withdraw')} variant="secondary" />
  return (
    <View className="flex-row gap-2.5">
      <Button
        {...getButtonProps('decline')}
        variant="secondary"
        className="flex-1"
        onPress={() => setIsConfirmingDecline(true)}
      />
      <Button {...getButtonProps('accept')} className="flex-1" />
      {isConfirmingDecline && (
        <ConfirmSheet
          title={t('decline.title')}
          message={t('decline.message', { name: offer.fromName })}
          confirm={{ label: t('decline.confirm'), variant: 'danger', onPress: confirmDecline }}
          onClose={() => setIsConfirmingDecline(false)}
        />
      )}
    </View>
  )
}
