import { useWindowDimensions } from 'react-native'

const TABLET_MIN_SIDE = 600
const WIDE_MIN_WIDTH = 1000
const TALL_MIN_HEIGHT = 740
const LARGE_TEXT_MIN_FONT_SCALE = 1.3

export interface Layout {
  isTablet: boolean
  /** A tablet that fits a labelled sidebar and two panes. */
  isWide: boolean
  isLandscape: boolean
  /** The system's text size is too large for two columns of text on a phone. */
  isTextLarge: boolean
  /** Few lines fit the window's height, on a small phone or at a large text size. */
  isShort: boolean
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions()
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE
  return {
    isTablet,
    isWide: isTablet && width >= WIDE_MIN_WIDTH,
    isLandscape: width > height,
    isShort: height / fontScale < TALL_MIN_HEIGHT,
    isTextLarge: fontScale >= LARGE_TEXT_MIN_FONT_SCALE
  }
}
