import { createStore, type StoreApi } from 'zustand'

import type { Download } from '@/lib/sync/download'
import type { Equipment } from '@domain/equipment/types'
import type { RejectionReason } from '@domain/jobs/errorCodes'
import type { WorkEvent } from '@domain/jobs/events'
import type { Evidence, Job, JobState } from '@domain/jobs/types'
import type { ProcedureVersion } from '@domain/procedures/types'

/** The server's documents that running one job requires. */
export interface JobDocuments {
  job: Job
  state: JobState
  version: ProcedureVersion
  equipment: Equipment
  evidence: Evidence[]
}

/** Each document arrives from its own listener. */
export type CachedJob = Partial<JobDocuments>

/** An event that the server rejected. */
export interface NotAppliedWork {
  jobId: string
  jobTitle: string
  stepOrder: number | null
  event: WorkEvent
  rejectionReason: RejectionReason
}

export interface JobsState {
  cachedJobs: Record<string, CachedJob>
  /** The user's active jobs; null until the server has listed them once on this device. */
  activeJobIds: string[] | null
  downloads: Record<string, Download>
  /** Oldest first. */
  notAppliedWork: NotAppliedWork[]
}

export type JobsStore = StoreApi<JobsState>

export function createJobsStore(): JobsStore {
  return createStore<JobsState>()(() => ({
    cachedJobs: {},
    activeJobIds: null,
    downloads: {},
    notAppliedWork: []
  }))
}

export function hasAllDocuments(cachedJob: CachedJob | undefined): cachedJob is JobDocuments {
  const { job, state, version, equipment, evidence } = cachedJob ?? {}
  return Boolean(job && state && version && equipment && evidence)
}
