import { CallFactory, mediaDevices } from '@stream-io/react-native-webrtc'
import { requireNativeModule } from 'expo'
import { AppState, Dimensions, PermissionsAndroid, Platform } from 'react-native'
import InCallManager from 'react-native-incall-manager'

import { createNativeCallService } from '../nativeCallService'

jest.mock('firebase/firestore', () => ({}))
jest.mock('@stream-io/react-native-webrtc', () => ({
  CallFactory: { create: jest.fn() },
  mediaDevices: { getUserMedia: jest.fn(), getDisplayMedia: jest.fn() }
}))
jest.mock('expo', () => {
  const callCapture = { prepareScreenCapture: jest.fn() }
  return { requireNativeModule: () => callCapture }
})
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  stopRingtone: jest.fn()
}))

const factory = { dispose: jest.fn(async () => true) }
const stream = { getAudioTracks: () => [{}], getVideoTracks: () => [{}], release: jest.fn() }
const listener = { onEnded: jest.fn(), onObscuredChange: jest.fn() }

function openMedia({ hasMicrophone = false } = {}) {
  return createNativeCallService({}).openMedia({ hasMicrophone })
}

beforeEach(() => {
  jest.clearAllMocks()
  CallFactory.create.mockResolvedValue(factory)
  mediaDevices.getUserMedia.mockResolvedValue(stream)
  mediaDevices.getDisplayMedia.mockResolvedValue(stream)
})

it('sets the native flag before every screen capture', async () => {
  const { prepareScreenCapture } = requireNativeModule('CallCapture')
  const preparedCounts = []
  mediaDevices.getDisplayMedia.mockImplementation(async () => {
    preparedCounts.push(prepareScreenCapture.mock.calls.length)
    return stream
  })
  const media = await openMedia()

  await media.captureVideo('screen', listener)
  await media.captureVideo('screen', listener)

  expect(preparedCounts).toEqual([1, 2])
})

it('releases the native stream when a capture stops', async () => {
  const capture = await (await openMedia()).captureVideo('camera', listener)

  capture.stop()

  expect(stream.release).toHaveBeenCalledTimes(1)
})

it('closes the audio session and the factory if the microphone fails', async () => {
  mediaDevices.getUserMedia.mockRejectedValue(new Error('The microphone is in use'))

  await expect(openMedia({ hasMicrophone: true })).rejects.toThrow('The microphone is in use')

  expect(InCallManager.stop).toHaveBeenCalled()
  expect(factory.dispose).toHaveBeenCalled()
})

describe('screen capture on Android', () => {
  function setWindowHeight(height) {
    Dimensions.set({ window: { width: 400, height }, screen: { width: 400, height: 860 } })
  }

  async function captureScreen() {
    return (await openMedia()).captureVideo('screen', listener)
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted')
    setWindowHeight(860)
  })

  it('is refused in split screen', async () => {
    setWindowHeight(420)

    await expect(captureScreen()).rejects.toThrow('full-screen window')
  })

  it('ends when split screen begins', async () => {
    const capture = await captureScreen()

    setWindowHeight(420)
    capture.stop()

    expect(listener.onEnded).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['blur', true],
    ['focus', false]
  ])('reports the event %s as isObscured %s', async (eventName, isObscured) => {
    const capture = await captureScreen()

    Object.fromEntries(AppState.addEventListener.mock.calls)[eventName]()
    capture.stop()

    expect(listener.onObscuredChange).toHaveBeenCalledWith(isObscured)
  })
})
