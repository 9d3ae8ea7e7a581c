import { randomUUID } from 'node:crypto'

import type { BrowserContextOptions } from '@playwright/test'
import { deleteApp } from 'firebase/app'
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth'

import { createFirebaseBackend } from '@/adapters/firebaseBackend'
import { DEV_BACKEND_CONFIG, PREVIEW_URL } from '@dev/environment'
import { DEV_SETTINGS_KEY, type DevSettings } from '@dev/menu/devSettings'
import type { TestLogin } from '@dev/seed/testLogins'

type Credentials = Omit<TestLogin, 'roles'>
type StorageEntry = Record<'name' | 'value', string>

/** Signs in outside the browser, and returns the entry in which Firebase Auth keeps a session. */
async function createAuthEntry({ email, password }: Credentials): Promise<StorageEntry> {
  const { auth } = createFirebaseBackend(DEV_BACKEND_CONFIG, inMemoryPersistence, randomUUID())
  const { user } = await signInWithEmailAndPassword(auth, email, password)
  const value = JSON.stringify(user)
  await deleteApp(auth.app)
  return { name: `firebase:authUser:${DEV_BACKEND_CONFIG.apiKey}:[DEFAULT]`, value }
}

/** The browser storage of a device on which `account` is signed in, or nobody for null. */
export async function createStorageState(
  account: Credentials | null,
  devSettings: Partial<DevSettings> = {}
): Promise<BrowserContextOptions['storageState']> {
  const state = { isMenuHidden: true, noiseSeed: account?.displayName ?? 'guest', ...devSettings }
  const localStorage = [{ name: DEV_SETTINGS_KEY, value: JSON.stringify({ state, version: 0 }) }]
  if (account) localStorage.push(await createAuthEntry(account))
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] }
}
