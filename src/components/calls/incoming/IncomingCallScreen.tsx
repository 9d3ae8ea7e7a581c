import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { useCallsState } from '@/lib/calls/useCalls'
import type { IncomingCall } from '@/lib/calls/useIncomingCall'
import { useRinging } from '@/lib/calls/useRinging'
import { formatTimer } from '@/lib/time/formatTime'

import { CallPrompt } from './CallPrompt'
import { JoinButtons } from './JoinButtons'

interface IncomingCallScreenProps {
  incomingCall: IncomingCall
  remainingSec: number
  onTurnOff(): void
}

/** A separate component, so that pressing Answer does not render the whole screen again. */
function AnswerControls({
  incomingCall: { call, answerCall, declineCall },
  onTurnOff
}: Omit<IncomingCallScreenProps, 'remainingSec'>): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'incoming' })
  const isAnswering = useCallsState(({ isJoining }) => isJoining)
  useRinging(call, isAnswering)

  return (
    <>
      <JoinButtons
        decline={{ label: t('decline'), onPress: declineCall }}
        join={{ label: t('answer'), onPress: answerCall }}
        isJoining={isAnswering}
      />
      <Button variant="plain" label={t('turnOff')} disabled={isAnswering} onPress={onTurnOff} />
    </>
  )
}

export function IncomingCallScreen({
  incomingCall,
  remainingSec,
  onTurnOff
}: IncomingCallScreenProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'incoming' })
  const { call } = incomingCall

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
      <AnswerControls incomingCall={incomingCall} onTurnOff={onTurnOff} />
    </CallPrompt>
  )
}
