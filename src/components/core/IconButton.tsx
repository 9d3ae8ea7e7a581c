import type { ReactNode } from 'react'
import { Pressable, type PressableProps } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'

import { CountBadge } from './CountBadge'
import { Icon, type IconSource } from './Icon'

type IconButtonVariant = 'plain' | 'outline' | 'overlay' | 'primary' | 'danger'

const VARIANTS: Record<IconButtonVariant, { className: string; color: ColorToken }> = {
  plain: { className: 'rounded-full', color: 'foreground' },
  outline: { className: 'rounded-control border border-border bg-surface', color: 'foreground' },
  overlay: { className: 'rounded-full border border-border bg-panel', color: 'foreground' },
  primary: { className: 'rounded-full bg-primary', color: 'on-primary' },
  danger: { className: 'rounded-full bg-danger', color: 'on-primary' }
}

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconSource
  /** Read by screen readers. */
  label: string
  variant?: IconButtonVariant
  badgeCount?: number
  onPress(): void
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  badgeCount = 0,
  className,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center active:opacity-60',
        VARIANTS[variant].className,
        props.disabled && 'opacity-40',
        className
      )}
      {...props}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} />
      <CountBadge count={badgeCount} className="absolute -right-0.5 -top-0.5" />
    </Pressable>
  )
}
