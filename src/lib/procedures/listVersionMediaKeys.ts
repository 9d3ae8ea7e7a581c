import { listProcedureMediaKeys } from '@domain/procedures/draft'
import type { ProcedureVersion } from '@domain/procedures/types'

export interface MapKeyLoader {
  /** Stores the map on the device, and resolves to the media keys of its file and keyframes. */
  loadMapMediaKeys(spatialMapId: string): Promise<string[]>
}

/** Returns the keys of every file that `version` needs offline. */
export async function listVersionMediaKeys(
  loader: MapKeyLoader,
  version: ProcedureVersion
): Promise<string[]> {
  const mapMediaKeys = await loader.loadMapMediaKeys(version.spatialMapId)
  return [...new Set([...listProcedureMediaKeys(version), ...mapMediaKeys])]
}
