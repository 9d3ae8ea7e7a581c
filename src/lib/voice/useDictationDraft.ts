import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'

import type { DictationPrompt } from './voiceScope'

export interface StoredDictationPrompt extends DictationPrompt {
  /** Identifies what is dictated. Without it, the text is not stored. */
  draftId?: string
}

const EMPTY_VALUES = { text: '' }

/**
 * Stores `text` while the dictation `draftId` is open, and removes it when that dictation ends. A
 * draft that outlives an unmount is passed to `onRestore` when the same dictation opens again.
 */
export function useDictationDraft(
  draftId: string | undefined,
  text: string,
  onRestore: (text: string) => void
): void {
  const { t } = useTranslation('common', { keyPrefix: 'restoredDraft' })
  const { formDrafts } = useSyncEngine()
  const openDraftIdRef = useRef<string>(undefined)

  const restoreText = useEffectEvent((id: string) => {
    const storedText = formDrafts.restoreDraft(id, EMPTY_VALUES)?.values.text
    if (!storedText) return
    onRestore(storedText)
    showToast({ type: 'info', message: t('title'), description: t('dictationAdvice') })
  })

  useEffect(() => {
    const previousDraftId = openDraftIdRef.current
    openDraftIdRef.current = draftId
    if (previousDraftId === draftId) {
      if (draftId) void formDrafts.saveDraft(draftId, EMPTY_VALUES, { text })
      return
    }
    if (previousDraftId) void formDrafts.removeDraft(previousDraftId)
    if (draftId) restoreText(draftId)
  }, [draftId, formDrafts, text])
}
