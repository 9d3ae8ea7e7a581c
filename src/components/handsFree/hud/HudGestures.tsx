import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler'

import { useVoice } from '@/lib/voice/voiceContext'
import type { CommandName } from '@domain/voice/types'

/** Swipe to change step, and hold to dictate. Taps belong to the scene inside. */
export function HudGestures({ children }: { children: ReactNode }): ReactNode {
  const { commands, pressCommand } = useVoice()

  function createHandler(name: CommandName): () => void {
    return () => commands[name] && pressCommand({ name })
  }

  const gesture = Gesture.Race(
    Gesture.Fling()
      .direction(Directions.LEFT)
      .runOnJS(true)
      .onStart(createHandler('nextStep'))
      .withTestId('swipe-left'),
    Gesture.Fling()
      .direction(Directions.RIGHT)
      .runOnJS(true)
      .onStart(createHandler('previousStep')),
    Gesture.LongPress().runOnJS(true).onStart(createHandler('recordNote')).withTestId('hold')
  )
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        {children}
      </View>
    </GestureDetector>
  )
}
