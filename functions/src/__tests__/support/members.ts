import { randomUUID } from 'node:crypto'

import { createInProcessServer } from '@dev/functions/createInProcessServer'

/** The server clock is `Date.now() + serverClock.offsetMs`; the offset is reset before each test. */
export const serverClock = { offsetMs: 0 }
export const server = createInProcessServer({ getNowMs: () => Date.now() + serverClock.offsetMs })

beforeEach(() => {
  serverClock.offsetMs = 0
})
afterAll(() => server.firestore.terminate())

export const ALL_ROLES = ['admin', 'manager', 'expert', 'operator', 'trainee']

/** Stores a `users` document. Without `orgId`, the member is alone in a new organisation. */
export async function createMember({ orgId = randomUUID(), roles = ALL_ROLES, ...fields } = {}) {
  const id = randomUUID()
  const user = {
    id,
    orgId,
    orgName: 'Test Organisation',
    displayName: `User ${id.slice(0, 4)}`,
    email: `${id}@example.com`,
    roles,
    active: true,
    language: 'en',
    createdAt: Date.now(),
    ...fields
  }
  await server.firestore.doc(`users/${user.id}`).set(user)
  return { ...user, callFunction: server.createClient(user) }
}

export async function readDocument(path) {
  return (await server.firestore.doc(path).get()).data()
}
