import type { Loadable } from '@/lib/query/loadable'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { usePendingPayloads, useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'
import type { Equipment } from '@domain/equipment/types'
import type { SpatialMapFile } from '@domain/spatial/types'

import { loadSpatialMap } from './loadSpatialMap'
import { SPATIAL_MAP_CHANNEL, type UnsentMap } from './unsentMaps'

/** Stays `loading` while `spatialMapId` is absent. Works offline once the map has been opened. */
export function useSpatialMap(spatialMapId: string | null | undefined): Loadable<SpatialMapFile> {
  const engine = useSyncEngine()
  const { firestore } = useServices()

  return useFetchedData(
    { queryKey: ['spatialMap', spatialMapId], isEnabled: !!spatialMapId, staleTimeMs: Infinity },
    async () => {
      if (!spatialMapId) throw new TypeError('spatialMapId is required to load a map')
      return (await loadSpatialMap(engine, firestore, spatialMapId)).map
    }
  )
}

/** The latest map of this equipment that was saved on this device and has not been sent yet. */
export function useUnsentMap(equipmentId: string): UnsentMap | null {
  return usePendingPayloads(SPATIAL_MAP_CHANNEL, equipmentId).at(-1) ?? null
}

/** Prefers this device's unsent map. The data is null for equipment that has no map. */
export function useEquipmentMap(
  equipment: Pick<Equipment, 'id' | 'spatialMapId'>
): Loadable<SpatialMapFile | null> {
  const spatialMapId = useUnsentMap(equipment.id)?.id ?? equipment.spatialMapId
  const map = useSpatialMap(spatialMapId)
  return spatialMapId ? map : { status: 'ready', data: null }
}
