import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

import { Card } from './Card'

/** Placeholder cards for content that is loading. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={animatedStyle}>
      <View className="gap-3">
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3">
            <View className="h-14 w-14 rounded-control bg-border" />
            <View className="flex-1 gap-2.5">
              <View className="h-3.5 w-3/4 rounded-full bg-border" />
              <View className="h-3 w-1/2 rounded-full bg-surface-muted" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  )
}
