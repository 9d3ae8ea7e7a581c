import { type ReactNode, useMemo } from 'react'
import { View } from 'react-native'

import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { createStatusMarkers } from '@/lib/metrics/liveJob'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import { mergeClasses } from '@/lib/theme/mergeClasses'

interface StatusViewerProps {
  work: JobWork
  className: string
  onSelectStep(stepId: string): void
}

/** The equipment's saved map with one marker for each step, coloured by its status. */
export function StatusViewer({ work, className, onSelectStep }: StatusViewerProps): ReactNode {
  const loadableMap = useSpatialMap(work.version.spatialMapId)
  const markers = useMemo(() => createStatusMarkers(work), [work])
  return (
    <View className={mergeClasses('overflow-hidden rounded-card border border-border', className)}>
      <MapLoadableView loadable={loadableMap}>
        {(map) => <EquipmentViewer map={map} markers={markers} onMarkerPress={onSelectStep} />}
      </MapLoadableView>
    </View>
  )
}
