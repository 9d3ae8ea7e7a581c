import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import type { Confirmation } from '@/lib/jobs/run/useRunActions'

export function ConfirmationBanner({ type, order }: Confirmation): ReactNode {
  const { t } = useTranslation('jobRun')
  const scale = useSharedValue(0.3)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => scale.set(withSpring(1, { duration: 350, dampingRatio: 0.5 })), [scale])

  return (
    <View className="min-h-14 flex-1 flex-row items-center justify-center gap-2 rounded-control bg-success-container px-2">
      <Animated.View style={animatedStyle}>
        <Icon icon={CheckmarkCircle02Icon} size={24} color="success" />
      </Animated.View>
      <Text variant="heading" color="success" numberOfLines={1} className="shrink">
        {t(`confirmation.${type}`, { order })}
      </Text>
    </View>
  )
}
