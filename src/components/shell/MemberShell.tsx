import { Stack, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsHudShown } from '@/lib/handsFree/handsFreeMode'
import { useLayout } from '@/lib/layout/useLayout'
import { useStackOptions } from '@/lib/navigation/useStackOptions'

import { Sidebar } from './Sidebar'

/** Camera screens, the editor and training runs take the whole window. */
const FULL_SCREEN_PATH_PATTERN = /\/(editor|map|realign|run|scan|hands-free)$/

export function MemberShell(): ReactNode {
  const { isTablet } = useLayout()
  const isFullScreen = FULL_SCREEN_PATH_PATTERN.test(usePathname())
  const isHudShown = useIsHudShown()
  const stackOptions = useStackOptions()
  const insets = useSafeAreaInsets()
  const hasSidebar = isTablet && !isFullScreen && !isHudShown

  return (
    <View className="flex-1 flex-row bg-background">
      {hasSidebar && (
        <View className="flex-row bg-surface" style={{ paddingLeft: insets.left }}>
          <Sidebar />
        </View>
      )}
      <View className="flex-1">
        <SafeAreaInsetsContext value={hasSidebar ? { ...insets, left: 0 } : insets}>
          <Stack screenOptions={stackOptions} />
        </SafeAreaInsetsContext>
      </View>
    </View>
  )
}
