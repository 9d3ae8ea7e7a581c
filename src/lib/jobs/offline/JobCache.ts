import Joi from 'joi'

import { SerialQueue } from '@/lib/sync/SerialQueue'
import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'
import { isDeepEqual } from '@domain/common/isDeepEqual'
import type { Evidence } from '@domain/jobs/types'

import type { CachedJob, JobsStore } from './jobsStore'

const DOCUMENT_NAMES = ['evidence', 'state', 'job', 'version', 'equipment'] as const
const ACTIVE_JOB_IDS_RECORD_ID = 'current'

/** Holds one document, because Android limits the size of a record. */
interface DocumentRecord {
  jobId: string
  content: CachedJob
}

/** @storedFormat */
export const DOCUMENT_FORMAT: RecordFormat<DocumentRecord> = {
  name: 'downloads/jobs',
  version: 1,
  schema: Joi.object({ jobId: Joi.string(), content: Joi.object() })
}

/** @storedFormat */
export const ACTIVE_JOB_IDS_FORMAT: RecordFormat<string[]> = {
  name: 'downloads/activeJobIds',
  version: 1,
  schema: Joi.array().items(Joi.string().optional())
}

/** Evidence is immutable and never deleted, so the union of two lists is the newest list. */
function mergeEvidence(cachedEvidence: Evidence[], receivedEvidence: Evidence[]): Evidence[] {
  const cachedIds = new Set(cachedEvidence.map(({ id }) => id))
  const newEvidence = receivedEvidence.filter(({ id }) => !cachedIds.has(id))
  return newEvidence.length > 0 ? [...cachedEvidence, ...newEvidence] : cachedEvidence
}

/** Responses and listeners race, so an older state never replaces a newer one. */
function mergeDocuments(cached: CachedJob, received: CachedJob): CachedJob {
  const merged = { ...cached, ...received }
  if (cached.state && cached.state.log.entryCount >= (received.state?.log.entryCount ?? 0)) {
    merged.state = cached.state
  }
  if (cached.evidence) merged.evidence = mergeEvidence(cached.evidence, received.evidence ?? [])
  if (cached.version) merged.version = cached.version
  if (isDeepEqual(cached.job, merged.job)) merged.job = cached.job
  if (isDeepEqual(cached.equipment, merged.equipment)) merged.equipment = cached.equipment
  return merged
}

/** The latest server documents of each job, in memory and on the device. */
export class JobCache {
  private readonly store: JobsStore
  private readonly documentRecords: RecordStore<DocumentRecord>
  private readonly activeJobIdRecords: RecordStore<string[]>
  private readonly writes = new SerialQueue()
  private readonly savedJobs = new Map<string, CachedJob>()

  constructor(storage: UserStorage, store: JobsStore) {
    this.store = store
    this.documentRecords = storage.openStore(DOCUMENT_FORMAT)
    this.activeJobIdRecords = storage.openStore(ACTIVE_JOB_IDS_FORMAT)
  }

  async loadJobs(): Promise<void> {
    for (const { jobId, content } of await this.documentRecords.readAll()) {
      this.savedJobs.set(jobId, { ...this.savedJobs.get(jobId), ...content })
    }
    const activeJobIds = await this.activeJobIdRecords.readRecord(ACTIVE_JOB_IDS_RECORD_ID)
    this.store.setState({ cachedJobs: Object.fromEntries(this.savedJobs), activeJobIds })
  }

  getJob(jobId: string): CachedJob {
    return this.store.getState().cachedJobs[jobId] ?? {}
  }

  /** Updates the store at once, and resolves when the job's documents are on the device. */
  storeDocuments(jobId: string, documents: CachedJob): Promise<void> {
    const cached = this.getJob(jobId)
    const merged = mergeDocuments(cached, documents)
    if (DOCUMENT_NAMES.some((name) => merged[name] !== cached[name])) {
      this.store.setState(({ cachedJobs }) => ({ cachedJobs: { ...cachedJobs, [jobId]: merged } }))
    }
    return this.saveJob(jobId)
  }

  /** Writes the documents that changed since the last successful save. */
  saveJob(jobId: string): Promise<void> {
    return this.writes.runTask(async () => {
      const cached = this.getJob(jobId)
      const saved = this.savedJobs.get(jobId) ?? {}
      for (const name of DOCUMENT_NAMES.filter((name) => cached[name] !== saved[name])) {
        const content = { [name]: cached[name] }
        await this.documentRecords.writeRecord(`${jobId}/${name}`, { jobId, content })
      }
      this.savedJobs.set(jobId, cached)
    })
  }

  storeActiveJobIds(activeJobIds: string[]): Promise<void> {
    if (!isDeepEqual(activeJobIds, this.store.getState().activeJobIds)) {
      this.store.setState({ activeJobIds })
    }
    return this.writes.runTask(() =>
      this.activeJobIdRecords.writeRecord(ACTIVE_JOB_IDS_RECORD_ID, activeJobIds)
    )
  }

  removeJob(jobId: string): Promise<void> {
    this.store.setState((state) => {
      const { [jobId]: removedJob, ...cachedJobs } = state.cachedJobs
      const { [jobId]: removedDownload, ...downloads } = state.downloads
      return { cachedJobs, downloads }
    })
    return this.writes.runTask(() => {
      this.savedJobs.delete(jobId)
      return this.documentRecords.removeRecords(DOCUMENT_NAMES.map((name) => `${jobId}/${name}`))
    })
  }
}
