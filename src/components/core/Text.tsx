import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ColorToken } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

const VARIANT_CLASSES = {
  display: 'font-sans-semibold text-[28px] leading-[34px]',
  title: 'font-sans-semibold text-[21px] leading-[27px]',
  heading: 'font-sans-semibold text-[16px] leading-[22px]',
  label: 'font-sans-medium text-[16px] leading-[22px]',
  body: 'font-sans text-[16px] leading-[23px]',
  secondary: 'font-sans text-[15px] leading-[21px]',
  caption: 'font-sans text-[13px] leading-[18px]',
  captionStrong: 'font-sans-medium text-[13px] leading-[18px]',
  badge: 'font-sans-semibold text-[12px] leading-[16px]',
  mono: 'font-mono text-[13px] leading-[18px]'
}

export const MAX_FONT_SCALE = 2
/** For text in headers, toolbars and overlays, which reduces the space for the content. */
export const BAR_MAX_FONT_SCALE = 1.4
/** For the short labels of buttons, badges and figures, which share a row. */
export const LABEL_MAX_FONT_SCALE = 1.5

/** Large type grows less than body text, as it does in the system's own text styles. */
const VARIANT_MAX_FONT_SCALES: Record<string, number> = { display: 1.5, title: 1.7 }

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES
  color?: ColorToken
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  )
}
