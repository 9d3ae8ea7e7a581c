import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import { type Tone, TONE_STYLES } from '@/lib/theme/tokens'

import { Icon, type IconSource } from './Icon'
import { LABEL_MAX_FONT_SCALE, Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconSource
  className?: string
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactNode {
  const { color, containerClassName } = TONE_STYLES[tone]
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1',
        containerClassName,
        className
      )}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  )
}
