import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { Icon, type IconSource } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { COLORS } from '@/lib/theme/tokens'
import { ThemeScope } from '@/providers/ThemeScope'

/** End and Answer use the light scheme, whose red and green are the saturated ones. */
const VARIANTS = {
  off: { scheme: 'dark', className: 'bg-surface-muted', color: 'foreground' },
  on: { scheme: 'dark', className: 'bg-foreground', color: 'background' },
  end: { scheme: 'light', className: 'bg-danger', color: 'on-primary' },
  answer: { scheme: 'light', className: 'bg-success', color: 'on-primary' }
} as const

const SIZES = {
  compact: { diameter: 48, iconSize: 22 },
  regular: { diameter: 50, iconSize: 24 },
  large: { diameter: 76, iconSize: 32 }
}

export interface CallButtonProps {
  label: string
  icon: IconSource
  variant?: 'end' | 'answer'
  /** `compact` shows no label. */
  size?: keyof typeof SIZES
  /** Makes the button a switch. */
  isOn?: boolean
  isLoading?: boolean
  disabled?: boolean
  onPress(): void
}

/** A round call control for a dark background. */
export function CallButton({
  label,
  icon,
  variant,
  size = 'regular',
  isOn,
  isLoading = false,
  disabled = false,
  onPress
}: CallButtonProps): ReactNode {
  const { scheme, className, color } = VARIANTS[variant ?? (isOn ? 'on' : 'off')]
  const { diameter, iconSize } = SIZES[size]

  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses('items-center gap-1.5 active:opacity-60', disabled && 'opacity-40')}
    >
      <ThemeScope scheme={scheme}>
        <View
          style={{ width: diameter, height: diameter }}
          className={mergeClasses('items-center justify-center rounded-full', className)}
        >
          {isLoading ? (
            <ActivityIndicator aria-hidden color={COLORS[scheme][color]} />
          ) : (
            <Icon icon={icon} size={iconSize} color={color} />
          )}
        </View>
      </ThemeScope>
      {size !== 'compact' && (
        <Text variant={size === 'large' ? 'label' : 'caption'} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Pressable>
  )
}
