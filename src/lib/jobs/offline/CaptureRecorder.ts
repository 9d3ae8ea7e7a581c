import Joi from 'joi'

import type { MediaCache } from '@/lib/media/MediaCache'
import type { MediaImporter } from '@/lib/media/MediaImporter'
import type { UploadQueue } from '@/lib/media/UploadQueue'
import { INPUT_KINDS, type InputKey } from '@/lib/sync/inputDraft'
import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'
import type { MediaCapture } from '@/services/mediaCapture'
import type { EvidenceContent } from '@domain/jobs/events'
import type { CapturedMedia } from '@domain/media/types'

import type { InputDraftStore } from './InputDraftStore'
import type { JobCache } from './JobCache'
import { getCapturesOwnerId } from './JobDownloader'
import type { JobEventQueue } from './JobEventQueue'
import { getJobTitle } from './jobWork'

interface StepTarget {
  jobId: string
  stepId: string
}

/** A step's evidence, or the photo of an unsent input. */
type CaptureTarget = StepTarget | InputKey

export interface ProblemReport {
  stepId: string | null
  text: string
  /** From `MediaImporter`. */
  photoKey: string | null
}

interface CaptureRecorderDependencies {
  storage: UserStorage
  cache: JobCache
  eventQueue: JobEventQueue
  inputDrafts: InputDraftStore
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
    stepId: Joi.string().allow(null),
    kind: Joi.valid(...INPUT_KINDS).optional()
  })
}

/** Turns photos and videos into job events. An event refers only to a stored and queued file. */
export class CaptureRecorder {
  private readonly dependencies: CaptureRecorderDependencies
  private readonly targets: RecordStore<CaptureTarget>

  constructor(dependencies: CaptureRecorderDependencies) {
    this.dependencies = dependencies
    this.targets = dependencies.storage.openStore(CAPTURE_TARGET_FORMAT)
  }

  async addMediaEvidence({ jobId, stepId }: StepTarget, capture: CapturedMedia): Promise<void> {
    const { eventQueue, mediaImporter } = this.dependencies
    const fileKey = await this.enqueueFile(jobId, () =>
      mediaImporter.importCapture(capture, 'evidence')
    )
    const evidence: EvidenceContent =
      capture.kind === 'photo'
        ? { kind: 'photo', fileKey }
        : { kind: 'video', fileKey, durationMs: capture.durationMs }
    await eventQueue.recordEvent(jobId, { type: 'evidenceAdded', stepId, evidence })
  }

  async reportProblem(jobId: string, { stepId, text, photoKey }: ProblemReport): Promise<void> {
    if (photoKey !== null) await this.enqueueFile(jobId, async () => photoKey)
    const { eventQueue } = this.dependencies
    await eventQueue.recordEvent(jobId, { type: 'problemReported', stepId, text, photoKey })
  }

  /** Keeps `target` on the device during `openCamera`, because Android may kill the app then. */
  async runCapture(
    target: CaptureTarget,
    openCamera: () => Promise<CapturedMedia | null>
  ): Promise<CapturedMedia | null> {
    await this.targets.writeRecord(CAPTURE_TARGET_RECORD_ID, target)
    try {
      return await openCamera()
    } finally {
      // A failure here must not discard the capture.
      await this.targets.removeRecords([CAPTURE_TARGET_RECORD_ID]).catch(console.warn)
    }
  }

  /** Call at launch. Adds an interrupted capture to its step or draft. */
  async recoverCapture(): Promise<{ target: CaptureTarget; capture: CapturedMedia | null } | null> {
    const target = await this.targets.readRecord(CAPTURE_TARGET_RECORD_ID)
    if (!target) return null
    // The system hands a pending result over only once, so there is no second attempt.
    await this.targets.removeRecords([CAPTURE_TARGET_RECORD_ID])
    const capture = await this.dependencies.mediaCapture.getPendingCapture()
    if (!capture) return { target, capture }
    if (!('kind' in target)) await this.addMediaEvidence(target, capture)
    else if (capture.kind === 'photo')
      await this.dependencies.inputDrafts.attachPhoto(target, capture)
    return { target, capture }
  }

  private async enqueueFile(jobId: string, importFile: () => Promise<string>): Promise<string> {
    const { cache, mediaCache, uploadQueue } = this.dependencies
    const { job } = cache.getJob(jobId)
    const mediaKey = await mediaCache.pinImportedMedia(getCapturesOwnerId(jobId), importFile)
    await uploadQueue.enqueueUpload({
      mediaKey,
      ownerId: jobId,
      title: job ? getJobTitle(job) : ''
    })
    return mediaKey
  }
}
