import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import { LinearGradient } from 'expo-linear-gradient'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { useTheme } from '@/lib/theme/useTheme'

const MAX_HEIGHT_FRACTION = 0.3
const OVERFLOW_TOLERANCE = 4

/** Keeps the equipment in view above long instructions, and says when more of them follow. */
export function PanelScrollView({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { colors } = useTheme()
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION
  const [viewHeight, setViewHeight] = useState(maxHeight)
  const [contentHeight, setContentHeight] = useState(0)
  const [scrollOffset, setScrollOffset] = useState(0)
  const hasMoreContent = contentHeight - viewHeight - scrollOffset > OVERFLOW_TOLERANCE

  return (
    <View className="shrink" style={{ maxHeight }}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        contentContainerClassName="gap-2.5 px-3.5"
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {hasMoreContent && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-0 bottom-0 h-14 items-center justify-end"
        >
          <LinearGradient
            colors={['transparent', colors.background]}
            locations={[0, 0.65]}
            style={StyleSheet.absoluteFill}
          />
          <Badge icon={ArrowDown01Icon} label={t('panel.scrollForMore')} />
        </View>
      )}
    </View>
  )
}
