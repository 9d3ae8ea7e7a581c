import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { framePositions } from '@/lib/spatial/framing'
import { selectKeyframe } from '@/lib/spatial/selectKeyframe'
import { useKeyframePrefetch } from '@/lib/spatial/useKeyframePrefetch'
import { usePanZoom } from '@/lib/spatial/usePanZoom'
import { useViewChange } from '@/lib/spatial/useViewChange'
import { calculateDistance } from '@domain/spatial/pose'
import { createRay } from '@domain/spatial/projection'
import { castRayAtMap } from '@domain/spatial/rayCast'
import type { Keyframe, NormalizedPoint, Point3 } from '@domain/spatial/types'

import { CornerButtons } from './CornerButtons'
import type { ModeProps } from './modeProps'
import { PhotoSurface } from './PhotoSurface'

const SAME_POSITION_TOLERANCE_M = 0.002

interface PhotoModeProps extends ModeProps {
  focusedMarkerId: string | null
  closeUp: Keyframe | null
}

/** Chosen when the focus changes, so that the photo stays still while a marker is moved. */
interface PhotoSelection {
  focusedMarkerId: string | null
  keyframe: Keyframe
  framedPositions: Point3[]
}

export function PhotoMode({
  map,
  markers,
  size,
  focusedMarkerId,
  closeUp,
  hasControls,
  onMarkerPress,
  onSurfacePress,
  onOutsidePress,
  onViewChange
}: PhotoModeProps): ReactNode {
  const { t } = useTranslation('viewer')
  const focusedPosition = markers.find(({ id }) => id === focusedMarkerId)?.position ?? null
  const [selection, setSelection] = useState(createSelection)
  const [tappedPosition, setTappedPosition] = useState<Point3 | null>(null)
  const { keyframe, framedPositions } = selection
  const panZoom = usePanZoom(keyframe, size, framePositions(keyframe, framedPositions, size))
  const keyframes = closeUp ? [closeUp, ...map.keyframes] : map.keyframes
  const index = keyframes.findIndex(({ mediaKey }) => mediaKey === keyframe.mediaKey)
  useKeyframePrefetch(map.keyframes)
  useViewChange(keyframe.pose, onViewChange)

  function createSelection(): PhotoSelection {
    const allPositions = [map.center, ...markers.map(({ position }) => position)]
    return {
      focusedMarkerId,
      keyframe: selectKeyframe(map, focusedPosition, closeUp),
      framedPositions: focusedPosition ? [focusedPosition] : allPositions
    }
  }

  function showSelection(nextSelection: PhotoSelection): void {
    setSelection(nextSelection)
    panZoom.resetFraming()
  }

  function showAdjacentPhoto(offset: 1 | -1): void {
    const adjacentKeyframe = keyframes.at((index + offset) % keyframes.length)
    if (adjacentKeyframe) showSelection({ ...selection, keyframe: adjacentKeyframe })
  }

  function handleTap(imagePoint: NormalizedPoint): void {
    const position = castRayAtMap(createRay(keyframe, imagePoint), map)
    setTappedPosition(position)
    onSurfacePress?.(position)
  }

  if (selection.focusedMarkerId !== focusedMarkerId) {
    const isPlacedByTap =
      focusedPosition &&
      tappedPosition &&
      calculateDistance(focusedPosition, tappedPosition) < SAME_POSITION_TOLERANCE_M
    if (focusedPosition && !isPlacedByTap) showSelection(createSelection())
    else setSelection({ ...selection, focusedMarkerId })
    setTappedPosition(null)
  }

  return (
    <>
      <PhotoSurface
        keyframe={keyframe}
        markers={markers}
        size={size}
        framing={panZoom.framing}
        label={t('photoPosition', { number: Math.max(index, 0) + 1, total: keyframes.length })}
        onDrag={hasControls ? panZoom.panBy : undefined}
        onPinch={hasControls ? panZoom.zoomBy : undefined}
        onTap={onSurfacePress && handleTap}
        onOutsidePress={onOutsidePress}
        onMarkerPress={onMarkerPress}
      />
      {hasControls && keyframes.length > 1 && (
        <CornerButtons
          left={{
            icon: ArrowLeft01Icon,
            label: t('previousPhoto'),
            onPress: () => showAdjacentPhoto(-1)
          }}
          right={{
            icon: ArrowRight01Icon,
            label: t('nextPhoto'),
            onPress: () => showAdjacentPhoto(1)
          }}
        />
      )}
    </>
  )
}
