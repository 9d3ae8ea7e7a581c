import { PHOTO } from '@/lib/sync/__tests__/support/fakeDevice'
import { JOB_ID } from '@domain/jobs/__tests__/fixtures'

import { createJobDevice } from './support/jobDevice'
import STORED_RECORDS from './support/storedRecords.v1.json'

// The sample is what installed apps have on their devices. Add a new one for a new format version.

let context
let app

beforeEach(async () => {
  context = createJobDevice()
  context.device.isOnline = false
  for (const [key, record] of Object.entries(STORED_RECORDS)) {
    context.device.items.set(key, JSON.stringify(record))
  }
  app = await context.launchApp()
})

it('opens a stored job with its queued event applied', () => {
  expect(app.store.getState().activeJobIds).toEqual([JOB_ID])
  expect(app.getJobWork()).toMatchObject({ job: { finishedStepCount: 1 }, pendingEventCount: 1 })
})

it('sends a stored event and removes its record', async () => {
  context.device.isOnline = true

  await app.eventQueue.flushJob(JOB_ID)

  expect(context.server.log).toMatchObject([{ id: 'event-2', status: 'applied' }])
  expect([...context.device.items.keys()].filter((key) => key.includes('/outbox/'))).toEqual([])
})

it('opens a stored upload', () => {
  expect(app.syncEngine.store.getState().uploads).toMatchObject([{ failureCount: 4 }])
})

it('opens stored work that was not applied', () => {
  expect(app.store.getState().notAppliedWork).toMatchObject([{ rejectionReason: 'not_holder' }])
})

it('opens the stored clock offset', () => {
  expect(app.clock.getNowMs() - Date.now()).toBe(-1500)
})

it('opens the stored capture target', async () => {
  context.device.mediaCapture.getPendingCapture.mockResolvedValue(PHOTO)

  expect(await app.captureRecorder.recoverCapture()).toMatchObject({ target: { stepId: 'step-2' } })
})

it('keeps the file of a stored pin', async () => {
  await context.device.fileStore.writeFile('users/operator-a/media/org-1_expert_step_photo.jpg')

  await app.syncEngine.mediaCache.evictFiles(0)

  expect(context.device.files.size).toBe(1)
})
