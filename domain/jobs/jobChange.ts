import type { JobLogEntry } from './events'
import type { JobRecord } from './jobDocument'
import type { StepState } from './types'

/** What one transaction does to one job. */
export interface JobChange {
  /** Null when the job is created. */
  before: JobRecord | null
  after: JobRecord
  entries: JobLogEntry[]
  committedAt: number
}

/** Transitions keep the object of every step that they do not change. */
export function listChangedSteps({ before, after }: JobChange): StepState[] {
  return after.state.steps.filter((step, index) => step !== before?.state.steps[index])
}
