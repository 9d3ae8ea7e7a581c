import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { type Tone, TONE_STYLES } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

export const PANEL_BORDER_WIDTH = 2

/** Holds no control, so that a swipe or a hold that starts on it reaches the scene. */
export function HudPanel({
  tone,
  className,
  style,
  ...props
}: ViewProps & { tone?: Tone }): ReactNode {
  const { colors } = useTheme()
  const { padding, gap } = useHudMetrics()
  const frameStyle = {
    borderWidth: PANEL_BORDER_WIDTH,
    borderColor: colors[tone ? TONE_STYLES[tone].color : 'surface-muted'],
    paddingHorizontal: padding,
    paddingVertical: gap
  }
  return (
    <View
      className={mergeClasses('rounded-card bg-panel', className)}
      style={[overlayStyles.ignoreTouches, frameStyle, style]}
      {...props}
    />
  )
}
