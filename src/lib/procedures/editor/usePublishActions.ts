import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showToast } from '@/lib/feedback/toast'
import { useDraftRepository } from '@/lib/procedures/drafts/useDrafts'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'
import { DomainError } from '@domain/common/errors'
import { publishProcedureCallable } from '@domain/procedures/callables'

import type { EditorStore } from './editorStore'
import { runAction } from './runAction'

export interface PublishActions {
  /** Resolves once the draft is on the device; it does not wait for the network. */
  saveDraft(): Promise<boolean>
  /** Call `store.validateDraft` first. Rejects on failure, so that the caller can keep the note. */
  publishDraft(changeNote: string): Promise<void>
}

export function usePublishActions(store: EditorStore, equipmentId: string): PublishActions {
  const { t } = useTranslation('editor')
  const repository = useDraftRepository()
  const { outbox, callFunction } = useSyncEngine()
  const isOnline = useIsOnline()

  /** Resolves to the `procedureId` once the server has the draft that the editor shows. */
  async function syncDraft(): Promise<string> {
    const { procedureId } = store.getState()
    await repository.savePendingEdits()
    await outbox.flushStream(procedureId)
    if (store.getState().procedureId === procedureId) return procedureId
    throw new DomainError('procedures.draft_changed', `procedureId (${procedureId}) had a conflict`)
  }

  return {
    saveDraft: () =>
      runAction(async () => {
        await repository.savePendingEdits()
        showToast({ message: t('saved'), description: isOnline ? undefined : t('savedOffline') })
      }),

    async publishDraft(changeNote) {
      const [procedureId] = await Promise.all([syncDraft(), outbox.flushStream(equipmentId)])
      const expectedDraftRevision = repository.requireLocalDraft(procedureId).baseRevision
      const request = { procedureId, expectedDraftRevision, changeNote }
      const { version } = await callFunction(publishProcedureCallable, request)
      store.setSheetTexts({ changeNote: undefined })
      playSuccessHaptic()
      showToast({ message: t('publish.done', { version }) })
    }
  }
}
