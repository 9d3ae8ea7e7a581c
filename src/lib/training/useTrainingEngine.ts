import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { TrainingEngine } from './trainingEngine'
import type { TrainingState } from './trainingStore'

export const TrainingEngineContext = createContext<TrainingEngine | null>(null)

export function useTrainingEngine(): TrainingEngine {
  const engine = use(TrainingEngineContext)
  if (!engine) throw new Error('useTrainingEngine requires a TrainingProvider')
  return engine
}

/** `select` must return a value of the state, not a new object. */
export function useTrainingState<Value>(select: (state: TrainingState) => Value): Value {
  return useStore(useTrainingEngine().store, select)
}
