import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon'
import { type ReactNode, useState } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import type { CallNotice } from '@/lib/calls/useCallNotice'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { TONE_STYLES } from '@/lib/theme/tokens'

/** At a font scale of 1. In a lower window, the message would push the step out of view. */
const EXPANDED_MIN_WINDOW_HEIGHT = 740

/** One row of the caller's bar. A press runs its action, or else shows or hides its message. */
export function CallerNotice({ tone, title, message, action }: CallNotice): ReactNode {
  const { height, fontScale } = useWindowDimensions()
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null)
  const isExpanded = expandedOverride ?? height / fontScale >= EXPANDED_MIN_WINDOW_HEIGHT
  const { color, containerClassName } = TONE_STYLES[tone]

  return (
    <Pressable
      role="button"
      aria-expanded={action ? undefined : isExpanded}
      onPress={() => (action ? action.onPress() : setExpandedOverride(!isExpanded))}
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 px-4 py-2 active:opacity-70',
        containerClassName
      )}
    >
      <View role={tone === 'danger' ? 'alert' : 'status'} className="flex-1">
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {action ? message : title}
        </Text>
        {isExpanded && !action && (
          <Text variant="caption" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {message}
          </Text>
        )}
      </View>
      {action ? (
        <Text variant="captionStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {action.label}
        </Text>
      ) : (
        <Icon icon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon} size={20} color={color} />
      )}
    </Pressable>
  )
}
