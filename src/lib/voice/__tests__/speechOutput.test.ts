import { act, renderHook } from '@testing-library/react-native'
import { speak } from 'expo-speech'

import { speakText, stopSpeaking, useIsSpeaking } from '@/lib/voice/speechOutput'

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

it.each(['onDone', 'onStopped', 'onError'])('reports speaking until %s', async (callbackName) => {
  const { result } = renderHook(useIsSpeaking)
  await act(() => speakText('Close the valve', 'en'))
  expect(result.current).toBe(true)

  act(() => speak.mock.lastCall[1][callbackName]())

  expect(result.current).toBe(false)
})

it('keeps reporting speaking when a replaced utterance stops late', async () => {
  const { result } = renderHook(useIsSpeaking)
  await act(() => speakText('Close the valve', 'en'))
  const { onStopped } = speak.mock.lastCall[1]
  await act(() => speakText('Read the gauge', 'en'))

  act(() => onStopped())

  expect(result.current).toBe(true)
})

it('does not start an utterance that was stopped before it began', async () => {
  const speech = speakText('Close the valve', 'en')

  stopSpeaking()
  await speech

  expect(speak).not.toHaveBeenCalled()
})
