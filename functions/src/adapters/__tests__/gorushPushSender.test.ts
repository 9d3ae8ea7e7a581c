import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'

import { server } from '@functions/__tests__/support/members'

import { createGorushPushSender } from '../gorushPushSender'

const MESSAGE = {
  title: 'Title',
  body: 'Body',
  data: { screen: 'job', jobId: 'job-1', recipientId: 'ana' }
}

let requests, responseStatus, responseLogs
const gateway = createServer(async (request, response) => {
  const { url, headers } = request
  requests.push({ url, authorization: headers.authorization, body: await json(request) })
  response.writeHead(responseStatus).end(JSON.stringify({ logs: responseLogs }))
})

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => once(gateway.close(), 'close'))
beforeEach(() => {
  requests = []
  responseStatus = 200
  responseLogs = []
})

function getGatewayConfig() {
  return {
    gatewayUrl: `http://127.0.0.1:${gateway.address().port}`,
    authorization: 'Bearer test',
    iosBundleId: 'com.example.app'
  }
}

async function sendToNewDevice(platform, getConfig = getGatewayConfig) {
  const sender = createGorushPushSender(server.firestore, getConfig)
  const [userId, token] = [randomUUID(), randomUUID()]
  await sender.register(userId, { token, platform })
  await sender.send(userId, MESSAGE)
  return token
}

describe('the Gorush push sender', () => {
  it.each([
    ['ios', { platform: 1, topic: 'com.example.app' }],
    [
      'android',
      {
        platform: 2,
        android: {
          priority: 'high',
          notification: { channel_id: 'user-ana' }
        }
      }
    ]
  ])('posts a notification for an %s device', async (platform, expectedFields) => {
    const token = await sendToNewDevice(platform)

    const expectedNotification = {
      ...expectedFields,
      tokens: [token],
      title: 'Title',
      message: 'Body',
      data: MESSAGE.data,
      priority: 'high',
      sound: 'default'
    }
    expect(requests).toEqual([
      {
        url: '/api/push',
        authorization: 'Bearer test',
        body: { notifications: [expectedNotification] }
      }
    ])
  })

  it('sends nothing for a user without a device', async () => {
    await createGorushPushSender(server.firestore, getGatewayConfig).send(randomUUID(), MESSAGE)

    expect(requests).toEqual([])
  })

  it('sends nothing when no gateway is configured', async () => {
    await sendToNewDevice('ios', () => null)

    expect(requests).toEqual([])
  })

  it.each([
    ['Unregistered', 0],
    ['Requested entity was not found.', 0],
    ['ServiceUnavailable', 1]
  ])('after the error %s, keeps %i tokens', async (error, expectedCount) => {
    responseLogs = [{ type: 'failed-push', token: '****', error }]

    const token = await sendToNewDevice('ios')

    const tokens = await server.firestore.collection('pushTokens').where('token', '==', token).get()
    expect(tokens.size).toBe(expectedCount)
  })

  it('rejects with the status of a failed request', async () => {
    responseStatus = 503

    await expect(sendToNewDevice('ios')).rejects.toThrow('status 503')
  })
})
