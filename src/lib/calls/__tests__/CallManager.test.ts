import {
  connectCall,
  createFakeCallServer,
  drawStroke,
  selectTool,
  waitForCapture
} from './support/fakeCallServer'

import { CANNED_FRAME_URI } from '@dev/calls/fakeCallService'
import { CALLER, EXPERT, VIEWER } from '@domain/calls/__tests__/fixtures'
import { answerHelpCallCallable } from '@domain/calls/callables'
import { DomainError } from '@domain/common/errors'

const UNREACHABLE_ERROR = new DomainError('common.unreachable', 'The response was lost')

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
