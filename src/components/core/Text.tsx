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
      maxFontSizeMultiplier={2}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  )
}
