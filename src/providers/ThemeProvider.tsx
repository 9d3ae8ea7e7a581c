import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ReactNode, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { COLORS } from '@/lib/theme/tokens'
import { usePreferencesStore } from '@/state/preferencesStore'

import { ThemeScope } from './ThemeScope'

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = usePreferencesStore((preferences) => preferences.theme)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? systemScheme : theme

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].background)
  }, [scheme])

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  )
}
