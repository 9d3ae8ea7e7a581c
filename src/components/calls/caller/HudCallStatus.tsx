import Call02Icon from '@hugeicons/core-free-icons/Call02Icon'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { HudPanel } from '@/components/handsFree/hud/HudPanel'
import { HudText } from '@/components/handsFree/hud/HudText'
import type { CallSession } from '@/lib/calls/CallSession'
import { useCallNotice } from '@/lib/calls/useCallNotice'
import { useCallStatus } from '@/lib/calls/useCallStatus'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'

/** Replaces the microphone status of the head-mounted view, which has no space for `CallerBar`. */
export function HudCallStatus({ session }: { session: CallSession }): ReactNode {
  const { fontSize, gap } = useHudMetrics()
  const { title, timer, color, connectionText, viewersText } = useCallStatus(session)
  const problemText = useCallNotice(session)?.title ?? connectionText

  return (
    <HudPanel className="max-w-full">
      <View className="flex-row items-center" style={{ gap }}>
        <Icon icon={Call02Icon} size={fontSize + 2} color={color} />
        <HudText text={title} variant="strong" numberOfLines={1} className="shrink" />
        <HudText text={timer} />
      </View>
      {problemText ? <HudText text={problemText} color="caution" numberOfLines={1} /> : null}
      {viewersText ? <HudText text={viewersText} numberOfLines={1} /> : null}
    </HudPanel>
  )
}
