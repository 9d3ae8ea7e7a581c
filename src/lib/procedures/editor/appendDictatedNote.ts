import { randomUUID } from 'expo-crypto'

import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { locateStep } from '@domain/procedures/editor/editorState'
import { getFieldText } from '@domain/procedures/editor/fieldInput'
import { STEP_BODY_MAX_LENGTH } from '@domain/procedures/limits'
import { joinNonEmptyLines, splitAtWordBoundary } from '@domain/procedures/splitText'

import type { EditorStore } from './editorStore'

/** Text past `STEP_BODY_MAX_LENGTH` continues in a new step, because voice cannot shorten it. */
export function appendDictatedNote(store: EditorStore, stepId: string, note: string): void {
  const state = store.getState()
  const { step } = locateStep(state, stepId)
  const body = getFieldText(state.fieldInputs, step, 'body', i18n.language)
  const { head, remainder } = splitAtWordBoundary(note, STEP_BODY_MAX_LENGTH)
  const isWithinLimit = joinNonEmptyLines([body.trimEnd(), head]).length <= STEP_BODY_MAX_LENGTH
  if (isWithinLimit) store.applyCommand({ type: 'dictateNote', stepId, text: head })
  const overflow = isWithinLimit ? remainder : note
  if (overflow === '') return

  const newStepId = randomUUID()
  store.applyCommand({ type: 'selectStep', stepId })
  store.applyCommand({ type: 'addStep', newStepId })
  appendDictatedNote(store, newStepId, overflow)
  showToast({
    type: 'warning',
    message: i18n.t('voice:editor.noteContinued', { order: step.order + 1 }),
    description: i18n.t('voice:editor.bodyLimit', { limit: STEP_BODY_MAX_LENGTH })
  })
}
