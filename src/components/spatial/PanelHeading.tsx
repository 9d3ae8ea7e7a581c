import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'

interface PanelHeadingProps {
  title: string
  message: ReactNode
}

export function PanelHeading({ title, message }: PanelHeadingProps): ReactNode {
  return (
    <View className="shrink grow gap-1">
      <Text role="heading" variant="title" className="text-[19px] leading-[25px]">
        {title}
      </Text>
      <Text variant="secondary" color="foreground-muted">
        {message}
      </Text>
    </View>
  )
}
