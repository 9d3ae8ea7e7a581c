import { randomUUID } from 'node:crypto'

import { DocumentReference } from 'firebase-admin/firestore'

import { readDocument, server } from '@functions/__tests__/support/members'

import { aggregateMetrics, LOCK_LIFETIME_MS } from '../aggregateMetrics'
import { applyMetricsUpdates, UPDATE_BATCH_SIZE } from '../applyMetricsUpdates'
import { enqueueMetricsUpdate } from '../writeMetrics'

const DATE = '2027-01-08'
const { firestore } = server
const dependencies = { firestore, getNowMs: () => 2 * LOCK_LIFETIME_MS }

let orgId

// In the real collection, the emulator's trigger would apply updates before the code under test.
beforeAll(() => {
  const getCollection = firestore.collection.bind(firestore)
  jest
    .spyOn(firestore, 'collection')
    .mockImplementation((path) =>
      getCollection(path === 'metricsUpdates' ? `tests/${orgId}/${path}` : path)
    )
})

beforeEach(() => {
  orgId = randomUUID()
})

/** Queues one help call for each of `userCount` people. */
function enqueueCalls(userCount) {
  return firestore.runTransaction(async (transaction) => {
    for (let index = 0; index < userCount; index++) {
      const contribution = {
        siteId: 'site',
        date: DATE,
        timeZone: 'UTC',
        userId: `user-${index}`,
        userName: 'Ana',
        totals: { helpCallCount: 1 }
      }
      enqueueMetricsUpdate({ firestore, transaction }, orgId, { before: [], after: [contribution] })
    }
  })
}

function readDailyMetrics() {
  return readDocument(`dailyMetrics/${orgId}:${DATE}`)
}

async function readCallCount() {
  return (await readDailyMetrics())?.days[0].totals.helpCallCount ?? 0
}

it('changes no aggregate in the transaction that queues an update', async () => {
  await enqueueCalls(1)

  expect(await readDailyMetrics()).toBeUndefined()
})

it('keeps one row in the daily document, however many people worked', async () => {
  await enqueueCalls(3)

  await aggregateMetrics(dependencies, orgId)

  expect((await readDailyMetrics()).days).toEqual([
    { date: DATE, timeZone: 'UTC', totals: { helpCallCount: 3 } }
  ])
})

it('counts an update once when its trigger is delivered twice', async () => {
  await enqueueCalls(1)
  await aggregateMetrics(dependencies, orgId)

  await aggregateMetrics(dependencies, orgId)

  expect(await readCallCount()).toBe(1)
})

it('counts each update once when two runs overlap', async () => {
  await enqueueCalls(3)

  await Promise.all([applyMetricsUpdates(firestore, orgId), applyMetricsUpdates(firestore, orgId)])

  expect(await readCallCount()).toBe(3)
})

it('applies an update that is queued while it holds the lock', async () => {
  await enqueueCalls(1)
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
    await enqueueCalls(1)
    return firestore.runTransaction(update)
  })

  await aggregateMetrics(dependencies, orgId)

  expect(await readCallCount()).toBe(2)
})

it('applies the updates of a failed run when it is retried', async () => {
  await enqueueCalls(1)
  jest.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('unavailable'))
  await expect(aggregateMetrics(dependencies, orgId)).rejects.toThrow('unavailable')

  await aggregateMetrics(dependencies, orgId)

  expect(await readCallCount()).toBe(1)
})

it('applies the updates when the SDK repeats the committed write of its lock', async () => {
  await enqueueCalls(1)
  jest.spyOn(DocumentReference.prototype, 'create').mockImplementationOnce(async function (data) {
    await this.create(data)
    return this.create(data)
  })

  await aggregateMetrics(dependencies, orgId)

  expect(await readCallCount()).toBe(1)
})

it('applies a queue that is longer than one batch', async () => {
  await enqueueCalls(UPDATE_BATCH_SIZE + 1)

  await applyMetricsUpdates(firestore, orgId)

  expect(await readCallCount()).toBe(UPDATE_BATCH_SIZE + 1)
})

it.each([
  ['leaves the updates to the holder of the lock', 2, 0],
  ['ignores the expired lock of a crashed call', 1, 1]
])('%s', async (_title, lockNumber, expectedCount) => {
  const lockId = `${orgId}:${lockNumber}`
  await firestore.doc(`metricsLocks/${lockId}`).set({ orgId })
  await enqueueCalls(1)

  await aggregateMetrics(dependencies, orgId)

  expect(await readCallCount()).toBe(expectedCount)
})
