import { useEffect, useEffectEvent, useState } from 'react'

import { showError } from '@/lib/feedback/toast'
import { runAction } from '@/lib/procedures/editor/runAction'
import { capitalizeText } from '@domain/voice/capitalizeText'

import { playCommandTone } from './playCommandTone'
import { type StoredDictationPrompt, useDictationDraft } from './useDictationDraft'
import { useSystemVoice } from './useSystemVoice'

/** The silence after an utterance that ends a dictation. A shorter one only separates sentences. */
export const DICTATION_TIMEOUT_MS = 2000

interface Transcript {
  finalText: string
  interimText: string
  /** True until the user speaks again. Silence does not submit a restored text. */
  isRestored?: boolean
}

const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '' }

interface Dictation {
  text: string
  addTranscript(text: string, isFinal: boolean): void
  /** Keeps the words of an utterance whose recognition session ended without a final result. */
  commitInterimText(): void
  /** Submits the text, or cancels if there is none. Resolves to whether the prompt has ended. */
  finishDictation(options: { isInterimIncluded: boolean }): Promise<boolean>
}

function joinText(start: string, end: string): string {
  return capitalizeText(`${start} ${end}`.trim())
}

/** Collects speech for `prompt`. Text that the prompt refuses stays on screen. */
export function useDictation(prompt: StoredDictationPrompt | null): Dictation {
  const systemVoice = useSystemVoice()
  const [transcript, setTranscript] = useState(EMPTY_TRANSCRIPT)
  const text = joinText(transcript.finalText, transcript.interimText)
  const isOpen = prompt !== null
  if (!isOpen && text !== '') setTranscript(EMPTY_TRANSCRIPT)
  const isSubmitDue = text !== '' && transcript.interimText === '' && !transcript.isRestored

  useDictationDraft(prompt?.draftId, text, (finalText) =>
    setTranscript({ finalText, interimText: '', isRestored: true })
  )

  async function submitText(finalText: string): Promise<boolean> {
    if (finalText === '') return runAction(() => prompt?.cancelPrompt())
    setTranscript({ finalText, interimText: '' })
    const isAccepted = await runAction(() => prompt?.submitText(finalText))
    playCommandTone(isAccepted)
    return isAccepted
  }

  const submitFromEffect = useEffectEvent(submitText)

  useEffect(() => {
    if (!isSubmitDue || systemVoice) return
    const timer = setTimeout(() => void submitFromEffect(text), DICTATION_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [text, isSubmitDue, systemVoice])

  useEffect(() => {
    if (!isOpen || !systemVoice) return
    void systemVoice
      .dictateText()
      .catch(showError)
      .then((dictatedText) => submitFromEffect(joinText('', dictatedText ?? '')))
  }, [isOpen, systemVoice])

  return {
    text,
    addTranscript: (addedText, isFinal) =>
      setTranscript(({ finalText }) =>
        isFinal
          ? { finalText: joinText(finalText, addedText), interimText: '' }
          : { finalText, interimText: addedText }
      ),
    commitInterimText: () =>
      setTranscript((current) =>
        current.interimText === ''
          ? current
          : { finalText: joinText(current.finalText, current.interimText), interimText: '' }
      ),
    finishDictation: ({ isInterimIncluded }) =>
      submitText(isInterimIncluded ? text : transcript.finalText)
  }
}
