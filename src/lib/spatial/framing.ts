import { clamp } from 'three/src/math/MathUtils.js'

import {
  calculateCoverFit,
  type CoverFit,
  isInView,
  projectPoint,
  VIEW_CENTER
} from '@domain/spatial/projection'
import type { CameraView, NormalizedPoint, Point3, Size } from '@domain/spatial/types'

const MAX_ZOOM = 6
/** In points: room around the framed anchors for their heads and the viewer's controls. */
const FRAME_PADDING: Size = { width: 64, height: 140 }
/** In points: framed anchors are this far below the centre, because their heads are above them. */
const HEAD_ALLOWANCE = 12

/** Which part of an image a view shows. */
export interface Framing {
  /** The image point to show as near to the view's centre as the image's edges allow. */
  focus: NormalizedPoint
  /** 1 is the smallest scale that covers the view. Below it, the image is letterboxed. */
  zoom: number
}

export const DEFAULT_FRAMING: Framing = { focus: VIEW_CENTER, zoom: 1 }

export function calculateImageFit(imageSize: Size, viewSize: Size, framing: Framing): CoverFit {
  const cover = calculateCoverFit(imageSize, viewSize)
  const filledSize = {
    width: Math.min(viewSize.width, cover.width * framing.zoom),
    height: Math.min(viewSize.height, cover.height * framing.zoom)
  }
  const fit = calculateCoverFit(imageSize, filledSize, framing)
  return {
    ...fit,
    left: fit.left + (viewSize.width - filledSize.width) / 2,
    top: fit.top + (viewSize.height - filledSize.height) / 2,
    viewSize
  }
}

/** The lower limit shows the whole image. */
export function clampZoom(zoom: number, imageSize: Size, viewSize: Size): number {
  const cover = calculateCoverFit(imageSize, viewSize)
  const containZoom = Math.min(viewSize.width / cover.width, viewSize.height / cover.height)
  return clamp(zoom, containZoom, MAX_ZOOM)
}

/** Covers the view unless that would crop one of the `positions` that `photo` shows. */
export function framePositions(photo: CameraView, positions: Point3[], viewSize: Size): Framing {
  const points = positions
    .filter((position) => isInView(photo, position))
    .flatMap((position) => projectPoint(photo, position) ?? [])
  if (points.length === 0) return DEFAULT_FRAMING

  const cover = calculateCoverFit(photo, viewSize)
  function frameAxis(axis: 'x' | 'y', side: keyof Size): { center: number; zoom: number } {
    const min = Math.min(...points.map((point) => point[axis]))
    const max = Math.max(...points.map((point) => point[axis]))
    const availableLength = Math.max(viewSize[side] - FRAME_PADDING[side], viewSize[side] / 2)
    return { center: (min + max) / 2, zoom: availableLength / ((max - min) * cover[side]) }
  }

  const horizontal = frameAxis('x', 'width')
  const vertical = frameAxis('y', 'height')
  return {
    focus: { x: horizontal.center, y: vertical.center - HEAD_ALLOWANCE / cover.height },
    zoom: clampZoom(Math.min(1, horizontal.zoom, vertical.zoom), photo, viewSize)
  }
}
