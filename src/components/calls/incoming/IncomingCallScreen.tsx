import Call02Icon from '@hugeicons/core-free-icons/Call02Icon'
import CallEnd01Icon from '@hugeicons/core-free-icons/CallEnd01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CallButton } from '@/components/calls/CallButton'
import { Button } from '@/components/core/Button'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import type { IncomingCall } from '@/lib/calls/useIncomingCall'
import { useRinging } from '@/lib/calls/useRinging'
import { formatTimer } from '@/lib/time/formatTime'

import { CallPrompt } from './CallPrompt'

interface IncomingCallScreenProps {
  incomingCall: IncomingCall
  remainingSec: number
  onTurnOff(): void
}

export function IncomingCallScreen({
  incomingCall,
  remainingSec,
  onTurnOff
}: IncomingCallScreenProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'incoming' })
  const { call, isAnswering, answerCall, declineCall } = incomingCall
  useRinging(incomingCall)

  return (
    <CallPrompt call={call} name={call.callerName} title={t('title')}>
      <Text
        variant="mono"
        color="foreground-muted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="text-center"
      >
        {t('timeLeft', { timer: formatTimer(remainingSec) })}
      </Text>
      <View className="flex-row justify-evenly gap-10 px-4 py-4">
        <CallButton
          size="large"
          variant="end"
          label={t('decline')}
          icon={CallEnd01Icon}
          disabled={isAnswering}
          onPress={declineCall}
        />
        <CallButton
          size="large"
          variant="answer"
          label={t('answer')}
          icon={Call02Icon}
          isLoading={isAnswering}
          onPress={answerCall}
        />
      </View>
      <Button variant="plain" label={t('turnOff')} disabled={isAnswering} onPress={onTurnOff} />
    </CallPrompt>
  )
}
