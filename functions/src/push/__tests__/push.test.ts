import { randomUUID } from 'node:crypto'

import { createInProcessServer } from '@dev/functions/createInProcessServer'
import { createFakePushSender } from '@dev/functions/fakePushSender'
import { assignJobCallable } from '@domain/jobs/callables'
import { registerPushTokenCallable, unregisterPushTokenCallable } from '@domain/push/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { getResultCode, readQuery, setUpOpenJob } from '@functions/__tests__/support/jobs'
import { createMember, readDocument, server } from '@functions/__tests__/support/members'
import { createGorushPushSender } from '@functions/adapters/gorushPushSender'

import { deliverPush, deliverPushOnce } from '../deliverPush'

describe('push tokens', () => {
  describeCallableAccess(
    registerPushTokenCallable,
    async () => ({
      caller: await createMember(),
      request: { token: randomUUID(), platform: 'ios' }
    }),
    { hasTargetDocument: false }
  )

  async function registerDevice(token = randomUUID()) {
    const member = await createMember()
    await member.callFunction(registerPushTokenCallable, { token, platform: 'android' })
    return { member, token }
  }

  const readRegistrations = (token) =>
    readQuery(server.firestore.collection('pushTokens').where('token', '==', token))

  it('belong to the latest user of a device', async () => {
    const { token } = await registerDevice()

    const { member } = await registerDevice(token)

    expect(await readRegistrations(token)).toMatchObject([{ userId: member.id }])
  })

  it('can be removed by their user after deactivation', async () => {
    const { member, token } = await registerDevice()
    await server.firestore.doc(`users/${member.id}`).update({ active: false })

    await member.callFunction(unregisterPushTokenCallable, { token })

    expect(await readRegistrations(token)).toEqual([])
  })

  it("are not removed by the device's previous user", async () => {
    const { member, token } = await registerDevice()
    await registerDevice(token)

    await member.callFunction(unregisterPushTokenCallable, { token })

    expect(await readRegistrations(token)).toHaveLength(1)
  })

  it('cannot be removed when signed out', async () => {
    const response = server.createClient(null)(unregisterPushTokenCallable, { token: 'token' })

    expect(await getResultCode(response)).toBe('common.unauthenticated')
  })
})

describe('push delivery', () => {
  let orgId, pushSender

  beforeEach(() => {
    orgId = randomUUID()
    pushSender = createFakePushSender(server.firestore)
  })

  function createRequest(audience = {}) {
    return {
      orgId,
      kind: 'problem_reported',
      params: { actorName: 'Ana', jobLabel: 'Replace the seal · P-101' },
      target: { screen: 'job_history', jobId: 'job-1' },
      audience: { userIds: [], role: 'manager', excludedUserId: null, ...audience }
    }
  }

  it("sends the text in the recipient's language, with the target", async () => {
    const { id } = await createMember({ orgId, language: 'es' })

    await deliverPush({ ...server, pushSender }, createRequest())

    expect(pushSender.sentMessages).toEqual([
      {
        userId: id,
        title: 'Replace the seal · P-101',
        body: 'Ana ha informado de un problema.',
        data: { kind: 'problem_reported', screen: 'job_history', jobId: 'job-1', recipientId: id }
      }
    ])
  })

  it('omits the excluded user, deactivated users and other organisations', async () => {
    const members = await Promise.all([
      createMember({ orgId }),
      createMember({ orgId, active: false }),
      createMember()
    ])
    const userIds = members.map(({ id }) => id)

    await deliverPush(
      { ...server, pushSender },
      createRequest({ userIds, excludedUserId: userIds[0] })
    )

    expect(pushSender.sentMessages).toEqual([])
  })

  it('omits a member who can no longer read jobs', async () => {
    const { id } = await createMember({ orgId, roles: ['trainee'] })

    await deliverPush({ ...server, pushSender }, createRequest({ userIds: [id] }))

    expect(pushSender.sentMessages).toEqual([])
  })

  it('logs a failure for one recipient and continues', async () => {
    await Promise.all([createMember({ orgId }), createMember({ orgId })])
    jest.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'))
    const logger = jest.requireActual('firebase-functions/logger')
    const logError = jest.spyOn(logger, 'error').mockImplementation()

    await deliverPush({ ...server, pushSender }, createRequest())

    expect(logError).toHaveBeenCalledTimes(1)
    expect(pushSender.sentMessages).toHaveLength(1)
  })

  it('stores the in-app banner when no gateway is configured', async () => {
    const { id } = await createMember({ orgId })
    const disabledSender = createGorushPushSender(server.firestore, () => null)

    await deliverPush({ ...server, pushSender: disabledSender }, createRequest())

    expect(await readDocument(`notifications/${id}`)).toMatchObject({
      orgId,
      body: 'Ana reported a problem.'
    })
  })

  it('sends once when the trigger fires twice', async () => {
    await createMember({ orgId })
    // Stored outside `pushRequests`, so that the emulator's own trigger does not claim it.
    const reference = await server.firestore.collection('testPushRequests').add(createRequest())

    await deliverPushOnce({ ...server, pushSender }, reference)
    await deliverPushOnce({ ...server, pushSender }, reference)

    expect(pushSender.sentMessages).toHaveLength(1)
  })

  it('does not block an action when the gateway never responds', async () => {
    const { manager, operator, jobId } = await setUpOpenJob()
    pushSender.send = () => new Promise(() => {})
    const callFunction = createInProcessServer({ pushSender }).createClient(manager)

    const response = callFunction(assignJobCallable, { jobId, assigneeId: operator.id })

    expect(await getResultCode(response)).toBe('ok')
  })
})
