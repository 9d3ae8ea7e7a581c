import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload
} from 'react-native-gesture-handler'

import { SwipeDetector, type TouchSample } from '@/lib/handsFree/SwipeDetector'
import { useVoice } from '@/lib/voice/voiceContext'
import type { CommandName } from '@domain/voice/types'

function createTouchSample({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): TouchSample {
  return { x: absoluteX, y: absoluteY, timeMs: performance.now() }
}

/** Swipe to change step, and hold to dictate. Taps belong to the scene inside. */
export function HudGestures({ children }: { children: ReactNode }): ReactNode {
  const { commands, pressCommand } = useVoice()
  const [swipeDetector] = useState(() => new SwipeDetector())

  function pressAvailableCommand(name: CommandName): void {
    if (commands[name]) pressCommand({ name })
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .onBegin((event) => swipeDetector.startTouch(createTouchSample(event)))
    .onEnd((event, isReleased) => {
      const direction = isReleased && swipeDetector.endTouch(createTouchSample(event))
      if (direction) pressAvailableCommand(direction === 'left' ? 'nextStep' : 'previousStep')
    })
    .withTestId('swipe')
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => pressAvailableCommand('recordNote'))
    .withTestId('hold')

  return (
    <GestureDetector gesture={Gesture.Race(swipe, hold)}>
      <View collapsable={false} className="absolute inset-0">
        {children}
      </View>
    </GestureDetector>
  )
}
