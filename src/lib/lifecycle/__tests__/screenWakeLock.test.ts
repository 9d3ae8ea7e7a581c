import { renderHook } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import {
  RENEWAL_DELAY_MS,
  scheduleWakeLockRenewal,
  useScreenWakeLock
} from '@/lib/lifecycle/screenWakeLock'

const mockWindow = { isKeptOn: false, tags: new Set<string>() }

jest.useFakeTimers()
// Like the native module, the mock changes the flag only for the first and the last tag.
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react')
  return {
    useKeepAwake: (tag: string) =>
      useEffect(() => {
        if (mockWindow.tags.size === 0) mockWindow.isKeptOn = true
        mockWindow.tags.add(tag)
        return () => {
          mockWindow.tags.delete(tag)
          if (mockWindow.tags.size === 0) mockWindow.isKeptOn = false
        }
      }, [tag])
  }
})

it('sets a cleared flag again while several components hold the lock', async () => {
  renderHook(() => [useScreenWakeLock(), useScreenWakeLock()])
  mockWindow.isKeptOn = false

  scheduleWakeLockRenewal()
  await advanceTime(RENEWAL_DELAY_MS)

  expect(mockWindow.isKeptOn).toBe(true)
})

it('leaves the flag cleared after the last holder has unmounted', async () => {
  renderHook(useScreenWakeLock).unmount()

  scheduleWakeLockRenewal()
  await advanceTime(RENEWAL_DELAY_MS)

  expect(mockWindow.isKeptOn).toBe(false)
})
