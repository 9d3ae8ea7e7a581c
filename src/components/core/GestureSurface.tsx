import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { NormalizedPoint, Size } from '@domain/spatial/types'

/** In points. A touch that moves further is a drag. */
const MAX_TAP_DISTANCE = 10
/** The default of 500 ms discards the slow tap of a gloved finger. */
const MAX_TAP_DURATION_MS = 10_000

export interface GestureHandlers {
  onTap?(point: NormalizedPoint): void
  /** Receives the movement in points since the previous call. */
  onDrag?(changeX: number, changeY: number): void
  onPinch?(scaleChange: number): void
}

interface GestureSurfaceProps extends GestureHandlers {
  /** The size of the parent, which the surface fills. */
  size: Size | null
  children: ReactNode
}

export function GestureSurface({
  size,
  onTap,
  onDrag,
  onPinch,
  children
}: GestureSurfaceProps): ReactNode {
  const tap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => size && onTap?.({ x: x / size.width, y: y / size.height }))
  const drag = Gesture.Pan()
    .enabled(onDrag !== undefined)
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onChange(({ changeX, changeY }) => onDrag?.(changeX, changeY))
  const pinch = Gesture.Pinch()
    .enabled(onPinch !== undefined)
    .runOnJS(true)
    .onChange(({ scaleChange }) => onPinch?.(scaleChange))

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
      <View collapsable={false} className="absolute inset-0">
        {children}
      </View>
    </GestureDetector>
  )
}
