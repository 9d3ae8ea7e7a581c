import { randomUUID } from 'expo-crypto'
import { type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { reopenInterruptedEditor } from '@/lib/procedures/drafts/captureTarget'
import { createCopyTitle } from '@/lib/procedures/drafts/createCopyTitle'
import {
  DRAFT_SAVE_CHANNEL,
  type DraftReplacement,
  DraftRepository
} from '@/lib/procedures/drafts/DraftRepository'
import { createDraftServer } from '@/lib/procedures/drafts/draftServer'
import { DraftRepositoryContext } from '@/lib/procedures/drafts/useDrafts'
import {
  getDraftPinId,
  useOfflineDraft,
  useRecentDraftIds
} from '@/lib/procedures/drafts/useOfflineDraft'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'

function reportConflict({ reason, draft }: DraftReplacement): void {
  if (reason === 'downloaded') return
  showToast({
    type: 'warning',
    message: i18n.t(`editor:conflict.${reason}`),
    description: i18n.t('editor:conflict.message', { title: draft.title })
  })
}

function OfflineDraft({ procedureId }: { procedureId: string }): null {
  useOfflineDraft(procedureId)
  return null
}

function RecentOfflineDrafts(): ReactNode {
  return useRecentDraftIds().map((id) => <OfflineDraft key={id} procedureId={id} />)
}

/** Loads the current user's drafts and syncs them, whichever screen is open. */
export function DraftsProvider({ children }: { children: ReactNode }): ReactNode {
  const { firestore } = useServices()
  const { storage, outbox, mediaCache } = useSyncEngine()
  const user = useCurrentUser()
  const isExpert = useHasRole('expert')
  const [repository] = useState(
    () =>
      new DraftRepository({
        userId: user.id,
        storage,
        outbox,
        server: createDraftServer(firestore, user),
        createId: randomUUID,
        createCopyTitle,
        unpinMedia: (procedureId) => mediaCache.unpinMedia(getDraftPinId(procedureId)),
        onAutosaveError: showError
      })
  )
  const isLoaded = useStore(repository.store, (state) => state.isLoaded)

  useEffect(() => {
    repository.loadDrafts().catch(showError)
    const unsubscribeReplacements = repository.subscribeToReplacements(reportConflict)
    const appStateSubscription = AppState.addEventListener('change', () =>
      repository.saveInBackground()
    )
    return () => {
      unsubscribeReplacements()
      appStateSubscription.remove()
      repository.saveInBackground()
    }
  }, [repository])

  useEffect(() => {
    if (!isLoaded) return
    return outbox.registerSender(DRAFT_SAVE_CHANNEL, (_, procedureId) =>
      repository.sendDraft(procedureId)
    )
  }, [isLoaded, outbox, repository])

  useEffect(() => {
    if (isLoaded && isExpert) reopenInterruptedEditor(storage, repository).catch(showError)
  }, [isLoaded, isExpert, storage, repository])

  return (
    <DraftRepositoryContext value={repository}>
      {isExpert && <RecentOfflineDrafts />}
      {children}
    </DraftRepositoryContext>
  )
}
