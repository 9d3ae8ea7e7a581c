import { onSnapshot } from 'firebase/firestore'

import { createSignaling } from '../signaling'

jest.mock('firebase/firestore', () => ({
  onSnapshot: jest.fn(),
  query: jest.fn(),
  where: jest.fn()
}))
jest.mock('@/lib/query/documents')

function createMessage(sequenceNumber) {
  const payload = JSON.stringify({ connectionId: `connection-${sequenceNumber}`, signals: [] })
  return { fromId: 'operator', fromRole: 'caller', toPeerId: 'expert', sequenceNumber, payload }
}

function openSignaling() {
  const connectionIds = []
  const signaling = createSignaling(null, {
    roomName: 'call',
    userId: 'user',
    role: 'expert',
    onBatch: (_peer, { connectionId }) => connectionIds.push(connectionId)
  })
  return { signaling, connectionIds }
}

it('delivers messages in the order in which they were sent', () => {
  const { signaling, connectionIds } = openSignaling()

  signaling.deliverMessages([2, 1].map(createMessage))

  expect(connectionIds).toEqual(['connection-1', 'connection-2'])
})

it('delivers a message once if both the response and the listener contain it', () => {
  const { signaling, connectionIds } = openSignaling()
  signaling.deliverMessages([createMessage(1)])
  signaling.startListening()

  const [, observer] = onSnapshot.mock.lastCall
  observer.next({ docs: [1, 2].map((number) => ({ data: () => createMessage(number) })) })

  expect(connectionIds).toEqual(['connection-1', 'connection-2'])
})
