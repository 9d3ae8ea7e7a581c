import { renderHook } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'

import {
  ANDROID_PROMPT_DURATION_MS,
  useBackgroundInterruption
} from '@/lib/spatial/useBackgroundInterruption'

jest.useFakeTimers()

it.each([
  ['ios', 'background', 1000, 1],
  ['ios', 'inactive', 60_000, 0],
  ['android', 'background', 1000, 0],
  ['android', 'background', ANDROID_PROMPT_DURATION_MS, 1]
])(
  'on %s, counts being %s for %i ms as %i interruptions',
  (platform, appState, durationMs, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform)
    const onInterrupted = jest.fn()
    renderHook(() => useBackgroundInterruption(onInterrupted))
    const [, changeAppState] = AppState.addEventListener.mock.lastCall

    changeAppState(appState)
    jest.advanceTimersByTime(durationMs)
    changeAppState('active')

    expect(onInterrupted).toHaveBeenCalledTimes(expectedCount)
  }
)
