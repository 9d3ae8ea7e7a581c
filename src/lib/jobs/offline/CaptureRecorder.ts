import Joi from 'joi'

import type { MediaCache } from '@/lib/media/MediaCache'
import type { MediaImporter } from '@/lib/media/MediaImporter'
import type { UploadQueue } from '@/lib/media/UploadQueue'
import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'
import type { MediaCapture } from '@/services/mediaCapture'
import type { EvidenceContent } from '@domain/jobs/events'
import type { CapturedMedia } from '@domain/media/types'

import type { JobCache } from './JobCache'
import { getCapturesOwnerId } from './JobDownloader'
import type { JobEventQueue } from './JobEventQueue'
import { getJobTitle } from './jobWork'

export interface CaptureTarget {
  jobId: string
  stepId: string
  /** Set if the capture is the photo of an unsent problem report, and not evidence. */
  problemText?: string
}

export interface ProblemReport {
  stepId: string | null
  text: string
  photo: CapturedMedia | null
}

interface CaptureRecorderDependencies {
  storage: UserStorage
  cache: JobCache
  eventQueue: JobEventQueue
  mediaImporter: MediaImporter
  mediaCache: MediaCache
  uploadQueue: UploadQueue
  mediaCapture: MediaCapture
}

const CAPTURE_TARGET_RECORD_ID = 'current'

/** @storedFormat */
export const CAPTURE_TARGET_FORMAT: RecordFormat<CaptureTarget> = {
  name: 'captureTarget',
  version: 1,
  schema: Joi.object({
    jobId: Joi.string(),
    stepId: Joi.string(),
    problemText: Joi.string().allow('').optional()
  })
}

/** Turns photos and videos into job events. An event refers only to a stored and queued file. */
export class CaptureRecorder {
  private readonly dependencies: CaptureRecorderDependencies
  private readonly targets: RecordStore<CaptureTarget>
  private recoveredReport: (ProblemReport & { jobId: string }) | null = null

  constructor(dependencies: CaptureRecorderDependencies) {
    this.dependencies = dependencies
    this.targets = dependencies.storage.openStore(CAPTURE_TARGET_FORMAT)
  }

  async addMediaEvidence({ jobId, stepId }: CaptureTarget, capture: CapturedMedia): Promise<void> {
    const fileKey = await this.storeCapture(jobId, capture)
    const evidence: EvidenceContent =
      capture.kind === 'photo'
        ? { kind: 'photo', fileKey }
        : { kind: 'video', fileKey, durationMs: capture.durationMs }
    const { eventQueue } = this.dependencies
    await eventQueue.recordEvent(jobId, { type: 'evidenceAdded', stepId, evidence })
  }

  async reportProblem(jobId: string, { stepId, text, photo }: ProblemReport): Promise<void> {
    const photoKey = photo && (await this.storeCapture(jobId, photo))
    const { eventQueue } = this.dependencies
    await eventQueue.recordEvent(jobId, { type: 'problemReported', stepId, text, photoKey })
  }

  /** Keeps `target` on the device during `openCamera`, because Android may kill the app then. */
  async runCapture(
    target: CaptureTarget,
    openCamera: () => Promise<CapturedMedia | null>
  ): Promise<CapturedMedia | null> {
    await this.targets.write(CAPTURE_TARGET_RECORD_ID, target)
    try {
      return await openCamera()
    } finally {
      // A failure here must not discard the capture.
      await this.targets.remove([CAPTURE_TARGET_RECORD_ID]).catch(console.warn)
    }
  }

  /** Call at launch. Adds an interrupted capture to its step or report, and returns its target. */
  async recoverCapture(): Promise<(CaptureTarget & { capture: CapturedMedia | null }) | null> {
    const target = await this.targets.read(CAPTURE_TARGET_RECORD_ID)
    if (!target) return null
    // The system hands a pending result over only once, so there is no second attempt.
    await this.targets.remove([CAPTURE_TARGET_RECORD_ID])
    const capture = await this.dependencies.mediaCapture.getPendingCapture()
    const { jobId, stepId, problemText: text } = target
    if (text !== undefined) this.recoveredReport = { jobId, stepId, text, photo: capture }
    else if (capture) await this.addMediaEvidence(target, capture)
    return { ...target, capture }
  }

  /** The unsent report on `jobId` that `recoverCapture` found. */
  getRecoveredReport(jobId: string): ProblemReport | null {
    return this.recoveredReport?.jobId === jobId ? this.recoveredReport : null
  }

  clearRecoveredReport(): void {
    this.recoveredReport = null
  }

  private async storeCapture(jobId: string, capture: CapturedMedia): Promise<string> {
    const { cache, mediaImporter, mediaCache, uploadQueue } = this.dependencies
    const { job } = cache.getJob(jobId)
    const mediaKey = await mediaCache.pinImportedMedia(getCapturesOwnerId(jobId), () =>
      mediaImporter.importCapture(capture, 'evidence')
    )
    await uploadQueue.enqueue({ mediaKey, ownerId: jobId, title: job ? getJobTitle(job) : '' })
    return mediaKey
  }
}
