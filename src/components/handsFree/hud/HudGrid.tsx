import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'

interface HudGridProps {
  rowCount: number
  columnCount: number
  children: ReactNode[]
}

/** Fills its parent with equal cells, so that a short last page keeps the same layout. */
export function HudGrid({ rowCount, columnCount, children }: HudGridProps): ReactNode {
  const { gap } = useHudMetrics()
  return (
    <View className="flex-1" style={{ gap }}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row" style={{ gap }}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {children[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
