import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent
} from 'expo-speech-recognition'

import type { SpeechEndReason, SpeechListener } from '@/services/speechRecognizer'

export const UTTERANCE_TIMEOUT_MS = 1200

const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechEndReason>> = {
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable'
}

/**
 * iOS 18 and Android 13 mark the end of each utterance. Earlier versions extend one transcript
 * indefinitely, so a transcript that stays unchanged for `UTTERANCE_TIMEOUT_MS` ends the session.
 */
export function startNativeSession(
  options: ExpoSpeechRecognitionOptions,
  listener: SpeechListener
): () => void {
  let endReason: SpeechEndReason | null = null
  let pendingText = ''
  let isStopping = false
  let utteranceTimer: ReturnType<typeof setTimeout> | undefined

  function stopSession(): void {
    isStopping = true
    ExpoSpeechRecognitionModule.stop()
  }

  function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    const text = results[0]?.transcript.trim() ?? ''
    if (text === '' || (text === pendingText && !isFinal)) return
    pendingText = text
    if (isStopping) return

    clearTimeout(utteranceTimer)
    if (isFinal) pendingText = ''
    else utteranceTimer = setTimeout(stopSession, UTTERANCE_TIMEOUT_MS)
    listener.onTranscript(text, isFinal)
  }

  function handleEnd(): void {
    // An `end` before any `start` or error belongs to the previous, aborted session.
    if (!endReason) return
    removeListeners()
    if (isStopping) listener.onTranscript(pendingText, true)
    listener.onEnd(isStopping ? 'finished' : endReason)
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', () => {
      endReason = 'finished'
      listener.onStart()
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (error !== 'aborted') endReason = END_REASONS[error] ?? 'failed'
    }),
    ExpoSpeechRecognitionModule.addListener('result', handleResult),
    ExpoSpeechRecognitionModule.addListener('end', handleEnd)
  ]

  function removeListeners(): void {
    clearTimeout(utteranceTimer)
    for (const subscription of subscriptions) subscription.remove()
  }

  ExpoSpeechRecognitionModule.start({ ...options, continuous: true, interimResults: true })
  return () => {
    removeListeners()
    ExpoSpeechRecognitionModule.abort()
  }
}
