import { type Firestore, getDoc } from 'firebase/firestore'

import { getDocument } from '@/lib/query/documents'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { RecordFormat } from '@/lib/sync/UserStorage'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { DomainError } from '@domain/common/errors'
import { mediaKeySchema } from '@domain/media/mediaKey'
import { parseMapFile } from '@domain/spatial/mapFile'
import type { SpatialMap, SpatialMapFile } from '@domain/spatial/types'

import { SPATIAL_MAP_CHANNEL } from './unsentMaps'

const READ_TIMEOUT_MS = 15_000

/** The `fileKey` of each map that this device has opened or saved, by map id. */
export const MAP_FILE_KEY_FORMAT: RecordFormat<string> = {
  name: 'downloads/mapFileKeys',
  version: 1,
  schema: mediaKeySchema
}

interface LoadedSpatialMap {
  map: SpatialMapFile
  /** The keys that `mediaCache.pinMedia` needs to keep the map available offline. */
  mediaKeys: string[]
}

type MapLoaderEngine = Pick<SyncEngine, 'storage' | 'outbox' | 'mediaCache' | 'connection'>

export function listMapMediaKeys(fileKey: string, map: SpatialMapFile): string[] {
  return [fileKey, ...map.keyframes.map(({ mediaKey }) => mediaKey)]
}

async function loadFileKey(
  { storage, outbox, connection }: MapLoaderEngine,
  firestore: Firestore,
  spatialMapId: string
): Promise<string> {
  const fileKeys = storage.openStore(MAP_FILE_KEY_FORMAT)
  const unsentMap = outbox.getPayloads(SPATIAL_MAP_CHANNEL).find(({ id }) => id === spatialMapId)
  const storedFileKey = unsentMap?.fileKey ?? (await fileKeys.readRecord(spatialMapId))
  if (storedFileKey) return storedFileKey
  if (!connection.isOnline()) {
    throw new DomainError('common.unreachable', `spatialMapId (${spatialMapId}) has no local copy`)
  }

  const reference = getDocument<SpatialMap>(firestore, 'spatialMaps', spatialMapId)
  const spatialMap = (await rejectAfterTimeout(getDoc(reference), READ_TIMEOUT_MS)).data()
  if (!spatialMap) throw new DomainError('common.not_found', `No spatialMaps/${spatialMapId}`)
  await fileKeys.writeRecord(spatialMapId, spatialMap.fileKey)
  return spatialMap.fileKey
}

/** Reads the device's copy, which is downloaded first if there is none. */
export async function loadSpatialMap(
  engine: MapLoaderEngine,
  firestore: Firestore,
  spatialMapId: string
): Promise<LoadedSpatialMap> {
  const fileKey = await loadFileKey(engine, firestore, spatialMapId)
  const map = parseMapFile(await engine.mediaCache.readText(fileKey))
  return { map, mediaKeys: listMapMediaKeys(fileKey, map) }
}
