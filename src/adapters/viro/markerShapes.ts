import type { MarkerVariant } from '@domain/spatial/types'

type Vertex = [x: number, y: number]

interface Polygon {
  vertices: Vertex[]
  holes: Vertex[][]
}

/** Coordinates are screen points, with the anchor at the origin and +y up. */
interface MarkerShape {
  discRadius: number
  discCenterY: number
  /** The disc, the stem and the dot. */
  body: Polygon
  outline: Polygon
}

const ARC_SEGMENT_COUNT = 36
const DOT_RADIUS = 5
const STEM_HALF_WIDTH = 1.25
const OUTLINE_WIDTH = 1.5

const REGULAR_SHAPE = createMarkerShape(18, 38)
const CURRENT_SHAPE = createMarkerShape(24, 64)

export const RING: Polygon = { vertices: createCircle(24), holes: [createCircle(21.5)] }

// prettier-ignore
export const TICK: Polygon = {
  vertices: [[-5, 0], [-1.6, -3.8], [5, 3], [3.5, 4.5], [-1.5, -0.7], [-3.4, 1.4]],
  holes: []
}

/** Drawn below the label, so that colour is not the only sign of a status. */
// prettier-ignore
export const MARKER_SYMBOLS: Partial<Record<MarkerVariant, Polygon>> = {
  done: TICK,
  skipped: { vertices: [[-4, -1.1], [4, -1.1], [4, 1.1], [-4, 1.1]], holes: [] },
  danger: { vertices: [[-5, -4], [5, -4], [0, 5]], holes: [] }
}

export function getMarkerShape(variant: MarkerVariant): MarkerShape {
  return variant === 'current' ? CURRENT_SHAPE : REGULAR_SHAPE
}

function createMarkerShape(discRadius: number, discCenterY: number): MarkerShape {
  const createBody = (padding: number): Polygon => {
    const stemHalfWidth = STEM_HALF_WIDTH + padding
    const disc = createOpenCircle(discRadius + padding, stemHalfWidth)
    const dot = createOpenCircle(DOT_RADIUS + padding, stemHalfWidth)
    const vertices = [
      ...disc.map(([x, y]): Vertex => [x, y + discCenterY]),
      ...dot.map(([x, y]): Vertex => [-x, -y])
    ]
    return { vertices, holes: [] }
  }
  return { discRadius, discCenterY, body: createBody(0), outline: createBody(OUTLINE_WIDTH) }
}

/** Returns an anticlockwise arc with a gap at the bottom. */
function createOpenCircle(radius: number, gapHalfWidth: number): Vertex[] {
  const gapAngle = Math.asin(gapHalfWidth / radius)
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = gapAngle + (2 * (Math.PI - gapAngle) * index) / ARC_SEGMENT_COUNT
    return [radius * Math.sin(angle), -radius * Math.cos(angle)]
  })
}

function createCircle(radius: number): Vertex[] {
  // The first vertex would repeat the last.
  return createOpenCircle(radius, 0).slice(1)
}
