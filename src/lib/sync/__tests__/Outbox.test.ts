import { DomainError } from '@domain/common/errors'

import { createFakeDevice, createPendingPromise, flushPromises } from './support/fakeDevice'

const CHANNEL = { kind: 'jobEvent', maxBatchSize: 2 }
const OTHER_CHANNEL = { kind: 'draftSave', maxBatchSize: 2 }
const TIMEOUT_ERROR = new DomainError('common.unreachable', 'timeout')

let device
let app
let send

function enqueueEntry(name, { channel = CHANNEL, streamId = 'stream-1', id = name } = {}) {
  return app.outbox.enqueueEntry(channel, { id, streamId, title: '', payload: { name } })
}

function listSentBatches() {
  return send.mock.calls.map(([payloads]) => payloads.map(({ name }) => name))
}

async function listStoredNames() {
  const { outbox } = await device.launchApp()
  return outbox.getPayloads(CHANNEL).map(({ name }) => name)
}

async function startSending() {
  app.outbox.registerSender(CHANNEL, send)
  await flushPromises()
}

beforeEach(async () => {
  jest.useFakeTimers()
  device = createFakeDevice()
  app = await device.launchApp()
  send = jest.fn()
})

it('sends a stream in order, in batches of at most maxBatchSize', async () => {
  await Promise.all(['a', 'b', 'c'].map((name) => enqueueEntry(name)))

  await startSending()

  expect(listSentBatches()).toEqual([['a', 'b'], ['c']])
  expect(await listStoredNames()).toEqual([])
})

it('keeps the order across a restart', async () => {
  const names = [...'zyxwvutsrqp']
  for (const name of names) await enqueueEntry(name)

  app = await device.launchApp()
  await enqueueEntry('a')

  expect(await listStoredNames()).toEqual([...names, 'a'])
})

it('has one request per stream in flight, and enqueue does not wait for it', async () => {
  send.mockImplementation(createPendingPromise)
  await startSending()

  await enqueueEntry('a')
  await flushPromises()
  await enqueueEntry('b')
  await enqueueEntry('c', { streamId: 'stream-2' })
  await flushPromises()

  expect(listSentBatches()).toEqual([['a'], ['c']])
})

it('sends nothing while offline', async () => {
  device.isOnline = false
  await startSending()
  await enqueueEntry('a')

  await expect(app.outbox.flushStream('stream-1')).rejects.toMatchObject({
    code: 'common.unreachable'
  })
  expect(send).not.toHaveBeenCalled()
})

it('retries with exponential backoff', async () => {
  send.mockRejectedValue(TIMEOUT_ERROR)
  await enqueueEntry('a')
  await startSending()

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000)

  expect(send).toHaveBeenCalledTimes(4)
})

it('keeps an entry after an hour of failures, and reports the reason', async () => {
  send.mockRejectedValue(new DomainError('common.permission_denied', 'denied'))
  await enqueueEntry('a')
  await startSending()

  await jest.advanceTimersByTimeAsync(3_600_000)

  expect(await listStoredNames()).toEqual(['a'])
  expect(app.store.getState().streamErrorCodes).toEqual({ 'stream-1': 'common.permission_denied' })
})

it('clears the error of a stream once a retry succeeds', async () => {
  send.mockRejectedValueOnce(TIMEOUT_ERROR)
  await enqueueEntry('a')
  await startSending()

  await jest.advanceTimersByTimeAsync(1000)

  expect(app.store.getState().streamErrorCodes).toEqual({})
})

it('rejects an entry that cannot be stored, and accepts the next one', async () => {
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'))

  await expect(enqueueEntry('a')).rejects.toMatchObject({ code: 'common.storage_failed' })
  await enqueueEntry('b')

  expect(app.outbox.getPayloads(CHANNEL)).toEqual([{ name: 'b' }])
})

it('never gives a sender an entry of another kind from the same stream', async () => {
  await enqueueEntry('a')
  await enqueueEntry('b', { channel: OTHER_CHANNEL })

  await startSending()

  expect(listSentBatches()).toEqual([['a']])
  expect(app.outbox.getPayloads(OTHER_CHANNEL)).toEqual([{ name: 'b' }])
})

it('keeps an unsent entry that has the id of a sent one', async () => {
  send.mockResolvedValueOnce().mockImplementation(createPendingPromise)
  for (const name of ['a', 'b', 'c']) await enqueueEntry(name, { id: 'reused' })

  await startSending()

  expect(await listStoredNames()).toEqual(['c'])
})

it('sends the rest of a stream after its refused entry is discarded', async () => {
  send.mockRejectedValueOnce(new DomainError('common.permission_denied', 'denied'))
  await Promise.all(['a', 'b'].map((name) => enqueueEntry(name)))
  await startSending()

  await app.outbox.discardEntry(app.store.getState().outboxEntries[0])
  await flushPromises()

  expect(listSentBatches().at(-1)).toEqual(['b'])
  expect(await listStoredNames()).toEqual([])
})
