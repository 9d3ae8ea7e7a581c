import { useEffect, useEffectEvent, useState } from 'react'

import { type CaptureSource, useCaptureMedia } from '@/lib/media/useCaptureMedia'
import { openCaptureTargets } from '@/lib/procedures/drafts/captureTarget'
import type { ArSession } from '@/lib/spatial/useArSession'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'
import type { CapturedMedia } from '@domain/media/types'
import { locateStep } from '@domain/procedures/editor/editorState'
import { assertWithinLimit } from '@domain/procedures/errors'

import type { EditorStore } from './editorStore'
import { ensureSelectedStepId } from './ensureSelectedStepId'
import { runAction } from './runAction'
import { useEnqueueUpload } from './useEnqueueUpload'

/** `liveView` photographs what the AR camera shows, which keeps the alignment. */
export type StepMediaSource = CaptureSource | 'liveView'

export interface MediaActions {
  isAttachingMedia: boolean
  /** Resolves to whether a file was added to the selected step. */
  attachMedia(source: StepMediaSource): Promise<boolean>
}

export function useMediaActions(store: EditorStore, arSession: ArSession): MediaActions {
  const { mediaCapture } = useServices()
  const { mediaImporter, storage } = useSyncEngine()
  const captureMedia = useCaptureMedia()
  const enqueueUpload = useEnqueueUpload(store)
  const [isAttachingMedia, setIsAttachingMedia] = useState(false)
  const captureTargets = openCaptureTargets(storage)

  async function captureForStep(
    stepId: string,
    source: StepMediaSource
  ): Promise<CapturedMedia | null> {
    if (source === 'liveView') return arSession.capturePhoto()
    const { procedureId } = store.getState()
    await captureTargets.writeRecord(procedureId, { procedureId, stepId })
    try {
      if (source === 'pickFromLibrary') return await captureMedia(source)
      return await arSession.runWithCameraReleased(() => captureMedia(source))
    } finally {
      // A failure here must not discard the capture.
      await captureTargets.removeRecords([procedureId]).catch(console.warn)
    }
  }

  async function attachCapture(stepId: string, capture: CapturedMedia | null): Promise<boolean> {
    if (!capture) return false
    const mediaKey = await mediaImporter.importCapture(capture, 'step')
    await enqueueUpload(mediaKey)
    store.applyCommand({ type: 'addMedia', stepId, mediaKey })
    return true
  }

  async function attachMedia(source: StepMediaSource): Promise<boolean> {
    setIsAttachingMedia(true)
    const isAttached = await runAction(async () => {
      const stepId = ensureSelectedStepId(store)
      const { order, mediaKeys } = locateStep(store.getState(), stepId).step
      assertWithinLimit('procedures.step_too_many_media', mediaKeys.length + 1, { order })
      return attachCapture(stepId, await captureForStep(stepId, source))
    })
    setIsAttachingMedia(false)
    return isAttached
  }

  const recoverInterruptedCapture = useEffectEvent(() =>
    runAction(async () => {
      const target = await captureTargets.readRecord(store.getState().procedureId)
      if (!target) return false
      await captureTargets.removeRecords([target.procedureId])
      store.applyCommand({ type: 'selectStep', stepId: target.stepId })
      return attachCapture(target.stepId, await mediaCapture.getPendingCapture())
    })
  )
  useEffect(() => void recoverInterruptedCapture(), [])

  return { isAttachingMedia, attachMedia }
}
