import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { showError, showToast } from '@/lib/feedback/toast'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import type { Job } from '@domain/jobs/types'
import type { CapturedMedia } from '@domain/media/types'

import { hasContent, type MessageDraft, MessageDraftStore } from './MessageDraftStore'
import { postMessage } from './postMessage'
import { addSentMessage } from './sentMessages'

/** Resolves to null if the user cancels. */
export type CapturePhoto = () => Promise<CapturedMedia | null>

interface Composer {
  draft: MessageDraft
  isTooLong: boolean
  canSend: boolean
  isBusy: boolean
  /** Why `draft` was not sent; null once the draft changes. */
  sendError: Error | null
  setText(text: string): void
  attachPhoto(capturePhoto: CapturePhoto): void
  removePhoto(): void
  sendDraft(): void
}

/** The caller must remount for a different job. */
export function useComposer(job: Job): Composer {
  const { t } = useTranslation('messages')
  const engine = useSyncEngine()
  const queryClient = useQueryClient()
  const [drafts] = useState(() => new MessageDraftStore(engine.storage, job.id))
  const draft = useStore(drafts.store)

  useEffect(() => {
    drafts.loadDraft().catch(console.warn)
  }, [drafts])

  // The pin keeps the draft's photo from being evicted with the cache.
  const pinId = `messageDraft/${job.id}`
  function unpinUnusedPhoto(): void {
    if (drafts.store.getState().mediaKey === null)
      engine.mediaCache.unpinMedia(pinId).catch(console.warn)
  }

  const sending = useMutation({
    mutationFn: (sentDraft: MessageDraft) =>
      postMessage(engine, job, { ...sentDraft, isForExperts: false }),
    onSuccess(message, sentDraft) {
      addSentMessage(queryClient, message)
      drafts.removeSentContent(sentDraft)
      if (sentDraft.mediaKey !== null) unpinUnusedPhoto()
    }
  })

  const attaching = useMutation({
    async mutationFn(capturePhoto: CapturePhoto) {
      const capture = await capturePhoto()
      if (capture?.kind === 'video')
        showToast({ type: 'warning', message: t('composer.photosOnly') })
      if (capture?.kind !== 'photo') return
      const mediaKey = await engine.mediaCache.pinImportedMedia(pinId, () =>
        engine.mediaImporter.importCapture(capture, 'message')
      )
      drafts.updateDraft({ mediaKey })
    },
    onError: showError
  })

  const isTooLong = draft.text.length > NOTE_MAX_LENGTH
  return {
    draft,
    isTooLong,
    canSend: hasContent(draft) && !isTooLong,
    isBusy: sending.isPending || attaching.isPending,
    sendError: sending.variables?.messageId === draft.messageId ? sending.error : null,
    setText: (text) => drafts.updateDraft({ text }),
    attachPhoto: attaching.mutate,
    removePhoto() {
      drafts.updateDraft({ mediaKey: null })
      unpinUnusedPhoto()
    },
    sendDraft: () => sending.mutate(draft)
  }
}
