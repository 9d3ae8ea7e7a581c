import type { ReactNode } from 'react'

import { Text, type TextProps } from '@/components/core/Text'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import type { Paragraph } from '@/lib/voice/voiceScope'

type HudTextProps = Paragraph & Pick<TextProps, 'role' | 'numberOfLines' | 'className'>

/** Scales with the display and not with the system's font size, because nothing here scrolls. */
export function HudText({ text, variant = 'body', ...props }: HudTextProps): ReactNode {
  const { fontSize, titleFontSize, lineHeight } = useHudMetrics()
  if (text === '') return null

  const variantStyles = {
    display: { fontSize: 2 * titleFontSize, lineHeight: 2 * lineHeight },
    title: { fontSize: titleFontSize, lineHeight },
    strong: { fontSize, lineHeight },
    body: { fontSize, lineHeight }
  }
  return (
    <Text
      allowFontScaling={false}
      variant={variant === 'body' ? 'body' : 'heading'}
      style={variantStyles[variant]}
      {...props}
    >
      {text}
    </Text>
  )
}
