import type { MediaCache } from '@/lib/media/MediaCache'
import type { SyncStore } from '@/state/syncStore'
import { listProcedureMediaKeys } from '@domain/procedures/draft'

import type { JobCache } from './JobCache'
import { hasAllDocuments, type JobDocuments, type JobDownload, type JobsStore } from './jobsStore'

export const WAITING_DOWNLOAD: JobDownload = {
  status: 'waiting',
  fraction: 0,
  failureCount: 0,
  error: null
}

interface JobDownloaderDependencies {
  store: JobsStore
  syncStore: SyncStore
  cache: JobCache
  mediaCache: MediaCache
  /** Stores the map on the device, and resolves to the media keys of its file and keyframes. */
  loadMapMediaKeys(spatialMapId: string): Promise<string[]>
}

/** Owns the pin on the files that the user captured for `jobId`. */
export function getCapturesOwnerId(jobId: string): string {
  return `${jobId}/captures`
}

/** Makes jobs "Ready offline", and evicts those that are no longer needed. */
export class JobDownloader {
  private readonly dependencies: JobDownloaderDependencies
  private readonly retentions = new Set<{ jobId: string }>()

  constructor(dependencies: JobDownloaderDependencies) {
    this.dependencies = dependencies
  }

  /** Reports through `downloads`. It needs no connection for files that are on the device. */
  async downloadJob(jobId: string): Promise<void> {
    const { store, cache, mediaCache } = this.dependencies
    const documents = cache.getJob(jobId)
    const { status, failureCount } = store.getState().downloads[jobId] ?? WAITING_DOWNLOAD
    if (!hasAllDocuments(documents) || status === 'downloading' || status === 'ready') return

    this.updateDownload(jobId, { status: 'downloading' })
    try {
      await cache.saveJob(jobId)
      await mediaCache.pinMedia(jobId, await this.listMediaKeys(documents), (fraction) =>
        this.updateDownload(jobId, { fraction, error: null })
      )
      this.updateDownload(jobId, { status: 'ready', fraction: 1, failureCount: 0, error: null })
    } catch (error) {
      this.updateDownload(jobId, { status: 'failed', failureCount: failureCount + 1, error })
    }
    if (!this.isCached(jobId)) await mediaCache.unpinMedia(jobId)
  }

  /** Protects `jobId` from eviction until the returned function is called. */
  retainJob(jobId: string): () => void {
    const retention = { jobId }
    this.retentions.add(retention)
    return () => void this.retentions.delete(retention)
  }

  /** Evicts every job that is not active, not retained and has no unsent work. */
  async evictUnusedJobs(): Promise<void> {
    const { store, cache, mediaCache } = this.dependencies
    for (const jobId of Object.keys(store.getState().cachedJobs)) {
      if (this.isInUse(jobId)) continue
      await Promise.all([
        mediaCache.unpinMedia(jobId),
        mediaCache.unpinMedia(getCapturesOwnerId(jobId)),
        cache.removeJob(jobId)
      ])
    }
  }

  private isCached(jobId: string): boolean {
    return jobId in this.dependencies.store.getState().cachedJobs
  }

  private isInUse(jobId: string): boolean {
    const { activeJobIds } = this.dependencies.store.getState()
    const { outboxEntries, uploads } = this.dependencies.syncStore.getState()
    return (
      activeJobIds === null ||
      activeJobIds.includes(jobId) ||
      outboxEntries.some(({ streamId }) => streamId === jobId) ||
      uploads.some(({ ownerId }) => ownerId === jobId) ||
      [...this.retentions].some((retention) => retention.jobId === jobId)
    )
  }

  private async listMediaKeys({ version }: JobDocuments): Promise<string[]> {
    const mapMediaKeys = await this.dependencies.loadMapMediaKeys(version.spatialMapId)
    return [...new Set([...listProcedureMediaKeys(version), ...mapMediaKeys])]
  }

  private updateDownload(jobId: string, changes: Partial<JobDownload>): void {
    if (!this.isCached(jobId)) return
    this.dependencies.store.setState(({ downloads }) => ({
      downloads: { ...downloads, [jobId]: { ...WAITING_DOWNLOAD, ...downloads[jobId], ...changes } }
    }))
  }
}
