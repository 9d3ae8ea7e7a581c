import { type Firestore, setDoc } from 'firebase/firestore'

import { getDocument } from '@/lib/query/documents'
import { loadSpatialMap } from '@/lib/spatial/loadSpatialMap'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import type { TrainingRun } from '@domain/training/types'

import { TrainingCache } from './TrainingCache'
import { TrainingRecorder } from './TrainingRecorder'
import { createTrainingStore, type TrainingStore } from './trainingStore'

const WRITE_TIMEOUT_MS = 15_000

/** Everything that one signed-in user needs to train, with or without a connection. */
export interface TrainingEngine {
  store: TrainingStore
  cache: TrainingCache
  recorder: TrainingRecorder
}

export async function loadTrainingEngine(
  firestore: Firestore,
  syncEngine: SyncEngine
): Promise<TrainingEngine> {
  const store = createTrainingStore()
  const cache = new TrainingCache({
    ...syncEngine,
    store,
    loadMapMediaKeys: async (spatialMapId) =>
      (await loadSpatialMap(syncEngine, firestore, spatialMapId)).mediaKeys
  })
  const recorder = new TrainingRecorder({
    ...syncEngine,
    store,
    writeRun(run) {
      const reference = getDocument<TrainingRun>(firestore, 'trainingRuns', run.id)
      return rejectAfterTimeout(setDoc(reference, run), WRITE_TIMEOUT_MS)
    }
  })
  await cache.loadEntries()
  return { store, cache, recorder }
}
