/** `finished` is a normal end, after an utterance or a silence. `failed` may pass by itself. */
export type SpeechEndReason = 'finished' | 'failed' | 'denied' | 'unavailable'

export interface SpeechOptions {
  /** A primary language subtag, such as `en`. */
  language: string
  /** The phrases that recognition favours. */
  phrases: string[]
}

export interface SpeechListener {
  onStart(): void
  /** `text` is the current utterance only. Each utterance is final at most once. */
  onTranscript(text: string, isFinal: boolean): void
  onEnd(reason: SpeechEndReason): void
}

export interface SpeechRecognizer {
  /** Shows the system prompts that are still due. A refusal ends each session as `denied`. */
  requestPermission(): Promise<void>
  /** Run one session at a time. The returned function aborts it without further callbacks. */
  startSession(options: SpeechOptions, listener: SpeechListener): () => void
}
