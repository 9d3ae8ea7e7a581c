import { createContext, use } from 'react'

import { COLORS, type Colors, type ColorScheme } from './tokens'

export const ColorSchemeContext = createContext<ColorScheme>('light')

/** The scheme of the nearest `ThemeScope`, for code that needs a colour value. */
export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext)
  return { scheme, colors: COLORS[scheme] }
}
