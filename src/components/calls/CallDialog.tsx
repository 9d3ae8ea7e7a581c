import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Overlay } from '@/components/core/Overlay'
import { useBackButton } from '@/lib/navigation/useBackButton'
import { ThemeScope } from '@/providers/ThemeScope'

/** Covers whatever is open and leaves it mounted, so that a call loses no unsaved input. */
export function CallDialog({ label, children }: { label: string; children: ReactNode }): ReactNode {
  // Android's back button would otherwise navigate the covered screen.
  useBackButton(() => undefined)

  return (
    <Overlay>
      <ThemeScope scheme="dark" className="flex-1">
        <StatusBar style="light" />
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          className="flex-1 overflow-hidden bg-background"
        >
          {children}
        </View>
      </ThemeScope>
    </Overlay>
  )
}
