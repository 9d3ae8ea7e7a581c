import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'
import { useVoice } from '@/lib/voice/voiceContext'
import { getCommandLabel } from '@domain/voice/phrases'
import type { CommandCall } from '@domain/voice/types'

import { HudControl } from './HudControl'
import { HudText } from './HudText'

type Appearance = 'regular' | 'primary' | 'accent' | 'refused'

const APPEARANCES: Record<Appearance, { className: string; color: ColorToken }> = {
  regular: { className: 'border-border bg-panel', color: 'foreground' },
  primary: { className: 'border-primary bg-primary', color: 'on-primary' },
  accent: { className: 'border-accent bg-accent', color: 'on-accent' },
  refused: { className: 'border-border bg-panel', color: 'foreground-muted' }
}

interface HudButtonProps {
  call: CommandCall
  isPrimary?: boolean
  /** Shares the width of a row. Only a label of several words shrinks, so no word is split. */
  isInBar?: boolean
  className?: string
}

export function HudButton({
  call,
  isPrimary = false,
  isInBar = false,
  className
}: HudButtonProps): ReactNode {
  const { i18n } = useTranslation()
  const { controlHeight, padding, gap } = useHudMetrics()
  const { commands } = useVoice()

  function getAppearance(): Appearance {
    if (commands[call.name]?.disabledReason) return 'refused'
    if (!isPrimary) return 'regular'
    return call.name === 'placeAnchor' ? 'accent' : 'primary'
  }

  const label = getCommandLabel(call, i18n.language)
  const barClassName = label.includes(' ') ? 'shrink grow' : 'grow'
  const appearance = APPEARANCES[getAppearance()]
  return (
    <HudControl
      call={call}
      className={mergeClasses(
        'justify-center border',
        appearance.className,
        isInBar && barClassName,
        className
      )}
      style={{ minHeight: controlHeight, paddingHorizontal: isInBar ? gap : padding }}
    >
      <HudText
        text={label}
        variant="strong"
        color={appearance.color}
        numberOfLines={2}
        className="text-center"
      />
    </HudControl>
  )
}
