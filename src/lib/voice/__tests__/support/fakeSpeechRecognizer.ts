import { act } from '@testing-library/react-native'

/** `listener` is null while no session is open. */
export function createFakeSpeechRecognizer() {
  const recognizer = {
    listener: null,
    requestPermission: jest.fn(async () => undefined),
    startSession: jest.fn((_options, listener) => {
      recognizer.listener = listener
      listener.onStart()
      return () => void (recognizer.listener = null)
    }),
    endSession(reason) {
      const { listener } = recognizer
      recognizer.listener = null
      listener.onEnd(reason)
    },
    /** Speaks each utterance after a pause that is too short to end a dictation. */
    async sayText(...utterances) {
      for (const text of utterances) {
        await act(() => jest.advanceTimersByTimeAsync(1000))
        await act(async () => recognizer.listener?.onTranscript(text, false))
        await act(async () => recognizer.listener?.onTranscript(text, true))
        await act(() => jest.advanceTimersByTimeAsync(0))
      }
    }
  }
  return recognizer
}
