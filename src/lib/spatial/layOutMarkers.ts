import { projectPoint } from '@domain/spatial/projection'
import type { CameraView, Marker, NormalizedPoint, Point3, Size } from '@domain/spatial/types'

/** Between the centres of two heads, so that each keeps a touch target of its own. */
export const MIN_HEAD_SPACING = 44
export const REGULAR_HEAD_RADIUS = 18

/** Between the edge of a head and another marker's anchor, so that the anchor stays visible. */
const MIN_ANCHOR_CLEARANCE = 8
/** Bounds the cost of a layout, which runs on every frame of a drag. */
const MAX_HEAD_COUNT = 60
const FAN_RING_COUNT = 7
const FAN_SPACING = MIN_HEAD_SPACING / 2

export interface ViewerMarker extends Marker {
  /** Defaults to the pin's label and status. */
  accessibilityLabel?: string
}

/** Points from the top left of a view. */
export interface ViewPoint {
  x: number
  y: number
}

export interface MarkerLayout {
  marker: ViewerMarker
  anchor: ViewPoint
  /** Null when the view has no free position at the current zoom. */
  head: ViewPoint | null
  headRadius: number
}

interface MarkerGeometry {
  headRadius: number
  stemLength: number
  /** Candidate positions of the head relative to the anchor, best first. */
  headOffsets: ViewPoint[]
}

function createMarkerGeometry(headRadius: number, stemLength: number): MarkerGeometry {
  const headOffsets: ViewPoint[] = []
  for (let ringIndex = 0; ringIndex < FAN_RING_COUNT; ringIndex++) {
    const length = stemLength + ringIndex * FAN_SPACING
    const angleStep = FAN_SPACING / length
    for (let angle = 0; angle <= Math.PI; angle += angleStep) {
      const x = length * Math.sin(angle)
      const y = -length * Math.cos(angle)
      headOffsets.push({ x, y }, { x: -x, y })
    }
  }
  const getCost = ({ x, y }: ViewPoint): number => Math.hypot(x, y + stemLength)
  headOffsets.sort((first, second) => getCost(first) - getCost(second))
  return { headRadius, stemLength, headOffsets }
}

const REGULAR_GEOMETRY = createMarkerGeometry(REGULAR_HEAD_RADIUS, 38)
const CURRENT_GEOMETRY = createMarkerGeometry(24, 64)

function getMarkerGeometry({ variant }: Marker): MarkerGeometry {
  return variant === 'current' ? CURRENT_GEOMETRY : REGULAR_GEOMETRY
}

function calculateViewDistance(first: ViewPoint, second: ViewPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y)
}

function isInsideView({ x, y }: ViewPoint, { width, height }: Size, margin: number): boolean {
  return x >= margin && x <= width - margin && y >= margin && y <= height - margin
}

function toViewPoint({ x, y }: NormalizedPoint, { width, height }: Size): ViewPoint {
  return { x: x * width, y: y * height }
}

function isClearOf(point: ViewPoint, obstacles: ViewPoint[], minDistance: number): boolean {
  return obstacles.every((obstacle) => calculateViewDistance(point, obstacle) >= minDistance)
}

/** Prefers a position that hides no anchor, and accepts one that only avoids the other heads. */
function findHeadPosition(
  { marker, anchor, headRadius }: MarkerLayout,
  { heads, anchors }: Record<'heads' | 'anchors', ViewPoint[]>,
  viewSize: Size
): ViewPoint | null {
  let fallbackHead: ViewPoint | null = null
  for (const offset of getMarkerGeometry(marker).headOffsets) {
    const head = { x: anchor.x + offset.x, y: anchor.y + offset.y }
    if (!isInsideView(head, viewSize, headRadius)) continue
    if (!isClearOf(head, heads, MIN_HEAD_SPACING)) continue
    if (isClearOf(head, anchors, headRadius + MIN_ANCHOR_CLEARANCE)) return head
    fallbackHead ??= head
  }
  return fallbackHead
}

/** Omits markers outside the view, and fans out heads that would overlap or be clipped. */
export function layOutMarkers(
  markers: readonly ViewerMarker[],
  projectPosition: (position: Point3) => NormalizedPoint | null,
  viewSize: Size
): MarkerLayout[] {
  const layouts = markers.flatMap((marker): MarkerLayout[] => {
    const point = projectPosition(marker.position)
    const anchor = point && toViewPoint(point, viewSize)
    if (!anchor || !isInsideView(anchor, viewSize, 0)) return []
    return [{ marker, anchor, head: null, headRadius: getMarkerGeometry(marker).headRadius }]
  })

  const anchors = layouts.map(({ anchor }) => anchor)
  const heads: ViewPoint[] = []
  const largestFirst = [...layouts].sort((first, second) => second.headRadius - first.headRadius)
  for (const layout of largestFirst.slice(0, MAX_HEAD_COUNT)) {
    layout.head = findHeadPosition(layout, { heads, anchors }, viewSize)
    if (layout.head) heads.push(layout.head)
  }
  return layouts
}

/** Returns the marker whose head the live camera draws nearest to `point`, within a touch target. */
export function findMarkerAtPoint(
  markers: readonly Marker[],
  view: CameraView,
  point: NormalizedPoint
): Marker | null {
  let nearestMarker: Marker | null = null
  let nearestDistance = CURRENT_GEOMETRY.headRadius
  for (const marker of markers) {
    const projectedPoint = projectPoint(view, marker.position)
    if (!projectedPoint) continue
    const anchor = toViewPoint(projectedPoint, view)
    const head = { x: anchor.x, y: anchor.y - getMarkerGeometry(marker).stemLength }
    const distance = calculateViewDistance(head, toViewPoint(point, view))
    if (distance > nearestDistance) continue
    nearestMarker = marker
    nearestDistance = distance
  }
  return nearestMarker
}
