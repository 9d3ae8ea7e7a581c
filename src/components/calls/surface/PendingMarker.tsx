import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'
import type { NormalizedPoint, Size } from '@domain/spatial/types'

const RADIUS = 18

/** Shows a tapped point until the caller's device has found its surface. */
export function PendingMarker({ point, size }: { point: NormalizedPoint; size: Size }): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute items-center justify-center rounded-full border-[1.5px] border-scrim"
      style={{
        left: point.x * size.width - RADIUS,
        top: point.y * size.height - RADIUS,
        width: 2 * RADIUS,
        height: 2 * RADIUS,
        backgroundColor: MARKER_COLORS.annotation
      }}
    >
      <ActivityIndicator color={MARKER_LABEL_COLOR} />
    </View>
  )
}
