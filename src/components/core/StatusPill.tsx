import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

import { Icon, type IconSource } from './Icon'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

interface StatusPillProps {
  label: string
  /** Shown instead of `label`, which screen readers still announce. */
  shortLabel?: string
  /** Colours the icon, or the dot that stands in its position. */
  color?: ColorToken
  icon?: IconSource
  className?: string
}

/** A short status over the camera. */
export function StatusPill({
  label,
  shortLabel,
  color,
  icon,
  className
}: StatusPillProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View
      role="status"
      accessible={shortLabel !== undefined}
      aria-label={shortLabel && label}
      aria-live="polite"
      className={mergeClasses(
        'min-h-10 shrink flex-row items-center gap-2 rounded-full border border-border bg-panel px-4 py-1.5',
        className
      )}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      {!icon && color && (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      )}
      <Text
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="shrink text-[14px] leading-[19px]"
      >
        {shortLabel ?? label}
      </Text>
    </View>
  )
}
