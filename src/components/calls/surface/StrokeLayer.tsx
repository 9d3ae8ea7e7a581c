import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'

import { overlayStyles } from '@/components/core/overlayStyles'
import type { StrokeAnnotation } from '@domain/calls/types'
import type { Size } from '@domain/spatial/types'

import { StrokePath } from './StrokePath'

interface StrokeLayerProps {
  strokes: StrokeAnnotation[]
  size: Size
  testID?: string
}

export function StrokeLayer({ strokes, size, testID }: StrokeLayerProps): ReactNode {
  if (strokes.length === 0) return null

  return (
    <View
      aria-hidden
      testID={testID}
      className="absolute inset-0"
      style={overlayStyles.ignoreTouches}
    >
      <Svg {...size}>
        {strokes.map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} {...size} />
        ))}
      </Svg>
    </View>
  )
}
