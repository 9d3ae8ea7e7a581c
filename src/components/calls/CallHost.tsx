import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useCalls, useCallsState } from '@/lib/calls/useCalls'
import { InterruptedCallContext, useInterruptedCall } from '@/lib/calls/useInterruptedCall'
import { useIsHudShown } from '@/lib/handsFree/handsFreeMode'
import { useServices } from '@/services/services'

import { CallerBar } from './caller/CallerBar'
import { ScreenCapturePrompt } from './caller/ScreenCapturePrompt'
import { ScreenStrokes } from './caller/ScreenStrokes'
import { IncomingCallHost } from './incoming/IncomingCallHost'
import { RejoinCallScreen } from './incoming/RejoinCallScreen'
import { CallScreen } from './screen/CallScreen'

function MicrophonePrompt(): ReactNode {
  const { t } = useTranslation(['calls', 'common'])
  const { permissions } = useServices()
  const manager = useCalls()

  function openSettings(): void {
    manager.dismissMicrophonePrompt()
    void permissions.openSettings()
  }

  return (
    <ConfirmSheet
      title={t('microphone.title')}
      message={t('microphone.message')}
      confirm={{ label: t('common:openSettings'), onPress: openSettings }}
      onClose={() => manager.dismissMicrophonePrompt()}
    />
  )
}

/** An expert's interrupted call comes before any that rings. A head-mounted screen offers it itself. */
function JoinPrompt(): ReactNode {
  const isExpert = useHasRole('expert')
  const isHudShown = useIsHudShown()
  const interruptedCall = use(InterruptedCallContext)
  if (interruptedCall) return !isHudShown && <RejoinCallScreen {...interruptedCall} />
  return isExpert && <IncomingCallHost />
}

/** Shows calls over `children`, which fill the window. They are overlays, so AR keeps tracking. */
export function CallHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const isHudShown = useIsHudShown()
  const session = useCallsState((state) => state.session)
  const isMicrophonePromptShown = useCallsState((state) => state.isMicrophonePromptShown)
  const interruptedCall = useInterruptedCall()
  const isCaller = session?.role === 'caller'
  const hasBar = isCaller && !isHudShown

  return (
    <InterruptedCallContext value={interruptedCall}>
      <View className="flex-1">
        {hasBar && <CallerBar session={session} />}
        <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
        {isCaller && <ScreenStrokes session={session} />}
        {isCaller && <ScreenCapturePrompt session={session} />}
        {session && !isCaller && <CallScreen session={session} />}
        <JoinPrompt />
        {isMicrophonePromptShown && <MicrophonePrompt />}
      </View>
    </InterruptedCallContext>
  )
}
