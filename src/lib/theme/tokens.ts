import type { MarkerVariant } from '@domain/spatial/types'

const LIGHT_COLORS = {
  background: '#f1f4f8',
  surface: '#ffffff',
  'surface-muted': '#eaeff5',
  foreground: '#0e141b',
  'foreground-muted': '#566375',
  border: '#d6dde6',
  primary: '#17335c',
  'on-primary': '#ffffff',
  /** The second series of a chart. */
  'primary-muted': '#9db7dc',
  accent: '#22d3f5',
  'on-accent': '#0c121a',
  success: '#0a7350',
  'success-container': '#e1f5ec',
  caution: '#8a5200',
  'caution-container': '#fdf1d6',
  danger: '#b81d2d',
  'danger-container': '#fde8ea',
  info: '#0a6580',
  'info-container': '#e0f6fc',
  /** The navy of the logo, the same in both schemes. */
  brand: '#17335c',
  /** Nearly opaque panels over the camera. */
  panel: '#fffffff2',
  scrim: '#0c121a8c'
}

export type ColorToken = keyof typeof LIGHT_COLORS
export type ColorScheme = 'light' | 'dark'
export type Colors = Record<ColorToken, string>

const DARK_COLORS: Colors = {
  background: '#0c121a',
  surface: '#151c26',
  'surface-muted': '#1e2733',
  foreground: '#f4f7fb',
  'foreground-muted': '#97a3b5',
  border: '#2a3442',
  primary: '#a9d9ff',
  'on-primary': '#0c121a',
  'primary-muted': '#486c96',
  accent: '#22d3f5',
  'on-accent': '#0c121a',
  success: '#5fdca8',
  'success-container': '#12302a',
  caution: '#f7c04f',
  'caution-container': '#342a14',
  danger: '#ff8e98',
  'danger-container': '#3a1a21',
  info: '#6fe0f7',
  'info-container': '#12303b',
  brand: '#17335c',
  panel: '#0c121af2',
  scrim: '#000000a6'
}

/** The only definition of the colours: the Tailwind config derives its classes from these keys. */
export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS }

export const MARKER_COLORS: Record<MarkerVariant, string> = {
  pending: LIGHT_COLORS.surface,
  current: DARK_COLORS.accent,
  done: DARK_COLORS.success,
  skipped: DARK_COLORS['foreground-muted'],
  danger: DARK_COLORS.danger,
  annotation: DARK_COLORS.caution
}
export const MARKER_LABEL_COLOR = DARK_COLORS['on-accent']

/** React Native selects a font weight by family name. */
export const FONT_FAMILIES = {
  sans: 'IBMPlexSans_400Regular',
  'sans-medium': 'IBMPlexSans_500Medium',
  'sans-semibold': 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium'
}

export type Tone = 'neutral' | 'success' | 'caution' | 'danger' | 'info'

export const TONE_STYLES: Record<Tone, { color: ColorToken; containerClassName: string }> = {
  neutral: { color: 'foreground-muted', containerClassName: 'bg-surface-muted' },
  success: { color: 'success', containerClassName: 'bg-success-container' },
  caution: { color: 'caution', containerClassName: 'bg-caution-container' },
  danger: { color: 'danger', containerClassName: 'bg-danger-container' },
  info: { color: 'info', containerClassName: 'bg-info-container' }
}
