import type { ReactNode } from 'react'
import { View } from 'react-native'

import { LABEL_MAX_FONT_SCALE, Text } from './Text'

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible className="grow items-center">
      <Text variant="title" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="foreground-muted" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  )
}
