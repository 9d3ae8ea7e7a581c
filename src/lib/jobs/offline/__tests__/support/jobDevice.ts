import { JOB_EVENT_CHANNEL } from '@/lib/jobs/offline/JobEventQueue'
import { loadJobsEngine } from '@/lib/jobs/offline/jobsEngine'
import { createJobWork } from '@/lib/jobs/offline/jobWork'
import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { DomainError } from '@domain/common/errors'
import {
  createEvent,
  createJobRecordFixture,
  CREATED_AT,
  JOB_ID,
  OPERATOR_ID,
  ORG_ID
} from '@domain/jobs/__tests__/fixtures'
import { decideWorkBatch } from '@domain/jobs/decideWorkBatch'
import { decideAction } from '@domain/jobs/jobLog'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'

jest.mock('@/lib/spatial/loadSpatialMap', () => ({
  loadSpatialMap: async () => ({ mediaKeys: ['org-1/expert/map/map-1.json'] })
}))

const STEPS = [{ mediaKeys: ['org-1/expert/step/photo.jpg'] }, { evidenceRequired: 'photo' }]

export const COMPLETE_FIRST_STEP = { type: 'stepCompleted', stepId: 'step-1' }
export const SKIP_SECOND_STEP = { type: 'stepSkipped', stepId: 'step-2', reason: 'Not fitted' }
export const ADD_NOTE = {
  type: 'evidenceAdded',
  stepId: 'step-1',
  evidence: { kind: 'note', text: 'Seal is dry' }
}

export function createJobDocuments() {
  return {
    ...createJobRecordFixture({ steps: STEPS }),
    version: { ...createDraftFixture({ steps: STEPS }), spatialMapId: 'map-1' },
    equipment: { id: 'equipment-1' },
    evidence: []
  }
}

function createFakeServer() {
  const server = {
    state: createJobDocuments().state,
    log: [],
    clockOffsetMs: 0,
    isLosingResponses: false,
    commitDecision({ state, entries }) {
      server.state = state
      server.log.push(...entries)
    },
    cancelJob: () => server.commitDecision(decideAction(server.state, createEvent('jobCancelled'))),
    async submitEvents(userId, inputs) {
      const decision = decideWorkBatch({
        state: server.state,
        inputs,
        loggedEntries: server.log,
        caller: { id: userId, orgId: ORG_ID, roles: ['operator'] },
        receivedAt: Date.now() + server.clockOffsetMs
      })
      server.commitDecision(decision)
      if (server.isLosingResponses) throw new DomainError('common.unreachable', 'timeout')
      return decision.response
    }
  }
  return server
}

/** A fake device and a server with one accepted job of two steps. It enables fake timers. */
export function createJobDevice() {
  jest.useFakeTimers({ now: CREATED_AT })
  const device = createFakeDevice()
  const server = createFakeServer()

  async function launchSyncEngine(userId = OPERATOR_ID) {
    const callFunction = (_definition, { events }) => server.submitEvents(userId, events)
    return { ...(await device.launchApp(userId)), callFunction }
  }

  async function launchApp(userId = OPERATOR_ID) {
    const syncEngine = await launchSyncEngine(userId)
    const engine = await loadJobsEngine(device, syncEngine, userId)
    const listQueuedEvents = () => syncEngine.outbox.getPayloads(JOB_EVENT_CHANNEL)
    return {
      ...engine,
      syncEngine,
      stopSending: engine.eventQueue.startSending(),
      listQueuedEvents,
      getJobWork: () => createJobWork(engine.cache.getJob(JOB_ID), listQueuedEvents()),
      recordEvent: (payload) => engine.eventQueue.recordEvent(JOB_ID, payload)
    }
  }

  async function launchAppWithJob() {
    const app = await launchApp()
    await app.cache.storeDocuments(JOB_ID, createJobDocuments())
    await app.cache.storeActiveJobIds([JOB_ID])
    return app
  }

  return { device, server, launchSyncEngine, launchApp, launchAppWithJob }
}
