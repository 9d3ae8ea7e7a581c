import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook } from '@testing-library/react-native'
import { router } from 'expo-router'

import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { visibleThreadStore } from '@/lib/messages/useVisibleThread'
import { useRemovePushToken } from '@/lib/push/useRemovePushToken'
import { listenToDocument } from '@/lib/query/listeners'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { NotificationsProvider } from '@/providers/NotificationsProvider'
import { QueryProvider } from '@/providers/QueryProvider'
import { ServicesContext } from '@/services/services'
import { useConnectionStore } from '@/state/connectionStore'
import { useSessionStore } from '@/state/sessionStore'

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }))
jest.mock('@/lib/feedback/toast', () => ({ showToast: jest.fn() }))
jest.mock('@/lib/query/documents', () => ({ getDocument: jest.fn() }))
jest.mock('@/lib/query/listeners', () => ({ listenToDocument: jest.fn() }))
jest.useFakeTimers()

const DATA = { kind: 'message_posted', screen: 'inbox', jobId: 'job-1', recipientId: 'ana' }

let responseDelay, userIdsByToken, pushReceiver

beforeEach(async () => {
  jest.clearAllMocks()
  await AsyncStorage.clear()
  visibleThreadStore.setState({ jobId: null })
  responseDelay = null
  userIdsByToken = {}
  pushReceiver = {
    getPermissionStatus: async () => 'granted',
    enablePush: jest.fn(async () => ({ token: 'token-1', platform: 'ios' })),
    disablePush: jest.fn(async () => undefined),
    subscribeToTokens: jest.fn(),
    subscribeToTaps: jest.fn()
  }
})

function flushTasks() {
  return act(() => jest.advanceTimersByTimeAsync(10))
}

async function signIn(userId) {
  async function callFunction({ name }, { token }) {
    await responseDelay
    if (name === 'registerPushToken') userIdsByToken[token] = userId
    else if (userIdsByToken[token] === userId) delete userIdsByToken[token]
  }

  const user = { id: userId, roles: ['operator'] }
  const services = { pushReceiver, callFunction }
  useSessionStore.setState({ session: { status: 'active', user } })
  useConnectionStore.setState({ hasNetwork: true })
  const { result, unmount } = renderHook(useRemovePushToken, {
    wrapper: ({ children }) => (
      <QueryProvider>
        <ServicesContext value={services}>
          <CurrentUserContext value={user}>
            <SyncEngineContext value={{ callFunction }}>
              <NotificationsProvider>{children}</NotificationsProvider>
            </SyncEngineContext>
          </CurrentUserContext>
        </ServicesContext>
      </QueryProvider>
    )
  })
  // The first flush reads the permission, and the second registers the device.
  await flushTasks()
  await flushTasks()

  async function signOut({ hasNetwork }) {
    act(() => useConnectionStore.setState({ hasNetwork }))
    await result.current()
    useSessionStore.setState({ session: { status: 'signedOut' } })
    unmount()
  }

  return { signOut, unmount }
}

describe('the push token', () => {
  it('is not registered without the permission', async () => {
    pushReceiver.getPermissionStatus = async () => 'undetermined'

    await signIn('ana')

    expect(userIdsByToken).toEqual({})
  })

  it('is replaced when the system refreshes it', async () => {
    await signIn('ana')

    await pushReceiver.subscribeToTokens.mock.lastCall[0]({ token: 'token-2', platform: 'ios' })

    expect(userIdsByToken).toEqual({ 'token-2': 'ana' })
  })

  it('is removed from the server on sign-out', async () => {
    const { signOut } = await signIn('ana')
    expect(userIdsByToken).toEqual({ 'token-1': 'ana' })

    await signOut({ hasNetwork: true })

    expect(userIdsByToken).toEqual({})
  })

  it('is disabled on the device by an offline sign-out', async () => {
    const { signOut } = await signIn('ana')

    await signOut({ hasNetwork: false })

    expect(pushReceiver.disablePush).toHaveBeenCalledWith('ana')
  })

  it('belongs to the next user before the device shows pushes again', async () => {
    const { signOut } = await signIn('ana')
    await signOut({ hasNetwork: false })
    let ownerIdWhenEnabled
    pushReceiver.enablePush.mockImplementation(async () => {
      ownerIdWhenEnabled = userIdsByToken['token-1']
      return { token: 'token-1', platform: 'ios' }
    })

    await signIn('ben')

    expect(ownerIdWhenEnabled).toBe('ben')
  })

  it('is not enabled by a registration that completes after sign-out', async () => {
    const firstLaunch = await signIn('ana')
    firstLaunch.unmount()
    pushReceiver.enablePush.mockClear()
    responseDelay = new Promise((resolve) => setTimeout(resolve, 1000))
    const { signOut } = await signIn('ana')

    await signOut({ hasNetwork: false })
    await jest.advanceTimersByTimeAsync(1000)

    expect(pushReceiver.enablePush).not.toHaveBeenCalled()
  })

  it('stays enabled when the app unmounts while signed in', async () => {
    const { unmount } = await signIn('ana')

    unmount()

    expect(pushReceiver.disablePush).not.toHaveBeenCalled()
  })
})

describe('a tapped notification', () => {
  it.each([
    ['ana', [['/inbox/job-1']]],
    ['ben', []]
  ])('navigates only for its recipient (signed in: %s)', async (userId, expectedCalls) => {
    await signIn(userId)

    pushReceiver.subscribeToTaps.mock.lastCall[0](DATA)

    expect(router.navigate.mock.calls).toEqual(expectedCalls)
  })
})

describe('a banner', () => {
  async function listBannerTexts(deliveryIds) {
    await signIn('ana')
    const { onData } = listenToDocument.mock.lastCall[1]
    for (const deliveryId of deliveryIds) onData({ deliveryId, body: deliveryId, data: DATA })
    return showToast.mock.calls.map(([{ message }]) => message)
  }

  it('is not shown for a notification that arrived before the app was open', async () => {
    expect(await listBannerTexts(['old'])).toEqual([])
  })

  it('is shown once for a new notification', async () => {
    expect(await listBannerTexts(['old', 'new', 'new'])).toEqual(['new'])
  })

  it('is not shown for the visible thread', async () => {
    visibleThreadStore.setState({ jobId: DATA.jobId })

    expect(await listBannerTexts(['old', 'new'])).toEqual([])
  })
})
