import { randomUUID } from 'node:crypto'

import { doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore'

import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { LANGUAGES } from '@domain/team/types'

import {
  clients,
  EXTERNAL_ORG_ID,
  isAllowed,
  JOB_READERS,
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

describe('messages', () => {
  const jobId = randomUUID()
  const externalJobId = randomUUID()

  function sendMessage(firestore, authorId, { documentId = randomUUID(), ...changes } = {}) {
    return setDoc(doc(firestore, 'messages', documentId), {
      id: documentId,
      orgId: ORG_ID,
      jobId,
      authorId,
      authorName: 'Ana Silva',
      text: 'The valve is closed.',
      mediaKey: null,
      createdAt: serverTimestamp(),
      ...changes
    })
  }

  function sendAsOwner(changes) {
    return sendMessage(clients.owner, USERS.owner.id, changes)
  }

  beforeAll(() =>
    seedDocuments({
      [`jobs/${jobId}`]: { orgId: ORG_ID },
      [`jobs/${externalJobId}`]: { orgId: EXTERNAL_ORG_ID }
    })
  )

  it('lets job readers create a message', async () => {
    expect(await listAllowedActors(sendMessage)).toEqual(JOB_READERS)
  })

  it.each([
    ['text at the limit', { text: 'é'.repeat(NOTE_MAX_LENGTH) }],
    ['a photo without text', { text: '', mediaKey: `${ORG_ID}/user/message/file.jpg` }]
  ])('accepts %s', async (_name, changes) => {
    expect(await isAllowed(sendAsOwner(changes))).toBe(true)
  })

  it.each([
    ['blank text without a photo', { text: ' \n' }],
    ['overlong text', { text: 'a'.repeat(NOTE_MAX_LENGTH + 1) }],
    ['another authorId', { authorId: USERS.expert.id }],
    ['another authorName', { authorName: 'Ben Okafor' }],
    ['a mismatched id', { id: 'another-id' }],
    ['a missing job', { jobId: randomUUID() }],
    ['a job of another organisation', { jobId: externalJobId }],
    ['a photo of another organisation', { mediaKey: `${EXTERNAL_ORG_ID}/user/message/file.jpg` }],
    ['a client timestamp', { createdAt: Timestamp.fromMillis(0) }],
    ['an unknown key', { unknownKey: true }]
  ])('denies %s', async (_name, changes) => {
    expect(await isAllowed(sendAsOwner(changes))).toBe(false)
  })

  it('lets only the author replay a message', async () => {
    const documentId = randomUUID()
    await sendAsOwner({ documentId })

    const actors = await listAllowedActors((firestore, id) =>
      sendMessage(firestore, id, { documentId })
    )

    expect(actors).toEqual(['owner'])
  })

  it('denies an edit', async () => {
    const documentId = randomUUID()
    await sendAsOwner({ documentId })

    expect(await isAllowed(sendAsOwner({ documentId, text: 'Edited' }))).toBe(false)
  })
})
