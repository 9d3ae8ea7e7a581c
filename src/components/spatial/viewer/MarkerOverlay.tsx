import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { overlayStyles } from '@/components/core/overlayStyles'
import { layOutMarkers, type MarkerLayout, type ViewerMarker } from '@/lib/spatial/layOutMarkers'
import { MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'
import type { NormalizedPoint, Point3, Size } from '@domain/spatial/types'

import { MarkerHead } from './MarkerHead'

const DOT_RADIUS = 5.5
const RING_RADIUS = 23

function LeaderLine({ marker, anchor, head }: MarkerLayout): ReactNode {
  const color = MARKER_COLORS[marker.variant]
  const center = { cx: anchor.x, cy: anchor.y }
  const path = head && `M${anchor.x} ${anchor.y}L${head.x} ${head.y}`
  return (
    <G fill={color}>
      {marker.variant === 'current' && (
        <Circle {...center} r={RING_RADIUS} fillOpacity={0.16} stroke={color} strokeWidth={2.5} />
      )}
      <G stroke={MARKER_LABEL_COLOR} strokeOpacity={0.55}>
        {path && <Path d={path} strokeWidth={4.5} />}
        <Circle {...center} r={DOT_RADIUS} strokeWidth={1.5} />
      </G>
      {path && <Path d={path} stroke={color} strokeWidth={2.5} />}
    </G>
  )
}

interface MarkerOverlayProps {
  markers: readonly ViewerMarker[]
  markerScale?: number
  size: Size
  projectPosition(position: Point3): NormalizedPoint | null
  onMarkerPress?(markerId: string): void
}

export function MarkerOverlay({
  markers,
  markerScale = 1,
  size,
  projectPosition,
  onMarkerPress
}: MarkerOverlayProps): ReactNode {
  // The layout is in units of `markerScale` points, so that the spacing grows with the heads.
  const layoutSize = { width: size.width / markerScale, height: size.height / markerScale }
  const layouts = layOutMarkers(markers, projectPosition, layoutSize)
  return (
    <>
      <View aria-hidden className="absolute inset-0" style={overlayStyles.ignoreTouches}>
        <Svg {...size} viewBox={`0 0 ${layoutSize.width} ${layoutSize.height}`}>
          {layouts.map((layout) => (
            <LeaderLine key={layout.marker.id} {...layout} />
          ))}
        </Svg>
      </View>
      {layouts.map(
        ({ marker, head, headRadius }) =>
          head && (
            <MarkerHead
              key={marker.id}
              marker={marker}
              center={{ x: head.x * markerScale, y: head.y * markerScale }}
              radius={headRadius * markerScale}
              iconScale={markerScale}
              onPress={onMarkerPress}
            />
          )
      )}
    </>
  )
}
