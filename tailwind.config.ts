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
    extend: {
      borderRadius: { control: '12px', card: '16px', sheet: '26px' },
      // Outside `extend`, the native preset replaces `sans` and `mono` with system fonts.
      fontFamily: FONT_FAMILIES
    }
  }
}

export default config
