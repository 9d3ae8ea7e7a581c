import type { MediaCache } from '@/lib/media/MediaCache'
import { listVersionMediaKeys, type MapKeyLoader } from '@/lib/procedures/listVersionMediaKeys'
import { type Download, runDownload, WAITING_DOWNLOAD } from '@/lib/sync/download'
import type { SyncStore } from '@/state/syncStore'

import type { JobCache } from './JobCache'
import { hasAllDocuments, type JobsStore } from './jobsStore'

interface JobDownloaderDependencies extends MapKeyLoader {
  store: JobsStore
  syncStore: SyncStore
  cache: JobCache
  mediaCache: MediaCache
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
    if (!hasAllDocuments(documents)) return

    await runDownload(
      store.getState().downloads[jobId] ?? WAITING_DOWNLOAD,
      (changes) => this.updateDownload(jobId, changes),
      async (onProgress) => {
        await cache.saveJob(jobId)
        const mediaKeys = await listVersionMediaKeys(this.dependencies, documents.version)
        await mediaCache.pinMedia(jobId, mediaKeys, onProgress)
      }
    )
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

  private updateDownload(jobId: string, changes: Partial<Download>): void {
    if (!this.isCached(jobId)) return
    this.dependencies.store.setState(({ downloads }) => ({
      downloads: { ...downloads, [jobId]: { ...WAITING_DOWNLOAD, ...downloads[jobId], ...changes } }
    }))
  }
}
