import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

/** Fills a tablet's detail pane while the list has no selection. */
export function DetailPlaceholder({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center p-6">
      <Text color="foreground-muted" className="max-w-72 text-center">
        {message}
      </Text>
    </View>
  )
}
