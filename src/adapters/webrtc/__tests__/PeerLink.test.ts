import { EXPERT_PEER } from '@domain/calls/peers'

import { MAX_MESSAGE_LENGTH } from '../chunks'
import { ICE_RESTART_INTERVAL_MS, PeerLink } from '../PeerLink'

const ANSWER = { description: { type: 'answer', sdp: 'answer' } }

/** Its data channel echoes, and it gathers one candidate before each local description is set. */
function createFakeConnection() {
  const channel = {
    readyState: 'open',
    send: (data) => channel.onmessage({ data }),
    close: jest.fn()
  }
  const connection = {
    connectionState: 'new',
    addTransceiver: jest.fn(),
    getTransceivers: () => [],
    createDataChannel: () => channel,
    createOffer: async ({ iceRestart }) => ({ sdp: iceRestart ? 'restart' : 'initial' }),
    createAnswer: async () => ({ sdp: 'answer' }),
    getStats: async () => new Map(),
    setConfiguration: jest.fn(),
    close: jest.fn(),
    async setLocalDescription() {
      connection.signalingState = 'have-local-offer'
      connection.onicecandidate({ candidate: { candidate: 'host', sdpMid: '0', sdpMLineIndex: 0 } })
    },
    async setRemoteDescription() {
      connection.signalingState = 'stable'
    }
  }
  return connection
}

async function openLink(localRole = 'caller') {
  const connection = createFakeConnection()
  const listener = { onConnectionState: jest.fn(), onMessage: jest.fn() }
  const batches = []
  const link = new PeerLink({
    connection,
    localRole,
    peer: localRole === 'caller' ? EXPERT_PEER : { id: 'caller', role: 'caller' },
    isInitiator: true,
    listener,
    getConfiguration: () => ({}),
    getTracks: () => ({}),
    sendSignals: (signals) => batches.push(signals)
  })
  await link.sendFirstOffer()
  await jest.advanceTimersByTimeAsync(100)

  return {
    link,
    connection,
    listener,
    batches,
    listOffers: () => batches.flat().flatMap(({ description }) => description?.sdp ?? []),
    listStates: () => listener.onConnectionState.mock.calls.map(([, state]) => state),
    setStates(...states) {
      for (const state of states) {
        connection.connectionState = state
        connection.onconnectionstatechange()
      }
    }
  }
}

beforeEach(() => jest.useFakeTimers())

it('sends a description before its candidates', async () => {
  const { batches } = await openLink()

  expect(batches.map((signals) => signals.flatMap(Object.keys))).toEqual([
    ['description'],
    ['candidate']
  ])
})

it('offers only to receive for a viewer', async () => {
  const { connection } = await openLink('viewer')

  expect(connection.addTransceiver.mock.calls).toEqual([
    ['audio', { direction: 'recvonly' }],
    ['video', { direction: 'recvonly' }]
  ])
})

it('reports no state until the connection has had a route', async () => {
  const { setStates, listStates } = await openLink()

  setStates('connecting', 'failed')

  expect(listStates()).toEqual([])
})

it('reports a dropped connection as reconnecting', async () => {
  const { setStates, listStates } = await openLink()

  setStates('connected', 'disconnected')

  expect(listStates()).toEqual(['connected', 'reconnecting'])
})

it('sends one ICE restart until the peer answers it', async () => {
  const { link, setStates, listOffers } = await openLink()
  link.receiveSignals([ANSWER])

  setStates('connected', 'failed')
  await jest.advanceTimersByTimeAsync(5 * ICE_RESTART_INTERVAL_MS)

  expect(listOffers()).toEqual(['initial', 'restart'])
})

it('reassembles a long message, and discards one past the limit', async () => {
  const { link, listener } = await openLink()
  const longText = '0123456789'.repeat(10_000)

  link.sendMessage('x'.repeat(MAX_MESSAGE_LENGTH + 1))
  link.sendMessage(longText)

  expect(listener.onMessage.mock.calls.map(([, text]) => text)).toEqual([longText])
})

it('reports nothing after it is closed', async () => {
  const { link, setStates, listStates } = await openLink()
  setStates('connected')

  link.closeConnection()
  setStates('closed')
  await jest.advanceTimersByTimeAsync(ICE_RESTART_INTERVAL_MS)

  expect(listStates()).toEqual(['connected'])
})
