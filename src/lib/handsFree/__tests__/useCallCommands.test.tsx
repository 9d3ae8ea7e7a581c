import { act, renderHook } from '@testing-library/react-native'

import { connectCall, waitForCapture } from '@/lib/calls/__tests__/support/fakeCallServer'
import { CallsContext } from '@/lib/calls/useCalls'
import { useCallCommands } from '@/lib/handsFree/useCallCommands'

async function renderCallCommands() {
  const { caller, expert } = await connectCall()
  const { result } = renderHook(useCallCommands, {
    wrapper: ({ children }) => <CallsContext value={caller.manager}>{children}</CallsContext>
  })

  async function runCommands(names) {
    for (const name of names) {
      await act(async () => result.current[name].runCommand())
      await act(waitForCapture)
    }
  }

  return { caller, expert, result, runCommands }
}

it.each([
  [['mute'], true],
  [['mute', 'unmute'], false]
])('after %j reports isMuted %s to the expert', async (names, expectedIsMuted) => {
  const { expert, runCommands } = await renderCallCommands()

  await runCommands(names)

  expect(expert.getShared().isMuted.caller).toBe(expectedIsMuted)
})

it.each([
  [['stopVideo'], 'off'],
  [['stopVideo', 'shareVideo'], 'camera']
])('after %j reports the video state %s to the expert', async (names, expectedVideo) => {
  const { expert, runCommands } = await renderCallCommands()

  await runCommands(names)

  expect(expert.getShared().callerStatus.video).toBe(expectedVideo)
})

it('disables shareVideo without camera access', async () => {
  const { caller, result } = await renderCallCommands()

  act(() => caller.getSession().store.setState({ isCameraDenied: true }))

  expect(result.current.shareVideo.disabledReason).toBe('Camera access is off.')
})
