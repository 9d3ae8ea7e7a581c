import { CallFactory, mediaDevices, MediaStream } from '@stream-io/react-native-webrtc'
import { requireNativeModule } from 'expo'
import { PermissionsAndroid, Platform } from 'react-native'
import InCallManager from 'react-native-incall-manager'

import { scheduleWakeLockRenewal } from '@/lib/lifecycle/screenWakeLock'

import { createNativeCallService } from '../nativeCallService'

jest.mock('@/lib/lifecycle/screenWakeLock', () => ({ scheduleWakeLockRenewal: jest.fn() }))
jest.mock('firebase/firestore', () => ({}))
jest.mock('@stream-io/react-native-webrtc', () => ({
  CallFactory: { create: jest.fn() },
  MediaStream: jest.fn((tracks) => ({ getVideoTracks: () => tracks, release: jest.fn() })),
  MediaStreamTrack: jest.fn((trackInfo) => trackInfo),
  mediaDevices: { getUserMedia: jest.fn(), getDisplayMedia: jest.fn() }
}))
jest.mock('expo', () => {
  const callCapture = { prepareScreenCapture: jest.fn(), createWindowTrack: jest.fn() }
  return { requireNativeModule: () => callCapture }
})
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  stopRingtone: jest.fn()
}))

const factory = { dispose: jest.fn(async () => true) }
const stream = { getAudioTracks: () => [{}], getVideoTracks: () => [{}], release: jest.fn() }
const listener = { onEnded: jest.fn() }

function openMedia({ hasMicrophone = false } = {}) {
  return createNativeCallService({}).openMedia({ hasMicrophone })
}

beforeEach(() => {
  jest.clearAllMocks()
  CallFactory.create.mockResolvedValue(factory)
  mediaDevices.getUserMedia.mockResolvedValue(stream)
  mediaDevices.getDisplayMedia.mockResolvedValue(stream)
})

it('sets the native flag before every screen capture on iOS', async () => {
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

  capture.stopCapture()

  expect(stream.release).toHaveBeenCalledTimes(1)
})

it('closes the audio session and the factory if the microphone fails', async () => {
  mediaDevices.getUserMedia.mockRejectedValue(new Error('The microphone is in use'))

  await expect(openMedia({ hasMicrophone: true })).rejects.toThrow('The microphone is in use')

  expect(InCallManager.stop).toHaveBeenCalled()
  expect(factory.dispose).toHaveBeenCalled()
})

it('renews the wake lock that InCallManager releases at the end of a call', async () => {
  const media = await openMedia()

  media.closeMedia()

  expect(scheduleWakeLockRenewal).toHaveBeenCalledTimes(1)
})

describe('screen capture on Android', () => {
  const { createWindowTrack } = requireNativeModule('CallCapture')

  async function captureScreen() {
    return (await openMedia()).captureVideo('screen', listener)
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted')
    createWindowTrack.mockResolvedValue('window-track')
  })

  it("returns the track of the app's window", async () => {
    const { track } = await captureScreen()

    expect(track).toMatchObject({ id: 'window-track', kind: 'video', remote: false })
  })

  it('releases its stream when it stops', async () => {
    const capture = await captureScreen()

    capture.stopCapture()

    expect(MediaStream.mock.results[0].value.release).toHaveBeenCalledTimes(1)
  })

  it('does not fall back to the whole display', async () => {
    createWindowTrack.mockRejectedValue(new Error('Window capture requires API level 26'))

    await expect(captureScreen()).rejects.toThrow('API level 26')

    expect(mediaDevices.getDisplayMedia).not.toHaveBeenCalled()
  })
})
