import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { Icon, type IconSource } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { mergeClasses } from '@/lib/theme/mergeClasses'

interface ActionTileProps {
  label: string
  icon: IconSource
  /** Highlights an action that is running. */
  isActive?: boolean
  disabled?: boolean
  onPress(): void
}

export function ActionTile({
  label,
  icon,
  isActive = false,
  disabled = false,
  onPress
}: ActionTileProps): ReactNode {
  const color = isActive ? 'info' : 'foreground'
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-14 flex-1 items-center justify-center gap-0.5 rounded-control border px-1 py-1.5 active:opacity-70',
        isActive ? 'border-info bg-info-container' : 'border-border bg-surface',
        disabled && 'opacity-40'
      )}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
