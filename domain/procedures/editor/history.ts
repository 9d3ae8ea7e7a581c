import type { EditorSnapshot, EditorState, TypingTarget } from './types'

export const UNDO_MAX_COUNT = 100

function createSnapshot({ draft, selectedIndex }: EditorState): EditorSnapshot {
  return { draft, selectedIndex }
}

export function canUndo(state: EditorState): boolean {
  return state.undoStack.length > 0
}

export function canRedo(state: EditorState): boolean {
  return state.redoStack.length > 0
}

/** Makes the given snapshot current. Consecutive edits of one `typingTarget` share an undo entry. */
export function recordEdit(
  state: EditorState,
  { draft, selectedIndex }: EditorSnapshot,
  typingTarget: TypingTarget | null
): EditorState {
  if (draft === state.draft) return state
  const isSameTarget =
    typingTarget !== null &&
    typingTarget.field === state.typingTarget?.field &&
    typingTarget.stepId === state.typingTarget.stepId
  const undoStack = isSameTarget
    ? state.undoStack
    : [...state.undoStack, createSnapshot(state)].slice(-UNDO_MAX_COUNT)
  return { draft, selectedIndex, undoStack, redoStack: [], typingTarget }
}

export function undoEdit(state: EditorState): EditorState {
  const snapshot = state.undoStack.at(-1)
  if (!snapshot) return state
  const redoStack = [...state.redoStack, createSnapshot(state)]
  return { ...snapshot, undoStack: state.undoStack.slice(0, -1), redoStack, typingTarget: null }
}

export function redoEdit(state: EditorState): EditorState {
  const snapshot = state.redoStack.at(-1)
  if (!snapshot) return state
  const undoStack = [...state.undoStack, createSnapshot(state)]
  return { ...snapshot, undoStack, redoStack: state.redoStack.slice(0, -1), typingTarget: null }
}
