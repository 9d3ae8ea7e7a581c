import { randomUUID } from 'node:crypto'

import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { declineHandoffCallable } from '@domain/handoffs/callables'
import { sendMessageCallable } from '@domain/messages/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  getResultCode,
  listPushRecipientIds,
  setUpAssignedJob,
  setUpOffer
} from '@functions/__tests__/support/jobs'
import { createMember, readDocument, serverClock } from '@functions/__tests__/support/members'

function createRequest(jobId, fields = {}) {
  return {
    messageId: randomUUID(),
    jobId,
    text: 'Valve closed',
    mediaKey: null,
    isForExperts: false,
    ...fields
  }
}

function sendMessage(author, jobId, fields = {}) {
  return author.callFunction(sendMessageCallable, createRequest(jobId, fields))
}

async function readUnreadCount(jobId, member) {
  return (await readDocument(`threads/${jobId}:${member.id}`))?.unreadCount
}

describeCallableAccess(sendMessageCallable, async () => {
  const { operator, jobId } = await setUpAssignedJob()
  return { caller: operator, request: createRequest(jobId) }
})

describe('unread counts', () => {
  it('increase for the assignee and not for the author', async () => {
    const { manager, operator, jobId } = await setUpAssignedJob()

    await Promise.all([sendMessage(manager, jobId), sendMessage(manager, jobId)])

    expect(await readUnreadCount(jobId, operator)).toBe(2)
    expect(await readUnreadCount(jobId, manager)).toBe(0)
  })

  it('increase for the receiver of an offer only while it is open', async () => {
    const { operator, teammate, jobId, handoffId } = await setUpOffer()
    await sendMessage(operator, jobId)
    await teammate.callFunction(declineHandoffCallable, { handoffId })

    await sendMessage(operator, jobId)

    expect(await readUnreadCount(jobId, teammate)).toBe(1)
  })

  it('increase for an earlier author who is not on the job', async () => {
    const { operator, teammate, jobId } = await setUpAssignedJob()
    await sendMessage(teammate, jobId)

    await sendMessage(operator, jobId)

    expect(await readUnreadCount(jobId, teammate)).toBe(1)
  })

  it('increase for an expert only if the message is for experts', async () => {
    const { orgId, operator, jobId } = await setUpAssignedJob()
    const expert = await createMember({ orgId, roles: ['expert'] })

    await sendMessage(operator, jobId, { isForExperts: true })
    await sendMessage(operator, jobId)

    expect(await readUnreadCount(jobId, expert)).toBe(1)
  })
})

describe('a replayed message', () => {
  const messageId = randomUUID()
  let setup, originalMessage

  beforeAll(async () => {
    setup = await setUpAssignedJob()
    await sendMessage(setup.operator, setup.jobId, { messageId })
    originalMessage = await readDocument(`messages/${messageId}`)
    serverClock.offsetMs = 60_000
    await sendMessage(setup.operator, setup.jobId, { messageId })
  })

  it('keeps its createdAt', async () => {
    expect((await readDocument(`messages/${messageId}`)).createdAt).toBe(originalMessage.createdAt)
  })

  it('is counted once', async () => {
    expect(await readUnreadCount(setup.jobId, setup.manager)).toBe(1)
  })

  it('is pushed once', async () => {
    expect(await listPushRecipientIds(setup.orgId, 'message_posted')).toEqual([setup.manager.id])
  })

  it('cannot change its text', async () => {
    const response = sendMessage(setup.operator, setup.jobId, { messageId, text: 'Edited' })

    expect(await getResultCode(response)).toBe('common.id_conflict')
  })
})

describe('message content', () => {
  let setup

  beforeAll(async () => {
    setup = await setUpAssignedJob()
  })

  const getSendResult = (fields) => getResultCode(sendMessage(setup.operator, setup.jobId, fields))

  it.each([
    ['at the limit', 'é'.repeat(NOTE_MAX_LENGTH), 'ok'],
    ['over the limit', 'a'.repeat(NOTE_MAX_LENGTH + 1), 'common.invalid_request'],
    ['that is blank', ' \n', 'common.invalid_request']
  ])('validates text %s', async (_name, text, expectedCode) => {
    expect(await getSendResult({ text })).toBe(expectedCode)
  })

  it.each([
    ['operator', 'message/file.jpg', 'ok'],
    ['teammate', 'message/file.jpg', 'common.invalid_request'],
    ['operator', 'evidence/file.jpg', 'common.invalid_request'],
    ['operator', 'message/file.mp4', 'common.invalid_request']
  ])("answers the %s's file %s with %s", async (uploader, path, expectedCode) => {
    const mediaKey = `${setup.orgId}/${setup[uploader].id}/${path}`

    expect(await getSendResult({ text: '', mediaKey })).toBe(expectedCode)
  })
})
