import type { Config } from 'tailwindcss'

import { COLORS, FONT_FAMILIES } from './src/lib/theme/tokens'

const config: Config = {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(COLORS.light).map((token) => [token, `var(--${token})`]))
    },
    fontFamily: FONT_FAMILIES,
    extend: { borderRadius: { control: '12px', card: '16px', sheet: '26px' } }
  }
}

export default config
