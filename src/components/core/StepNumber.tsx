import NextIcon from '@hugeicons/core-free-icons/NextIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'

import { Icon, type IconSource } from './Icon'
import { Text } from './Text'

export type StepVariant = 'pending' | 'current' | 'done' | 'skipped'

const VARIANTS: Record<StepVariant, { className: string; color: ColorToken; icon?: IconSource }> = {
  pending: { className: 'bg-surface-muted', color: 'foreground-muted' },
  current: { className: 'bg-primary', color: 'on-primary' },
  done: { className: 'bg-success-container', color: 'success', icon: Tick02Icon },
  skipped: { className: 'bg-caution-container', color: 'caution', icon: NextIcon }
}

interface StepNumberProps {
  order: number
  variant?: StepVariant
}

export function StepNumber({ order, variant = 'pending' }: StepNumberProps): ReactNode {
  const { className, color, icon } = VARIANTS[variant]
  return (
    <View className={mergeClasses('h-8 w-8 items-center justify-center rounded-full', className)}>
      {icon ? (
        <Icon icon={icon} size={17} color={color} />
      ) : (
        <Text variant="badge" color={color} maxFontSizeMultiplier={1.2} className="text-[13px]">
          {order}
        </Text>
      )}
    </View>
  )
}
