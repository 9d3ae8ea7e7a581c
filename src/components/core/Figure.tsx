import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible className="grow items-center">
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
    </View>
  )
}
