import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Icon } from './Icon'
import { LabeledGroup } from './LabeledGroup'
import { Text } from './Text'

interface PickerFieldProps {
  label: string
  /** The text of the current choice, or null to show `placeholder`. */
  value: string | null
  placeholder: string
  hint?: string
  error?: string
  className?: string
  onPress(): void
}

/** A form field whose choice is made in a sheet that `onPress` opens. */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...groupProps
}: PickerFieldProps): ReactNode {
  return (
    <LabeledGroup {...groupProps}>
      <Pressable
        role="button"
        aria-label={`${groupProps.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        className={mergeClasses(
          'min-h-[52px] flex-row items-center gap-2 rounded-control border bg-surface px-3.5 py-2 active:opacity-70',
          groupProps.error ? 'border-danger' : 'border-border'
        )}
      >
        <Text color={value === null ? 'foreground-muted' : 'foreground'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon icon={ArrowDown01Icon} size={20} color="foreground-muted" />
      </Pressable>
    </LabeledGroup>
  )
}
