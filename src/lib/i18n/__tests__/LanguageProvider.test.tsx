import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { useLocales } from 'expo-localization'
import { sendPasswordResetEmail } from 'firebase/auth'
import { updateDoc, waitForPendingWrites } from 'firebase/firestore'

import { advanceTime, pressControl } from '@/__tests__/support/interactions'
import { createUserFixture } from '@/__tests__/support/organisationFixture'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { LanguageSection } from '@/components/settings/LanguageSection'
import { requestPasswordReset } from '@/lib/auth/authRequests'
import { i18n } from '@/lib/i18n/i18n'
import { usePreferencesStore } from '@/state/preferencesStore'
import { useSessionStore } from '@/state/sessionStore'

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }))
jest.mock('firebase/auth', () => ({ sendPasswordResetEmail: jest.fn(async () => undefined) }))
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('@/__tests__/support/fakeFirestore'),
  updateDoc: jest.fn(async () => undefined),
  waitForPendingWrites: jest.fn()
}))

const USER = createUserFixture({ language: 'en' })
const SPANISH_WRITE = [{ path: `users/${USER.id}` }, { language: 'es' }]

function setDeviceLanguages(...languageTags) {
  useLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })))
}

async function setSessionUser(fields = {}) {
  const user = { ...USER, ...fields }
  act(() => useSessionStore.setState({ session: { status: 'active', user } }))
  await advanceTime()
}

async function selectSpanish() {
  await renderWithServices(<LanguageSection />)
  await setSessionUser()
  await pressControl('radio', 'Español')
}

async function restartApp() {
  screen.unmount()
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  usePreferencesStore.setState({ pendingLanguages: {} })
  await AsyncStorage.multiSet(storedEntries)
  await usePreferencesStore.persist.rehydrate()
  await renderWithServices(<LanguageSection />)
}

beforeEach(() => {
  updateDoc.mockClear()
  waitForPendingWrites.mockResolvedValue(undefined)
  setDeviceLanguages('en-GB')
  useSessionStore.setState({ session: { status: 'signedOut' } })
  usePreferencesStore.setState({ pendingLanguages: {} })
})

it.each([
  [['es-MX'], 'es'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['en-US', 'es-US'], 'en'],
  [['de-DE'], 'en']
])('resolves the device languages %j to %s before sign-in', async (languageTags, expected) => {
  setDeviceLanguages(...languageTags)

  await renderWithServices(<LanguageSection />)

  expect(i18n.language).toBe(expected)
})

it('requests the password reset e-mail in the current language', async () => {
  setDeviceLanguages('es-ES')
  await renderWithServices(<LanguageSection />)

  await requestPasswordReset({}, { email: USER.email })

  expect(sendPasswordResetEmail).toHaveBeenCalledWith({ languageCode: 'es' }, USER.email)
})

it('uses the language of the user document after sign-in', async () => {
  await renderWithServices(<LanguageSection />)

  await setSessionUser({ language: 'es' })

  expect(screen.getByText('Idioma')).toBeOnTheScreen()
})

it('applies a selection before the user document changes', async () => {
  await selectSpanish()

  expect(screen.getByText('Idioma')).toBeOnTheScreen()
})

it('writes a selection to the user document once', async () => {
  await selectSpanish()
  await setSessionUser({ language: 'es' })

  expect(updateDoc.mock.calls).toEqual([SPANISH_WRITE])
})

it('repeats an unacknowledged write after a restart', async () => {
  waitForPendingWrites.mockReturnValue(new Promise(() => undefined))
  await selectSpanish()
  await setSessionUser({ language: 'es' })

  await restartApp()

  expect(updateDoc.mock.calls).toEqual([SPANISH_WRITE, SPANISH_WRITE])
})

it('follows a change from another device once its own write is acknowledged', async () => {
  await selectSpanish()
  await setSessionUser({ language: 'es' })

  await setSessionUser({ language: 'en' })

  expect(i18n.language).toBe('en')
})

it('does not apply a pending language to the next user of the device', async () => {
  await selectSpanish()

  await setSessionUser({ id: 'other-user' })

  expect(i18n.language).toBe('en')
})
