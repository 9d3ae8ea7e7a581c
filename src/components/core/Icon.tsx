import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorToken } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

export type IconSource = IconSvgElement

interface IconProps {
  icon: IconSource
  size?: number
  color?: ColorToken
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon, size = 22, color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icon} size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  )
}
