import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { showToast } from '@/lib/feedback/toast'
import type { InputDraft, InputKey } from '@/lib/sync/inputDraft'
import type { CapturedMedia } from '@domain/media/types'

import { useJobsEngine } from './useJobsEngine'

/** Resolves to null if the user cancels. */
export type CapturePhoto = () => Promise<CapturedMedia | null>

export interface DraftInput {
  draft: InputDraft
  isAttaching: boolean
  setText(text: string): void
  /** If the app is killed during `capturePhoto`, the next launch attaches its result. */
  attachPhoto(capturePhoto: CapturePhoto): Promise<void>
  removePhoto(): void
  removeDraft(): void
}

export function useInputDraft(key: InputKey): DraftInput {
  const { t } = useTranslation('messages')
  const { inputDrafts, captureRecorder } = useJobsEngine()
  const [isAttaching, setIsAttaching] = useState(false)
  const selectDraft = useShallow(() => inputDrafts.getDraft(key))

  return {
    draft: useStore(inputDrafts.store, selectDraft),
    isAttaching,
    setText: (text) => void inputDrafts.updateDraft(key, { text }),
    async attachPhoto(capturePhoto) {
      setIsAttaching(true)
      try {
        const capture = await captureRecorder.runCapture(key, capturePhoto)
        if (capture?.kind === 'photo') await inputDrafts.attachPhoto(key, capture)
        else if (capture) showToast({ type: 'warning', message: t('composer.photosOnly') })
      } finally {
        setIsAttaching(false)
      }
    },
    removePhoto: () => void inputDrafts.updateDraft(key, { mediaKey: null }),
    removeDraft: () => void inputDrafts.removeDraft(key)
  }
}

export function useJobInputDrafts(jobId: string): InputDraft[] {
  const { inputDrafts } = useJobsEngine()
  const selectDrafts = useShallow(() => inputDrafts.listDrafts(jobId))
  return useStore(inputDrafts.store, selectDrafts)
}
