import { shallow } from 'zustand/shallow'

import type { DraftRepository } from '@/lib/procedures/drafts/DraftRepository'
import type { ProcedureDraft } from '@domain/procedures/types'

import type { EditorStore } from './editorStore'

/** Autosaves the edits of `store` and applies replacements. The returned function saves and stops. */
export function connectEditorStore(store: EditorStore, repository: DraftRepository): () => void {
  let knownDraft: ProcedureDraft = store.getState().draft

  const unsubscribeEdits = store.subscribe((state, previousState) => {
    const { procedureId, draft, fieldInputs, sheetTexts } = state
    const isInputUnchanged =
      sheetTexts === previousState.sheetTexts && shallow(fieldInputs, previousState.fieldInputs)
    if (draft === knownDraft && isInputUnchanged) return
    knownDraft = draft
    repository.scheduleSave(procedureId, { draft, input: { fieldInputs, sheetTexts } })
  })
  const unsubscribeReplacements = repository.subscribeToReplacements((replacement) => {
    if (replacement.procedureId !== store.getState().procedureId) return
    knownDraft = replacement.draft
    store.replaceDraft(replacement.nextProcedureId, replacement.draft)
  })

  // A download may have finished between the render that created `store` and this call.
  const { procedureId } = store.getState()
  const storedDraft = repository.findLocalDraft(procedureId)?.draft
  if (storedDraft && storedDraft !== knownDraft) {
    knownDraft = storedDraft
    store.replaceDraft(procedureId, storedDraft)
  }

  return () => {
    unsubscribeEdits()
    unsubscribeReplacements()
    repository.saveInBackground()
  }
}
