import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import type { ViewerMarker } from '@/lib/spatial/layOutMarkers'
import type { SpatialMapFile } from '@domain/spatial/types'
import { type Attempt, findHintedLocation, getLocationVariant } from '@domain/training/attempt'
import { isInAnyKeyframe } from '@domain/training/locations'

interface AttemptViewerProps {
  attempt: Attempt
  map: SpatialMapFile
  onLocationPress(locationId: string): void
}

export function AttemptViewer({ attempt, map, onLocationPress }: AttemptViewerProps): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'run.marker' })
  const hintedLocation = findHintedLocation(attempt)
  const isHintOnlyIn3d = hintedLocation && !isInAnyKeyframe(map.keyframes, hintedLocation)
  const labels = {
    pending: '?',
    current: String(attempt.completedStepCount + 1),
    done: '',
    danger: ''
  }

  const markers = attempt.locations.map(({ id, position }): ViewerMarker => {
    const variant = getLocationVariant(attempt, id)
    const accessibilityLabel = t(variant, { number: id })
    return { id, position, variant, label: labels[variant], accessibilityLabel }
  })

  return (
    <EquipmentViewer
      // Resets the view to show a hinted marker, and to show all markers again after it.
      key={hintedLocation?.id}
      map={map}
      markers={markers}
      modes={['photo', '3d']}
      initialMode={isHintOnlyIn3d ? '3d' : 'photo'}
      focusedMarkerId={hintedLocation?.id}
      onMarkerPress={onLocationPress}
    />
  )
}
