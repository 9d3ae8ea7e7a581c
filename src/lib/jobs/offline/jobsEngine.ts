import { randomUUID } from 'expo-crypto'

import { loadSpatialMap } from '@/lib/spatial/loadSpatialMap'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { Services } from '@/services/services'
import { submitJobEventsCallable } from '@domain/jobs/callables'

import { CaptureRecorder } from './CaptureRecorder'
import { InputDraftStore } from './InputDraftStore'
import { type JobClient, loadJobClient } from './jobClient'
import { JobDownloader } from './JobDownloader'

/** Everything that one signed-in user needs to run jobs, with or without a connection. */
export interface JobsEngine extends JobClient {
  downloader: JobDownloader
  captureRecorder: CaptureRecorder
  inputDrafts: InputDraftStore
}

export async function loadJobsEngine(
  { firestore, mediaCapture }: Services,
  syncEngine: SyncEngine,
  userId: string
): Promise<JobsEngine> {
  const client = await loadJobClient({
    ...syncEngine,
    userId,
    submitEvents: (jobId, events) =>
      syncEngine.callFunction(submitJobEventsCallable, { jobId, events }),
    createId: randomUUID
  })
  const downloader = new JobDownloader({
    ...client,
    syncStore: syncEngine.store,
    mediaCache: syncEngine.mediaCache,
    loadMapMediaKeys: async (spatialMapId) =>
      (await loadSpatialMap(syncEngine, firestore, spatialMapId)).mediaKeys
  })
  const inputDrafts = new InputDraftStore(syncEngine)
  await inputDrafts.loadDrafts()
  const captureRecorder = new CaptureRecorder({
    ...syncEngine,
    ...client,
    inputDrafts,
    mediaCapture
  })
  return { ...client, downloader, captureRecorder, inputDrafts }
}
