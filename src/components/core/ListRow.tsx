import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import type { ReactNode } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'

import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 bg-surface px-4 py-2.5'

export interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string
  titleColor?: ColorToken
  /** Text, or components that render text. */
  subtitle?: ReactNode
  /** Truncates the title and the subtitle, each after this many lines. */
  numberOfLines?: number
  leading?: ReactNode
  /** Defaults to a chevron on a row with `onPress`; pass null for none. */
  trailing?: ReactNode
  disabled?: boolean
  onPress?(): void
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  leading,
  trailing,
  disabled,
  onPress,
  className,
  ...props
}: ListRowProps): ReactNode {
  const { isTextLarge } = useLayout()
  const content = (
    <>
      {leading}
      {/* Beside large text, a wide `trailing` wraps onto a line of its own. */}
      <View
        className={mergeClasses(
          'flex-1 flex-row items-center gap-x-3 gap-y-1',
          isTextLarge && 'flex-wrap'
        )}
      >
        <View className={mergeClasses('flex-1', isTextLarge && 'min-w-[66%]')}>
          <Text
            variant="label"
            color={disabled ? 'foreground-muted' : titleColor}
            numberOfLines={numberOfLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="foreground-muted" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  )

  if (!onPress) {
    return (
      <View className={mergeClasses(ROW_CLASSES, className)} {...props}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(ROW_CLASSES, 'active:bg-surface-muted', className)}
      {...props}
    >
      {content}
      {trailing === undefined && (
        <Icon icon={ArrowRight01Icon} size={20} color="foreground-muted" />
      )}
    </Pressable>
  )
}
