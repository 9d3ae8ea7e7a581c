import { DomainError } from '@domain/common/errors'
import { isDeepEqual } from '@domain/common/isDeepEqual'

import { applyDraftCommand } from './applyDraftCommand'
import { locateStep } from './editorState'
import { getTypingTarget } from './getTypingTarget'
import { recordEdit, redoEdit, undoEdit } from './history'
import type { AttachKeyframeCommand, EditorCommand, EditorSnapshot, EditorState } from './types'

function selectIndex(state: EditorState, index: number): EditorState {
  const { steps } = state.draft
  if (!steps[index]) {
    const message = `index (${index}) is out of range for ${steps.length} steps`
    throw new DomainError('procedures.step_out_of_range', message, { order: index + 1 })
  }
  if (index === state.selectedIndex) return state
  return { ...state, selectedIndex: index, typingTarget: null }
}

/** Updates the history too, so that undo and redo keep the anchor and its close-up together. */
function attachKeyframe(
  state: EditorState,
  { stepId, anchor, keyframe }: AttachKeyframeCommand
): EditorState {
  function updateSnapshot({ draft, selectedIndex }: EditorSnapshot): EditorSnapshot {
    const target = draft.steps.find((step) => step.id === stepId)
    if (!isDeepEqual(target?.anchor, anchor)) return { draft, selectedIndex }
    const steps = draft.steps.map((step) => (step === target ? { ...step, keyframe } : step))
    return { draft: { ...draft, steps }, selectedIndex }
  }

  return {
    ...updateSnapshot(state),
    undoStack: state.undoStack.map(updateSnapshot),
    redoStack: state.redoStack.map(updateSnapshot),
    typingTarget: state.typingTarget
  }
}

/**
 * Returns the state after `command`. `draft` and each step keep their identity unless they change.
 * Throws a `DomainError` if `command` exceeds a limit or names a missing step; `state` stays valid.
 */
export function applyEditorCommand(state: EditorState, command: EditorCommand): EditorState {
  switch (command.type) {
    case 'selectStep':
      return selectIndex(state, locateStep(state, command.stepId).index)
    case 'goToStep':
      return selectIndex(state, command.order - 1)
    case 'previousStep':
      return state.selectedIndex > 0 ? selectIndex(state, state.selectedIndex - 1) : state
    case 'nextStep':
      return state.selectedIndex + 1 < state.draft.steps.length
        ? selectIndex(state, state.selectedIndex + 1)
        : applyEditorCommand(state, { type: 'addStep', newStepId: command.newStepId })
    case 'undo':
      return undoEdit(state)
    case 'redo':
      return redoEdit(state)
    case 'attachKeyframe':
      return attachKeyframe(state, command)
    default:
      return recordEdit(state, applyDraftCommand(state, command), getTypingTarget(state, command))
  }
}
