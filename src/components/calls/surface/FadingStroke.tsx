import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated'

import type { StrokeAnnotation } from '@domain/calls/types'
import type { Size } from '@domain/spatial/types'

import { StrokeLayer } from './StrokeLayer'

/** Video takes about this much longer than the data channel's confirmation. */
const VIDEO_DELAY_MS = 400
const FADE_DURATION_MS = 400

/** The local copy of a stroke that the caller's shared screen now contains. */
export function FadingStroke({
  stroke,
  size
}: {
  stroke: StrokeAnnotation
  size: Size
}): ReactNode {
  const [hasFaded, setHasFaded] = useState(false)
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    const fade = withTiming(0, { duration: FADE_DURATION_MS })
    opacity.set(withDelay(VIDEO_DELAY_MS, fade, ReduceMotion.Never))
    const timer = setTimeout(() => setHasFaded(true), VIDEO_DELAY_MS + FADE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [opacity])

  if (hasFaded) return null
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <StrokeLayer strokes={[stroke]} size={size} />
    </Animated.View>
  )
}
