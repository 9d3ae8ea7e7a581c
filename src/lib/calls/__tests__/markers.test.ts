import { act, renderHook } from '@testing-library/react-native'

import { connectCall, selectTool, waitForCapture } from './support/fakeCallServer'

import { REQUEST_TIMEOUT_MS, useRequestTimeout } from '@/lib/calls/useRequestTimeout'
import { showError, showToast } from '@/lib/feedback/toast'
import { CANNED_FRAME_URI } from '@dev/calls/fakeCallService'

const FRAME = { uri: CANNED_FRAME_URI, width: 390, height: 844 }
const POINT = { x: 0.5, y: 0.4 }
const POSITION = { x: 0.4, y: -0.2, z: 0.3 }

async function connectArCall() {
  const findSurfacePoint = jest.fn(async () => POSITION)
  const call = await connectCall({
    videoSource: 'screen',
    isAligned: true,
    map: null,
    captureArFrame: jest.fn(async () => ({ ...FRAME, findSurfacePoint }))
  })
  call.caller.getSession().store.setState({ isScreenCaptureAccepted: true })
  await waitForCapture()
  return { ...call, findSurfacePoint }
}

async function tapSurface(device, point = POINT) {
  const { annotator } = device.getSession()
  annotator.beginAnnotation(point)
  annotator.endStroke()
  await waitForCapture()
}

function listErrorCodes() {
  return showError.mock.calls.map(([{ code }]) => code)
}

it('places a marker at the tapped surface and resumes the video', async () => {
  const { expert } = await connectArCall()
  await selectTool(expert, 'marker')

  await tapSurface(expert)

  expect(expert.getShared()).toMatchObject({ annotations: [POSITION], surface: { type: 'video' } })
})

it('confirms a marker to both speakers by its letter', async () => {
  const { expert } = await connectArCall()
  await selectTool(expert, 'marker')

  await tapSurface(expert)

  const messages = showToast.mock.calls.map(([{ message }]) => message)
  expect(messages).toEqual(['Pin A placed', 'The expert placed pin A'])
})

it('places one marker for a double tap', async () => {
  const { expert } = await connectArCall()
  await selectTool(expert, 'marker')

  await Promise.all([tapSurface(expert), tapSurface(expert)])

  expect([expert.getShared().annotations.length, listErrorCodes()]).toEqual([1, []])
})

it("moves a tap just outside the frame to the frame's edge", async () => {
  const { expert, findSurfacePoint } = await connectArCall()
  await selectTool(expert, 'marker')

  await tapSurface(expert, { x: 1.002, y: -0.001 })

  expect(findSurfacePoint).toHaveBeenCalledWith({ x: 1, y: 0 }, null)
})

it('uses a saved map that loaded after the frame froze', async () => {
  const { caller, expert, jobRun, findSurfacePoint } = await connectArCall()
  await selectTool(expert, 'marker')
  const map = { points: [], depthRays: [], planes: [] }
  caller.getSession().store.setState({ jobRun: { ...jobRun, map } })

  await tapSurface(expert)

  expect(findSurfacePoint).toHaveBeenCalledWith(POINT, map)
})

it('shows the saved map if the alignment is lost during the capture', async () => {
  const { expert, jobRun } = await connectArCall()
  jobRun.captureArFrame.mockResolvedValue(FRAME)

  await selectTool(expert, 'marker')

  expect(expert.getShared().surface.type).toBe('map')
})

describe('a tap that places no marker', () => {
  it('reports that the frame has not arrived, and draws no dot', async () => {
    const { expert } = await connectArCall()
    expert.getSession().annotator.selectTool('marker')

    await tapSurface(expert)

    expect(listErrorCodes()).toEqual(['calls.surface_pending'])
    expect(expert.getShared().annotationCount).toBe(0)
  })

  it('reports a ray that hits nothing, and accepts another tap', async () => {
    const { expert, findSurfacePoint } = await connectArCall()
    await selectTool(expert, 'marker')
    findSurfacePoint.mockResolvedValueOnce(null)

    await tapSurface(expert)
    await tapSurface(expert)

    expect(listErrorCodes()).toEqual(['calls.no_surface'])
    expect(expert.getShared().annotations).toMatchObject([POSITION])
  })

  it('reports that the caller replaced the frame', async () => {
    const { caller, expert } = await connectArCall()
    await selectTool(expert, 'marker')
    caller.getSession().responder.handleMessage({ type: 'toolRequested', tool: 'draw' })

    await tapSurface(expert)

    expect(listErrorCodes()).toEqual(['calls.frame_changed'])
  })

  it('reports that the call is reconnecting', async () => {
    const { expert } = await connectArCall()
    await selectTool(expert, 'marker')
    expert.getSession().store.setState({ peerState: 'reconnecting' })

    await tapSurface(expert)

    expect(listErrorCodes()).toEqual(['calls.not_connected'])
  })

  it("reports that the caller's device did not respond", async () => {
    const { expert, findSurfacePoint } = await connectArCall()
    await selectTool(expert, 'marker')
    findSurfacePoint.mockReturnValue(new Promise(() => undefined))
    await tapSurface(expert)
    renderHook(() => useRequestTimeout(expert.getSession()))

    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS))

    expect(listErrorCodes()).toEqual(['calls.no_response'])
    expect(expert.getShared().requestedPoint).toBeNull()
  })
})
