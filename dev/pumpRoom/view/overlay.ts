import { getMarkerFontSize } from '@/lib/spatial/getMarkerFontSize'
import { FONT_FAMILIES, MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'
import type { Marker, Point3 } from '@domain/spatial/types'

import { traceCircle } from './canvas'
import type { RoomCamera } from './RoomCamera'

const OUTLINE_COLOR = '#0c121aaa'
const FEATURE_POINT_RADIUS = 1.6

/** Positions are in the room frame. */
interface OverlayContent {
  markers: Marker[]
  markerScale: number
  featurePoints: Point3[]
}

/** Draws on a 2D canvas above the room, so that a change here never renders the room again. */
export function drawOverlay(
  context: CanvasRenderingContext2D,
  camera: RoomCamera,
  { markers, markerScale, featurePoints }: OverlayContent
): void {
  const { width, height } = camera.size
  // Assigning the size also clears the canvas.
  context.canvas.width = width * devicePixelRatio
  context.canvas.height = height * devicePixelRatio
  context.scale(devicePixelRatio, devicePixelRatio)

  context.fillStyle = MARKER_COLORS.current
  for (const position of featurePoints) {
    const point = camera.projectPoint(position)
    if (point) context.fill(traceCircle(point.x * width, point.y * height, FEATURE_POINT_RADIUS))
  }

  const getLayer = (marker: Marker): number => Number(marker.variant === 'current')
  for (const marker of [...markers].sort((a, b) => getLayer(a) - getLayer(b))) {
    const point = camera.projectPoint(marker.position)
    if (!point) continue
    context.save()
    context.translate(point.x * width, point.y * height)
    context.scale(markerScale, markerScale)
    drawMarker(context, marker)
    context.restore()
  }
}

function drawMarker(context: CanvasRenderingContext2D, { label, variant }: Marker): void {
  const isCurrent = variant === 'current'
  const headRadius = isCurrent ? 24 : 18
  const headY = isCurrent ? -64 : -38
  context.fillStyle = MARKER_COLORS[variant]
  context.strokeStyle = MARKER_COLORS[variant]
  context.lineWidth = 2

  if (isCurrent) {
    const ring = traceCircle(0, 0, 22)
    context.stroke(ring)
    context.globalAlpha = 0.18
    context.fill(ring)
    context.globalAlpha = 1
  }

  context.strokeStyle = OUTLINE_COLOR
  context.lineWidth = 4
  for (const circle of [traceCircle(0, 0, 5), traceCircle(0, headY, headRadius)]) {
    context.stroke(circle)
    context.fill(circle)
  }
  context.fillRect(-1.25, headY, 2.5, -headY)

  const fontSize = getMarkerFontSize(label, headRadius)
  context.fillStyle = MARKER_LABEL_COLOR
  context.font = `${fontSize}px ${FONT_FAMILIES['sans-semibold']}, sans-serif`
  context.textAlign = 'center'
  context.textBaseline = 'middle'
  context.fillText(variant === 'done' ? `${label}✓` : label, 0, headY + 1, headRadius * 1.6)
}
