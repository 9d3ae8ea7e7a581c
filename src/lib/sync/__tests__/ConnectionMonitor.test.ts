import { ConnectionMonitor, HEARTBEAT_TIMEOUT_MS } from '@/lib/sync/ConnectionMonitor'
import { useConnectionStore } from '@/state/connectionStore'

import { createPendingPromise, flushPromises } from './support/fakeDevice'

let transport
let monitor

beforeEach(() => {
  jest.useFakeTimers()
  useConnectionStore.setState({ hasNetwork: true, isServerResponding: true })
  transport = {
    sendHeartbeat: jest.fn(createPendingPromise),
    resetConnection: jest.fn().mockResolvedValue()
  }
  monitor = new ConnectionMonitor(transport)
})

afterEach(() => {
  monitor.stopMonitoring()
  jest.restoreAllMocks()
})

it('reports offline within 45 s when the server goes silent just after a heartbeat', async () => {
  transport.sendHeartbeat.mockResolvedValueOnce()
  monitor.startMonitoring()

  await jest.advanceTimersByTimeAsync(45_000)

  expect(monitor.isOnline()).toBe(false)
})

it('reports online as soon as the unanswered heartbeat is acknowledged', async () => {
  let acknowledgeHeartbeat
  transport.sendHeartbeat.mockReturnValueOnce(
    new Promise((resolve) => (acknowledgeHeartbeat = resolve))
  )
  monitor.startMonitoring()
  await jest.advanceTimersByTimeAsync(65_000)

  acknowledgeHeartbeat()
  await flushPromises()

  expect(monitor.isOnline()).toBe(true)
})

it('queues one heartbeat however long the outage lasts', async () => {
  monitor.startMonitoring()

  await jest.advanceTimersByTimeAsync(600_000)

  expect(transport.sendHeartbeat).toHaveBeenCalledTimes(1)
})

it('keeps reconnecting after an attempt fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  transport.resetConnection.mockRejectedValueOnce(new Error('unavailable'))
  monitor.startMonitoring()

  await jest.advanceTimersByTimeAsync(2.5 * HEARTBEAT_TIMEOUT_MS)

  expect(transport.resetConnection).toHaveBeenCalledTimes(2)
})

it('counts a refused heartbeat as a response', async () => {
  transport.sendHeartbeat.mockRejectedValue(new Error('permission-denied'))
  monitor.startMonitoring()

  expect(await monitor.checkConnection()).toBe(true)
})

it('sends no heartbeat without a network', () => {
  useConnectionStore.setState({ hasNetwork: false })

  monitor.startMonitoring()

  expect(transport.sendHeartbeat).not.toHaveBeenCalled()
})

it('ignores a timeout after stop', async () => {
  monitor.startMonitoring()
  monitor.stopMonitoring()

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS)

  expect(monitor.isOnline()).toBe(true)
})
