import type { ReactNode } from 'react'
import { View } from 'react-native'

import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import type { ProcedureContent } from '@/lib/procedures/useProcedureContent'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import { createEditorMarkers } from '@domain/procedures/editor/createEditorMarkers'

interface ProcedureMapProps {
  content: Loadable<ProcedureContent>
  selectedStepId: string | null
  height: number
  onMarkerPress(stepId: string): void
}

export function ProcedureMap({
  content,
  selectedStepId,
  height,
  onMarkerPress
}: ProcedureMapProps): ReactNode {
  const draft = content.data
  const mapFile = useSpatialMap(draft?.spatialMapId)
  const selectedIndex = draft?.steps.findIndex(({ id }) => id === selectedStepId) ?? -1

  return (
    <View className="overflow-hidden rounded-card" style={{ height }}>
      <MapLoadableView loadable={draft?.spatialMapId ? mapFile : mapLoadable(content, () => null)}>
        {(map) => (
          <EquipmentViewer
            map={map}
            markers={draft && createEditorMarkers({ draft, selectedIndex })}
            focusedMarkerId={selectedStepId}
            closeUp={draft?.steps[selectedIndex]?.keyframe}
            onMarkerPress={onMarkerPress}
          />
        )}
      </MapLoadableView>
    </View>
  )
}
