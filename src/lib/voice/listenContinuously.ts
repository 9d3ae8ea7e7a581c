import { getRetryDelayMs } from '@/lib/sync/retryDelay'
import type { SpeechEndReason, SpeechOptions, SpeechRecognizer } from '@/services/speechRecognizer'

/** Lets the echo of the app's own speech fade before the microphone opens. */
export const START_DELAY_MS = 250
const MAX_RESTART_DELAY_MS = 8000
/** A silent session that ends sooner counts as a failure, so that restarts cannot spin. */
const MIN_SESSION_DURATION_MS = 1000

export type RecognitionStatus = 'starting' | 'listening' | 'retrying' | 'denied' | 'unavailable'

interface RecognitionListener {
  onStatus(status: RecognitionStatus): void
  onTranscript(text: string, isFinal: boolean): void
}

/** Restarts each session that ends, until the returned function is called or no retry can help. */
export function listenContinuously(
  recognizer: SpeechRecognizer,
  options: SpeechOptions,
  { onStatus, onTranscript }: RecognitionListener
): () => void {
  let failureCount = 0
  let abortSession: (() => void) | null = null
  let startTimer = setTimeout(startSession, START_DELAY_MS)

  function handleEnd(reason: SpeechEndReason): void {
    if (reason === 'denied' || reason === 'unavailable') return onStatus(reason)
    if (reason === 'finished') {
      failureCount = 0
      return startSession()
    }
    failureCount += 1
    onStatus('retrying')
    const delayMs = Math.min(getRetryDelayMs(failureCount), MAX_RESTART_DELAY_MS)
    startTimer = setTimeout(startSession, delayMs)
  }

  function startSession(): void {
    const startTimeMs = performance.now()
    let hasHeardSpeech = false
    abortSession = recognizer.startSession(options, {
      onStart: () => onStatus('listening'),
      onTranscript(text, isFinal) {
        hasHeardSpeech = true
        failureCount = 0
        onTranscript(text, isFinal)
      },
      onEnd(reason) {
        const isPremature =
          !hasHeardSpeech && performance.now() - startTimeMs < MIN_SESSION_DURATION_MS
        handleEnd(reason === 'finished' && isPremature ? 'failed' : reason)
      }
    })
  }

  onStatus('starting')
  return () => {
    clearTimeout(startTimer)
    abortSession?.()
  }
}
