import { useQuery, useQueryClient } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import {
  deleteDownloads,
  loadSyncEngine,
  startSyncEngine,
  type SyncEngine
} from '@/lib/sync/syncEngine'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'

async function evictCaches({ queryPersister, mediaCache }: SyncEngine): Promise<void> {
  await queryPersister.evictOldestQueries()
  await mediaCache.evictFiles()
}

/** Loads the current user's queues, and runs them while that user is active. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const queryClient = useQueryClient()
  const { id, orgId, active } = useCurrentUser()
  const { data: engine } = useQuery({
    queryKey: ['syncEngine'],
    queryFn: () => loadSyncEngine(services, queryClient, { id, orgId }),
    staleTime: 'static',
    throwOnError: true
  })

  useEffect(() => {
    if (!engine) return
    const cleanUp = active ? evictCaches(engine) : deleteDownloads(engine)
    cleanUp.catch(console.warn)
    return active ? startSyncEngine(engine) : undefined
  }, [engine, active])

  return engine && <SyncEngineContext value={engine}>{children}</SyncEngineContext>
}
