import { useState } from 'react'

import { mapViewToImage, VIEW_CENTER } from '@domain/spatial/projection'
import type { Size } from '@domain/spatial/types'

import { calculateImageFit, clampZoom, type Framing } from './framing'

interface PanZoom {
  framing: Framing
  panBy(changeX: number, changeY: number): void
  zoomBy(factor: number): void
  resetFraming(): void
}

/** Follows `initialFraming` until the first drag or pinch. */
export function usePanZoom(imageSize: Size, viewSize: Size, initialFraming: Framing): PanZoom {
  const [userFraming, setUserFraming] = useState<Framing>()

  return {
    framing: userFraming ?? initialFraming,
    resetFraming: () => setUserFraming(undefined),
    panBy(changeX, changeY) {
      setUserFraming((framing = initialFraming) => {
        const fit = calculateImageFit(imageSize, viewSize, framing)
        const movedFit = { ...fit, left: fit.left + changeX, top: fit.top + changeY }
        return { ...framing, focus: mapViewToImage(VIEW_CENTER, movedFit) }
      })
    },
    zoomBy(factor) {
      setUserFraming((framing = initialFraming) => ({
        ...framing,
        zoom: clampZoom(framing.zoom * factor, imageSize, viewSize)
      }))
    }
  }
}
