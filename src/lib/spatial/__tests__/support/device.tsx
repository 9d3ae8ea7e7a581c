import '@/lib/i18n/i18n'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useImperativeHandle } from 'react'

import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { CallManager } from '@/lib/calls/CallManager'
import { CallsContext } from '@/lib/calls/useCalls'
import { createQueryClient } from '@/lib/query/createQueryClient'
import { loadSyncEngine } from '@/lib/sync/syncEngine'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { createFakeSpeechRecognizer } from '@/lib/voice/__tests__/support/fakeSpeechRecognizer'
import { ServicesContext } from '@/services/services'
import { useConnectionStore } from '@/state/connectionStore'
import { createFakeCallService } from '@dev/calls/fakeCallService'
import { IDENTITY_POSE } from '@domain/spatial/types'

jest.mock('firebase/firestore', () => ({}))
jest.mock('@/lib/sync/presence', () => ({ createHeartbeatTransport: () => ({}) }))
jest.mock('@/lib/media/encodeJpeg', () => ({ encodeJpeg: async (uri) => uri }))

const USER = { id: 'user', orgId: 'org', roles: ['expert'] }

export const EQUIPMENT = {
  id: 'pump',
  name: 'Feed pump',
  tagCode: 'P-101',
  tagLocation: '',
  spatialMapId: null,
  coverMediaKey: null,
  gravity: null,
  tagPose: IDENTITY_POSE,
  isTagMoved: false
}

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.clear()
  useConnectionStore.setState({ hasNetwork: true })
})

function createFileStore(files) {
  const getFile = async (path) =>
    files.has(path) ? { uri: `file:///${path}`, sizeBytes: 1 } : null
  function writeText(path, text) {
    files.set(path, text)
    return getFile(path)
  }
  return {
    getFile,
    writeText,
    copyFile: (sourceUri, path) => writeText(path, sourceUri),
    readText: async (path) => files.get(path)
  }
}

/** Starts the app's queues on fake hardware. Passing another device's `files` restarts it. */
export async function startDevice(files = new Map()) {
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
    permissions: { requestPermission: jest.fn(async () => 'granted'), openSettings: jest.fn() },
    auth: { authStateReady: async () => undefined, currentUser: { uid: USER.id } },
    calls: createFakeCallService(),
    headset: null,
    motionSensor: { subscribeToDirection: jest.fn(() => () => undefined) },
    speechRecognizer: createFakeSpeechRecognizer(),
    fileStore: createFileStore(files),
    mediaStore: { put: jest.fn(async () => undefined) },
    callFunction: jest.fn(async () => ({}))
  }
  const queryClient = createQueryClient()
  const engine = await loadSyncEngine(services, queryClient, USER)
  const callManager = new CallManager({ services, userId: USER.id, flushJob: jest.fn() })

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <CurrentUserContext value={USER}>
            <SyncEngineContext value={engine}>
              <CallsContext value={callManager}>{children}</CallsContext>
            </SyncEngineContext>
          </CurrentUserContext>
        </QueryClientProvider>
      </ServicesContext>
    )
  }

  return { files, camera, services, queryClient, engine, wrapper: Providers }
}
