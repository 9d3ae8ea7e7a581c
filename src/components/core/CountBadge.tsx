import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Text } from './Text'

const MAX_SHOWN_COUNT = 9

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null
  return (
    <View
      className={mergeClasses(
        'h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1',
        className
      )}
    >
      <Text variant="badge" color="on-primary" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  )
}
