import { randomUUID } from 'node:crypto'

import { deleteApp } from 'firebase/app'
import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth'
import { doc, getDocFromCache, getDocFromServer } from 'firebase/firestore'

import { DEV_BACKEND_CONFIG, TEST_PASSWORD } from '@dev/environment'
import { server } from '@functions/__tests__/support/members'

import { createFirebaseBackend } from '../firebaseBackend'

const { auth, firestore } = createFirebaseBackend(DEV_BACKEND_CONFIG, inMemoryPersistence)

afterAll(() => deleteApp(auth.app))

it('keeps no document in memory once nothing listens to it', async () => {
  const email = `${randomUUID()}@example.com`
  const { user } = await createUserWithEmailAndPassword(auth, email, TEST_PASSWORD)
  const reference = doc(firestore, 'users', user.uid)
  await server.firestore.doc(reference.path).set({ email })

  await getDocFromServer(reference)

  await expect(getDocFromCache(reference)).rejects.toMatchObject({ code: 'unavailable' })
})
