import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HudCallStatus } from '@/components/calls/caller/HudCallStatus'
import { Icon } from '@/components/core/Icon'
import { overlayStyles } from '@/components/core/overlayStyles'
import { describeVoiceStatus } from '@/components/voice/describeVoiceStatus'
import { useCallsState } from '@/lib/calls/useCalls'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { useVoice } from '@/lib/voice/voiceContext'
import { useIsOnline } from '@/state/connectionStore'

import { HudPanel } from './HudPanel'
import { HudText } from './HudText'

/** What was heard, or else the state of the microphone and of the connection. */
export function HudStatus(): ReactNode {
  const { t } = useTranslation()
  const { fontSize, gap } = useHudMetrics()
  const voice = useVoice()
  const isOnline = useIsOnline()
  const { icon, color, label } = describeVoiceStatus(voice)
  const session = useCallsState((state) => state.session)
  if (session && !voice.heard) return <HudCallStatus session={session} />
  return (
    <View className="max-w-full flex-row" style={[overlayStyles.ignoreTouches, { gap }]}>
      {!isOnline && !voice.heard && (
        <HudPanel tone="caution" className="rounded-full">
          <HudText text={t('offline.title')} variant="strong" color="caution" />
        </HudPanel>
      )}
      <HudPanel role="status" className="shrink flex-row items-center rounded-full" style={{ gap }}>
        <Icon icon={icon} size={fontSize + 2} color={color} />
        <HudText text={label} numberOfLines={1} className="shrink" />
      </HudPanel>
    </View>
  )
}
