import { useQueryClient } from '@tanstack/react-query'

import { useFetchedData } from '@/lib/query/useFetchedData'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { ScanSnapshot } from '@domain/spatial/scanSnapshot'

import {
  listCheckpointIds,
  readCheckpoint,
  removeCheckpoint,
  writeCheckpoint
} from './scanCheckpoints'

const IDS_QUERY = { queryKey: ['scanCheckpointIds'] }

interface ScanCheckpoint {
  readSnapshot(): Promise<ScanSnapshot | null>
  writeSnapshot(snapshot: ScanSnapshot): Promise<void>
  removeSnapshot(): Promise<void>
}

export function useHasScanCheckpoint(equipmentId: string): boolean {
  const engine = useSyncEngine()
  const { data: equipmentIds = [] } = useFetchedData({ ...IDS_QUERY, staleTimeMs: Infinity }, () =>
    listCheckpointIds(engine)
  )
  return equipmentIds.includes(equipmentId)
}

/** The device's copy of the unsaved scan of one equipment item. */
export function useScanCheckpoint(equipmentId: string): ScanCheckpoint {
  const engine = useSyncEngine()
  const queryClient = useQueryClient()
  const refreshIds = (): Promise<void> => queryClient.invalidateQueries(IDS_QUERY)
  return {
    readSnapshot: () => readCheckpoint(engine, equipmentId).finally(refreshIds),
    writeSnapshot: (snapshot) => writeCheckpoint(engine, equipmentId, snapshot).then(refreshIds),
    removeSnapshot: () => removeCheckpoint(engine, equipmentId).then(refreshIds)
  }
}
