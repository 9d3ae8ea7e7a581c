import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Ellipse, Path } from 'react-native-svg'

import type { Tone } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

import { Icon, type IconSource } from './Icon'

export interface IllustrationProps {
  icon: IconSource
  tone?: Exclude<Tone, 'neutral'>
}

/** A marker that carries `icon`, standing on a plate inside a viewfinder. */
export function Illustration({ icon, tone = 'info' }: IllustrationProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden className="h-[148px] w-[184px]">
      <Svg width={184} height={148} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M4 30V16A12 12 0 0 1 16 4h14M154 4h14a12 12 0 0 1 12 12v14M180 118v14a12 12 0 0 1-12 12h-14M30 144H16a12 12 0 0 1-12-12v-14"
          stroke={colors.border}
          strokeWidth={3}
        />
        <Path d="M30 108v7l62 21 62-21v-7z" fill={colors.border} />
        <Path
          d="M92 87l62 21-62 21-62-21zM61 97.5l62 21M123 97.5l-62 21"
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={1.5}
        />
        <Ellipse cx={92} cy={108} rx={18} ry={6.5} stroke={colors[tone]} strokeWidth={1.5} />
        <Ellipse cx={92} cy={108} rx={5} ry={2.5} fill={colors[tone]} />
        <Path d="M92 80v28" stroke={colors[tone]} strokeWidth={2} />
        <Circle
          cx={92}
          cy={48}
          r={32}
          fill={colors[`${tone}-container`]}
          stroke={colors[tone]}
          strokeWidth={2}
        />
      </Svg>
      <View className="absolute left-[76px] top-[32px]">
        <Icon icon={icon} size={32} color={tone} />
      </View>
    </View>
  )
}
