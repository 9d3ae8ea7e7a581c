import { useKeepAwake } from 'expo-keep-awake'
import { useId } from 'react'
import { create } from 'zustand'

/** The native teardown that releases the lock is asynchronous, and has no completion event. */
export const RENEWAL_DELAY_MS = 2000

const useRenewalStore = create<{ renewalCount: number }>()(() => ({ renewalCount: 0 }))

/** Keeps the screen on while the calling component is mounted. */
export function useScreenWakeLock(): void {
  const holderId = useId()
  const { renewalCount } = useRenewalStore()
  // expo-keep-awake sets the native flag only for its first tag, so all tags change in one commit.
  useKeepAwake(`${holderId}/${renewalCount}`, { suppressDeactivateWarnings: true })
}

/** Call this when a library clears the app's keep-awake flag, as InCallManager and Viro do. */
export function scheduleWakeLockRenewal(): void {
  setTimeout(
    () => useRenewalStore.setState(({ renewalCount }) => ({ renewalCount: renewalCount + 1 })),
    RENEWAL_DELAY_MS
  )
}
