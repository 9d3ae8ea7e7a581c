import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { getToastTone, type Toast } from '@/lib/feedback/toast'
import { useAnchorFrame } from '@/lib/feedback/toastAnchors'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { TONE_STYLES } from '@/lib/theme/tokens'
import { ThemeScope } from '@/providers/ThemeScope'

import { HudPanel } from './HudPanel'
import { HudText } from './HudText'

/** Covers the heading or the voice status, the only parts of a HUD that name no command. */
export function HudToast({ toast }: { toast: Toast }): ReactNode {
  const windowWidth = useWindowDimensions().width
  const anchor = useAnchorFrame() ?? { x: 0, y: 0, width: windowWidth }
  const tone = getToastTone(toast)
  const { color, containerClassName } = TONE_STYLES[tone]
  // Below a heading, a third line would cover the first command.
  const isOverHeading = anchor.x < windowWidth / 4
  const headingLineCount = toast.description ? 1 : 2
  const lineCount = isOverHeading ? headingLineCount : 3

  return (
    <View
      className="absolute"
      style={[overlayStyles.ignoreTouches, { left: anchor.x, top: anchor.y, width: anchor.width }]}
    >
      <ThemeScope scheme="dark">
        <HudPanel
          role="alert"
          tone={tone}
          className={mergeClasses('flex-row flex-wrap gap-x-3', containerClassName)}
        >
          <HudText
            text={toast.message}
            variant="strong"
            color={color}
            numberOfLines={lineCount}
            className="max-w-full"
          />
          <HudText
            text={toast.description ?? ''}
            numberOfLines={lineCount}
            className="max-w-full"
          />
        </HudPanel>
      </ThemeScope>
    </View>
  )
}
