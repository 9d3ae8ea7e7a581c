import type { ReactNode } from 'react'
import type { MessageOptions } from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { overlayStyles } from '@/components/core/overlayStyles'
import { MESSAGE_TONES, type ToastAppearance } from '@/components/core/ToastHost'
import { useIsHudShown } from '@/lib/handsFree/handsFreeMode'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { TONE_STYLES } from '@/lib/theme/tokens'
import { ThemeScope } from '@/providers/ThemeScope'

import { HudPanel, PANEL_BORDER_WIDTH } from './HudPanel'
import { HudText } from './HudText'

function HudToast({ message }: { message: MessageOptions }): ReactNode {
  const tone = MESSAGE_TONES[message.type ?? 'info'] ?? 'info'
  const { color, containerClassName } = TONE_STYLES[tone]
  return (
    <ThemeScope scheme="dark">
      <HudPanel role="alert" tone={tone} className={containerClassName}>
        <HudText text={message.message} variant="strong" color={color} />
        <HudText text={message.description ?? ''} numberOfLines={3} />
      </HudPanel>
    </ThemeScope>
  )
}

/** While a HUD is shown, toasts are large and sit below its status, clear of the centre. */
export function useHudToastAppearance(): ToastAppearance | undefined {
  const { padding, gap, lineHeight } = useHudMetrics()
  const insets = useSafeAreaInsets()
  if (!useIsHudShown()) return undefined
  const statusHeight = lineHeight + 2 * (gap + PANEL_BORDER_WIDTH)
  const top = insets.top + padding + statusHeight + gap
  return {
    MessageComponent: HudToast,
    style: [overlayStyles.ignoreTouches, { top, right: insets.right + padding, width: '41.5%' }]
  }
}
