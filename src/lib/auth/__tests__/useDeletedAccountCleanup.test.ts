import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook } from '@testing-library/react-native'

import { useDeletedAccountCleanup } from '@/lib/auth/useDeletedAccountCleanup'
import { getMediaPath } from '@/lib/media/mediaPaths'
import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { useSessionStore } from '@/state/sessionStore'

const USER = { id: 'user-1' }
const RECORD_KEY = 'stepmark/user-1/outbox/entry-1'
const FILE_PATH = getMediaPath(USER.id, 'photo.jpg')

async function listDataAfterSessionChange(session) {
  const { fileStore, files } = createFakeDevice()
  await AsyncStorage.setItem(RECORD_KEY, '{}')
  await fileStore.writeFile(FILE_PATH)
  useSessionStore.setState({ session: { status: 'active', user: USER } })
  renderHook(useDeletedAccountCleanup, { initialProps: { auth: {}, fileStore } })

  await act(async () => useSessionStore.setState({ session }))

  return [...(await AsyncStorage.getAllKeys()), ...files.keys()]
}

it('deletes records and files once the server confirms that the profile is missing', async () => {
  expect(await listDataAfterSessionChange({ status: 'noOrganisation', account: USER })).toEqual([])
})

it.each([
  ['the user is signed out', { status: 'signedOut' }],
  ['the profile has not loaded', { status: 'loadingUser', account: USER }],
  ['the user is deactivated', { status: 'deactivated', user: USER }],
  ['another account has no profile', { status: 'noOrganisation', account: { id: 'user-2' } }]
])('keeps records and files if %s', async (_title, session) => {
  expect(await listDataAfterSessionChange(session)).toEqual([RECORD_KEY, FILE_PATH])
})

it('revalidates the sign-in of an account without a profile', () => {
  const auth = { currentUser: { reload: jest.fn().mockResolvedValue(undefined) } }
  const { fileStore } = createFakeDevice()
  useSessionStore.setState({ session: { status: 'noOrganisation', account: USER } })

  renderHook(useDeletedAccountCleanup, { initialProps: { auth, fileStore } })

  expect(auth.currentUser.reload).toHaveBeenCalledTimes(1)
})
