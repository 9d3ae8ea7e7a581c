import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'
import { applyEditorCommand } from '@domain/procedures/editor/applyEditorCommand'
import { createEditorState } from '@domain/procedures/editor/editorState'

/** `steps` is a step count, or the fields to override in each step. */
export function createStateFixture(steps = 3) {
  return createEditorState(createDraftFixture({ steps }))
}

/** `stepId` defaults to the first step of the fixture. */
export function applyCommands(state, ...commands) {
  return commands.reduce(
    (currentState, command) => applyEditorCommand(currentState, { stepId: 'step-1', ...command }),
    state
  )
}
