import { AppState } from 'react-native'

import { connectCall, selectTool, waitForCapture } from './support/fakeCallServer'

import { CAMERA_TIMEOUT_MS } from '@/lib/calls/VideoPublisher'
import { showError, showToast } from '@/lib/feedback/toast'
import { CANNED_FRAME_URI } from '@dev/calls/fakeCallService'

function setAppState(appState) {
  AppState.currentState = appState
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState)
}

beforeEach(() => {
  AppState.currentState = 'active'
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
