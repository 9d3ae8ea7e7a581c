import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showToast } from '@/lib/feedback/toast'
import type { ArSession } from '@/lib/spatial/useArSession'
import type { Equipment } from '@domain/equipment/types'
import { type NudgeDirection, nudgeAnchor } from '@domain/spatial/nudge'
import { isInView } from '@domain/spatial/projection'
import { IDENTITY_POSE, type NormalizedPoint, type Point3, type Pose } from '@domain/spatial/types'

import type { EditorStore } from './editorStore'
import { ensureSelectedStepId } from './ensureSelectedStepId'
import { runAction } from './runAction'
import { useEnqueueUpload } from './useEnqueueUpload'

/** Each acts on the selected step, and resolves to whether its anchor was set. */
export interface AnchorActions {
  /** Close-ups that are being taken and stored. */
  runningCaptureCount: number
  /** `position` is the result of a ray cast at the saved map; null is a miss. */
  placeOnMap(position: Point3 | null): Promise<boolean>
  /** `point` defaults to the reticle. The close-up follows in the background. */
  placeInCamera(point?: NormalizedPoint): Promise<boolean>
  placeAtTag(): Promise<boolean>
  /** `viewPose` is the camera that the author is looking through, in the tag frame. */
  nudgeSelectedAnchor(direction: NudgeDirection, viewPose: Pose): Promise<boolean>
}

export function useAnchorActions(
  store: EditorStore,
  equipment: Equipment,
  arSession: ArSession
): AnchorActions {
  const { t } = useTranslation('editor')
  const enqueueUpload = useEnqueueUpload(store)
  const [runningCaptureCount, setRunningCaptureCount] = useState(0)

  function reportMiss(source: 'camera' | 'map'): false {
    showToast({
      type: 'warning',
      message: t(`miss.${source}`),
      description: t(`miss.${source}Advice`)
    })
    return false
  }

  function placeAnchor(stepId: string, anchor: Point3): true {
    store.applyCommand({ type: 'placeAnchor', stepId, anchor })
    playSuccessHaptic()
    return true
  }

  async function attachCloseUp(stepId: string, anchor: Point3): Promise<void> {
    setRunningCaptureCount((count) => count + 1)
    await runAction(async () => {
      const keyframe = await arSession.captureKeyframe()
      if (!isInView(keyframe, anchor)) return
      await enqueueUpload(keyframe.mediaKey)
      store.applyCommand({ type: 'attachKeyframe', stepId, anchor, keyframe })
    })
    setRunningCaptureCount((count) => count - 1)
  }

  return {
    runningCaptureCount,

    placeOnMap: (position) =>
      runAction(() =>
        position ? placeAnchor(ensureSelectedStepId(store), position) : reportMiss('map')
      ),

    placeInCamera: (point) =>
      runAction(async () => {
        const stepId = ensureSelectedStepId(store)
        const anchor = await arSession.findSurfacePoint(point)
        if (!anchor) return reportMiss('camera')
        placeAnchor(stepId, anchor)
        void attachCloseUp(stepId, anchor)
        return true
      }),

    placeAtTag: () =>
      runAction(() => {
        const stepId = ensureSelectedStepId(store)
        store.applyCommand({ type: 'placeAtTag', stepId, tagPose: equipment.tagPose })
        playSuccessHaptic()
      }),

    nudgeSelectedAnchor: (direction, viewPose) =>
      runAction(() => {
        const offset = nudgeAnchor(IDENTITY_POSE.position, direction, viewPose)
        store.applyCommand({ type: 'nudgeAnchor', stepId: ensureSelectedStepId(store), offset })
      })
  }
}
