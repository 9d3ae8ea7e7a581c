import { useState } from 'react'

import { type CaptureSource, useCaptureMedia } from '@/lib/media/useCaptureMedia'
import type { ArSession } from '@/lib/spatial/useArSession'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { CapturedMedia } from '@domain/media/types'
import { locateStep } from '@domain/procedures/editor/editorState'
import { assertWithinLimit } from '@domain/procedures/errors'

import type { EditorStore } from './editorStore'
import { ensureSelectedStepId } from './ensureSelectedStepId'
import { runAction } from './runAction'
import { useEnqueueUpload } from './useEnqueueUpload'

/** `liveView` photographs what the AR camera shows, which keeps the alignment. */
export type MediaSource = CaptureSource | 'liveView'

export interface MediaActions {
  isAttachingMedia: boolean
  /** Resolves to whether a file was added to the selected step. */
  attachMedia(source: MediaSource): Promise<boolean>
}

export function useMediaActions(store: EditorStore, arSession: ArSession): MediaActions {
  const { mediaImporter } = useSyncEngine()
  const captureMedia = useCaptureMedia()
  const enqueueUpload = useEnqueueUpload(store)
  const [isAttachingMedia, setIsAttachingMedia] = useState(false)

  function captureFromSource(source: MediaSource): Promise<CapturedMedia | null> {
    if (source === 'liveView') return arSession.capturePhoto()
    if (source === 'pickFromLibrary') return captureMedia(source)
    return arSession.runWithCameraReleased(() => captureMedia(source))
  }

  async function attachMedia(source: MediaSource): Promise<boolean> {
    setIsAttachingMedia(true)
    const isAttached = await runAction(async () => {
      const stepId = ensureSelectedStepId(store)
      const { step } = locateStep(store.getState(), stepId)
      assertWithinLimit('procedures.step_too_many_media', step.mediaKeys.length + 1, {
        order: step.order
      })
      const capture = await captureFromSource(source)
      if (!capture) return false
      const mediaKey = await mediaImporter.importCapture(capture, 'step')
      await enqueueUpload(mediaKey)
      store.applyCommand({ type: 'addMedia', stepId, mediaKey })
      return true
    })
    setIsAttachingMedia(false)
    return isAttached
  }

  return { isAttachingMedia, attachMedia }
}
