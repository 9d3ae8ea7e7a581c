import { createPendingPromise, flushPromises, PHOTO } from '@/lib/sync/__tests__/support/fakeDevice'
import { JOB_ID } from '@domain/jobs/__tests__/fixtures'

import { COMPLETE_FIRST_STEP, createJobDevice } from './support/jobDevice'

/** The map, and one step photo with its thumbnail. */
const JOB_FILE_COUNT = 3

let context
let app

async function downloadJob() {
  await app.downloader.downloadJob(JOB_ID)
  return app.store.getState().downloads[JOB_ID]
}

async function addPhoto() {
  await app.captureRecorder.addMediaEvidence({ jobId: JOB_ID, stepId: 'step-2' }, PHOTO)
  await flushPromises()
}

/** Returns the ids of the jobs that are still on the device after a restart. */
async function evictJobs({ activeJobIds = [] } = {}) {
  await app.cache.storeActiveJobIds(activeJobIds)
  await app.downloader.evictUnusedJobs()
  await app.syncEngine.mediaCache.evictFiles(0)
  return Object.keys((await context.launchApp()).store.getState().cachedJobs)
}

beforeEach(async () => {
  context = createJobDevice()
  app = await context.launchAppWithJob()
})

describe('downloadJob', () => {
  it('is ready once the map and the step media are on the device', async () => {
    expect(await downloadJob()).toMatchObject({ status: 'ready', fraction: 1 })
    expect(context.device.files.size).toBe(JOB_FILE_COUNT)
  })

  it('fetches only the missing file on a retry', async () => {
    const { downloadFile } = context.device.fileStore
    downloadFile.mockRejectedValueOnce(new Error('503'))

    expect((await downloadJob()).status).toBe('failed')
    expect((await downloadJob()).status).toBe('ready')
    expect(downloadFile).toHaveBeenCalledTimes(JOB_FILE_COUNT + 1)
  })

  it('fails while a document cannot be stored', async () => {
    const setItem = jest.spyOn(context.device.keyValueStorage, 'setItem')
    setItem.mockRejectedValueOnce(new Error('full')).mockRejectedValueOnce(new Error('full'))
    await Promise.allSettled([
      app.cache.storeDocuments(JOB_ID, { equipment: { isTagMoved: true } })
    ])

    expect(await downloadJob()).toMatchObject({ error: { code: 'common.storage_failed' } })
  })
})

describe('evictUnusedJobs', () => {
  it('keeps an active job with its files and its uploaded evidence', async () => {
    await downloadJob()
    await addPhoto()

    expect(await evictJobs({ activeJobIds: [JOB_ID] })).toEqual([JOB_ID])
    expect(context.device.files.size).toBe(JOB_FILE_COUNT + 2)
  })

  it('evicts a finished job with its files', async () => {
    await downloadJob()
    await addPhoto()

    expect(await evictJobs()).toEqual([])
    expect(context.device.files.size).toBe(0)
  })

  it('keeps a finished job with an unsent event', async () => {
    context.device.isOnline = false
    await app.recordEvent(COMPLETE_FIRST_STEP)

    expect(await evictJobs()).toEqual([JOB_ID])
  })

  it('keeps a finished job with an unsent file', async () => {
    context.device.mediaStore.put.mockImplementation(createPendingPromise)
    await addPhoto()

    expect(await evictJobs()).toEqual([JOB_ID])
  })

  it('keeps a finished job that a screen shows', async () => {
    app.downloader.retainJob(JOB_ID)

    expect(await evictJobs()).toEqual([JOB_ID])
  })
})
