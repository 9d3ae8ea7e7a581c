import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useViewSize } from '@/lib/layout/useViewSize'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'
import type { Size } from '@domain/spatial/types'

interface ViewerFrameProps {
  className?: string
  children(size: Size): ReactNode
}

/** A dark, clipped area that renders `children` once its size is known. */
export function ViewerFrame({ className = 'flex-1', children }: ViewerFrameProps): ReactNode {
  const { size, onLayout } = useViewSize()
  return (
    <ThemeScope scheme="dark" className={mergeClasses('overflow-hidden bg-background', className)}>
      <View testID="viewer-frame" className="absolute inset-0" onLayout={onLayout}>
        {size && children(size)}
      </View>
    </ThemeScope>
  )
}
