import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { IconSource } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface DetailPlaceholderProps {
  icon: IconSource
  message: string
}

/** Fills a tablet's detail pane while the list has no selection. */
export function DetailPlaceholder({ icon, message }: DetailPlaceholderProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="m-4 flex-1 items-center justify-center gap-4 rounded-card border border-border bg-surface p-6">
        <IconTile icon={icon} className="h-14 w-14" />
        <Text color="foreground-muted" className="max-w-72 text-center">
          {message}
        </Text>
      </View>
    </View>
  )
}
