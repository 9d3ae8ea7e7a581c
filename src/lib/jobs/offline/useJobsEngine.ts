import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { JobsEngine } from './jobsEngine'
import type { JobsState } from './jobsStore'

export const JobsEngineContext = createContext<JobsEngine | null>(null)

export function useJobsEngine(): JobsEngine {
  const engine = use(JobsEngineContext)
  if (!engine) throw new Error('useJobsEngine requires a JobsProvider')
  return engine
}

/** Renders again only when the selection changes under shallow comparison. */
export function useJobsState<Selection>(select: (state: JobsState) => Selection): Selection {
  return useStore(useJobsEngine().store, useShallow(select))
}
