import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { SyncState } from '@/state/syncStore'

import { type OutboxChannel, selectPayloads } from './Outbox'
import type { SyncEngine } from './syncEngine'

export const SyncEngineContext = createContext<SyncEngine | null>(null)

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext)
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider')
  return engine
}

/** Renders again only when the selection changes under shallow comparison. */
export function useSyncState<Selection>(select: (state: SyncState) => Selection): Selection {
  return useStore(useSyncEngine().store, useShallow(select))
}

/** The unsent payloads of `channel`, in order. */
export function usePendingPayloads<Payload>(
  channel: OutboxChannel<Payload>,
  streamId?: string
): Payload[] {
  return useSyncState(({ outboxEntries }) => selectPayloads(outboxEntries, channel, streamId))
}
