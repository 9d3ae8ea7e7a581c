import { randomUUID } from 'node:crypto'

import { doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore'

import { NAME_MAX_LENGTH } from '@domain/common/schemas'
import { LANGUAGES } from '@domain/team/types'

import {
  clients,
  EXTERNAL_ORG_ID,
  isAllowed,
  listAllowedActors,
  MEMBERS,
  ORG_ID,
  seedDocuments,
  USERS
} from './rulesEnvironment'

describe('users', () => {
  function updateOwner(firestore, changes) {
    return updateDoc(doc(firestore, 'users', USERS.owner.id), changes)
  }

  it('lets every signed-in user get their own document', async () => {
    const actors = await listAllowedActors((firestore, id) => getDoc(doc(firestore, 'users', id)))

    expect(actors).toEqual([...MEMBERS, 'external', 'deactivated', 'nonMember'])
  })

  it.each(LANGUAGES)('lets only the owner set language to %s', async (language) => {
    const actors = await listAllowedActors((firestore) => updateOwner(firestore, { language }))

    expect(actors).toEqual(['owner'])
  })

  it('denies a deactivated user their own update', async () => {
    const reference = doc(clients.deactivated, 'users', USERS.deactivated.id)

    expect(await isAllowed(updateDoc(reference, { language: 'es' }))).toBe(false)
  })

  it('accepts a displayName at the limit', async () => {
    const displayName = 'é'.repeat(NAME_MAX_LENGTH)

    expect(await isAllowed(updateOwner(clients.owner, { displayName }))).toBe(true)
  })

  it.each([
    ['changed roles', { roles: ['admin'] }],
    ['a changed orgId', { orgId: EXTERNAL_ORG_ID }],
    ['a changed active flag', { active: false }],
    ['a changed email', { email: 'ben@example.com' }],
    ['changed searchPrefixes', { searchPrefixes: ['a'] }],
    ['a blank displayName', { displayName: '  ' }],
    ['an overlong displayName', { displayName: 'a'.repeat(NAME_MAX_LENGTH + 1) }],
    ['a numeric displayName', { displayName: 1 }],
    ['an unknown language', { language: 'xx' }]
  ])('denies %s', async (_name, changes) => {
    expect(await isAllowed(updateOwner(clients.owner, changes))).toBe(false)
  })

  afterAll(() => seedDocuments({ [`users/${USERS.owner.id}`]: USERS.owner }))
})

describe('presence', () => {
  function sendHeartbeat(firestore, userId, changes = {}) {
    return setDoc(doc(firestore, 'presence', userId), {
      orgId: ORG_ID,
      lastSeenAt: serverTimestamp(),
      isAvailableForCalls: true,
      ...changes
    })
  }

  it('lets active members write their own document', async () => {
    expect(await listAllowedActors(sendHeartbeat)).toEqual(MEMBERS)
  })

  it('accepts a first heartbeat without isAvailableForCalls', async () => {
    const reference = doc(clients.external, 'presence', USERS.external.id)
    const heartbeat = { orgId: EXTERNAL_ORG_ID, lastSeenAt: serverTimestamp() }

    expect(await isAllowed(setDoc(reference, heartbeat, { merge: true }))).toBe(true)
  })

  it('lets nobody else write the document of the owner', async () => {
    const actors = await listAllowedActors((firestore) => sendHeartbeat(firestore, USERS.owner.id))

    expect(actors).toEqual(['owner'])
  })

  it.each([
    ['another orgId', { orgId: EXTERNAL_ORG_ID }],
    ['a client timestamp', { lastSeenAt: Timestamp.fromMillis(0) }],
    ['a non-boolean isAvailableForCalls', { isAvailableForCalls: 'yes' }],
    ['an unknown key', { unknownKey: true }]
  ])('denies %s', async (_name, changes) => {
    expect(await isAllowed(sendHeartbeat(clients.owner, USERS.owner.id, changes))).toBe(false)
  })
})

describe('threads', () => {
  const path = `threads/${randomUUID()}`
  const readMarker = { unreadCount: 0, lastMessageId: 'message-2' }

  beforeEach(() =>
    seedDocuments({
      [path]: { ...readMarker, orgId: ORG_ID, userId: USERS.owner.id, unreadCount: 2 }
    })
  )

  it('lets only the owner read a thread', async () => {
    expect(await listAllowedActors((firestore) => getDoc(doc(firestore, path)))).toEqual(['owner'])
  })

  it('lets only the owner mark a thread as read', async () => {
    const actors = await listAllowedActors((firestore) =>
      updateDoc(doc(firestore, path), readMarker)
    )

    expect(actors).toEqual(['owner'])
  })

  it.each([
    ['a read marker for an older message', { lastMessageId: 'message-1' }],
    ['an unreadCount other than 0', { unreadCount: 1 }],
    ['a change of another field', { previewText: 'Edited' }]
  ])('denies %s', async (_name, changes) => {
    expect(
      await isAllowed(updateDoc(doc(clients.owner, path), { ...readMarker, ...changes }))
    ).toBe(false)
  })
})

describe('notifications', () => {
  function listReaders(userId) {
    return listAllowedActors((firestore) => getDoc(doc(firestore, 'notifications', userId)))
  }

  beforeAll(() =>
    seedDocuments({
      [`notifications/${USERS.owner.id}`]: { orgId: ORG_ID },
      [`notifications/${USERS.deactivated.id}`]: { orgId: ORG_ID }
    })
  )

  it('lets only the recipient read a notification', async () => {
    expect(await listReaders(USERS.owner.id)).toEqual(['owner'])
  })

  it('lets a member listen before their first notification', async () => {
    expect(await listReaders(USERS.trainee.id)).toEqual(['trainee'])
  })

  it('denies a deactivated recipient', async () => {
    expect(await listReaders(USERS.deactivated.id)).toEqual([])
  })
})
