import { getMarkerFontSize } from '@/lib/spatial/getMarkerFontSize'
import { REGULAR_HEAD_RADIUS } from '@/lib/spatial/layOutMarkers'
import type { Marker } from '@domain/spatial/types'

/** Steps further from the selected one get no marker, because enlarged markers cover the scene. */
const MAX_ORDER_DISTANCE = 3

export interface HudMarkers {
  markers: Marker[]
  /** Enlarges the markers until the smallest label has the display's font size. */
  markerScale: number
}

/** The `label` of each of `stepMarkers` is its step's order. */
export function createHudMarkers(
  stepMarkers: Marker[],
  { selectedOrder, fontSize }: { selectedOrder: number; fontSize: number }
): HudMarkers {
  const markers = stepMarkers.filter(
    ({ label }) => Math.abs(Number(label) - selectedOrder) <= MAX_ORDER_DISTANCE
  )
  const scales = markers.map(
    ({ label }) => fontSize / getMarkerFontSize(label, REGULAR_HEAD_RADIUS)
  )
  return { markers, markerScale: Math.max(1, ...scales) }
}
