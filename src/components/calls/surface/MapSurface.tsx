import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import { selectStepOrder } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'
import { showOutsideTapHint } from '@/lib/calls/showOutsideTapHint'
import { useCallMarkers } from '@/lib/calls/useCallMarkers'
import { showToast } from '@/lib/feedback/toast'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { combineLoadables, mapLoadable } from '@/lib/query/loadable'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import type { Marker, Point3 } from '@domain/spatial/types'

/** The saved map, which takes the expert's markers while the caller has no AR. */
export function MapSurface({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('errors')
  const work = useJobWork(session.jobId)
  const map = useSpatialMap(work.data?.version.spatialMapId)
  const stepOrder = useStore(session.store, selectStepOrder)
  const callMarkers = useCallMarkers(session)
  const isExpert = session.role === 'expert'
  const step = work.data?.version.steps[stepOrder - 1]
  const markers: Marker[] = step
    ? [
        { id: step.id, position: step.anchor, label: String(stepOrder), variant: 'current' },
        ...callMarkers
      ]
    : callMarkers

  function placeMarker(position: Point3 | null): void {
    if (position) session.annotator?.addMarker(position)
    else showToast({ type: 'warning', message: t('calls.no_surface') })
  }

  return (
    <MapLoadableView loadable={mapLoadable(combineLoadables(work, map), ([, file]) => file)}>
      {(file) => (
        <EquipmentViewer
          map={file}
          markers={markers}
          modes={['photo']}
          focusedMarkerId={markers.at(-1)?.id}
          closeUp={step?.keyframe}
          hasControls={isExpert}
          onSurfacePress={isExpert ? placeMarker : undefined}
          onOutsidePress={showOutsideTapHint}
        />
      )}
    </MapLoadableView>
  )
}
