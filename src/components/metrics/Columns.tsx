import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { useLayout } from '@/lib/layout/useLayout'

export const MAIN_AND_SIDE_WEIGHTS = [3, 2]

interface ColumnsProps {
  /** The relative width of each child; 1 by default. */
  weights?: number[]
  children: ReactNode
}

/** Side by side on a tablet, and stacked on a phone. */
export function Columns({ weights = [], children }: ColumnsProps): ReactNode {
  const { isTablet } = useLayout()
  return (
    <View className={isTablet ? 'flex-row gap-3' : 'gap-3'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={isTablet && { flex: weights[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  )
}
