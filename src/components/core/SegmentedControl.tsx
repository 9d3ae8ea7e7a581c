import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Icon, type IconSource } from './Icon'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value; label: string; icon?: IconSource }[]
  value: Value
  /** Sizes the control to its labels. Otherwise Yoga stretches it across its row. */
  isCompact?: boolean
  className?: string
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isCompact = false,
  className,
  onChange
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses(
        'flex-row rounded-control border border-border bg-surface',
        className
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? 'on-primary' : 'foreground-muted'
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-12 min-w-12 shrink flex-row items-center justify-center gap-1.5 py-[3px] active:opacity-70',
              isCompact ? 'px-[13px]' : 'grow px-2'
            )}
          >
            <View
              className={mergeClasses(
                'absolute inset-[3px] rounded-[9px]',
                isSelected ? 'bg-primary' : 'bg-surface'
              )}
            />
            {option.icon && <Icon icon={option.icon} size={18} color={color} />}
            <Text
              variant={isSelected ? 'heading' : 'label'}
              color={color}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}

              className="shrink text-center text-[14px] leading-[18px]"
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
