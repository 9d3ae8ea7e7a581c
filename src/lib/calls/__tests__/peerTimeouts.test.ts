import { createRingingCall } from '@domain/calls/__tests__/fixtures'

import { createCallStore } from '../callStore'
import { CONNECT_TIMEOUT_MS, RECONNECT_TIMEOUT_MS, startPeerTimeouts } from '../peerTimeouts'

const ACTIVE_CALL = { ...createRingingCall(), status: 'active' }

function startStore(call) {
  const store = createCallStore(call)
  startPeerTimeouts(store)
  return store
}

beforeEach(() => jest.useFakeTimers())

it('does not count the time that a call rings', () => {
  const store = startStore(createRingingCall())
  jest.advanceTimersByTime(2 * CONNECT_TIMEOUT_MS)

  store.setState({ call: ACTIVE_CALL })
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS - 1)

  expect(store.getState().peerState).toBe('connecting')
})

it('marks an answered call that never connects as unreachable', () => {
  const store = startStore(createRingingCall())

  store.setState({ call: ACTIVE_CALL })
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS)

  expect(store.getState().peerState).toBe('unreachable')
})

it('marks a connection that does not return as lost', () => {
  const store = startStore(ACTIVE_CALL)

  store.setState({ peerState: 'reconnecting' })
  jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS)

  expect(store.getState().peerState).toBe('lost')
})

it('keeps the state of a connection that returns in time', () => {
  const store = startStore(ACTIVE_CALL)
  store.setState({ peerState: 'reconnecting' })

  store.setState({ peerState: 'connected' })
  jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS)

  expect(store.getState().peerState).toBe('connected')
})
