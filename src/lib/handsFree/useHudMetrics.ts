import { useWindowDimensions } from 'react-native'

/** Lengths are in points. */
interface HudMetrics {
  fontSize: number
  titleFontSize: number
  /** Every line's height is a multiple of this, so that a page always ends between two lines. */
  lineHeight: number
  controlHeight: number
  padding: number
  gap: number
  listRowCount: number
  helpColumnCount: number
}

const SMALL_METRICS: HudMetrics = {
  fontSize: 18,
  titleFontSize: 21,
  lineHeight: 26,
  controlHeight: 48,
  padding: 12,
  gap: 6,
  listRowCount: 3,
  helpColumnCount: 3
}
const MEDIUM_METRICS: HudMetrics = {
  fontSize: 20,
  titleFontSize: 26,
  lineHeight: 31,
  controlHeight: 58,
  padding: 16,
  gap: 8,
  listRowCount: 4,
  helpColumnCount: 4
}
const LARGE_METRICS: HudMetrics = {
  fontSize: 28,
  titleFontSize: 36,
  lineHeight: 44,
  controlHeight: 82,
  padding: 24,
  gap: 12,
  listRowCount: 4,
  helpColumnCount: 4
}

export function useHudMetrics(): HudMetrics {
  const { width, height } = useWindowDimensions()
  if (width >= 1120 && height >= 680) return LARGE_METRICS
  return width >= 800 && height >= 460 ? MEDIUM_METRICS : SMALL_METRICS
}
