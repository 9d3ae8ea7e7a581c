import type { ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { Annotator } from '@/lib/calls/Annotator'
import { useViewSize } from '@/lib/layout/useViewSize'
import type { ViewPoint } from '@/lib/spatial/layOutMarkers'
import { calculateContainedSize } from '@domain/calls/strokes'
import type { NormalizedPoint, Size } from '@domain/spatial/types'

interface DrawingAreaProps {
  label: string
  frameSize: Size
  /** The frame avoids this much of the bottom edge, as far as it can without shrinking. */
  coveredHeight: number
  /** Null ignores touches. */
  annotator: Annotator | null
  /** For a press on the bars beside the frame. */
  onOutsidePress?(): void
  children(size: Size): ReactNode
}

/** Markers use it too, because a tap gesture fails on a touch that is long or that slides. */
function createTouchGesture(
  annotator: Annotator | null,
  size: Size
): ReturnType<typeof Gesture.Pan> {
  function normalizePoint({ x, y }: ViewPoint): NormalizedPoint {
    return { x: x / size.width, y: y / size.height }
  }

  return Gesture.Pan()
    .enabled(annotator !== null)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => annotator?.beginAnnotation(normalizePoint(event)))
    .onUpdate((event) => annotator?.extendStroke(normalizePoint(event)))
    .onFinalize(() => annotator?.endStroke())
}

/** Letterboxes a whole frame, so that normalised points mean the same on every screen. */
export function DrawingArea({
  label,
  frameSize,
  coveredHeight,
  annotator,
  onOutsidePress,
  children
}: DrawingAreaProps): ReactNode {
  const { size: viewSize, onLayout } = useViewSize()
  const windowSize = useWindowDimensions()
  // The frame is mounted, hidden, before the view is measured, so that a video misses no frame.
  const size = calculateContainedSize(frameSize, viewSize ?? windowSize)

  return (
    <View className="absolute inset-0 items-center justify-center" onLayout={onLayout}>
      {onOutsidePress && (
        <Pressable
          testID="letterbox"
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0"
          onPress={onOutsidePress}
        />
      )}
      <GestureDetector gesture={createTouchGesture(viewSize && annotator, size)}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={{ ...size, opacity: viewSize ? 1 : 0 }}
        >
          {children(size)}
        </View>
      </GestureDetector>
      <View className="shrink" style={{ height: coveredHeight }} />
    </View>
  )
}
