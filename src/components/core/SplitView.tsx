import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { PaneContext } from '@/lib/layout/paneContext'
import { useLayout } from '@/lib/layout/useLayout'

/** List beside detail on a tablet. A phone shows only `list` and pushes the detail's route. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { isTablet } = useLayout()
  const insets = useSafeAreaInsets()
  if (!isTablet) return list

  return (
    <View className="flex-1 flex-row bg-background">
      <View className="w-[46%] max-w-[400px] border-r border-border">
        <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
          <PaneContext value="list">{list}</PaneContext>
        </SafeAreaInsetsContext>
      </View>
      <View className="flex-1">
        <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
          <PaneContext value="detail">{detail}</PaneContext>
        </SafeAreaInsetsContext>
      </View>
    </View>
  )
}
