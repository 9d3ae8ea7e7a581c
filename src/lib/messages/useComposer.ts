import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { type DraftInput, useInputDraft, useJobInputDrafts } from '@/lib/jobs/offline/useInputDraft'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { hasContent, type InputDraft } from '@/lib/sync/inputDraft'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import type { Job } from '@domain/jobs/types'

import { postMessage } from './postMessage'
import { addSentMessage } from './sentMessages'

interface Composer extends DraftInput {
  isTooLong: boolean
  canSend: boolean
  isBusy: boolean
  /** Why the last request failed; null once the draft changes after that failure. */
  sendError: Error | null
  sendDraft(): void
}

/** Edits the job's unsent question for the experts if there is one, and otherwise its message. */
export function useComposer(job: Job): Composer {
  const { t } = useTranslation('messages')
  const engine = useSyncEngine()
  const { inputDrafts } = useJobsEngine()
  const queryClient = useQueryClient()
  const hasQuestion = useJobInputDrafts(job.id).some(({ kind }) => kind === 'question')
  const input = useInputDraft({
    jobId: job.id,
    kind: hasQuestion ? 'question' : 'message',
    stepId: null
  })
  const { draft } = input
  const [failedContentId, setFailedContentId] = useState<string | null>(null)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
    }
  }, [])

  /** The input stays editable during a request, so the user may have replaced `failedDraft.text`. */
  function restoreFailedText(failedDraft: InputDraft): void {
    const { text } = inputDrafts.getDraft(failedDraft)
    if (text.includes(failedDraft.text)) return
    void inputDrafts.updateDraft(failedDraft, { text: `${failedDraft.text}\n${text}`.trim() })
  }

  const sending = useMutation({
    mutationFn: (sentDraft: InputDraft) => postMessage(engine, job, sentDraft),
    onSuccess(message, sentDraft) {
      addSentMessage(queryClient, message)
      void inputDrafts.removeSentContent(sentDraft)
    },
    onError(error, failedDraft) {
      restoreFailedText(failedDraft)
      setFailedContentId(inputDrafts.getDraft(failedDraft).contentId)
      if (isMounted.current) return
      const description = getErrorMessage(error)
      showToast({ type: 'danger', message: t('composer.notSentAfterLeaving'), description })
    }
  })

  const isTooLong = draft.text.length > NOTE_MAX_LENGTH
  return {
    ...input,
    isTooLong,
    canSend: hasContent(draft) && !isTooLong,
    isBusy: sending.isPending || input.isAttaching,
    sendError: failedContentId === draft.contentId ? sending.error : null,
    sendDraft: () => sending.mutate(draft)
  }
}
