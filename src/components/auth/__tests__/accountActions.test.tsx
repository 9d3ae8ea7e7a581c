import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { pressControl } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { DeactivatedScreen } from '@/components/auth/DeactivatedScreen'
import { DeleteAccountSheet } from '@/components/auth/DeleteAccountSheet'
import { SignOutSheet } from '@/components/auth/SignOutSheet'
import { showError } from '@/lib/feedback/toast'
import { getMediaPath } from '@/lib/media/mediaPaths'
import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { createSyncStore } from '@/state/syncStore'
import { DomainError } from '@domain/common/errors'

jest.mock('@/lib/feedback/toast')

function createEngineWithUnsentWork() {
  const store = createSyncStore()
  const entry = { streamId: 'job-1', title: 'Pump service' }
  store.setState({
    outboxEntries: [entry, entry],
    uploads: [{ ownerId: 'job-1', title: 'Pump service' }]
  })
  return { store }
}

it('warns about unsent work before signing out', async () => {
  await renderWithServices(<SignOutSheet />, { engine: createEngineWithUnsentWork() })

  expect(screen.getByText('3 items are not sent yet')).toBeOnTheScreen()
})

it('signs out an account that has no organisation', async () => {
  const auth = { signOut: jest.fn() }
  await renderWithServices(<SignOutSheet />, { services: { auth }, user: null })

  await pressControl('button', 'Sign out')

  expect(auth.signOut).toHaveBeenCalledTimes(1)
})

it('disables account deletion while work is unsent', async () => {
  await renderWithServices(<DeleteAccountSheet />, { engine: createEngineWithUnsentWork() })

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled()
})

it('stays signed in when the server refuses the deletion', async () => {
  const error = new DomainError('team.last_admin', 'No other admin')
  const services = { auth: { signOut: jest.fn() }, callFunction: () => Promise.reject(error) }
  await renderWithServices(<DeleteAccountSheet />, { services })

  await pressControl('button', 'Delete my account')

  expect(showError).toHaveBeenCalledWith(error)
  expect(services.auth.signOut).not.toHaveBeenCalled()
})

describe.each([
  ['an account deletion', { store: createSyncStore() }],
  ['a deletion that is retried after the server has deleted the profile', null]
])('%s', (_title, engine) => {
  async function deleteAccount(fileStore) {
    const auth = { currentUser: { uid: 'user-1' }, signOut: async () => (auth.currentUser = null) }
    const services = { auth, fileStore, callFunction: jest.fn() }
    await renderWithServices(<DeleteAccountSheet />, { services, engine })
    await pressControl('button', 'Delete my account')
  }

  it('removes the records of that user only', async () => {
    await AsyncStorage.clear()
    await AsyncStorage.setItem('stepmark/user-1/drafts/draft-1', '{}')
    await AsyncStorage.setItem('stepmark/user-10/drafts/draft-2', '{}')

    await deleteAccount(createFakeDevice().fileStore)

    expect(await AsyncStorage.getAllKeys()).toEqual(['stepmark/user-10/drafts/draft-2'])
  })

  it('removes the files of that user only', async () => {
    const { fileStore, files } = createFakeDevice()
    await fileStore.writeFile(getMediaPath('user-1', 'photo.jpg'))
    await fileStore.writeFile(getMediaPath('user-10', 'photo.jpg'))

    await deleteAccount(fileStore)

    expect([...files.keys()]).toEqual([getMediaPath('user-10', 'photo.jpg')])
  })
})

it('lists the unsent changes and files of a deactivated member by job', async () => {
  await renderWithServices(<DeactivatedScreen />, { engine: createEngineWithUnsentWork() })

  expect(screen.getByText('Pump service')).toBeOnTheScreen()
  expect(screen.getByText('2 changes · 1 file')).toBeOnTheScreen()
})
