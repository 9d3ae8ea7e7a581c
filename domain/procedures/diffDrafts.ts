import { isDeepEqual } from '@domain/common/isDeepEqual'

import type { ProcedureDraft, Step } from './types'

interface DraftDiff {
  /** Steps that were added, edited or renumbered. */
  changedSteps: Step[]
  deletedStepIds: string[]
  /** Also true if only `title` or `prerequisites` differs. */
  hasChanges: boolean
}

/** Returns the writes that turn `baseDraft` into `draft`. */
export function diffDrafts(baseDraft: ProcedureDraft, draft: ProcedureDraft): DraftDiff {
  const baseStepsById = new Map(baseDraft.steps.map((step) => [step.id, step]))
  const stepIds = new Set(draft.steps.map((step) => step.id))
  return {
    changedSteps: draft.steps.filter((step) => !isDeepEqual(baseStepsById.get(step.id), step)),
    deletedStepIds: [...baseStepsById.keys()].filter((stepId) => !stepIds.has(stepId)),
    hasChanges: !isDeepEqual(baseDraft, draft)
  }
}
