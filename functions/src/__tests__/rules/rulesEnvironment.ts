import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { doc, setLogLevel, writeBatch } from 'firebase/firestore'

import { LOOPBACK_HOST, PORTS } from '@dev/environment'
import { ROLES } from '@domain/team/types'

export const ORG_ID = randomUUID()
export const EXTERNAL_ORG_ID = randomUUID()

function createUser(roles, fields = {}) {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    displayName: 'Ana Silva',
    language: 'en',
    roles,
    active: true,
    ...fields
  }
}

/** `owner` is the expert whose documents the tests read and write. */
export const USERS = {
  owner: createUser(['expert']),
  admin: createUser(['admin', 'manager']),
  manager: createUser(['manager']),
  expert: createUser(['expert']),
  operator: createUser(['operator']),
  trainee: createUser(['trainee']),
  external: createUser([...ROLES], { orgId: EXTERNAL_ORG_ID }),
  deactivated: createUser([...ROLES], { active: false })
}
const NON_MEMBER_ID = randomUUID()

export const JOB_READERS = ['owner', 'admin', 'manager', 'expert', 'operator']
export const MEMBERS = [...JOB_READERS, 'trainee']

/** Firestore clients by actor name: the keys of `USERS`, `nonMember` and `signedOut`. */
export const clients = {}

let environment

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent')
  environment = await initializeTestEnvironment({
    projectId: 'demo-stepmark-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8')
    }
  })
  for (const [name, user] of Object.entries(USERS)) {
    clients[name] = environment.authenticatedContext(user.id).firestore()
  }
  clients.nonMember = environment.authenticatedContext(NON_MEMBER_ID).firestore()
  clients.signedOut = environment.unauthenticatedContext().firestore()
  await seedDocuments(
    Object.fromEntries(Object.values(USERS).map((user) => [`users/${user.id}`, user]))
  )
})

afterAll(() => environment.cleanup())

export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore()
    const batch = writeBatch(firestore)
    for (const [path, data] of Object.entries(documentsByPath))
      batch.set(doc(firestore, path), data)
    return batch.commit()
  })
}

export async function isAllowed(request) {
  try {
    await request
    return true
  } catch (error) {
    if (error.code !== 'permission-denied') throw error
    return false
  }
}

/** Calls `sendRequest(firestore, userId)` as every actor and returns the names of those allowed. */
export async function listAllowedActors(sendRequest) {
  const allowedActors = []
  for (const [name, firestore] of Object.entries(clients)) {
    if (await isAllowed(sendRequest(firestore, USERS[name]?.id ?? NON_MEMBER_ID)))
      allowedActors.push(name)
  }
  return allowedActors
}
