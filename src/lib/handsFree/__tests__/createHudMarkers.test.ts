import { createHudMarkers } from '@/lib/handsFree/createHudMarkers'
import { getMarkerFontSize } from '@/lib/spatial/getMarkerFontSize'
import { REGULAR_HEAD_RADIUS } from '@/lib/spatial/layOutMarkers'
import { ORIGIN } from '@domain/spatial/__tests__/support/fixtures'
import type { Marker } from '@domain/spatial/types'

const MARKERS = Array.from({ length: 110 }, (_, index): Marker => {
  const label = String(index + 1)
  return { id: label, label, position: ORIGIN, variant: 'pending' }
})

it('keeps the three steps on each side of the selected one', () => {
  const { markers } = createHudMarkers(MARKERS, { selectedOrder: 50, fontSize: 18 })

  expect([markers[0].label, markers.at(-1).label]).toEqual(['47', '53'])
})

it.each([
  [1, 18],
  [1, 28],
  [104, 18],
  [104, 28]
])('draws the label of step %d at a fontSize of %d', (selectedOrder, fontSize) => {
  const { markerScale } = createHudMarkers(MARKERS, { selectedOrder, fontSize })

  const headRadius = markerScale * REGULAR_HEAD_RADIUS
  expect(getMarkerFontSize(String(selectedOrder), headRadius)).toBeCloseTo(fontSize)
})
