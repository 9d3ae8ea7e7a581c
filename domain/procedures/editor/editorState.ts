import { DomainError } from '@domain/common/errors'
import type { ProcedureDraft, Step } from '@domain/procedures/types'

import type { EditorSnapshot, EditorState } from './types'

export function createEditorState(draft: ProcedureDraft): EditorState {
  return { draft, selectedIndex: 0, undoStack: [], redoStack: [], typingTarget: null }
}

/** Returns null only if the draft has no steps. */
export function getSelectedStep({ draft, selectedIndex }: EditorSnapshot): Step | null {
  return draft.steps[selectedIndex] ?? null
}

/** Checks the selected step first, so that a keystroke does not search the list. */
export function locateStep(
  snapshot: EditorSnapshot,
  stepId: string
): { step: Step; index: number } {
  const { steps } = snapshot.draft
  const isSelected = getSelectedStep(snapshot)?.id === stepId
  const index = isSelected ? snapshot.selectedIndex : steps.findIndex(({ id }) => id === stepId)
  const step = steps[index]
  if (!step)
    throw new DomainError('procedures.step_deleted', `stepId (${stepId}) is not in the draft`)
  return { step, index }
}
