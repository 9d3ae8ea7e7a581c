import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useCallsState } from '@/lib/calls/useCalls'
import { getRemainingRingSec } from '@/lib/calls/useCallStatus'
import { type IncomingCall, useIncomingCall } from '@/lib/calls/useIncomingCall'
import { showToast } from '@/lib/feedback/toast'
import { useScreenWakeLock } from '@/lib/lifecycle/screenWakeLock'
import { useCallAvailability } from '@/lib/settings/useCallAvailability'
import { useServerNowMs } from '@/lib/time/useServerNowMs'

import { IncomingCallScreen } from './IncomingCallScreen'

/** Mounted only for a ringing call, so that an idle expert does not listen to their presence. */
const AvailabilityGuard = memo(function AvailabilityGuard({
  incomingCall
}: {
  incomingCall: IncomingCall
}): ReactNode {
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
})

function ScreenWakeLock(): ReactNode {
  useScreenWakeLock()
  return null
}

/** Also keeps the screen on until the call ends, because watching video involves no touches. */
export function IncomingCallHost(): ReactNode {
  const incomingCall = useIncomingCall()
  const session = useCallsState((state) => state.session)

  return (
    <>
      {(incomingCall ?? session) && <ScreenWakeLock />}
      {incomingCall && <AvailabilityGuard incomingCall={incomingCall} />}
    </>
  )
}
