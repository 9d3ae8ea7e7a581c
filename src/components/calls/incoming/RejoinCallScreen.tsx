import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { InterruptedCall } from '@/lib/calls/useInterruptedCall'

import { CallPrompt } from './CallPrompt'
import { JoinButtons } from './JoinButtons'

export function RejoinCallScreen({
  call,
  peerName,
  isRejoining,
  rejoinCall,
  endCall
}: InterruptedCall): ReactNode {
  const { t } = useTranslation('calls')

  return (
    <CallPrompt call={call} name={peerName} title={t('rejoin.title')}>
      <JoinButtons
        decline={{ label: t('rejoin.end'), onPress: endCall }}
        join={{ label: t('rejoin.confirm'), onPress: rejoinCall }}
        isJoining={isRejoining}
      />
    </CallPrompt>
  )
}
