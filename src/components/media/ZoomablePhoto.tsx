import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactNode {
  const viewSize = useSharedValue({ width: 0, height: 0 })
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 })

  function updateTransform(requestedScale: number, changeX: number, changeY: number): void {
    'worklet'
    const scale = clamp(requestedScale, 1, MAX_SCALE)
    const maxX = (viewSize.get().width * (scale - 1)) / 2
    const maxY = (viewSize.get().height * (scale - 1)) / 2
    const x = clamp(transform.get().x + changeX, -maxX, maxX)
    const y = clamp(transform.get().y + changeY, -maxY, maxY)
    transform.set({ scale, x, y })
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      updateTransform(transform.get().scale * scaleChange, 0, 0)
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      updateTransform(transform.get().scale, changeX, changeY)
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => updateTransform(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0))
  )

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => viewSize.set(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <Image accessibilityLabel={label} source={uri} contentFit="contain" style={{ flex: 1 }} />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
