import { useWindowDimensions } from 'react-native'

import { useLayout } from '@/lib/layout/useLayout'

const FIVE_BUTTONS_MIN_WINDOW_WIDTH = 375

/** Whether the expert's panel fits only four buttons. Undo is then beside Clear. */
export function useIsPanelNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  const { isTablet, isLandscape } = useLayout()
  return !isTablet && (isLandscape || width / fontScale < FIVE_BUTTONS_MIN_WINDOW_WIDTH)
}
