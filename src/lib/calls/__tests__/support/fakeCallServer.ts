import { CallManager } from '@/lib/calls/CallManager'
import { listenToDocument } from '@/lib/query/listeners'
import { createFakeCallService } from '@dev/calls/fakeCallService'
import { CALLER, createRingingCall, EXPERT, STARTED_AT } from '@domain/calls/__tests__/fixtures'
import {
  addViewer,
  answerCall,
  appendAnnotations,
  declineCall,
  leaveCall,
  rejoinCall,
  renewCall,
  withdrawAnswer
} from '@domain/calls/transitions'

jest.mock('@/lib/query/documents')
jest.mock('@/lib/query/listeners')
jest.mock('@/lib/feedback/toast')
jest.mock('@/lib/media/encodeJpeg', () => ({ encodeJpegDataUri: async (uri) => uri }))

const TRANSITIONS = {
  startHelpCall: (call) => call,
  answerHelpCall: answerCall,
  declineHelpCall: declineCall,
  watchHelpCall: addViewer,
  rejoinHelpCall: rejoinCall,
  renewHelpCall: renewCall,
  leaveHelpCall: (call, user, nowMs, { isWithdrawal }) =>
    isWithdrawal ? withdrawAnswer(call, user) : leaveCall(call, user, nowMs),
  appendAnnotations: (call, author, nowMs, batch) =>
    appendAnnotations(call, { author, batch }, nowMs)
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

/** Longer than the delay before the camera opens. */
export function waitForCapture() {
  return jest.advanceTimersByTimeAsync(500)
}

/** Holds one call in memory, and applies the real transitions to it. */
export function createFakeCallServer() {
  const room = new Set()
  const observers = new Set()
  const server = { call: createRingingCall(), observers, createDevice }

  listenToDocument.mockImplementation((_reference, observer) => {
    observers.add(observer)
    return () => observers.delete(observer)
  })

  function createDevice(user) {
    const services = {
      calls: createFakeCallService(room),
      permissions: {
        getStatus: jest.fn(async () => 'granted'),
        requestPermission: jest.fn(async () => 'granted'),
        openSettings: jest.fn()
      },
      callFunction: jest.fn(async ({ name }, request) => {
        const call = TRANSITIONS[name](server.call, user, STARTED_AT, request)
        server.call = { ...call, revision: call.revision + 1 }
        for (const observer of [...observers]) observer.onData(server.call)
        return { call: server.call, iceServers: [] }
      })
    }
    const manager = new CallManager({ services, userId: user.id, flushJob: jest.fn() })
    return {
      services,
      manager,
      killApp() {
        services.callFunction.mockReturnValue(new Promise(() => undefined))
        manager.store.getState().session.closeSession()
      },
      getSession: () => manager.store.getState().session,
      getShared: () => manager.store.getState().session.store.getState().shared,
      listOpenResources: () => [...services.calls.openResources].sort()
    }
  }

  return server
}

/** Connects a caller and an expert. `jobRunFields` describe the caller's Job run. */
export async function connectCall(jobRunFields = {}) {
  const server = createFakeCallServer()
  const caller = server.createDevice(CALLER)
  const expert = server.createDevice(EXPERT)
  const jobRun = {
    videoSource: 'camera',
    stepOrder: 1,
    stepTitle: 'Lock out',
    isAligned: false,
    saveSnapshot: jest.fn(async () => undefined),
    ...jobRunFields
  }
  await caller.manager.requestExpert(server.call.jobId, 1)
  caller.getSession().store.setState({ jobRun })
  await expert.manager.answerCall(server.call)
  await waitForCapture()
  return { server, caller, expert, jobRun }
}

export async function selectTool(device, tool) {
  device.getSession().annotator.selectTool(tool)
  await waitForCapture()
}

export function drawStroke(device) {
  const { annotator } = device.getSession()
  annotator.beginAnnotation({ x: 0.25, y: 0.5 })
  annotator.extendStroke({ x: 0.75, y: 0.5 })
  annotator.endStroke()
}
