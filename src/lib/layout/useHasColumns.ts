import { use } from 'react'

import { PaneContext } from './paneContext'
import { useLayout } from './useLayout'

/** True if the screen fills a tablet, with no list beside it. */
export function useHasColumns(): boolean {
  const { isTablet } = useLayout()
  return use(PaneContext) === 'single' && isTablet
}
