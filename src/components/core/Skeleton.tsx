import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

import { SKELETON_LAYOUTS, type SkeletonLayout } from './skeletonLayouts'

const FULL_HEIGHT_LAYOUTS: SkeletonLayout[] = ['viewer', 'jobRun', 'editor', 'thread']

interface SkeletonProps {
  layout?: SkeletonLayout
  rowCount?: number
}

/** A placeholder in the shape of the content that is loading. */
export function Skeleton({ layout = 'list', rowCount = 4 }: SkeletonProps): ReactNode {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  const Layout = SKELETON_LAYOUTS[layout]

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ flexGrow: FULL_HEIGHT_LAYOUTS.includes(layout) ? 1 : 0 }, animatedStyle]}
    >
      <View className="grow gap-3">
        <Layout rowCount={rowCount} />
      </View>
    </Animated.View>
  )
}
