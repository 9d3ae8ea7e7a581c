import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

import { Icon, type IconSource } from './Icon'
import { LABEL_MAX_FONT_SCALE, Text } from './Text'

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerOutline' | 'accent'

const VARIANTS: Record<ButtonVariant | 'disabled', { className: string; color: ColorToken }> = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'primary' },
  danger: { className: 'bg-danger', color: 'on-primary' },
  dangerOutline: { className: 'border border-border bg-surface', color: 'danger' },
  accent: { className: 'rounded-full bg-accent px-8', color: 'on-accent' },
  disabled: { className: 'border border-border bg-surface-muted', color: 'foreground-muted' }
}

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string
  variant?: ButtonVariant
  /** `large` is for a screen's main action. */
  size?: 'regular' | 'large'
  icon?: IconSource
  isLoading?: boolean
  onPress(): void
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  className,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme()
  const { color } = VARIANTS[disabled ? 'disabled' : variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        size === 'large' ? 'min-h-14' : 'min-h-12',
        VARIANTS[variant].className,
        disabled && variant !== 'plain' && VARIANTS.disabled.className,
        className
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={20} color={color} />}
      <Text
        variant="heading"
        color={color}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
