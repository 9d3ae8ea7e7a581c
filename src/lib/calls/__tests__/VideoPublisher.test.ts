import { CallChannel } from '@/lib/calls/CallChannel'
import { createCallStore } from '@/lib/calls/callStore'
import { VideoPublisher } from '@/lib/calls/VideoPublisher'
import { createActiveCall } from '@domain/calls/__tests__/fixtures'

const SCREEN_TRACK = { kind: 'video', enabled: true }

async function shareScreen() {
  const store = createCallStore(createActiveCall())
  const transport = { publish: jest.fn(), sendMessage: jest.fn() }
  const channel = new CallChannel({ store, transport, role: 'caller', onMessage: jest.fn() })
  const media = { captureVideo: jest.fn(async () => ({ track: SCREEN_TRACK, stop: jest.fn() })) }
  store.setState({
    isScreenCaptureAccepted: true,
    jobRun: { videoSource: 'screen', stepOrder: 1, stepTitle: 'Lock out' }
  })
  new VideoPublisher({ store, channel, transport, media }).start()
  await jest.advanceTimersByTimeAsync(0)
  const [, listener] = media.captureVideo.mock.lastCall
  return { store, transport, media, listener }
}

beforeEach(() => jest.useFakeTimers())

describe('an obscured screen', () => {
  it('is not sent', async () => {
    const { transport, listener } = await shareScreen()

    listener.onObscuredChange(true)

    expect(transport.publish).toHaveBeenLastCalledWith('video', null)
  })

  it('is reported as paused', async () => {
    const { store, listener } = await shareScreen()

    listener.onObscuredChange(true)

    expect(store.getState().shared.callerStatus.video).toBe('paused')
  })

  it('resumes without a new capture', async () => {
    const { transport, media, listener } = await shareScreen()
    listener.onObscuredChange(true)

    listener.onObscuredChange(false)

    expect(transport.publish).toHaveBeenLastCalledWith('video', SCREEN_TRACK)
    expect(media.captureVideo).toHaveBeenCalledTimes(1)
  })
})
