import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore'

import {
  clients,
  isAllowed,
  JOB_READERS,
  listAllowedActors,
  MEMBERS,
  ORG_ID,
  seedDocuments,
  USERS
} from './rulesEnvironment'

const DOCUMENT_ID = USERS.owner.id

/** Each `*` is replaced with `DOCUMENT_ID`. `listers` defaults to `readers`. */
const COLLECTIONS = [
  { name: 'organisations', id: ORG_ID, readers: ['admin'], listers: [] },
  { name: 'invites', readers: ['admin'] },
  { name: 'joinAttempts', readers: [] },
  { name: 'users', readers: MEMBERS },
  { name: 'presence', readers: MEMBERS },
  { name: 'media', readers: MEMBERS },
  { name: 'pushTokens', readers: [] },
  { name: 'pushRequests', readers: [] },
  { name: 'deletedUploads', readers: [] },
  { name: 'sites', readers: MEMBERS },
  { name: 'equipment', readers: MEMBERS },
  { name: 'spatialMaps', readers: MEMBERS },
  { name: 'procedures', readers: MEMBERS },
  { name: 'procedures/*/steps', readers: MEMBERS },
  { name: 'procedures/*/versions', readers: MEMBERS },
  { name: 'jobs', readers: JOB_READERS },
  { name: 'jobs/*/state', readers: JOB_READERS },
  { name: 'jobs/*/stepRuns', readers: JOB_READERS },
  { name: 'jobs/*/events', readers: JOB_READERS },
  { name: 'evidence', readers: JOB_READERS },
  { name: 'handoffs', readers: JOB_READERS },
  { name: 'trainingAssignments', readers: ['admin', 'manager'] },
  { name: 'trainingRuns', readers: ['admin', 'manager'] },
  { name: 'helpCalls', readers: JOB_READERS },
  { name: 'helpCalls/*/signalingMessages', readers: [] },
  { name: 'dailyMetrics', readers: ['admin', 'manager'] },
  { name: 'personMetrics', readers: ['admin', 'manager'] },
  { name: 'metricsUpdates', readers: [] },
  { name: 'stepMetrics', readers: ['admin', 'manager'] },
  { name: 'siteMetrics', readers: ['admin', 'manager'] },
  { name: 'notifications', readers: ['owner'], listers: [] },
  { name: 'threads', readers: [] },
  { name: 'messages', readers: JOB_READERS }
].map(({ id = DOCUMENT_ID, ...entry }) => ({
  ...entry,
  path: `${entry.name.replace('*', DOCUMENT_ID)}/${id}`
}))

/** It has no `userId` or participant, so the rules that depend on one have their own suites. */
const STORED_DATA = { ...USERS.owner, authorId: USERS.owner.id }

beforeAll(() =>
  seedDocuments(Object.fromEntries(COLLECTIONS.map(({ path }) => [path, STORED_DATA])))
)

it('covers every collection in firestore.rules', () => {
  const ruleNames = readFileSync('firestore.rules', 'utf8').match(/(?<=match \/)\w+(?=\/\{\w+\} )/g)

  const testedNames = COLLECTIONS.map(({ name }) => name.split('/').at(-1))

  expect(ruleNames.filter((name) => !testedNames.includes(name))).toEqual([])
})

describe.each(COLLECTIONS)('$name', ({ path, readers, listers = readers }) => {
  it('allows get to its readers only', async () => {
    expect(await listAllowedActors((firestore) => getDoc(doc(firestore, path)))).toEqual(readers)
  })

  it('allows a list filtered by orgId to its readers only', async () => {
    const actors = await listAllowedActors((firestore) =>
      getDocs(query(doc(firestore, path).parent, where('orgId', '==', ORG_ID)))
    )

    expect(actors).toEqual(listers)
  })

  it('denies an unfiltered list to another organisation', async () => {
    expect(await isAllowed(getDocs(doc(clients.external, path).parent))).toBe(false)
  })

  it.each([
    ['create', (reference) => setDoc(doc(reference.parent), STORED_DATA)],
    ['update', (reference) => setDoc(reference, { status: 'done' }, { merge: true })],
    ['delete', deleteDoc]
  ])('denies an arbitrary %s to everyone', async (_name, writeDocument) => {
    expect(await listAllowedActors((firestore) => writeDocument(doc(firestore, path)))).toEqual([])
  })
})

describe('a missing document', () => {
  it.each(['procedures', 'equipment', 'jobs'])(
    'in %s is readable by active members',
    async (name) => {
      const actors = await listAllowedActors((firestore) =>
        getDoc(doc(firestore, name, randomUUID()))
      )

      expect(actors).toEqual([...MEMBERS, 'external'])
    }
  )

  it('in media is readable by members of the organisation in its id', async () => {
    const path = `media/${ORG_ID}:user:step:file.jpg`

    expect(await listAllowedActors((firestore) => getDoc(doc(firestore, path)))).toEqual(MEMBERS)
  })
})
