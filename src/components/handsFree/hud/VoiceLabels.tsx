import type { ReactNode } from 'react'
import { View } from 'react-native'

import { listAllLabeledCalls } from '@/lib/voice/commandGroups'
import { useVoice } from '@/lib/voice/voiceContext'
import type { CommandCall } from '@domain/voice/types'

import { HudControl } from './HudControl'

function getCallKey({ name, argument }: CommandCall): string {
  return `${name}/${argument}`
}

/**
 * A system engine knows only the labels on screen. Each command without a visible button gets a
 * transparent control, so that it can be spoken without opening help.
 */
export function VoiceLabels({ visibleCalls }: { visibleCalls: CommandCall[] }): ReactNode {
  const visibleKeys = visibleCalls.map(getCallKey)
  const calls = listAllLabeledCalls(useVoice().commands).filter(
    (call) => !visibleKeys.includes(getCallKey(call))
  )
  return (
    <View className="absolute bottom-0 left-0 flex-row">
      {calls.map((call) => (
        <HudControl key={getCallKey(call)} call={call} className="h-1 w-1" />
      ))}
    </View>
  )
}
