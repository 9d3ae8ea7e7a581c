import { Stack, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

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

  return (
    <View className="flex-1 flex-row bg-background">
      {isTablet && !isFullScreen && !isHudShown && <Sidebar />}
      <View className="flex-1">
        <Stack screenOptions={stackOptions} />
      </View>
    </View>
  )
}
