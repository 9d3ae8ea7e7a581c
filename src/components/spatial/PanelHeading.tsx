import type { ReactNode } from 'react'
import { View } from 'react-native'

import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'

interface PanelHeadingProps {
  title: string
  message: ReactNode
}

export function PanelHeading({ title, message }: PanelHeadingProps): ReactNode {
  return (
    <View className="shrink grow gap-1">
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="text-[19px] leading-[25px]"
      >
        {title}
      </Text>
      <Text variant="secondary" color="foreground-muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {message}
      </Text>
    </View>
  )
}
