import type { ReactNode } from 'react'
import { View } from 'react-native'

import { PaneContext } from '@/lib/layout/paneContext'
import { useLayout } from '@/lib/layout/useLayout'

/** List beside detail on a tablet. A phone shows only `list` and pushes the detail's route. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { isTablet } = useLayout()
  if (!isTablet) return list

  return (
    <View className="flex-1 flex-row bg-background">
      <View className="w-[46%] max-w-[400px] border-r border-border">
        <PaneContext value="list">{list}</PaneContext>
      </View>
      <View className="flex-1">
        <PaneContext value="detail">{detail}</PaneContext>
      </View>
    </View>
  )
}
