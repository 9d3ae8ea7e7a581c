import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useEffect, useMemo, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { playSuccessHaptic } from '@/lib/feedback/haptics'
import {
  applyHint,
  applyTap,
  type Attempt,
  createAttempt,
  createTrainingRun
} from '@domain/training/attempt'
import type { TrainingRun } from '@domain/training/types'

import type { RunCheckpoint } from './TrainingRecorder'
import type { TrainingContent } from './useTrainingContent'
import { useTrainingEngine } from './useTrainingEngine'

export interface AttemptSession {
  attempt: Attempt
  /** The run so far; final once `hasEnded`. */
  run: TrainingRun
  hasEnded: boolean
  /** Why the latest change could not be stored on the device; otherwise null. */
  saveError: unknown
  retrySave(): void
  tapLocation(locationId: string): void
  showHint(): void
  endRun(): void
}

/** Starts a run on mount, stores it after every change, and records it when it ends. */
export function useAttempt({ version, assignment }: TrainingContent): AttemptSession {
  const { recorder } = useTrainingEngine()
  const { id: userId } = useCurrentUser()
  const [attempt, setAttempt] = useState(() => {
    const assignmentId = assignment?.id ?? null
    return createAttempt({ id: randomUUID(), userId, assignmentId, version, startedAt: Date.now() })
  })
  const [hasEndedEarly, setHasEndedEarly] = useState(false)
  const run = useMemo(() => createTrainingRun(attempt), [attempt])
  const hasEnded = hasEndedEarly || run.isFinished
  const procedureTitle = attempt.version.title

  const { mutate: saveRun, error: saveError } = useMutation({
    mutationFn: ({ isFinal, ...checkpoint }: RunCheckpoint & { isFinal: boolean }) =>
      isFinal ? recorder.recordRun(checkpoint) : recorder.saveCheckpoint(checkpoint)
  })

  useEffect(
    () => saveRun({ run, procedureTitle, isFinal: hasEnded }),
    [saveRun, run, procedureTitle, hasEnded]
  )

  function tapLocation(locationId: string): void {
    const nextAttempt = applyTap(attempt, locationId, Date.now())
    if (nextAttempt === attempt) return
    setAttempt(nextAttempt)
    const outcome = nextAttempt.lastTap?.outcome
    if (outcome === 'correct') playSuccessHaptic()
    if (outcome === 'wrong') void notificationAsync(NotificationFeedbackType.Error)
  }

  function endRun(): void {
    setAttempt({ ...attempt, updatedAt: Date.now() })
    setHasEndedEarly(true)
  }

  return {
    attempt,
    run,
    hasEnded,
    saveError,
    retrySave: () => saveRun({ run, procedureTitle, isFinal: hasEnded }),
    tapLocation,
    showHint: () => setAttempt(applyHint(attempt, Date.now())),
    endRun
  }
}
