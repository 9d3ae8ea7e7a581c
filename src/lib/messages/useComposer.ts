import { useMutation, useQueryClient } from '@tanstack/react-query'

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
  /** Why `draft` was not sent; null once the draft changes. */
  sendError: Error | null
  sendDraft(): void
}

/** Edits the job's unsent question for the experts if there is one, and otherwise its message. */
export function useComposer(job: Job): Composer {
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

  const sending = useMutation({
    mutationFn: (sentDraft: InputDraft) => postMessage(engine, job, sentDraft),
    onSuccess(message, sentDraft) {
      addSentMessage(queryClient, message)
      void inputDrafts.removeSentContent(sentDraft)
    }
  })

  const isTooLong = draft.text.length > NOTE_MAX_LENGTH
  return {
    ...input,
    isTooLong,
    canSend: hasContent(draft) && !isTooLong,
    isBusy: sending.isPending || input.isAttaching,
    sendError: sending.variables?.contentId === draft.contentId ? sending.error : null,
    sendDraft: () => sending.mutate(draft)
  }
}
