import { listenContinuously, START_DELAY_MS } from '@/lib/voice/listenContinuously'

import { createFakeSpeechRecognizer } from './support/fakeSpeechRecognizer'

function startListening() {
  jest.useFakeTimers()
  const recognizer = createFakeSpeechRecognizer()
  const listener = { onStatus: jest.fn(), onTranscript: jest.fn() }
  const stopListening = listenContinuously(recognizer, { language: 'en', phrases: [] }, listener)
  jest.advanceTimersByTime(START_DELAY_MS)
  return { recognizer, stopListening }
}

function measureRestartDelayMs(recognizer, endReason) {
  const endTimeMs = Date.now()
  recognizer.endSession(endReason)
  if (!recognizer.listener) jest.advanceTimersToNextTimer()
  return recognizer.listener && Date.now() - endTimeMs
}

it('restarts at once after an utterance', () => {
  const { recognizer } = startListening()
  recognizer.listener.onTranscript('next step', true)

  expect(measureRestartDelayMs(recognizer, 'finished')).toBe(0)
})

it('doubles the delay after each failure, up to 8 s', () => {
  const { recognizer } = startListening()

  const delaysMs = Array.from({ length: 5 }, () => measureRestartDelayMs(recognizer, 'failed'))

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 8000])
})

it('resets the delay once speech is heard', () => {
  const { recognizer } = startListening()
  measureRestartDelayMs(recognizer, 'failed')

  recognizer.listener.onTranscript('next', false)

  expect(measureRestartDelayMs(recognizer, 'failed')).toBe(1000)
})

it('delays the restart of a silent session that ends immediately', () => {
  expect(measureRestartDelayMs(startListening().recognizer, 'finished')).toBe(1000)
})

it.each(['denied', 'unavailable'])('does not restart a session that is %s', (endReason) => {
  expect(measureRestartDelayMs(startListening().recognizer, endReason)).toBeNull()
})

it('cancels a scheduled restart when it is stopped', () => {
  const { recognizer, stopListening } = startListening()
  recognizer.endSession('failed')

  stopListening()
  jest.runAllTimers()

  expect(recognizer.startSession).toHaveBeenCalledTimes(1)
})
