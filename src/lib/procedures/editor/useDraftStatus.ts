import { hasUnpublishedChanges, hasUnsyncedChanges } from '@/lib/procedures/drafts/localDraft'
import { useDraftsState, useLocalDraft } from '@/lib/procedures/drafts/useDrafts'

import { useEditorState } from './editorStore'
import type { EditorSession } from './useEditorSession'

export type PublishStatus = 'draft' | 'published' | 'changed' | 'archived'
type SaveStatus = 'synced' | 'local' | 'failed'

export function useDraftStatus({ store, procedure }: EditorSession): {
  publishStatus: PublishStatus
  saveStatus: SaveStatus
} {
  const localDraft = useLocalDraft(useEditorState(store, (state) => state.procedureId))
  const hasSaveFailed = useDraftsState((state) => state.hasSaveFailed)

  function getPublishStatus(): PublishStatus {
    if (procedure?.status !== 'published') return procedure?.status ?? 'draft'
    return localDraft && hasUnpublishedChanges(localDraft, procedure) ? 'changed' : 'published'
  }

  function getSaveStatus(): SaveStatus {
    if (hasSaveFailed) return 'failed'
    if (!localDraft) return 'synced'
    const hasInvalidText = localDraft.input.fieldInputs.length > 0
    return hasUnsyncedChanges(localDraft) || hasInvalidText ? 'local' : 'synced'
  }

  return { publishStatus: getPublishStatus(), saveStatus: getSaveStatus() }
}
