import { memo, type ReactNode } from 'react'
import { G, Path } from 'react-native-svg'

import { COLORS, MARKER_COLORS } from '@/lib/theme/tokens'
import { createStrokePath } from '@domain/calls/strokes'
import type { SpeakerRole, StrokeAnnotation } from '@domain/calls/types'
import type { Size } from '@domain/spatial/types'

const STROKE_COLORS: Record<SpeakerRole, string> = {
  expert: MARKER_COLORS.annotation,
  caller: COLORS.dark.foreground
}

interface StrokePathProps extends Size {
  stroke: StrokeAnnotation
}

/** Has a dark outline, so that it also shows on yellow and white parts. */
export const StrokePath = memo(function StrokePath({
  stroke,
  ...size
}: StrokePathProps): ReactNode {
  const path = createStrokePath(stroke, size)

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={COLORS.light.scrim} strokeWidth={7} />
      <Path testID="stroke" d={path} stroke={STROKE_COLORS[stroke.authorRole]} strokeWidth={4.5} />
    </G>
  )
})
