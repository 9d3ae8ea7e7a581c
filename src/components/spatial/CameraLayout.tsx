import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { overlayStyles } from '@/components/core/overlayStyles'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

interface CameraLayoutProps {
  /** Fills the layout, behind everything else. */
  camera: ReactNode
  leading?: ReactNode
  status?: ReactNode
  trailing?: ReactNode
  /** Set inside a pane of a screen, which handles the safe areas and the status bar itself. */
  isPane?: boolean
  /** Set while `camera` shows no camera image. A tablet then centres `children` below it. */
  isCameraOff?: boolean
  /** Shown at the bottom; on a full landscape screen at the bottom right, clear of the centre. */
  children?: ReactNode
}

export function CameraLayout({
  camera,
  leading,
  status,
  trailing,
  isPane = false,
  isCameraOff = false,
  children
}: CameraLayoutProps): ReactNode {
  const screenInsets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const { isLandscape, isTablet } = useLayout()
  const insets = isPane ? NO_INSETS : screenInsets
  const isRightAligned = isLandscape && !isPane && !(isTablet && isCameraOff)

  return (
    <ThemeScope scheme="dark" className="flex-1 overflow-hidden bg-background">
      {!isPane && isFocused && <StatusBar style="light" />}
      <SafeAreaInsetsContext value={insets}>
        <View className="absolute inset-0">{camera}</View>
      </SafeAreaInsetsContext>
      <View
        className="absolute justify-between gap-3 p-3"
        style={[overlayStyles.touchChildrenOnly, insets]}
      >
        <View
          className="flex-row items-center justify-between gap-2 px-1"
          style={overlayStyles.touchChildrenOnly}
        >
          {leading}
          {status}
          {trailing ?? <View className="w-12" />}
        </View>
        <View
          className={mergeClasses(
            'w-full shrink gap-2.5',
            isRightAligned ? 'w-[46%] max-w-[420px] self-end' : 'max-w-[520px] self-center'
          )}
          style={overlayStyles.touchChildrenOnly}
        >
          <ToastAnchor />
          {children}
        </View>
      </View>
    </ThemeScope>
  )
}
