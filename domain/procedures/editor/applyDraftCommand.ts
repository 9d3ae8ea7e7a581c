import { clamp } from 'three/src/math/MathUtils.js'

import { isDeepEqual } from '@domain/common/isDeepEqual'
import { createEmptyStep, renumberSteps } from '@domain/procedures/draft'
import { assertWithinLimit } from '@domain/procedures/errors'
import type { Prerequisites, ProcedureDraft, Step } from '@domain/procedures/types'

import { applyStepCommand, assertStepWithinLimits } from './applyStepCommand'
import { locateStep } from './editorState'
import type { DraftCommand, EditorSnapshot, StepCommand } from './types'

function updateDraft(
  snapshot: EditorSnapshot,
  changes: Partial<ProcedureDraft>,
  selectedIndex = snapshot.selectedIndex
): EditorSnapshot {
  return { draft: { ...snapshot.draft, ...changes }, selectedIndex }
}

function setTitle(snapshot: EditorSnapshot, title: string): EditorSnapshot {
  assertWithinLimit('procedures.title_too_long', title.length)
  return title === snapshot.draft.title ? snapshot : updateDraft(snapshot, { title })
}

function setPrerequisites(
  snapshot: EditorSnapshot,
  category: keyof Prerequisites,
  items: string[]
): EditorSnapshot {
  assertWithinLimit('procedures.too_many_prerequisites', items.length)
  for (const item of items) assertWithinLimit('procedures.prerequisite_invalid', item.length)
  const { prerequisites } = snapshot.draft
  if (isDeepEqual(items, prerequisites[category])) return snapshot
  return updateDraft(snapshot, { prerequisites: { ...prerequisites, [category]: items } })
}

/** Selects the first of `newSteps`. */
function insertSteps(
  snapshot: EditorSnapshot,
  newSteps: Step[],
  afterIndex = snapshot.selectedIndex
): EditorSnapshot {
  if (newSteps.length === 0) return snapshot
  const steps = [...snapshot.draft.steps]
  assertWithinLimit('procedures.too_many_steps', steps.length + newSteps.length)
  const insertionIndex = Math.min(afterIndex + 1, steps.length)
  steps.splice(insertionIndex, 0, ...newSteps)
  const numberedSteps = renumberSteps(steps)
  numberedSteps.forEach(assertStepWithinLimits)
  return updateDraft(snapshot, { steps: numberedSteps }, insertionIndex)
}

function deleteStep(snapshot: EditorSnapshot, stepId: string): EditorSnapshot {
  const isBeforeSelection = locateStep(snapshot, stepId).index < snapshot.selectedIndex
  const steps = renumberSteps(snapshot.draft.steps.filter((step) => step.id !== stepId))
  const selectedIndex = snapshot.selectedIndex - (isBeforeSelection ? 1 : 0)
  return updateDraft(snapshot, { steps }, clamp(selectedIndex, 0, Math.max(steps.length - 1, 0)))
}

/** Selects the moved step. */
function moveStep(
  snapshot: EditorSnapshot,
  stepId: string,
  getTargetIndex: (index: number) => number
): EditorSnapshot {
  const { step, index } = locateStep(snapshot, stepId)
  const steps = snapshot.draft.steps.filter((otherStep) => otherStep !== step)
  const targetIndex = clamp(getTargetIndex(index), 0, steps.length)
  if (targetIndex === index) return snapshot
  steps.splice(targetIndex, 0, step)
  return updateDraft(snapshot, { steps: renumberSteps(steps) }, targetIndex)
}

function confirmAllAnchors(snapshot: EditorSnapshot): EditorSnapshot {
  if (snapshot.draft.steps.every((step) => step.isAnchorConfirmed)) return snapshot
  const steps = snapshot.draft.steps.map((step) =>
    step.isAnchorConfirmed ? step : { ...step, isAnchorConfirmed: true }
  )
  return updateDraft(snapshot, { steps })
}

function updateStep(snapshot: EditorSnapshot, command: StepCommand): EditorSnapshot {
  const { step, index } = locateStep(snapshot, command.stepId)
  const changedStep = applyStepCommand(step, command)
  if (isDeepEqual(step, changedStep)) return snapshot
  const steps = snapshot.draft.steps.slice()
  steps[index] = changedStep
  return updateDraft(snapshot, { steps })
}

/** Returns `snapshot` itself if `command` changes nothing. */
export function applyDraftCommand(snapshot: EditorSnapshot, command: DraftCommand): EditorSnapshot {
  switch (command.type) {
    case 'setTitle':
      return setTitle(snapshot, command.title)
    case 'setPrerequisites':
      return setPrerequisites(snapshot, command.category, command.items)
    case 'addStep':
      return insertSteps(snapshot, [createEmptyStep(command.newStepId)])
    case 'appendStep':
      return insertSteps(
        snapshot,
        [createEmptyStep(command.newStepId)],
        snapshot.draft.steps.length - 1
      )
    case 'insertSteps':
      return insertSteps(
        snapshot,
        command.steps.map(({ id, title, body }) => ({ ...createEmptyStep(id), title, body }))
      )
    case 'duplicateStep': {
      const { step, index } = locateStep(snapshot, command.stepId)
      return insertSteps(snapshot, [{ ...step, id: command.newStepId }], index)
    }
    case 'deleteStep':
      return deleteStep(snapshot, command.stepId)
    case 'moveStepUp':
      return moveStep(snapshot, command.stepId, (index) => index - 1)
    case 'moveStepDown':
      return moveStep(snapshot, command.stepId, (index) => index + 1)
    case 'moveStep':
      return moveStep(snapshot, command.stepId, () => command.toIndex)
    case 'confirmAllAnchors':
      return confirmAllAnchors(snapshot)
    default:
      return updateStep(snapshot, command)
  }
}
