import { AppState } from 'react-native'

import {
  connectCall,
  createFakeCallServer,
  drawStroke,
  selectTool,
  waitForCapture
} from './support/fakeCallServer'

import { CAMERA_TIMEOUT_MS } from '@/lib/calls/VideoPublisher'
import { showError, showToast } from '@/lib/feedback/toast'
import { CANNED_FRAME_URI } from '@dev/calls/fakeCallService'
import { CALLER, EXPERT, VIEWER } from '@domain/calls/__tests__/fixtures'
import { answerHelpCallCallable } from '@domain/calls/callables'
import { DomainError } from '@domain/common/errors'

const UNREACHABLE_ERROR = new DomainError('common.unreachable', 'The response was lost')

function setAppState(appState) {
  AppState.currentState = appState
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState)
}

beforeEach(() => {
  AppState.currentState = 'active'
})

describe('leaving', () => {
  it('releases every track, listener and timer on both devices', async () => {
    const { server, caller, expert } = await connectCall()

    expert.manager.leaveCall()
    await waitForCapture()

    expect([...caller.listOpenResources(), ...expert.listOpenResources()]).toEqual([])
    expect([server.observers.size, jest.getTimerCount()]).toEqual([0, 0])
  })

  it('records the annotations of the last batch', async () => {
    const { server, caller, expert } = await connectCall()
    drawStroke(expert)

    caller.manager.leaveCall()
    await waitForCapture()

    expect(server.call.annotations).toMatchObject([{ x: 0.25, coordinates: [0.75, 0.5] }])
  })

  it('reaches the server once the connection returns', async () => {
    const { server, caller } = await connectCall()
    caller.services.callFunction.mockRejectedValueOnce(UNREACHABLE_ERROR)

    caller.manager.leaveCall()
    await jest.advanceTimersByTimeAsync(1000)

    expect(server.call.status).toBe('ended')
  })

  it('cancels a call that is still starting', async () => {
    const server = createFakeCallServer()
    const caller = server.createDevice(CALLER)

    const request = caller.manager.requestExpert(server.call.jobId, 1)
    caller.manager.leaveCall()
    await request

    expect([server.call.endCause, caller.listOpenResources()]).toEqual(['cancelled', []])
  })
})

describe('joining', () => {
  it('releases the microphone of an expert who answers second', async () => {
    const { server } = await connectCall()
    const lateExpert = server.createDevice({ id: 'late', displayName: 'Lars' })

    await expect(lateExpert.manager.answerCall(server.call)).rejects.toMatchObject({
      code: 'calls.already_answered'
    })

    expect(lateExpert.listOpenResources()).toEqual([])
  })

  it('rings again if the audio of the expert who answers fails', async () => {
    const server = createFakeCallServer()
    const expert = server.createDevice(EXPERT)
    jest.spyOn(expert.services.calls, 'openMedia').mockRejectedValue(new Error('Busy'))

    await expect(expert.manager.answerCall(server.call)).rejects.toMatchObject({
      code: 'calls.audio_failed'
    })

    expect(server.call).toMatchObject({
      status: 'ringing',
      expertId: null,
      participantIds: [CALLER.id]
    })
  })

  it('rings again if the response to an answer was lost', async () => {
    const server = createFakeCallServer()
    const expert = server.createDevice(EXPERT)
    await expert.services.callFunction(answerHelpCallCallable)
    expert.services.callFunction.mockRejectedValueOnce(UNREACHABLE_ERROR)

    await expect(expert.manager.answerCall(server.call)).rejects.toBe(UNREACHABLE_ERROR)

    expect(server.call.status).toBe('ringing')
  })

  it('stops retrying a withdrawal once the expert answers again', async () => {
    const server = createFakeCallServer()
    const expert = server.createDevice(EXPERT)
    expert.services.callFunction
      .mockRejectedValueOnce(UNREACHABLE_ERROR)
      .mockRejectedValueOnce(UNREACHABLE_ERROR)
    await expect(expert.manager.answerCall(server.call)).rejects.toBe(UNREACHABLE_ERROR)

    await expert.manager.answerCall(server.call)
    await jest.advanceTimersByTimeAsync(10_000)

    expect(server.call.status).toBe('active')
  })

  it('retries a leave request after an earlier one for the same call succeeds', async () => {
    const server = createFakeCallServer()
    const { manager, services } = server.createDevice(CALLER)
    services.callFunction.mockResolvedValueOnce({}).mockRejectedValueOnce(UNREACHABLE_ERROR)

    manager.sendLeaveRequest({ callId: server.call.id })
    manager.sendLeaveRequest({ callId: server.call.id })
    await jest.advanceTimersByTimeAsync(10_000)

    expect(services.callFunction).toHaveBeenCalledTimes(3)
  })

  it('cancels a call whose offer cannot be created', async () => {
    const server = createFakeCallServer()
    const caller = server.createDevice(CALLER)
    const transport = caller.services.calls.createTransport()
    jest.spyOn(transport, 'connectPeer').mockRejectedValue(new Error('Invalid TURN URL'))
    jest.spyOn(caller.services.calls, 'createTransport').mockReturnValue(transport)

    await expect(caller.manager.requestExpert(server.call.jobId, 1)).rejects.toMatchObject({
      code: 'calls.not_connected'
    })

    expect([server.call.endCause, caller.listOpenResources()]).toEqual(['cancelled', []])
  })

  it("rings nobody if the caller's audio fails", async () => {
    const server = createFakeCallServer()
    const caller = server.createDevice(CALLER)
    jest.spyOn(caller.services.calls, 'openMedia').mockRejectedValue(new Error('Busy'))

    await expect(caller.manager.requestExpert(server.call.jobId, 1)).rejects.toThrow('Busy')

    expect(caller.services.callFunction).not.toHaveBeenCalled()
  })

  it('cancels a call whose start response was lost', async () => {
    const server = createFakeCallServer()
    const caller = server.createDevice(CALLER)
    caller.services.callFunction.mockRejectedValueOnce(UNREACHABLE_ERROR)

    await expect(caller.manager.requestExpert(server.call.jobId, 1)).rejects.toBe(UNREACHABLE_ERROR)

    expect(server.call.endCause).toBe('cancelled')
  })

  it('gives a viewer the frozen frame and its strokes', async () => {
    const { server, expert } = await connectCall()
    await selectTool(expert, 'freeze')
    drawStroke(expert)
    const viewer = server.createDevice(VIEWER)

    await viewer.manager.joinAsViewer(server.call)

    expect(viewer.getShared()).toMatchObject({
      surface: { frame: { uri: CANNED_FRAME_URI } },
      annotations: [{ type: 'stroke' }]
    })
  })
})

