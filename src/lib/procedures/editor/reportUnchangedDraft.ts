import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import type { DraftRepository } from '@/lib/procedures/drafts/DraftRepository'
import { hasUnpublishedChanges } from '@/lib/procedures/drafts/localDraft'

import type { EditorSession } from './useEditorSession'

/** Returns true, and notifies the author, if the draft equals the published version. */
export function reportUnchangedDraft(
  { store, procedure }: Pick<EditorSession, 'store' | 'procedure'>,
  repository: DraftRepository
): boolean {
  repository.saveInBackground()
  const localDraft = repository.requireLocalDraft(store.getState().procedureId)
  const hasInvalidText = localDraft.input.fieldInputs.length > 0
  if (!procedure || hasInvalidText || hasUnpublishedChanges(localDraft, procedure)) return false
  const message = i18n.t('editor:publish.unchanged', { version: procedure.version })
  showToast({ type: 'info', message })
  return true
}
