import type { ReactNode } from 'react'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { COLORS } from '@/lib/theme/tokens'

const { accent, brand, surface } = COLORS.light

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Rect width={96} height={96} rx={22} fill={brand} />
      <Path
        d="M20 34v-7a7 7 0 0 1 7-7h7M62 20h7a7 7 0 0 1 7 7v7M76 62v7a7 7 0 0 1-7 7h-7M34 76h-7a7 7 0 0 1-7-7v-7"
        stroke={surface}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={48} cy={42} r={13} fill={accent} />
      <Path d="M48 54v9" stroke={accent} strokeWidth={4} />
      <Circle cx={48} cy={65} r={4} fill={accent} />
      <Path
        d="M42 42.5l4.2 4.2 8-8.7"
        stroke={brand}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}
