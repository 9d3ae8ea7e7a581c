import { useState } from 'react'

import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import type { CaptureSource } from '@/lib/media/useCaptureMedia'
import type { ArSession } from '@/lib/spatial/useArSession'
import type { CapturedMedia } from '@domain/media/types'

const RUNNING_STATUS_TYPES: ArSession['status']['type'][] = ['searching', 'aligning', 'aligned']

export interface EvidenceCapture {
  /** True while AR holds the camera; `addPhoto` then captures at once, without a viewfinder. */
  isArRunning: boolean
  isCapturing: boolean
  addPhoto(): Promise<void>
  addVideo(): Promise<void>
  /** Opens the system camera for a photo that is not a step's evidence. Null if cancelled. */
  takePhoto(): Promise<CapturedMedia | null>
}

interface EvidenceCaptureOptions {
  jobId: string
  stepId: string
  arSession: ArSession
  isArShown: boolean
  onSaved(): void
}

export function useEvidenceCapture({
  jobId,
  stepId,
  arSession,
  isArShown,
  onSaved
}: EvidenceCaptureOptions): EvidenceCapture {
  const { addMediaEvidence, captureMedia } = useJobRecorder(jobId)
  const [isCapturing, setIsCapturing] = useState(false)
  const isArRunning = isArShown && RUNNING_STATUS_TYPES.includes(arSession.status.type)

  function openSystemCamera(
    source: CaptureSource,
    targetStepId: string | null
  ): Promise<CapturedMedia | null> {
    if (!isArShown) return captureMedia(source, targetStepId)
    return arSession.runWithCameraReleased(() => captureMedia(source, targetStepId))
  }

  async function addEvidence(createCapture: () => Promise<CapturedMedia | null>): Promise<void> {
    if (isCapturing) return
    setIsCapturing(true)
    try {
      const capture = await createCapture()
      if (!capture) return
      await addMediaEvidence(stepId, capture)
      onSaved()
    } finally {
      setIsCapturing(false)
    }
  }

  return {
    isArRunning,
    isCapturing,
    addPhoto: () =>
      addEvidence(
        isArRunning ? arSession.capturePhoto : () => openSystemCamera('takePhoto', stepId)
      ),
    addVideo: () => addEvidence(() => openSystemCamera('recordVideo', stepId)),
    takePhoto: () => openSystemCamera('takePhoto', null)
  }
}
