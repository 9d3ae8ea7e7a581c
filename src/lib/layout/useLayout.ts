import { useWindowDimensions } from 'react-native'

const TABLET_MIN_SIDE = 600
const WIDE_MIN_WIDTH = 1000

export interface Layout {
  isTablet: boolean
  /** A tablet with room for a labelled sidebar and two panes. */
  isWide: boolean
  isLandscape: boolean
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions()
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE
  return { isTablet, isWide: isTablet && width >= WIDE_MIN_WIDTH, isLandscape: width > height }
}
