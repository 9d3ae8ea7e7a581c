import { createPendingPromise, flushPromises, PHOTO } from '@/lib/sync/__tests__/support/fakeDevice'
import { JOB_ID, OPERATOR_ID } from '@domain/jobs/__tests__/fixtures'
import { getCompleteRejection } from '@domain/jobs/permissions'

import { createJobDevice } from './support/jobDevice'

const TARGET = { jobId: JOB_ID, stepId: 'step-2' }

let context
let app

beforeEach(async () => {
  context = createJobDevice()
  app = await context.launchAppWithJob()
})

it('syncs a step while the object store is down, and uploads its photo later', async () => {
  context.device.mediaStore.put.mockRejectedValueOnce(new Error('503'))
  await app.captureRecorder.addMediaEvidence(TARGET, PHOTO)
  await app.recordEvent({ type: 'stepCompleted', stepId: TARGET.stepId })
  await flushPromises()
  expect(context.server.state.steps[1].status).toBe('done')
  expect(app.syncEngine.store.getState().uploads).toHaveLength(1)

  await jest.advanceTimersByTimeAsync(1000)

  expect(app.syncEngine.store.getState().uploads).toEqual([])
})

it('reports a full disk and leaves the step blocked', async () => {
  context.device.fileStore.copyFile.mockRejectedValue(new Error('ENOSPC'))

  await expect(app.captureRecorder.addMediaEvidence(TARGET, PHOTO)).rejects.toMatchObject({
    code: 'common.storage_failed'
  })

  const { state } = app.getJobWork()
  expect(getCompleteRejection(state, state.steps[1], OPERATOR_ID)).toBe('evidence_required')
})

it('uploads the photo of a problem report', async () => {
  const photoKey = await app.syncEngine.mediaImporter.importCapture(PHOTO, 'evidence')

  await app.captureRecorder.reportProblem(JOB_ID, { stepId: null, text: '', photoKey })
  await flushPromises()

  expect(context.device.mediaStore.put.mock.lastCall[0]).toBe(photoKey)
  expect(context.server.log).toMatchObject([{ status: 'applied', event: { photoKey } }])
})

it('keeps a photo as not applied when the job was cancelled during the capture', async () => {
  context.server.cancelJob()
  await app.cache.storeDocuments(JOB_ID, { state: context.server.state })

  await expect(app.captureRecorder.addMediaEvidence(TARGET, PHOTO)).rejects.toMatchObject({
    code: 'jobs.job_cancelled'
  })
  await flushPromises()

  expect(app.getJobWork().rejectedEvidence).toMatchObject([{ kind: 'photo' }])
})

it('attaches the photo to its step after the app was killed during the capture', async () => {
  void app.captureRecorder.runCapture(TARGET, createPendingPromise)
  await flushPromises()
  context.device.mediaCapture.getPendingCapture.mockResolvedValue(PHOTO)

  app = await context.launchApp()

  expect(await app.captureRecorder.recoverCapture()).toMatchObject({ target: TARGET })
  expect(await app.captureRecorder.recoverCapture()).toBeNull()
  expect(app.getJobWork().evidence).toMatchObject([{ kind: 'photo', stepRunId: TARGET.stepId }])
})

it('recovers nothing after a capture that returned', async () => {
  await app.captureRecorder.runCapture(TARGET, async () => PHOTO)

  expect(await (await context.launchApp()).captureRecorder.recoverCapture()).toBeNull()
})

it.each([
  { jobId: JOB_ID, kind: 'problem', stepId: 'step-2' },
  { jobId: JOB_ID, kind: 'message', stepId: null }
])(
  'attaches the photo to an unsent $kind after the app was killed during the capture',
  async (key) => {
    await app.inputDrafts.updateDraft(key, { text: 'Leak' })
    void app.captureRecorder.runCapture(key, createPendingPromise)
    await flushPromises()
    context.device.mediaCapture.getPendingCapture.mockResolvedValue(PHOTO)

    app = await context.launchApp()
    await app.captureRecorder.recoverCapture()
    await flushPromises()

    expect(app.inputDrafts.getDraft(key)).toMatchObject({
      text: 'Leak',
      mediaKey: expect.any(String)
    })
    expect(context.server.log).toEqual([])
  }
)
