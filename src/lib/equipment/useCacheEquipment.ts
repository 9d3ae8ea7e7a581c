import { useQueryClient } from '@tanstack/react-query'

import { getDocumentQueryKey } from '@/lib/query/useLiveDocument'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { Equipment } from '@domain/equipment/types'

/**
 * The returned function stores a list row as the result of `useEquipment`, so that equipment
 * chosen from a cached list also opens offline. It never replaces an existing result.
 */
export function useCacheEquipment(): (equipment: Equipment) => Promise<void> {
  const queryClient = useQueryClient()
  const { queryPersister } = useSyncEngine()

  return async (equipment) => {
    const queryKey = getDocumentQueryKey('equipment', equipment.id)
    await queryPersister.restoreQuery(queryKey)
    if (queryClient.getQueryData(queryKey)) return
    queryClient.setQueryData(queryKey, equipment)
    queryPersister.saveQuery(queryKey)
  }
}
