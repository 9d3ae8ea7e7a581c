import { findMarkerAtPoint, layOutMarkers, MIN_HEAD_SPACING } from '@/lib/spatial/layOutMarkers'
import { createPoint, createView } from '@domain/spatial/__tests__/support/fixtures'

const VIEW_SIZE = { width: 390, height: 400 }

function createMarker(x, y, id = 'marker') {
  return { id, label: id, variant: 'pending', position: createPoint(x, y, 0) }
}

function layOutInView(markers) {
  return layOutMarkers(markers, ({ x, y }) => ({ x, y }), VIEW_SIZE)
}

it('puts the head of a single marker directly above its anchor', () => {
  const [{ anchor, head }] = layOutInView([createMarker(0.5, 0.5)])

  expect(head.x).toBe(anchor.x)
  expect(head.y).toBeLessThan(anchor.y)
})

it('gives each of 25 markers at one position its own touch target', () => {
  const markers = Array.from({ length: 25 }, (_, index) => createMarker(0.5, 0.5, String(index)))

  const heads = layOutInView(markers).map(({ head }) => head)

  const spacings = heads.flatMap((head, index) =>
    heads.slice(index + 1).map((other) => Math.hypot(head.x - other.x, head.y - other.y))
  )
  expect(Math.min(...spacings)).toBeGreaterThanOrEqual(MIN_HEAD_SPACING)
})

it('moves a head that would hide another anchor', () => {
  const [lower, upper] = layOutInView([createMarker(0.5, 0.5), createMarker(0.5, 0.4, 'upper')])

  const distance = Math.hypot(lower.head.x - upper.anchor.x, lower.head.y - upper.anchor.y)
  expect(distance).toBeGreaterThan(lower.headRadius)
})

it('keeps the head of a marker in the corner inside the view', () => {
  const [{ head, headRadius }] = layOutInView([createMarker(0, 0)])

  expect(Math.min(head.x, head.y)).toBeGreaterThanOrEqual(headRadius)
})

it('omits a marker outside the view', () => {
  expect(layOutInView([createMarker(1.1, 0.5)])).toEqual([])
})

describe('findMarkerAtPoint', () => {
  const view = createView(createPoint(0, 0, 2))
  const marker = createMarker(0, 0)

  it('returns the marker for a point on its head', () => {
    expect(findMarkerAtPoint([marker], view, { x: 0.5, y: 0.5 - 38 / view.height })).toBe(marker)
  })

  it('returns null for a point on the anchor, so that another step can be placed there', () => {
    expect(findMarkerAtPoint([marker], view, { x: 0.5, y: 0.5 })).toBeNull()
  })
})
