import {
  connectCall,
  createFakeCallServer,
  drawStroke,
  waitForCapture
} from './support/fakeCallServer'

import { BATCH_DELAY_MS } from '@/lib/calls/AnnotationRecorder'
import { selectIsCallerConnected } from '@/lib/calls/callSelectors'
import { CALLER, EXPERT, VIEWER } from '@domain/calls/__tests__/fixtures'
import { DomainError } from '@domain/common/errors'

const POSITIONS = [
  { x: 0.1, y: 0.2, z: 0.3 },
  { x: 0.4, y: 0.5, z: 0.6 }
]

async function rejoinCall(server, user) {
  const device = server.createDevice(user)
  await device.manager.rejoinCall(server.call)
  await waitForCapture()
  return device
}

describe('a caller who rejoins', () => {
  it('is reconnected by the expert and the viewer', async () => {
    const { server, caller, expert } = await connectCall()
    const viewer = server.createDevice(VIEWER)
    await viewer.manager.joinAsViewer(server.call)
    caller.killApp()

    await rejoinCall(server, CALLER)

    const states = [expert, viewer].map((device) => device.getSession().store.getState())
    expect(states.map(selectIsCallerConnected)).toEqual([true, true])
    expect(states.map(({ shared }) => shared.callerStatus.video)).toEqual(['paused', 'paused'])
  })

  it('restores the markers that were not undone', async () => {
    const { server, caller, expert } = await connectCall()
    const { annotator } = expert.getSession()
    for (const position of POSITIONS) annotator.addMarker(position)
    annotator.undoAnnotation()
    caller.killApp()
    await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS)

    const restartedCaller = await rejoinCall(server, CALLER)

    expect(restartedCaller.getShared().annotations).toMatchObject([POSITIONS[0]])
    expect(expert.getShared()).toEqual(restartedCaller.getShared())
  })

  it('keeps a ringing call ringing', async () => {
    const server = createFakeCallServer()

    const caller = await rejoinCall(server, CALLER)

    expect(caller.getSession().store.getState().call.status).toBe('ringing')
  })

  it('leaves the call open if the request fails', async () => {
    const { server, caller } = await connectCall()
    caller.killApp()
    const { services, manager } = server.createDevice(CALLER)
    services.callFunction.mockRejectedValueOnce(new DomainError('common.unreachable', 'Offline'))

    await expect(manager.rejoinCall(server.call)).rejects.toThrow('Offline')

    expect(server.call.status).toBe('active')
  })
})

describe('an expert who rejoins', () => {
  it('sees and records the stroke that their app had not yet stored', async () => {
    const { server, expert } = await connectCall()
    drawStroke(expert)
    expert.killApp()

    const restartedExpert = await rejoinCall(server, EXPERT)
    await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS)

    expect(restartedExpert.getShared().annotations).toHaveLength(1)
    expect(server.call.annotations).toEqual(restartedExpert.getShared().annotations)
  })
})
