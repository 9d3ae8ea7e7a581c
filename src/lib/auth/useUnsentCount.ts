import { use, useState } from 'react'
import { useStore } from 'zustand'

import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { createSyncStore, selectUnsentCount } from '@/state/syncStore'

/** Returns 0 outside a `SyncProvider`: an account without an organisation has no queues. */
export function useUnsentCount(): number {
  const [emptyStore] = useState(createSyncStore)
  return useStore(use(SyncEngineContext)?.store ?? emptyStore, selectUnsentCount)
}
