import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import { type Tone, TONE_STYLES } from '@/lib/theme/tokens'

import { Text } from './Text'

const AVATAR_TONES: Tone[] = ['info', 'success', 'caution']

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0])
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase()
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const tone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'info'
  const { color, containerClassName } = TONE_STYLES[tone]
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={mergeClasses('items-center justify-center rounded-full', containerClassName)}
    >
      <Text
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}
