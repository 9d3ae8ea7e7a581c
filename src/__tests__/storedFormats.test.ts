import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClient } from '@tanstack/react-query'

import JOB_RECORDS from '@/lib/jobs/offline/__tests__/support/storedRecords.v1.json'
import DRAFT_RECORD from '@/lib/procedures/drafts/__tests__/support/storedDraft.v1.json'
import { startMapSender } from '@/lib/spatial/mapping/startMapSender'
import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { UserStorage } from '@/lib/sync/UserStorage'
import { usePreferencesStore } from '@/state/preferencesStore'
import { OUTBOX_KINDS } from '@/state/syncStore'
import { findSourceExports } from '@domain/__tests__/support/sourceExports'
import { parseInput } from '@domain/common/schemas'

import APP_RECORDS from './support/storedRecords.v1.json'

const FORMATS = findSourceExports('src', /const (\w+): RecordFormat</g)
const RECORDS = {
  ...APP_RECORDS,
  ...JOB_RECORDS,
  'stepmark/operator-a/drafts/stored-procedure': DRAFT_RECORD
}

let device

beforeEach(() => {
  device = createFakeDevice()
  for (const [key, record] of Object.entries(RECORDS)) device.items.set(key, JSON.stringify(record))
})

it.each(FORMATS)('opens the samples of the exported $name', async ({ value: format }) => {
  const samples = ['device', 'operator-a'].flatMap((ownerId) => {
    const prefix = `stepmark/${ownerId}/${format.name}/`
    return Object.entries(RECORDS)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, { value }]) => ({ ownerId, id: key.slice(prefix.length), value }))
  })

  expect(samples).not.toEqual([])
  for (const { ownerId, id, value } of samples) {
    const store = new UserStorage(device.keyValueStorage, ownerId).openStore(format)
    expect(await store.readRecord(id)).toEqual(value)
  }
})

it('opens an outbox entry of each kind', async () => {
  const { store } = await device.launchApp()

  expect(store.getState().outboxEntries.map(({ kind }) => kind)).toEqual(OUTBOX_KINDS)
})

it('sends a stored map as a valid request', async () => {
  const app = await device.launchApp()
  const callFunction = jest.fn(async ({ requestSchema }, request) =>
    parseInput(requestSchema, request)
  )
  const queryPersister = { restoreQuery: jest.fn() }
  startMapSender({ ...app, callFunction, queryPersister }, new QueryClient())

  await app.outbox.flushStream('equipment-1')

  expect(callFunction.mock.calls).toMatchObject([[{ name: 'saveSpatialMap' }, { id: 'map-2' }]])
})

it('opens the stored preferences', async () => {
  const key = 'stepmark/preferences'
  await AsyncStorage.setItem(key, JSON.stringify(RECORDS[key]))

  await usePreferencesStore.persist.rehydrate()

  expect(usePreferencesStore.getState()).toMatchObject(RECORDS[key].state)
})
