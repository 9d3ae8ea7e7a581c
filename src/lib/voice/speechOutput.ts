import { randomUUID } from 'expo-crypto'
import { speak, stop } from 'expo-speech'
import { create } from 'zustand'

const useSpeechStore = create<{ utteranceId: string | null }>()(() => ({ utteranceId: null }))

function isCurrentUtterance(utteranceId: string): boolean {
  return useSpeechStore.getState().utteranceId === utteranceId
}

/** True from the call of `speakText`, so that speech recognition can stop before any sound. */
export function useIsSpeaking(): boolean {
  return useSpeechStore(({ utteranceId }) => utteranceId !== null)
}

/** Replaces the current utterance, which the platforms would otherwise finish first. */
export async function speakText(text: string, language: string): Promise<void> {
  const utteranceId = randomUUID()
  // The callback of a replaced utterance can arrive after its successor has started.
  function handleEnd(): void {
    if (isCurrentUtterance(utteranceId)) useSpeechStore.setState({ utteranceId: null })
  }

  useSpeechStore.setState({ utteranceId })
  await stop()
  if (!isCurrentUtterance(utteranceId)) return
  speak(text, { language, onDone: handleEnd, onStopped: handleEnd, onError: handleEnd })
}

export function stopSpeaking(): void {
  useSpeechStore.setState({ utteranceId: null })
  void stop()
}
