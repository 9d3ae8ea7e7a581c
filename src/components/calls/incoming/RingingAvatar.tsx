import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

import { Avatar } from '@/components/core/Avatar'

export function RingingAvatar({ name }: { name: string }): ReactNode {
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.88, { duration: 900 }), -1, true))
  }, [scale])

  return (
    <View className="p-7">
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <View className="flex-1 rounded-full border border-border p-3.5">
          <View className="flex-1 rounded-full border border-border bg-surface" />
        </View>
      </Animated.View>
      <Avatar name={name} size={96} />
    </View>
  )
}
