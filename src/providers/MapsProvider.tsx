import { useQueryClient } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'

import { startMapSender } from '@/lib/spatial/mapping/startMapSender'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'

/** Sends the maps that were saved on this device. */
export function MapsProvider({ children }: { children: ReactNode }): ReactNode {
  const engine = useSyncEngine()
  const queryClient = useQueryClient()
  useEffect(() => startMapSender(engine, queryClient), [engine, queryClient])
  return children
}
