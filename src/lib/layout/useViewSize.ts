import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { Size } from '@domain/spatial/types'

interface ViewSize {
  /** Null until the first layout. A view that is hidden keeps its last size. */
  size: Size | null
  onLayout(event: LayoutChangeEvent): void
}

export function useViewSize(): ViewSize {
  const [size, setSize] = useState<Size | null>(null)
  return {
    size,
    onLayout({ nativeEvent }) {
      const { width, height } = nativeEvent.layout
      if (width > 0 && height > 0) setSize({ width, height })
    }
  }
}
