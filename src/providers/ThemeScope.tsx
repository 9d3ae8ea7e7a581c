import { vars } from 'nativewind'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { COLORS, type ColorScheme } from '@/lib/theme/tokens'
import { ColorSchemeContext } from '@/lib/theme/useTheme'

function createVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(COLORS[scheme]).map(([token, color]) => [`--${token}`, color])
  return vars(Object.fromEntries(entries))
}

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') }

interface ThemeScopeProps {
  scheme: ColorScheme
  className?: string
  children: ReactNode
}

/** A view whose descendants use `scheme`. Camera screens nest a dark one. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className={className}>
        {children}
      </View>
    </ColorSchemeContext>
  )
}
