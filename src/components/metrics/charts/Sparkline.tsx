import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Polyline } from 'react-native-svg'

import { useViewSize } from '@/lib/layout/useViewSize'
import { useTheme } from '@/lib/theme/useTheme'
import type { NormalizedPoint } from '@domain/spatial/types'

const STROKE_WIDTH = 2
const MIN_WIDTH = 28

/** Takes the width that its row has left, and draws nothing if that is too little. */
export function Sparkline({ points }: { points: NormalizedPoint[] }): ReactNode {
  const { colors } = useTheme()
  const { size, onLayout } = useViewSize()
  const scaleCoordinate = (fraction: number, length: number): number =>
    STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH)

  return (
    <View aria-hidden className="h-6 max-w-[72px] flex-1" onLayout={onLayout}>
      {size && size.width >= MIN_WIDTH && points.length > 1 && (
        <Svg {...size}>
          <Polyline
            points={points.flatMap(({ x, y }) => [
              scaleCoordinate(x, size.width),
              scaleCoordinate(y, size.height)
            ])}
            fill="none"
            stroke={colors.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  )
}
