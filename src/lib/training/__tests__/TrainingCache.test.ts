import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { TrainingCache } from '@/lib/training/TrainingCache'
import { createTrainingStore, selectDownload } from '@/lib/training/trainingStore'
import { createAttemptFixture } from '@domain/training/__tests__/fixtures'

const FIRST_VERSION = createAttemptFixture().version
const SECOND_VERSION = { ...FIRST_VERSION, version: 2, spatialMapId: 'map-2' }
const { procedureId } = FIRST_VERSION

let device

async function launchApp() {
  const app = {
    ...(await device.launchApp()),
    store: createTrainingStore(),
    loadMapMediaKeys: async (spatialMapId) => [`org-1/expert/map/${spatialMapId}.json`]
  }
  const cache = new TrainingCache(app)
  await cache.loadEntries()
  return { ...app, cache }
}

async function readStoredVersionAfterRestart() {
  return (await launchApp()).store.getState().storedProcedures[procedureId]?.version
}

beforeEach(() => {
  device = createFakeDevice()
})

it('is ready after an offline restart', async () => {
  await (await launchApp()).cache.downloadVersion(FIRST_VERSION)
  device.isOnline = false
  const { cache, store } = await launchApp()

  await cache.downloadVersion(store.getState().storedProcedures[procedureId].version)

  expect(selectDownload(store.getState(), FIRST_VERSION).status).toBe('ready')
})

it('keeps the downloaded version while the next one cannot be downloaded', async () => {
  const { cache } = await launchApp()
  await cache.downloadVersion(FIRST_VERSION)
  device.isOnline = false

  await cache.downloadVersion(SECOND_VERSION)

  expect(await readStoredVersionAfterRestart()).toEqual(FIRST_VERSION)
})

it('stores nothing for a procedure that is evicted during its download', async () => {
  const { cache } = await launchApp()

  await Promise.all([cache.downloadVersion(FIRST_VERSION), cache.evictProcedures([])])

  expect(await readStoredVersionAfterRestart()).toBeUndefined()
})

it.each([
  [[procedureId], 1],
  [[], 0]
])('with retainedIds %j keeps %d files', async (retainedIds, expectedFileCount) => {
  const { cache, mediaCache } = await launchApp()
  await cache.downloadVersion(FIRST_VERSION)

  await cache.evictProcedures(retainedIds)
  await mediaCache.evictFiles(0)

  expect(device.files.size).toBe(expectedFileCount)
})
