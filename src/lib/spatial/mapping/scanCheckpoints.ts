import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { RecordFormat } from '@/lib/sync/UserStorage'
import { type ScanSnapshot, scanSnapshotSchema } from '@domain/spatial/scanSnapshot'

/**
 * The scans that were not saved as a map, by `equipmentId`.
 * @storedFormat
 */
export const SCAN_CHECKPOINT_FORMAT: RecordFormat<ScanSnapshot> = {
  name: 'scanCheckpoints',
  version: 1,
  schema: scanSnapshotSchema
}

type CheckpointEngine = Pick<SyncEngine, 'storage' | 'mediaCache'>

function getPinId(equipmentId: string): string {
  return `scan-${equipmentId}`
}

export function listCheckpointIds({ storage }: CheckpointEngine): Promise<string[]> {
  return storage.openStore(SCAN_CHECKPOINT_FORMAT).listIds()
}

export async function writeCheckpoint(
  { storage, mediaCache }: CheckpointEngine,
  equipmentId: string,
  snapshot: ScanSnapshot
): Promise<void> {
  const mediaKeys = snapshot.sectors.flatMap(({ keyframe }) => keyframe?.mediaKey ?? [])
  await Promise.all([
    mediaCache.pinMedia(getPinId(equipmentId), mediaKeys),
    storage.openStore(SCAN_CHECKPOINT_FORMAT).writeRecord(equipmentId, snapshot)
  ])
}

/** Omits a keyframe whose photo was deleted with the downloads, so that it is taken again. */
export async function readCheckpoint(
  { storage, mediaCache }: CheckpointEngine,
  equipmentId: string
): Promise<ScanSnapshot | null> {
  const snapshot = await storage.openStore(SCAN_CHECKPOINT_FORMAT).readRecord(equipmentId)
  if (!snapshot) return null
  const sectors = snapshot.sectors.map(async (sector) => {
    const hasPhoto = sector.keyframe && (await mediaCache.hasLocalCopy(sector.keyframe.mediaKey))
    return hasPhoto ? sector : { ...sector, keyframe: null }
  })
  return { ...snapshot, sectors: await Promise.all(sectors) }
}

export async function removeCheckpoint(
  { storage, mediaCache }: CheckpointEngine,
  equipmentId: string
): Promise<void> {
  await Promise.all([
    storage.openStore(SCAN_CHECKPOINT_FORMAT).removeRecords([equipmentId]),
    mediaCache.unpinMedia(getPinId(equipmentId))
  ])
}
