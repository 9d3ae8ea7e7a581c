import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { useLayout } from '@/lib/layout/useLayout'

/** Hidden while the keyboard is open on a landscape phone, where no field would fit below it. */
export function CollapsibleHeader({ children }: { children: ReactNode }): ReactNode {
  const { isTablet, isLandscape } = useLayout()
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  const isHidden = isKeyboardVisible && isLandscape && !isTablet
  return <View className={isHidden ? 'hidden' : 'flex'}>{children}</View>
}
