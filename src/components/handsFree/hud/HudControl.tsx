import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View, type ViewProps } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useVoice } from '@/lib/voice/voiceContext'
import { getCommandLabel } from '@domain/voice/phrases'
import type { CommandCall } from '@domain/voice/types'

interface HudControlProps extends Pick<ViewProps, 'className' | 'style' | 'children'> {
  call: CommandCall
}

/**
 * A control whose label is its voice command, with a ring for D-pad focus. It stays enabled when
 * its command is refused, so that a press gives the reason.
 */
export function HudControl({ call, className, style, children }: HudControlProps): ReactNode {
  const { i18n } = useTranslation()
  const { commands, pressCommand } = useVoice()
  const [hasFocus, setHasFocus] = useState(false)
  return (
    <Pressable
      role="button"
      aria-label={getCommandLabel(call, i18n.language)}
      accessibilityHint={commands[call.name]?.disabledReason}
      className={mergeClasses('rounded-control active:opacity-70', className)}
      style={style}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      onPress={() => pressCommand(call)}
    >
      {children}
      {hasFocus && (
        <View
          testID="focus-ring"
          className="absolute -inset-1 rounded-card border-4 border-caution"
          style={overlayStyles.ignoreTouches}
        />
      )}
    </Pressable>
  )
}
