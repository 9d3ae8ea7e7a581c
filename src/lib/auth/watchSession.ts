import AsyncStorage from '@react-native-async-storage/async-storage'
import { onAuthStateChanged } from 'firebase/auth'
import Joi from 'joi'

import { getDocument } from '@/lib/query/documents'
import { listenToDocument } from '@/lib/query/listeners'
import { DEVICE_OWNER_ID, type RecordFormat, UserStorage } from '@/lib/sync/UserStorage'
import type { Backend } from '@/services/backend'
import { type Account, type Session, useSessionStore } from '@/state/sessionStore'
import type { User } from '@domain/team/types'

const RESUBSCRIBE_DELAY_MS = 3000
const SPLASH_TIMEOUT_MS = 10_000
const SIGNED_IN_USER_ID = 'signedIn'

/** @storedFormat */
export const SESSION_FORMAT: RecordFormat<User> = {
  name: 'session',
  version: 1,
  schema: Joi.object({ id: Joi.string(), orgId: Joi.string(), roles: Joi.array() }).unknown()
}

const storedUsers = new UserStorage(AsyncStorage, DEVICE_OWNER_ID).openStore(SESSION_FORMAT)

function setSession(session: Session): void {
  useSessionStore.setState({ session })
  const write =
    'user' in session
      ? storedUsers.writeRecord(SIGNED_IN_USER_ID, session.user)
      : storedUsers.removeRecords([SIGNED_IN_USER_ID])
  write.catch(console.warn)
}

function createMemberSession(user: User): Session {
  return { status: user.active ? 'active' : 'deactivated', user }
}

/** Firebase Auth contacts the server before it reports a user, which can stall for a minute. */
async function restoreSession(): Promise<void> {
  const user = await storedUsers.readRecord(SIGNED_IN_USER_ID)
  if (user) useSessionStore.setState({ session: createMemberSession(user) })
}

function watchUser({ firestore }: Backend, account: Account): () => void {
  const { session } = useSessionStore.getState()
  const isRestored = 'user' in session && session.user.id === account.id
  // The splash screen stays up to `SPLASH_TIMEOUT_MS`, because leaving it drops the launch link.
  const loadingTimer = setTimeout(
    () => {
      if (!isRestored) setSession({ status: 'loadingUser', account })
    },
    session.status === 'restoring' ? SPLASH_TIMEOUT_MS : 0
  )
  let unsubscribe = subscribeToUser()

  function subscribeToUser(): () => void {
    return listenToDocument(getDocument<User>(firestore, 'users', account.id), {
      onData(user) {
        clearTimeout(loadingTimer)
        setSession(user ? createMemberSession(user) : { status: 'noOrganisation', account })
      },
      onError() {
        const timer = setTimeout(() => (unsubscribe = subscribeToUser()), RESUBSCRIBE_DELAY_MS)
        unsubscribe = () => clearTimeout(timer)
      }
    })
  }

  return () => {
    clearTimeout(loadingTimer)
    unsubscribe()
  }
}

/** Synchronises the session store with Firebase Auth and the user's own document. */
export function watchSession(backend: Backend): () => void {
  let unsubscribeUser: (() => void) | null = null

  const authSubscription = restoreSession().then(() =>
    onAuthStateChanged(backend.auth, (authUser) => {
      unsubscribeUser?.()
      unsubscribeUser =
        authUser && watchUser(backend, { id: authUser.uid, email: authUser.email ?? '' })
      if (!authUser) setSession({ status: 'signedOut' })
    })
  )

  return () => {
    unsubscribeUser?.()
    void authSubscription.then((unsubscribeAuth) => unsubscribeAuth())
  }
}
