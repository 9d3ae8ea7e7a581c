import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition'

import { createExpoSpeechRecognizer } from '@/adapters/speech/expoSpeechRecognizer'
import { UTTERANCE_TIMEOUT_MS } from '@/adapters/speech/startNativeSession'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-AU' }] }))
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }))

const subscriptions = new Set()

beforeEach(() => {
  jest.useFakeTimers()
  subscriptions.clear()
  Object.assign(nativeModule, {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getPermissionsAsync: async () => ({ granted: true }),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ['en-AU', 'en-GB', 'es-ES'] }),
    addListener(eventName, handler) {
      const subscription = { eventName, handler, remove: () => subscriptions.delete(subscription) }
      subscriptions.add(subscription)
      return subscription
    }
  })
})

function emitEvent(name, payload = null) {
  for (const { eventName, handler } of [...subscriptions]) if (eventName === name) handler(payload)
}

function emitResult(transcript, isFinal) {
  emitEvent('result', { isFinal, results: [{ transcript, confidence: 0, segments: [] }] })
}

async function startSession(recognizer = createExpoSpeechRecognizer()) {
  const utterances = []
  const onEnd = jest.fn()
  const abortSession = recognizer.startSession(
    { language: 'en', phrases: ['next step'] },
    { onStart: jest.fn(), onEnd, onTranscript: (text, isFinal) => isFinal && utterances.push(text) }
  )
  await jest.advanceTimersByTimeAsync(0)
  return { utterances, onEnd, abortSession }
}

describe('utterances', () => {
  it('ends the growing transcript of iOS 17 after a silence', async () => {
    const { utterances } = await startSession()
    emitEvent('start')
    nativeModule.stop.mockImplementation(() => {
      emitResult('Go to step 2', true)
      emitEvent('end')
    })

    emitResult('Go to', false)
    emitResult('Go to step to', false)
    jest.advanceTimersByTime(UTTERANCE_TIMEOUT_MS)

    expect(utterances).toEqual(['Go to step 2'])
  })

  it('reports each segment of iOS 18 without its leading space', async () => {
    const { utterances } = await startSession()

    emitResult('Next step', true)
    emitResult(' Place', false)
    emitResult(' Place here', true)
    emitEvent('result', { isFinal: true, results: [] })

    expect(utterances).toEqual(['Next step', 'Place here'])
  })

  it('keeps the session of Android 13 open after a segment', async () => {
    await startSession()

    emitResult('next', false)
    emitResult('next step', true)
    jest.advanceTimersByTime(UTTERANCE_TIMEOUT_MS)

    expect(nativeModule.stop).not.toHaveBeenCalled()
  })

  it('keeps the utterance when Android answers stop with an error', async () => {
    const { utterances } = await startSession()
    emitResult('take photo', false)
    jest.advanceTimersByTime(UTTERANCE_TIMEOUT_MS)

    emitEvent('error', { error: 'client', message: 'Other client side errors.', code: 5 })
    emitEvent('end')

    expect(utterances).toEqual(['take photo'])
  })

  it('does not report the start of an interrupted sentence as an utterance', async () => {
    const { utterances } = await startSession()
    emitResult('Place', false)

    emitEvent('error', { error: 'interrupted', message: '' })
    emitEvent('end')

    expect(utterances).toEqual([])
  })
})

describe('the end of a session', () => {
  it.each([
    ['no-speech', 'finished'],
    ['network', 'failed'],
    ['busy', 'failed'],
    ['not-allowed', 'denied']
  ])('maps the error %s to %s', async (error, expectedReason) => {
    const { onEnd } = await startSession()

    emitEvent('error', { error, message: '' })
    emitEvent('end')

    expect(onEnd.mock.calls).toEqual([[expectedReason]])
  })

  it('ignores the late events of an aborted session', async () => {
    const { abortSession } = await startSession()
    abortSession()
    const { onEnd } = await startSession()

    emitEvent('error', { error: 'aborted', message: 'Speech recognition aborted.' })
    emitEvent('end')

    expect(onEnd).not.toHaveBeenCalled()
  })

  it('is denied without the permission', async () => {
    nativeModule.getPermissionsAsync = async () => ({ granted: false })

    expect((await startSession()).onEnd).toHaveBeenCalledWith('denied')
  })

  it('is unavailable without a recognition service', async () => {
    nativeModule.isRecognitionAvailable = () => false

    expect((await startSession()).onEnd).toHaveBeenCalledWith('unavailable')
  })
})

describe('the model', () => {
  it('runs on the device, in the region of the device', async () => {
    await startSession()

    expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-AU',
      requiresOnDeviceRecognition: true
    })
  })

  it('is the system service when Android has no installed model', async () => {
    nativeModule.getSupportedLocales = async () => ({ installedLocales: [] })

    await startSession()

    expect(nativeModule.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(false)
  })

  it('is the system service after iOS reports missing assets', async () => {
    const recognizer = createExpoSpeechRecognizer()
    await startSession(recognizer)
    emitEvent('error', { error: 'service-not-allowed', message: 'Assets are not installed' })
    emitEvent('end')

    await startSession(recognizer)

    expect(nativeModule.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(false)
  })
})
