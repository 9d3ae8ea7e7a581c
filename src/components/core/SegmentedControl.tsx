import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Icon, type IconSource } from './Icon'
import { Text } from './Text'

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value; label: string; icon?: IconSource }[]
  value: Value
  className?: string
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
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
            className="min-h-12 min-w-12 shrink grow p-[3px] active:opacity-70"
          >
            <View
              className={mergeClasses(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-2.5',
                isSelected ? 'bg-primary' : 'bg-surface'
              )}
            >
              {option.icon && <Icon icon={option.icon} size={18} color={color} />}
              <Text
                variant={isSelected ? 'heading' : 'label'}
                color={color}
                maxFontSizeMultiplier={1.4}
                className="shrink text-center text-[14px] leading-[18px]"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
