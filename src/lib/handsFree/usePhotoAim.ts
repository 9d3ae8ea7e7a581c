import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createStore, type StoreApi } from 'zustand'

import { selectKeyframe } from '@/lib/spatial/selectKeyframe'
import type { CommandTable } from '@/lib/voice/voiceScope'
import { createRay, isInView, projectPoint, VIEW_CENTER } from '@domain/spatial/projection'
import type { Keyframe, NormalizedPoint, Point3, Ray, SpatialMapFile } from '@domain/spatial/types'

const MAX_ZOOM = 3

interface SceneStep {
  stepId: string | null
  anchor: Point3 | null
  /** The step's close-up. */
  keyframe: Keyframe | null
}

export interface PhotoAim {
  map: SpatialMapFile
  keyframe: Keyframe
  zoom: number
  /** The image point under the reticle. It changes on every sensor sample, without a render. */
  aimStore: StoreApi<NormalizedPoint>
  commands: CommandTable
  getRay(): Ray
}

interface PhotoSelection {
  map: SpatialMapFile
  stepId: string | null
  keyframe: Keyframe
}

/**
 * The saved photo on show and the point of it that the user aims at. A placed step selects its own
 * photo; an unplaced one keeps the current photo. Returns null while `map` is null.
 */
export function usePhotoAim(map: SpatialMapFile | null, step: SceneStep): PhotoAim | null {
  const { t } = useTranslation('handsFree')
  const [aimStore] = useState(() => createStore<NormalizedPoint>()(() => VIEW_CENTER))
  const [selection, setSelection] = useState<PhotoSelection | null>(null)
  const [zoom, setZoom] = useState(1)
  const { stepId, anchor } = step

  if (map && (selection?.map !== map || selection.stepId !== stepId)) {
    // An empty draft gets its first step by a placement on the current photo.
    const isPhotoKept = selection?.map === map && (!anchor || selection.stepId === null)
    const keyframe = isPhotoKept ? selection.keyframe : selectKeyframe(map, anchor, step.keyframe)
    setSelection({ map, stepId, keyframe })
  }

  function findAnchorPoint(): NormalizedPoint | null {
    const isShown = selection && anchor && isInView(selection.keyframe, anchor)
    return isShown ? projectPoint(selection.keyframe, anchor) : null
  }

  function recenterAim(): void {
    const { x, y } = findAnchorPoint() ?? VIEW_CENTER
    aimStore.setState({ x, y })
  }

  const handlePhotoChange = useEffectEvent(recenterAim)
  const handleStepChange = useEffectEvent(() => anchor && recenterAim())
  useEffect(() => handlePhotoChange(), [selection?.keyframe])
  useEffect(() => void handleStepChange(), [selection?.stepId])

  if (!map || !selection) return null
  const { keyframe } = selection

  const showAdjacentPhoto = (offset: number): void => {
    const index = (map.keyframes.indexOf(keyframe) + offset) % map.keyframes.length
    setSelection({ ...selection, keyframe: map.keyframes.at(index) ?? keyframe })
  }

  const commands: CommandTable = {
    nextPhoto: { runCommand: () => showAdjacentPhoto(1) },
    previousPhoto: { runCommand: () => showAdjacentPhoto(-1) },
    zoomIn: {
      runCommand: () => setZoom(zoom + 1),
      disabledReason: zoom === MAX_ZOOM ? t('refusal.maxZoom') : undefined
    },
    zoomOut: {
      runCommand: () => setZoom(zoom - 1),
      disabledReason: zoom === 1 ? t('refusal.minZoom') : undefined
    },
    recenter: { runCommand: recenterAim }
  }
  const getRay = (): Ray => createRay(keyframe, aimStore.getState())
  return { map, keyframe, zoom, aimStore, commands, getRay }
}
