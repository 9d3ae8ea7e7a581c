import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { useInputDraft } from '@/lib/jobs/offline/useInputDraft'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { postMessage } from '@/lib/messages/postMessage'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { createReviewedDictation } from '@/lib/voice/createReviewedDictation'
import type { VoicePrompt } from '@/lib/voice/voiceScope'

/** After a missed call, offers to call again or to post a dictated question with a photo. */
export function useMissedCallPrompt({ call, work, takePhoto }: JobRun): VoicePrompt | null {
  const { t } = useTranslation(['calls', 'handsFree', 'voice'])
  const engine = useSyncEngine()
  const input = useInputDraft({ jobId: work.job.id, kind: 'question', stepId: null })
  const [isAsking, setIsAsking] = useState(false)
  const { draft } = input

  function closeQuestion(): void {
    input.removeDraft()
    setIsAsking(false)
  }

  async function submitQuestion(): Promise<void> {
    await postMessage(engine, work.job, draft)
    showToast({ message: t('missed.posted') })
    closeQuestion()
    call.dismissMissedCall()
  }

  if (call.status !== 'missed') return null
  if (!isAsking) {
    return {
      type: 'question',
      title: t('title'),
      paragraphs: [
        { text: t('missed.title'), variant: 'title' },
        { text: t('handsFree:run.missedCallAdvice') }
      ],
      commands: {
        retry: { runCommand: call.requestExpert },
        recordNote: { runCommand: () => setIsAsking(true) }
      },
      cancelPrompt: call.dismissMissedCall
    }
  }

  return createReviewedDictation({
    draftId: `dictation/${work.job.id}/question`,
    title: t('missed.ask'),
    hint: t('missed.questionPlaceholder'),
    text: draft.text || null,
    setText: (text) => input.setText(text ?? ''),
    createReview: (text) => ({
      paragraphs: [
        { text: t('voice:quote', { text }), variant: 'title' },
        {
          text: draft.mediaKey ? t('voice:run.photoAttached') : '',
          variant: 'strong',
          color: 'success'
        }
      ],
      commands: {
        confirm: { runCommand: submitQuestion },
        takePhoto: { runCommand: () => input.attachPhoto(takePhoto) }
      }
    }),
    cancelPrompt: closeQuestion
  })
}
