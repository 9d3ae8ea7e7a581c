import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getRemainingRingSec } from '@/lib/calls/useCallStatus'
import { type IncomingCall, useIncomingCall } from '@/lib/calls/useIncomingCall'
import { showToast } from '@/lib/feedback/toast'
import { useCallAvailability } from '@/lib/settings/useCallAvailability'
import { useServerNowMs } from '@/lib/time/useServerNowMs'

import { IncomingCallScreen } from './IncomingCallScreen'

/** Mounted only for a ringing call, so that an idle expert does not listen to their presence. */
function AvailabilityGuard({ incomingCall }: { incomingCall: IncomingCall }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'incoming' })
  const { isAvailable, isLoading, toggleAvailability } = useCallAvailability()
  const nowMs = useServerNowMs(1000)
  if (isLoading || !isAvailable) return null

  return (
    <IncomingCallScreen
      key={incomingCall.call.id}
      incomingCall={incomingCall}
      remainingSec={getRemainingRingSec(incomingCall.call, nowMs)}
      onTurnOff={() => {
        incomingCall.declineCall()
        toggleAvailability()
        showToast({ type: 'info', message: t('turnedOff'), description: t('turnedOffAdvice') })
      }}
    />
  )
}

export function IncomingCallHost(): ReactNode {
  const incomingCall = useIncomingCall()
  return incomingCall && <AvailabilityGuard incomingCall={incomingCall} />
}
