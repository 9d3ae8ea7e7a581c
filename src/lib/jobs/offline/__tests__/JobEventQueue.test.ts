import { flushPromises } from '@/lib/sync/__tests__/support/fakeDevice'
import { CREATED_AT, JOB_ID, MINUTE_MS, TEAMMATE_ID } from '@domain/jobs/__tests__/fixtures'

import {
  ADD_NOTE,
  COMPLETE_FIRST_STEP,
  createJobDevice,
  SKIP_SECOND_STEP
} from './support/jobDevice'

const HOUR_MS = 60 * MINUTE_MS

let context
let app

function listLoggedTypes() {
  return context.server.log.map(({ event }) => event.type)
}

async function recordOffline(...payloads) {
  context.device.isOnline = false
  await Promise.all(payloads.map(app.recordEvent))
}

async function reconnectDevice() {
  context.device.isOnline = true
  await app.eventQueue.flushJob(JOB_ID)
}

beforeEach(async () => {
  context = createJobDevice()
  app = await context.launchAppWithJob()
})

describe('recordEvent', () => {
  it('validates each of several rapid calls against the previous one', async () => {
    await recordOffline(COMPLETE_FIRST_STEP, SKIP_SECOND_STEP, { type: 'jobSignedOff' })

    expect(app.getJobWork()).toMatchObject({ isSignOffPending: true, pendingEventCount: 3 })
  })

  it('stores a double tap once', async () => {
    await recordOffline(COMPLETE_FIRST_STEP, COMPLETE_FIRST_STEP)

    expect(app.listQueuedEvents()).toHaveLength(1)
  })

  it('rejects an invalid event with its reason and stores nothing', async () => {
    await expect(recordOffline({ type: 'jobSignedOff' })).rejects.toMatchObject({
      code: 'jobs.steps_pending'
    })
    expect(app.listQueuedEvents()).toEqual([])
  })

  it('shows pending work after an offline restart', async () => {
    await recordOffline(ADD_NOTE, COMPLETE_FIRST_STEP)

    expect((await context.launchApp()).getJobWork()).toMatchObject({
      job: { finishedStepCount: 1 },
      evidence: [{ text: 'Seal is dry', isPending: true }]
    })
  })
})

describe('acknowledgement', () => {
  it('applies work once when its response is lost and the user taps again', async () => {
    context.server.isLosingResponses = true
    await app.recordEvent(ADD_NOTE)
    await app.recordEvent(COMPLETE_FIRST_STEP)
    await flushPromises()

    context.server.isLosingResponses = false
    await app.recordEvent(COMPLETE_FIRST_STEP)
    await app.eventQueue.flushJob(JOB_ID)

    expect(listLoggedTypes()).toEqual(['evidenceAdded', 'stepCompleted'])
  })

  it('counts evidence once when a listener delivers it before the response', async () => {
    context.server.isLosingResponses = true
    await app.recordEvent(ADD_NOTE)
    await flushPromises()

    await app.cache.storeDocuments(JOB_ID, { state: context.server.state })

    expect(app.getJobWork().job.evidenceCount).toBe(1)
    expect(app.getJobWork().evidence).toHaveLength(1)
  })

  it('shows the step as done, with its evidence, at every store update of a sync', async () => {
    await recordOffline(ADD_NOTE, COMPLETE_FIRST_STEP)
    const observations = new Set()
    for (const store of [app.store, app.syncEngine.store]) {
      store.subscribe(() => {
        const { state, evidence } = app.getJobWork()
        observations.add(`${state.steps[0].status}/${evidence.length}`)
      })
    }

    await reconnectDevice()

    expect([...observations]).toEqual(['done/1'])
  })

  it('ignores listener results that are older than the response', async () => {
    const staleDocuments = { state: context.server.state, evidence: [] }
    await recordOffline(ADD_NOTE, COMPLETE_FIRST_STEP)
    await reconnectDevice()

    await app.cache.storeDocuments(JOB_ID, staleDocuments)

    expect((await context.launchApp()).getJobWork()).toMatchObject({
      job: { finishedStepCount: 1 },
      evidence: [{ isPending: false }]
    })
  })

  it('flushes an event whose recording has not resolved yet', async () => {
    void app.recordEvent(COMPLETE_FIRST_STEP)

    await app.eventQueue.flushJob(JOB_ID)

    expect(listLoggedTypes()).toEqual(['stepCompleted'])
  })
})

describe('rejected work', () => {
  beforeEach(async () => {
    await recordOffline({ type: 'stepStarted', stepId: 'step-1' }, ADD_NOTE)
    context.server.cancelJob()
    await reconnectDevice()
  })

  it('stays on the device with its reason, except for timing events', async () => {
    const { store } = await context.launchApp()

    expect(store.getState().notAppliedWork).toMatchObject([
      { jobId: JOB_ID, stepOrder: 1, event: ADD_NOTE, rejectionReason: 'job_cancelled' }
    ])
  })

  it('is removed when the user clears it', async () => {
    await app.notAppliedLog.clearItems(app.store.getState().notAppliedWork)

    expect((await context.launchApp()).store.getState().notAppliedWork).toEqual([])
  })
})

it('names rejected work after the downloads were deleted', async () => {
  await recordOffline(ADD_NOTE)
  await app.syncEngine.storage.removeDownloads()
  context.server.cancelJob()

  app = await context.launchApp()
  await reconnectDevice()

  expect(app.store.getState().notAppliedWork[0].jobTitle).toContain('P-101')
})

describe('a shared device', () => {
  beforeEach(async () => {
    await recordOffline(ADD_NOTE, COMPLETE_FIRST_STEP, SKIP_SECOND_STEP)
    app.stopSending()
    context.device.isOnline = true
  })

  it("neither shows nor sends one user's work for the next user", async () => {
    const otherApp = await context.launchApp(TEAMMATE_ID)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(otherApp.listQueuedEvents()).toEqual([])
    expect(otherApp.store.getState().cachedJobs).toEqual({})
    expect(listLoggedTypes()).toEqual([])
  })

  it('sends the work when its user returns', async () => {
    await context.launchApp(TEAMMATE_ID)

    await context.launchApp()
    await flushPromises()

    expect(listLoggedTypes()).toEqual(['evidenceAdded', 'stepCompleted', 'stepSkipped'])
  })
})

describe('occurredAt', () => {
  it('does not decrease when the clock jumps back two hours during a step', async () => {
    jest.setSystemTime(CREATED_AT + 3 * HOUR_MS)
    await recordOffline({ type: 'stepStarted', stepId: 'step-1' })

    jest.setSystemTime(CREATED_AT + HOUR_MS)
    await recordOffline(COMPLETE_FIRST_STEP)

    expect((await context.launchApp()).listQueuedEvents()).toMatchObject([
      { type: 'stepStarted', occurredAt: CREATED_AT + 3 * HOUR_MS },
      { type: 'stepCompleted', occurredAt: CREATED_AT + 3 * HOUR_MS }
    ])
  })

  it('uses the last server offset, also after a restart', async () => {
    context.server.clockOffsetMs = HOUR_MS
    await recordOffline(ADD_NOTE)
    await reconnectDevice()

    app = await context.launchApp()
    await recordOffline(COMPLETE_FIRST_STEP)

    expect(app.listQueuedEvents()[0].occurredAt).toBe(CREATED_AT + HOUR_MS)
  })

  it('ignores the server time of a slow response', async () => {
    await app.clock.recordSample(Date.now() - MINUTE_MS, CREATED_AT + HOUR_MS)

    expect(app.clock.getNowMs()).toBe(CREATED_AT)
  })
})
