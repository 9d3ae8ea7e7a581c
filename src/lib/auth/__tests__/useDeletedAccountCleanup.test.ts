import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { useDeletedAccountCleanup } from '@/lib/auth/useDeletedAccountCleanup'
import { getMediaPath } from '@/lib/media/mediaPaths'
import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { useConnectionStore } from '@/state/connectionStore'
import { useSessionStore } from '@/state/sessionStore'

const USER = { id: 'user-1' }
const RECORD_KEY = 'stepmark/user-1/outbox/entry-1'
const FILE_PATH = getMediaPath(USER.id, 'photo.jpg')
const SIGNED_OUT = { status: 'signedOut' }

jest.useFakeTimers()

beforeEach(async () => {
  await AsyncStorage.clear()
  useConnectionStore.setState({ hasNetwork: true })
})

async function reportAllDeleted(_definition, request) {
  return request
}

/** Launches with the stored session of `USER`, which then changes to `session`. */
async function launchApp(session, callFunction = async () => ({ userIds: [] })) {
  const { fileStore, files } = createFakeDevice()
  const auth = { currentUser: { reload: jest.fn(async () => undefined) } }
  await AsyncStorage.setItem(RECORD_KEY, '{}')
  await fileStore.writeFile(FILE_PATH)
  useSessionStore.setState({ session: { status: 'active', user: USER } })
  renderHook(useDeletedAccountCleanup, { initialProps: { auth, fileStore, callFunction } })
  await act(async () => useSessionStore.setState({ session }))

  async function listData() {
    await advanceTime()
    return [...(await AsyncStorage.getAllKeys()), ...files.keys()]
  }
  return { auth, listData }
}

it('deletes records and files once the server confirms that the profile is missing', async () => {
  const { listData } = await launchApp({ status: 'noOrganisation', account: USER })

  expect(await listData()).toEqual([])
})

it.each([
  ['nobody', SIGNED_OUT],
  ['another user', { status: 'active', user: { id: 'user-2' } }]
])('deletes the data of a deleted account while %s is signed in', async (_title, session) => {
  const { listData } = await launchApp(session, reportAllDeleted)

  expect(await listData()).toEqual([])
})

it.each([
  ['the user is signed out', SIGNED_OUT],
  ['the profile has not loaded', { status: 'loadingUser', account: USER }],
  ['the user is deactivated', { status: 'deactivated', user: USER }],
  ['another account has no profile', { status: 'noOrganisation', account: { id: 'user-2' } }]
])('keeps the data of an existing account if %s', async (_title, session) => {
  const { listData } = await launchApp(session)

  expect(await listData()).toEqual([RECORD_KEY, FILE_PATH])
})

it('keeps the data if the request fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)

  const { listData } = await launchApp(SIGNED_OUT, () => Promise.reject(new Error('Timeout')))

  expect(await listData()).toEqual([RECORD_KEY, FILE_PATH])
})

it('defers the deletion after an offline start until the network returns', async () => {
  useConnectionStore.setState({ hasNetwork: false })
  const { listData } = await launchApp(SIGNED_OUT, reportAllDeleted)
  expect(await listData()).toEqual([RECORD_KEY, FILE_PATH])

  act(() => useConnectionStore.setState({ hasNetwork: true }))

  expect(await listData()).toEqual([])
})

it('keeps the records that belong to no user', async () => {
  const deviceKeys = ['stepmark/preferences', 'stepmark/device/session/signedIn']
  for (const key of deviceKeys) await AsyncStorage.setItem(key, '{}')

  const { listData } = await launchApp(SIGNED_OUT, reportAllDeleted)

  expect(await listData()).toEqual(deviceKeys)
})

it('revalidates the sign-in of an account without a profile', async () => {
  const { auth } = await launchApp({ status: 'noOrganisation', account: USER })

  expect(auth.currentUser.reload).toHaveBeenCalledTimes(1)
})
