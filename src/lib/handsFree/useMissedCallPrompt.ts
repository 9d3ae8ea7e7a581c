import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { postQuestion } from '@/lib/messages/postMessage'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { createReviewedDictation } from '@/lib/voice/createReviewedDictation'
import type { VoicePrompt } from '@/lib/voice/voiceScope'
import type { CapturedMedia } from '@domain/media/types'

interface QuestionDraft {
  messageId: string
  /** Null until the user has dictated. */
  text: string | null
  photo: CapturedMedia | null
}

/** After a missed call, offers to call again or to post a dictated question with a photo. */
export function useMissedCallPrompt({ call, work, takePhoto }: JobRun): VoicePrompt | null {
  const { t } = useTranslation(['calls', 'handsFree', 'voice'])
  const engine = useSyncEngine()
  const [draft, setDraft] = useState<QuestionDraft | null>(null)

  function updateDraft(changes: Partial<QuestionDraft>): void {
    setDraft((openDraft) => openDraft && { ...openDraft, ...changes })
  }

  async function submitQuestion(question: QuestionDraft & { text: string }): Promise<void> {
    await postQuestion(engine, work.job, question)
    showToast({ message: t('missed.posted') })
    setDraft(null)
    call.dismissMissedCall()
  }

  if (call.status !== 'missed') return null
  if (!draft) {
    return {
      type: 'question',
      title: t('title'),
      paragraphs: [
        { text: t('missed.title'), variant: 'title' },
        { text: t('handsFree:run.missedCallAdvice') }
      ],
      commands: {
        retry: { run: call.requestExpert },
        recordNote: { run: () => setDraft({ messageId: randomUUID(), text: null, photo: null }) }
      },
      cancel: call.dismissMissedCall
    }
  }

  const { photo } = draft
  return createReviewedDictation({
    title: t('missed.ask'),
    hint: t('missed.questionPlaceholder'),
    text: draft.text,
    setText: (text) => updateDraft({ text }),
    createReview: (text) => ({
      paragraphs: [
        { text: t('voice:quote', { text }), variant: 'title' },
        { text: photo ? t('voice:run.photoAttached') : '', variant: 'strong', color: 'success' }
      ],
      commands: {
        confirm: { run: () => submitQuestion({ ...draft, text }) },
        takePhoto: { run: async () => updateDraft({ photo: (await takePhoto()) ?? photo }) }
      }
    }),
    cancel: () => setDraft(null)
  })
}
