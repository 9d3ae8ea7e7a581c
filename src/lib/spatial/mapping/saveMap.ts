import { randomUUID } from 'expo-crypto'

import { listMapMediaKeys, MAP_FILE_KEY_FORMAT } from '@/lib/spatial/loadSpatialMap'
import { SPATIAL_MAP_CHANNEL } from '@/lib/spatial/unsentMaps'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { Equipment } from '@domain/equipment/types'
import { getCoverKeyframe, serializeMapFile } from '@domain/spatial/mapFile'
import type { SpatialMapFile } from '@domain/spatial/types'

/** Resolves once the map is stored and queued on the device; it does not wait for the network. */
export async function saveMap(
  engine: Pick<SyncEngine, 'mediaImporter' | 'uploadQueue' | 'storage' | 'outbox'>,
  { id: equipmentId, name: title }: Pick<Equipment, 'id' | 'name'>,
  { map, coverage }: { map: SpatialMapFile; coverage: number }
): Promise<void> {
  const id = randomUUID()
  const fileKey = await engine.mediaImporter.importMapFile(serializeMapFile(map))
  const mediaKeys = listMapMediaKeys(fileKey, map)
  await Promise.all(
    mediaKeys.map((mediaKey) =>
      engine.uploadQueue.enqueueUpload({ mediaKey, ownerId: equipmentId, title })
    )
  )
  await engine.storage.openStore(MAP_FILE_KEY_FORMAT).writeRecord(id, fileKey)

  const coverMediaKey = getCoverKeyframe(map).mediaKey
  await engine.outbox.enqueueEntry(SPATIAL_MAP_CHANNEL, {
    id,
    streamId: equipmentId,
    title,
    payload: { id, equipmentId, fileKey, coverage, gravity: map.gravity, coverMediaKey, mediaKeys }
  })
}
