import type { QueryClient } from '@tanstack/react-query'

import { getDocumentQueryKey } from '@/lib/query/useLiveDocument'
import { SPATIAL_MAP_CHANNEL, type UnsentMap } from '@/lib/spatial/unsentMaps'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { SyncState } from '@/state/syncStore'
import { DomainError } from '@domain/common/errors'
import type { Equipment } from '@domain/equipment/types'
import { saveSpatialMapCallable } from '@domain/spatial/callables'

type MapSenderEngine = Pick<SyncEngine, 'store' | 'outbox' | 'queryPersister' | 'callFunction'>

function hasPendingUploads({ uploads }: SyncState, { mediaKeys }: UnsentMap): boolean {
  return uploads.some(({ mediaKey }) => mediaKeys.includes(mediaKey))
}

/** Sends each unsent map as soon as its files are uploaded, until the returned function is called. */
export function startMapSender(
  { store, outbox, queryPersister, callFunction }: MapSenderEngine,
  queryClient: QueryClient
): () => void {
  /** Without this, the equipment would look unmapped until its listener reports the new map. */
  async function updateCachedEquipment(map: UnsentMap): Promise<void> {
    const queryKey = getDocumentQueryKey('equipment', map.equipmentId)
    await queryPersister.restoreQuery(queryKey)
    const equipment = queryClient.getQueryData<Equipment>(queryKey)
    if (!equipment) return
    queryClient.setQueryData<Equipment>(queryKey, {
      ...equipment,
      spatialMapId: map.id,
      coverMediaKey: map.coverMediaKey,
      gravity: equipment.gravity ?? map.gravity
    })
    queryPersister.saveQuery(queryKey)
  }

  async function sendMaps(maps: UnsentMap[]): Promise<void> {
    for (const map of maps) {
      const { id, equipmentId, fileKey, coverage } = map
      if (hasPendingUploads(store.getState(), map)) {
        throw new DomainError('spatial.uploads_pending', `Map ${id} has queued uploads`)
      }
      await callFunction(saveSpatialMapCallable, { id, equipmentId, fileKey, coverage })
      await updateCachedEquipment(map)
    }
  }

  const unregisterSender = outbox.registerSender(SPATIAL_MAP_CHANNEL, sendMaps)
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.uploads === previousState.uploads) return
    const hasUploadedMap = outbox
      .getPayloads(SPATIAL_MAP_CHANNEL)
      .some((map) => hasPendingUploads(previousState, map) && !hasPendingUploads(state, map))
    if (hasUploadedMap) outbox.flushAll()
  })

  return () => {
    unregisterSender()
    unsubscribe()
  }
}
