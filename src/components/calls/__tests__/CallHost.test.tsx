import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { pressButton } from '@/__tests__/support/interactions'
import { CallHost } from '@/components/calls/CallHost'
import { OverlayHost } from '@/components/core/Overlay'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import {
  connectCall,
  createFakeCallServer,
  waitForCapture
} from '@/lib/calls/__tests__/support/fakeCallServer'
import { useRingingCalls } from '@/lib/calls/callQueries'
import { CallsContext } from '@/lib/calls/useCalls'
import { showToast } from '@/lib/feedback/toast'
import { listenToDocument } from '@/lib/query/listeners'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useCallAvailability } from '@/lib/settings/useCallAvailability'
import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { UserStorage } from '@/lib/sync/UserStorage'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { ServicesContext } from '@/services/services'
import { CANNED_FRAME_URI } from '@dev/calls/fakeCallService'
import { CALLER, createRingingCall, EXPERT, VIEWER } from '@domain/calls/__tests__/fixtures'

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }))
jest.mock('firebase/firestore', () => ({
  getDocFromServer: jest.fn(async () => ({ data: () => undefined }))
}))
jest.mock('@/components/spatial/EquipmentViewer', () => ({}))
jest.mock('@/lib/calls/callQueries', () => ({ useRingingCalls: jest.fn() }))
jest.mock('@/lib/feedback/toast')
jest.mock('@/lib/query/documents')
jest.mock('@/lib/query/listeners')
jest.mock('@/lib/time/useServerNowMs', () => ({ useServerNowMs: () => 0 }))
jest.mock('@/lib/jobs/offline/useJobWork', () => ({ useJobWork: () => ({ status: 'loading' }) }))
jest.mock('@/lib/settings/useCallAvailability', () => ({ useCallAvailability: jest.fn() }))
jest.mock('@/lib/query/useLiveDocument', () => ({ useLiveDocument: jest.fn() }))
jest.mock('@/lib/sync/useSyncEngine', () => ({ useSyncEngine: jest.fn() }))

beforeEach(() => {
  const storage = new UserStorage(createFakeDevice().keyValueStorage, 'user')
  useSyncEngine.mockReturnValue({ storage })
  useLiveDocument.mockReturnValue({ status: 'loading' })
})

async function renderCallHost({ services, manager }, user) {
  render(
    <ServicesContext value={services}>
      <CurrentUserContext value={{ roles: [], ...user }}>
        <CallsContext value={manager}>
          <OverlayHost>
            <CallHost />
          </OverlayHost>
        </CallsContext>
      </CurrentUserContext>
    </ServicesContext>
  )
  await act(waitForCapture)
}

async function renderRingingExpert({ isAvailable = true } = {}) {
  const server = createFakeCallServer()
  const expert = server.createDevice(EXPERT)
  useRingingCalls.mockReturnValue({ status: 'ready', data: [server.call] })
  useCallAvailability.mockReturnValue({ isAvailable, isLoading: false })
  await renderCallHost(expert, { ...EXPERT, roles: ['expert'] })
  return expert
}

describe('an incoming call', () => {
  it('rings and shows the caller, the equipment and the step', async () => {
    const expert = await renderRingingExpert()

    expect(expert.listOpenResources()).toEqual(['ringtone'])
    expect(screen.getByLabelText('Incoming help call')).toHaveTextContent(/Ana.*P-101.*Step 1/)
  })

  it('does not ring for an expert who is not available', async () => {
    const expert = await renderRingingExpert({ isAvailable: false })

    expect(expert.listOpenResources()).toEqual([])
  })

  it('stops ringing when it is declined', async () => {
    const expert = await renderRingingExpert()
    expert.services.callFunction.mockResolvedValue({})

    await pressButton('Decline')

    expect(expert.listOpenResources()).toEqual([])
  })

  it.each([
    ['cancelled', 'Ana cancelled the call'],
    ['timeout', 'Missed call from Ana']
  ])('says why it stopped ringing for the end cause %s', async (endCause, expectedMessage) => {
    await renderRingingExpert()
    const [, observer] = listenToDocument.mock.lastCall

    observer.onData({ ...createRingingCall(), endCause })

    expect(showToast).toHaveBeenCalledWith({ type: 'info', message: expectedMessage })
  })

  it('offers the settings when it is answered without microphone access', async () => {
    const { permissions } = (await renderRingingExpert()).services
    permissions.requestPermission.mockResolvedValue('denied')

    await pressButton('Answer')
    await pressButton('Open settings')

    expect(permissions.openSettings).toHaveBeenCalled()
  })
})

