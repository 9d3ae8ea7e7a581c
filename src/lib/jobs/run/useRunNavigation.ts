import { useCallback, useEffect, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { findStep } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { restoreRunPosition, type RunPosition, type RunView, writeRunPosition } from './runPosition'
import { getDefaultOrder } from './runSteps'

export interface RunEntry {
  storedPosition: RunPosition | null
  /** The step that a link opens. */
  requestedStepId?: string
}

export interface RunNavigation {
  order: number
  view: RunView
  /** True while the list is shown because AR is unavailable. */
  isFallbackView: boolean
  setView(view: RunView): void
  /** Ignores an `order` that the job does not have. */
  goToStep(order: number): void
}

/** The shown step and view, which are stored for the next launch. */
export function useRunNavigation(
  state: JobState,
  { storedPosition, requestedStepId }: RunEntry,
  isArUnavailable: boolean
): RunNavigation {
  const { id: userId } = useCurrentUser()
  const { storage } = useSyncEngine()
  const [initialPosition] = useState(() => restoreRunPosition(storedPosition, state, userId))
  const requestedStep = requestedStepId ? findStep(state, requestedStepId) : null
  const [order, setOrder] = useState(requestedStep?.order ?? initialPosition.order)
  const [preferredView, setView] = useState(initialPosition.view)
  const { jobId } = state
  const stepCount = state.steps.length
  const defaultOrder = getDefaultOrder(state, userId)
  const view = isArUnavailable ? 'list' : preferredView

  useEffect(() => {
    const position = { jobId, view: preferredView, order, defaultOrder }
    writeRunPosition(storage, position).catch(console.warn)
  }, [storage, jobId, preferredView, order, defaultOrder])

  const goToStep = useCallback(
    (nextOrder: number) => {
      if (nextOrder < 1 || nextOrder > stepCount) return
      setOrder(nextOrder)
      // Working in the fallback list selects it, so that AR never replaces it during a step.
      setView(view)
    },
    [stepCount, view]
  )

  return { order, view, isFallbackView: view !== preferredView, setView, goToStep }
}
