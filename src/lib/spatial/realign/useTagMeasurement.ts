import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { ArSession } from '@/lib/spatial/useArSession'
import type { Alignment } from '@domain/spatial/alignment'
import { calculateMovedTagPose } from '@domain/spatial/movedTag'
import { composePoses, invertPose } from '@domain/spatial/pose'
import { VIEW_CENTER } from '@domain/spatial/projection'
import type { Point3, Pose } from '@domain/spatial/types'

import type { ReferencePair } from './referencePoints'

type MeasurementState =
  | { step: 'first'; errorMessage?: string }
  | { step: 'second'; firstWorldPosition: Point3; errorMessage?: string }
  /** `correction` moves a stored position to where the session's alignment must draw it. */
  | { step: 'review'; tagPose: Pose; correction: Pose; errorMessage?: undefined }

interface TagMeasurement {
  state: MeasurementState
  /** Measures the current reference point at the reticle. */
  measurePoint(): void
  resetMeasurement(): void
}

const INITIAL_STATE: MeasurementState = { step: 'first' }

function createReviewState(
  alignment: Alignment,
  [first, second]: ReferencePair,
  [firstWorldPosition, secondWorldPosition]: [Point3, Point3]
): MeasurementState {
  try {
    const tagPose = calculateMovedTagPose(
      alignment,
      { tag: first.position, world: firstWorldPosition },
      { tag: second.position, world: secondWorldPosition }
    )
    const correctedOriginPose = composePoses(alignment.tagWorldPose, invertPose(tagPose))
    const correction = composePoses(invertPose(alignment.originPose), correctedOriginPose)
    return { step: 'review', tagPose, correction }
  } catch (error) {
    return { step: 'first', errorMessage: getErrorMessage(error) }
  }
}

export function useTagMeasurement(
  { controller, status }: ArSession,
  referencePair: ReferencePair
): TagMeasurement {
  const { t } = useTranslation('spatial')
  const [result, setResult] = useState<{ alignment: Alignment; state: MeasurementState }>()
  const alignment = status.type === 'aligned' ? status.alignment : null
  // World positions are valid only for the alignment under which they were measured.
  const state = result?.alignment === alignment ? result.state : INITIAL_STATE

  async function measurePoint(): Promise<void> {
    if (!alignment || state.step === 'review') return
    const position = await controller.findWorldPoint(VIEW_CENTER)
    if (!position) {
      setResult({ alignment, state: { ...state, errorMessage: t('noSurface') } })
      return
    }
    const nextState: MeasurementState =
      state.step === 'first'
        ? { step: 'second', firstWorldPosition: position }
        : createReviewState(alignment, referencePair, [state.firstWorldPosition, position])
    if (!nextState.errorMessage) playSuccessHaptic()
    setResult({ alignment, state: nextState })
  }

  return {
    state,
    measurePoint: () => void measurePoint(),
    resetMeasurement: () => setResult(undefined)
  }
}
