import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'

import { i18n } from '@/lib/i18n/i18n'
import { describeStepWork } from '@/lib/jobs/history/describeStep'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { getRunStep } from '@/lib/jobs/run/runSteps'
import { formatDuration } from '@/lib/time/formatTime'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { findStep, isJobClosed, isStepPending } from '@domain/jobs/selectors'
import type { Evidence, Job, StepState, StepStatus } from '@domain/jobs/types'
import type { Marker } from '@domain/spatial/types'

export interface EvidenceItem {
  id: string
  step: StepState
  timeMs: number
  /** Null for the step's reading. */
  evidence: Evidence | null
}

/** A step is `current` while someone is working on it. */
export function getLiveStatus(job: Job, step: StepState): StepStatus | 'current' {
  const isRunning = isStepPending(step) && step.startedAt !== null && !isJobClosed(job)
  return isRunning ? 'current' : step.status
}

/** For example "Ana Ruiz · 4 min", "Ana Ruiz · 11 min so far" or "Held by Ana Ruiz". */
export function describeLiveStep(job: Job, step: StepState, nowMs: number): string {
  const status = getLiveStatus(job, step)
  if (step.startedAt === null || (status !== 'done' && status !== 'current')) {
    return describeStepWork(job, step)
  }
  const durationMs = Math.max(0, (step.doneAt ?? nowMs) - step.startedAt)
  return i18n.t(status === 'done' ? 'dashboard:job.stepDone' : 'dashboard:job.stepRunning', {
    name: getParticipantName(job, step.doneBy ?? step.holderId),
    duration: formatDuration(millisecondsToSeconds(durationMs))
  })
}

/** A marker's id is its step's id. */
export function createStatusMarkers(work: JobWork): Marker[] {
  return work.state.steps.map((step) => ({
    id: step.stepId,
    position: getRunStep(work, step.order).anchor,
    label: String(step.order),
    variant: getLiveStatus(work.job, step)
  }))
}

/** Evidence and readings, newest first. A reading has the time of its step. */
export function listEvidenceItems({ state, evidence }: JobWork): EvidenceItem[] {
  const attachments = evidence.flatMap((item) => {
    const step = findStep(state, item.stepRunId)
    return step ? { id: item.id, step, timeMs: item.takenAt, evidence: item } : []
  })
  const readings = state.steps.flatMap((step) => {
    const timeMs = step.doneAt ?? step.startedAt
    if (step.readingValue === null || timeMs === null) return []
    return { id: step.stepId, step, timeMs, evidence: null }
  })
  return [...attachments, ...readings].sort((first, second) => second.timeMs - first.timeMs)
}
