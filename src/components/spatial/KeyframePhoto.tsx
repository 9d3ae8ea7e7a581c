import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { framePositions } from '@/lib/spatial/framing'
import type { ViewerMarker } from '@/lib/spatial/layOutMarkers'
import type { Keyframe, NormalizedPoint } from '@domain/spatial/types'

import { PhotoSurface } from './viewer/PhotoSurface'
import { ViewerFrame } from './viewer/ViewerFrame'

interface KeyframePhotoProps {
  keyframe: Keyframe
  markers?: readonly ViewerMarker[]
  markerScale?: number
  /** As in `calculateCoverFit`. Without it, the photo is framed to keep `markers` in view. */
  focus?: NormalizedPoint
  zoom?: number
  className?: string
  /** Receives a point of the image. */
  onTap?(point: NormalizedPoint): void
}

/** One photo of the equipment with markers projected onto it. */
export function KeyframePhoto({
  keyframe,
  markers = [],
  markerScale,
  focus,
  zoom,
  className,
  ...handlers
}: KeyframePhotoProps): ReactNode {
  const { t } = useTranslation('viewer')
  const positions = markers.map(({ position }) => position)

  return (
    <ViewerFrame className={className}>
      {(size) => {
        const framing = focus ? { focus, zoom: 1 } : framePositions(keyframe, positions, size)
        return (
          <PhotoSurface
            keyframe={keyframe}
            markers={markers}
            markerScale={markerScale}
            size={size}
            framing={{ ...framing, zoom: zoom ?? framing.zoom }}
            label={t('photoLabel')}
            {...handlers}
          />
        )
      }}
    </ViewerFrame>
  )
}
