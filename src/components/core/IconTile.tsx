import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import { type Tone, TONE_STYLES } from '@/lib/theme/tokens'

import { Icon, type IconSource } from './Icon'

interface IconTileProps {
  icon: IconSource
  tone?: Tone
  className?: string
}

export function IconTile({ icon, tone = 'neutral', className }: IconTileProps): ReactNode {
  const { color, containerClassName } = TONE_STYLES[tone]
  return (
    <View
      className={mergeClasses(
        'h-10 w-10 items-center justify-center rounded-control',
        containerClassName,
        className
      )}
    >
      <Icon icon={icon} color={tone === 'neutral' ? 'primary' : color} />
    </View>
  )
}