describe("the caller's video", () => {
  it('stops synchronously when the app leaves the foreground', async () => {
    const { caller, expert } = await connectCall()

    setAppState('background')

    expect(caller.listOpenResources()).not.toContain('camera')
    expect(expert.getShared().callerStatus.video).toBe('paused')
  })

  it('resumes when the app returns', async () => {
    const { caller } = await connectCall()
    setAppState('background')

    setAppState('active')
    await waitForCapture()

    expect(caller.listOpenResources()).toContain('camera')
  })

  it('captures the screen only after the caller accepts', async () => {
    const { caller } = await connectCall({ videoSource: 'screen' })
    expect(caller.listOpenResources()).not.toContain('screen')

    caller.getSession().store.setState({ isScreenCaptureAccepted: true })
    await waitForCapture()

    expect(caller.listOpenResources()).toContain('screen')
  })

  it('stays stopped when the app returns', async () => {
    const { caller } = await connectCall()
    caller.getSession().setVideoShared(false)
    setAppState('background')

    setAppState('active')
    await waitForCapture()

    expect(caller.listOpenResources()).not.toContain('camera')
  })

  it("removes the expert's frozen frame when it is stopped", async () => {
    const { caller, expert } = await connectCall()
    await selectTool(expert, 'freeze')

    caller.getSession().setVideoShared(false)
    await waitForCapture()

    expect(expert.getShared().surface.type).toBe('video')
  })

  it('sends no frame whose capture finishes after it is stopped', async () => {
    const captureArFrame = jest.fn()
    const { caller, expert } = await connectCall({ videoSource: 'screen', captureArFrame })
    caller.getSession().store.setState({ isScreenCaptureAccepted: true })
    await waitForCapture()
    captureArFrame.mockImplementation(async () => {
      caller.getSession().setVideoShared(false)
      return { uri: CANNED_FRAME_URI, width: 390, height: 844 }
    })

    await selectTool(expert, 'freeze')

    expect(captureArFrame).toHaveBeenCalled()
    expect(expert.getShared().surface.type).toBe('video')
  })

  it('shows a warning when its capture fails', async () => {
    const { caller } = await connectCall()
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    caller.getSession().setVideoShared(false)
    caller.services.permissions.getStatus.mockRejectedValueOnce(new Error('No camera service'))

    caller.getSession().setVideoShared(true)
    await waitForCapture()

    expect(showToast).toHaveBeenCalledWith({
      type: 'warning',
      message: 'The video could not start'
    })
  })

  it('can be shared again after the camera never opened', async () => {
    const { caller } = await connectCall()
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    caller.getSession().setVideoShared(false)
    caller.services.permissions.getStatus.mockReturnValueOnce(new Promise(() => undefined))
    caller.getSession().setVideoShared(true)
    await jest.advanceTimersByTimeAsync(CAMERA_TIMEOUT_MS)

    caller.getSession().setVideoShared(true)
    await waitForCapture()

    expect(caller.listOpenResources()).toContain('camera')
  })

  it('cannot be frozen while the caller withholds it', async () => {
    const captureArFrame = jest.fn()
    const { expert } = await connectCall({ videoSource: 'screen', captureArFrame })

    await selectTool(expert, 'freeze')

    expect(captureArFrame).not.toHaveBeenCalled()
    expect(showError).toHaveBeenCalledWith(expect.objectContaining({ code: 'calls.no_video' }))
  })
})

describe('annotating', () => {
  it("undoes the participant's own latest stroke on both devices", async () => {
    const { caller, expert } = await connectCall()
    await selectTool(expert, 'freeze')
    drawStroke(expert)
    drawStroke(caller)

    expert.getSession().annotator.undoAnnotation()

    expect(caller.getShared().annotations).toMatchObject([{ authorRole: 'caller' }])
    expect(expert.getShared()).toEqual(caller.getShared())
  })

  it('uses the saved map for markers when the caller has no AR', async () => {
    const { expert } = await connectCall()

    await selectTool(expert, 'marker')

    expect(expert.getShared().surface.type).toBe('map')
  })

  it("saves the expert's snapshot on the caller's step", async () => {
    const { expert, jobRun } = await connectCall()

    expert.getSession().annotator.requestSnapshot()
    await waitForCapture()

    expect(jobRun.saveSnapshot).toHaveBeenCalledWith(CANNED_FRAME_URI)
  })
})
