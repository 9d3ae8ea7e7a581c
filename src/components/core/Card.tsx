import type { ReactNode } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

const CARD_CLASSES = 'rounded-card border border-border bg-surface p-4'
/** For a card with `p-3.5`: the padding offsets the wider border, so that the content stays still. */
export const SELECTED_CARD_CLASSES = 'border-2 border-primary p-[13px]'

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?(): void
}

export function Card({ onPress, className, ...props }: CardProps): ReactNode {
  if (!onPress) return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  )
}
