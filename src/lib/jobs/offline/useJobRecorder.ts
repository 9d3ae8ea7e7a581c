import { type CaptureSource, useCaptureMedia } from '@/lib/media/useCaptureMedia'
import type { WorkEventPayload } from '@domain/jobs/events'
import type { CapturedMedia } from '@domain/media/types'

import type { ProblemReport } from './CaptureRecorder'
import { useJobsEngine } from './useJobsEngine'

/** No method waits for the network. Each rejects with a `DomainError`. */
interface JobRecorder {
  recordEvent(payload: WorkEventPayload): Promise<void>
  addMediaEvidence(stepId: string, capture: CapturedMedia): Promise<void>
  reportProblem(report: ProblemReport): Promise<void>
  /**
   * Opens the system camera or library, and resolves to null if the user cancels. If the app is
   * killed meanwhile, the next launch attaches the result to `stepId`, unless that is null.
   */
  captureMedia(source: CaptureSource, stepId: string | null): Promise<CapturedMedia | null>
}

/** Requires a mounted `useJobWork(jobId)` that is ready. */
export function useJobRecorder(jobId: string): JobRecorder {
  const { eventQueue, captureRecorder } = useJobsEngine()
  const captureMedia = useCaptureMedia()

  return {
    recordEvent: (payload) => eventQueue.recordEvent(jobId, payload),
    addMediaEvidence: (stepId, capture) =>
      captureRecorder.addMediaEvidence({ jobId, stepId }, capture),
    reportProblem: (report) => captureRecorder.reportProblem(jobId, report),
    captureMedia: (source, stepId) =>
      stepId === null
        ? captureMedia(source)
        : captureRecorder.runCapture({ jobId, stepId }, () => captureMedia(source))
  }
}