it('notifies the caller at once that no expert is online', async () => {
  const server = createFakeCallServer()
  server.call.onlineExpertIds = []
  const caller = server.createDevice(CALLER)
  await caller.manager.requestExpert(server.call.jobId, 1)

  await renderCallHost(caller, CALLER)

  expect(screen.getByText('No expert is free right now')).toBeOnTheScreen()
})

it.each([
  ['weak', 'Weak connection'],
  ['reconnecting', 'Reconnecting'],
  ['unreachable', 'The call cannot get through'],
  ['lost', 'Connection lost']
])('describes the peer state %s', async (peerState, expectedText) => {
  const { caller } = await connectCall()
  caller.getSession().store.setState({ peerState })

  await renderCallHost(caller, CALLER)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe('a restart during a call', () => {
  async function restartCaller({ isCallEnded = false } = {}) {
    const { server, caller, expert } = await connectCall()
    await renderCallHost(caller, CALLER)
    await act(() => jest.advanceTimersByTimeAsync(2000))
    act(() => caller.killApp())
    if (isCallEnded) expert.manager.leaveCall()
    useLiveDocument.mockImplementation((_path, id) => ({ data: id ? server.call : undefined }))
    await renderCallHost(server.createDevice(CALLER), CALLER)
    await act(waitForCapture)
    return server
  }

  it("offers to rejoin, which opens the caller's job", async () => {
    const server = await restartCaller()

    await pressButton('Rejoin')

    expect(router.navigate).toHaveBeenCalledWith(`/jobs/${server.call.jobId}/run`)
    expect(screen.queryByText('Your call is still open')).toBeNull()
  })

  it('offers to end the call', async () => {
    const server = await restartCaller()

    await pressButton('End call')

    expect(server.call.status).toBe('ended')
  })

  it('offers nothing once the call has ended', async () => {
    await restartCaller({ isCallEnded: true })

    expect(screen.queryByText('Your call is still open')).toBeNull()
  })
})

describe("the expert's screen", () => {
  it('offers only the saved map in an audio-only call', async () => {
    const { caller, expert } = await connectCall()
    caller.getSession().setVideoShared(false)

    await renderCallHost(expert, EXPERT)

    expect(screen.getByRole('button', { name: 'Pin on the map' })).toBeOnTheScreen()
    expect(screen.queryByLabelText('Draw')).toBeNull()
  })

  it('explains a Pin tap outside the frozen frame', async () => {
    const { expert } = await connectCall()
    const frame = { id: 'frame', uri: CANNED_FRAME_URI, width: 390, height: 844 }
    expert.getSession().store.setState(({ shared }) => ({
      shared: { ...shared, surface: { type: 'frame', tool: 'marker', frame } }
    }))
    await renderCallHost(expert, EXPERT)

    fireEvent.press(screen.getByTestId('letterbox', { includeHiddenElements: true }))

    expect(showToast).toHaveBeenCalledWith({
      type: 'warning',
      message: 'Tap inside the picture to place the pin.'
    })
  })

  it('selects no tool while the caller has yet to share their view', async () => {
    const { expert } = await connectCall({ videoSource: 'screen' })

    await renderCallHost(expert, EXPERT)

    expect(screen.getByText('Waiting for video')).toBeOnTheScreen()
    expect(screen.queryByRole('radio', { checked: true })).toBeNull()
  })
})

describe('the Share video switch', () => {
  async function toggleVideo() {
    fireEvent.press(screen.getByRole('switch', { name: 'Share video' }))
    await act(waitForCapture)
  }

  it('releases the camera and keeps the audio', async () => {
    const { caller } = await connectCall()
    await renderCallHost(caller, CALLER)

    await toggleVideo()

    expect(caller.listOpenResources()).toEqual(['audioSession', 'microphone', 'transport'])
    expect(screen.getByText('Video off')).toBeOnTheScreen()
  })

  it('shares the camera again', async () => {
    const { caller } = await connectCall()
    await renderCallHost(caller, CALLER)
    await toggleVideo()

    await toggleVideo()

    expect(caller.listOpenResources()).toContain('camera')
  })

  it('asks again before it shares a screen that the caller declined', async () => {
    const { caller } = await connectCall({ videoSource: 'screen' })
    await renderCallHost(caller, CALLER)
    await pressButton('Audio only')

    await toggleVideo()

    expect(screen.getByText('Show the expert your view')).toBeOnTheScreen()
    expect(caller.listOpenResources()).not.toContain('screen')
  })
})

it('gives a viewer no microphone and no annotation tools', async () => {
  const { server } = await connectCall()
  const viewer = server.createDevice(VIEWER)
  await viewer.manager.joinAsViewer(server.call)

  await renderCallHost(viewer, VIEWER)

  expect(viewer.listOpenResources()).not.toContain('microphone')
  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen()
  expect(screen.queryByLabelText(/^(Mute|Draw|Undo)$/)).toBeNull()
})
