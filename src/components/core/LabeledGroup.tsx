import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Text } from './Text'

interface LabeledGroupProps {
  label: string
  /** Shown at the end of the label's line. */
  accessory?: ReactNode
  hint?: string
  error?: string
  className?: string
  children: ReactNode
}

/** A small label over a field or a section, with its hint or error below. */
export function LabeledGroup({
  label,
  accessory,
  hint,
  error,
  className,
  children
}: LabeledGroupProps): ReactNode {
  const message = error ?? hint
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="captionStrong" color="foreground-muted" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'foreground-muted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  )
}
