import AsyncStorage from '@react-native-async-storage/async-storage'
import { Paths } from 'expo-file-system'
import { useEffect, useImperativeHandle } from 'react'

import { expoFileStore } from '@/adapters/expoFileStore'
import { createFakeSpeechRecognizer } from '@/lib/voice/__tests__/support/fakeSpeechRecognizer'
import { useConnectionStore } from '@/state/connectionStore'
import { createFakeCallService } from '@dev/calls/fakeCallService'
import { createFakeMediaStore } from '@dev/fakes/fakeMediaStore'

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.clear()
  for (const entry of Paths.document.list()) entry.delete()
  useConnectionStore.setState({ hasNetwork: true })
})

/** Records and files last for one test, so a second call in it is a restart of the same device. */
export function createFakeServices(userId) {
  /** `props` is null while the camera is not mounted. */
  const camera = { props: null, performHitTest: jest.fn(async () => []), capturePhoto: jest.fn() }

  function FakeArCamera({ ref, ...props }) {
    useImperativeHandle(ref, () => camera, [])
    useEffect(() => {
      camera.props = props
      return () => void (camera.props = null)
    })
    return null
  }

  const services = {
    ar: { ArCamera: FakeArCamera, isSupported: jest.fn(async () => true) },
    auth: { authStateReady: async () => undefined, currentUser: userId && { uid: userId } },
    callFunction: jest.fn(async () => ({ serverTimeMs: Date.now() })),
    calls: createFakeCallService(),
    // The URLs of the fake media store are local files.
    fileStore: { ...expoFileStore, downloadFile: expoFileStore.copyFile },
    headset: null,
    mediaCapture: { takePhoto: async () => ({ kind: 'photo', uri: 'file:///photo.jpg' }) },
    mediaStore: createFakeMediaStore(expoFileStore),
    motionSensor: { subscribeToDirection: jest.fn(() => () => undefined) },
    permissions: { requestPermission: jest.fn(async () => 'granted'), openSettings: jest.fn() },
    pushReceiver: {
      getPermissionStatus: async () => 'undetermined',
      disablePush: async () => undefined,
      subscribeToTaps: () => () => undefined
    },
    speechRecognizer: createFakeSpeechRecognizer(),
    TagScanner: () => null
  }
  return { camera, services }
}
