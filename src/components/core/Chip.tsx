import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Icon, type IconSource } from './Icon'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

interface ChipProps {
  label: string
  isSelected: boolean
  /** A `button` chip opens a picker; a `radio` chip is itself the choice. */
  role?: 'radio' | 'button'
  trailingIcon?: IconSource
  onPress(): void
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  trailingIcon,
  onPress
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-primary' : 'foreground'
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-64 justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          'min-h-10 flex-row items-center justify-center gap-1 rounded-full border px-4',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
        )}
      >
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="shrink text-[14px] leading-[20px]"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  )
}
