import { randomUUID } from 'node:crypto'

import { deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore'

import {
  clients,
  isAllowed,
  listAllowedActors,
  ORG_ID,
  seedDocuments,
  USERS
} from './rulesEnvironment'

const { operator, expert, manager } = USERS
const ROLES_BY_USER_ID = { [operator.id]: 'caller', [expert.id]: 'expert', [manager.id]: 'viewer' }

const MESSAGE = {
  orgId: ORG_ID,
  fromId: expert.id,
  fromRole: 'expert',
  toPeerId: 'caller',
  sequenceNumber: 1,
  payload: '{}'
}

/** Stores a call with `MESSAGE` under the id `stored`, and returns its collection's path. */
async function seedCall(fields = {}) {
  const callPath = `helpCalls/${randomUUID()}`
  await seedDocuments({
    [callPath]: {
      orgId: ORG_ID,
      status: 'active',
      callerId: operator.id,
      expertId: expert.id,
      viewerIds: [manager.id],
      participantIds: Object.keys(ROLES_BY_USER_ID),
      ...fields
    },
    [`${callPath}/signalingMessages/stored`]: MESSAGE
  })
  return `${callPath}/signalingMessages`
}

function listMessages(firestore, path, toPeerId) {
  return getDocs(query(doc(firestore, path, 'stored').parent, where('toPeerId', '==', toPeerId)))
}

describe('signalingMessages of a ringing call', () => {
  let path

  beforeAll(async () => {
    path = await seedCall({
      status: 'ringing',
      expertId: null,
      viewerIds: [],
      participantIds: [operator.id]
    })
  })

  it('lets only the caller write to the expert', async () => {
    const actors = await listAllowedActors((firestore, fromId) => {
      const fromRole = ROLES_BY_USER_ID[fromId] ?? 'viewer'
      return setDoc(doc(firestore, path, randomUUID()), {
        ...MESSAGE,
        fromId,
        fromRole,
        toPeerId: 'expert'
      })
    })

    expect(actors).toEqual(['operator'])
  })

  it('lets nobody read the messages to the expert', async () => {
    const actors = await listAllowedActors((firestore) => listMessages(firestore, path, 'expert'))

    expect(actors).toEqual([])
  })
})

describe('signalingMessages', () => {
  let path

  beforeAll(async () => {
    path = await seedCall()
  })

  it('allows get to the addressee only', async () => {
    const actors = await listAllowedActors((firestore) => getDoc(doc(firestore, path, 'stored')))

    expect(actors).toEqual(['operator'])
  })

  it.each([
    ['caller', 'operator'],
    ['expert', 'expert'],
    [manager.id, 'manager']
  ])('lets only the addressee list the messages to %s', async (toPeerId, actor) => {
    const actors = await listAllowedActors((firestore) => listMessages(firestore, path, toPeerId))

    expect(actors).toEqual([actor])
  })

  it('lets no other user list the messages to their user id', async () => {
    const actors = await listAllowedActors((firestore, userId) =>
      listMessages(firestore, path, userId)
    )

    expect(actors).toEqual(['manager'])
  })

  it('denies an unfiltered list to everyone', async () => {
    const actors = await listAllowedActors((firestore) =>
      getDocs(doc(firestore, path, 'stored').parent)
    )

    expect(actors).toEqual([])
  })

  it('allows create to participants only', async () => {
    const actors = await listAllowedActors((firestore, fromId) => {
      const fromRole = ROLES_BY_USER_ID[fromId] ?? 'viewer'
      return setDoc(doc(firestore, path, randomUUID()), { ...MESSAGE, fromId, fromRole })
    })

    expect(actors).toEqual(['manager', 'expert', 'operator'])
  })

  it.each([
    ['another sender', { fromId: expert.id }],
    ['another role', { fromRole: 'expert' }],
    ['an addressee outside the call', { toPeerId: USERS.owner.id }],
    ['an oversized payload', { payload: 'x'.repeat(65_537) }],
    ['an unknown key', { unknownKey: true }]
  ])('denies a message with %s', async (_name, fields) => {
    const message = { ...MESSAGE, fromId: manager.id, fromRole: 'viewer', ...fields }

    expect(await isAllowed(setDoc(doc(clients.manager, path, randomUUID()), message))).toBe(false)
  })

  it('denies create after the call has ended', async () => {
    const reference = doc(clients.expert, await seedCall({ status: 'ended' }), randomUUID())

    expect(await isAllowed(setDoc(reference, MESSAGE))).toBe(false)
  })

  it('lets only the sender replay a write', async () => {
    const actors = await listAllowedActors((firestore) =>
      setDoc(doc(firestore, path, 'stored'), MESSAGE)
    )

    expect(actors).toEqual(['expert'])
  })

  it.each([
    ['update', (reference) => setDoc(reference, { ...MESSAGE, payload: '[]' })],
    ['delete', deleteDoc]
  ])('denies %s to everyone', async (_name, writeDocument) => {
    const actors = await listAllowedActors((firestore) =>
      writeDocument(doc(firestore, path, 'stored'))
    )

    expect(actors).toEqual([])
  })
})
