import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'

import { showError } from '@/lib/feedback/toast'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { BYTES_PER_MB } from '@domain/media/limits'

const STORAGE_QUERY = { queryKey: ['storageSizeMb'] }

interface StorageUsage {
  /** The size of this user's media files, rounded up to 0.1; undefined until it is measured. */
  sizeMb: number | undefined
  /** Deletes every file that is neither pinned nor unsent. */
  eviction: UseMutationResult<void, unknown, void>
}

export function useStorageUsage(): StorageUsage {
  const { mediaCache } = useSyncEngine()
  const queryClient = useQueryClient()
  const size = useFetchedData(STORAGE_QUERY, async () => {
    const sizeBytes = await mediaCache.measureSizeBytes()
    return Math.ceil((sizeBytes / BYTES_PER_MB) * 10) / 10
  })
  const eviction = useMutation<void, unknown, void>({
    mutationFn: () => mediaCache.evictFiles(0),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries(STORAGE_QUERY)
  })
  return { sizeMb: size.data, eviction }
}
