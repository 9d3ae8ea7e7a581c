import { useEffect, useEffectEvent } from 'react'
import { AppState, Platform } from 'react-native'

/** Android also reports a system prompt, such as that for screen sharing, as `background`. */
export const ANDROID_PROMPT_DURATION_MS = 15_000

/** Calls `onInterrupted` on a return from the background, where the device may have moved untracked. */
export function useBackgroundInterruption(onInterrupted: () => void): void {
  const reportInterruption = useEffectEvent(onInterrupted)

  useEffect(() => {
    const minDurationMs = Platform.OS === 'android' ? ANDROID_PROMPT_DURATION_MS : 0
    let backgroundedAt: number | null = null
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundedAt = Date.now()
      if (appState !== 'active' || backgroundedAt === null) return
      if (Date.now() - backgroundedAt >= minDurationMs) reportInterruption()
      backgroundedAt = null
    })
    return () => subscription.remove()
  }, [])
}
