import { randomUUID } from 'expo-crypto'

import { getSelectedStep } from '@domain/procedures/editor/editorState'

import type { EditorStore } from './editorStore'

/** Adds the first step to an empty draft, so that an author can place before writing. */
export function ensureSelectedStepId(store: EditorStore): string {
  const selectedStep = getSelectedStep(store.getState())
  if (selectedStep) return selectedStep.id
  const newStepId = randomUUID()
  store.applyCommand({ type: 'addStep', newStepId })
  return newStepId
}
