import { AppState, type NativeEventSubscription } from 'react-native'

import { DomainError } from '@domain/common/errors'

export const STALL_TIMEOUT_MS = 30_000

interface TransferControls {
  signal: AbortSignal
  resetStallTimer(): void
}

/** Aborts `transfer` and rejects with `common.unreachable` when it stops making progress. */
export function runTransfer<Result>(
  transfer: (controls: TransferControls) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  let appStateSubscription: NativeEventSubscription | undefined

  return new Promise<Result>((resolve, reject) => {
    const resetStallTimer = (): void => {
      clearTimeout(timer)
      // iOS continues the transfer of a suspended app, which receives no progress events.
      if (AppState.currentState === 'background') return
      timer = setTimeout(() => {
        reject(new DomainError('common.unreachable', `No progress for ${STALL_TIMEOUT_MS} ms`))
        controller.abort()
      }, STALL_TIMEOUT_MS)
    }
    appStateSubscription = AppState.addEventListener('change', resetStallTimer)
    resetStallTimer()
    transfer({ signal: controller.signal, resetStallTimer }).then(resolve, reject)
  }).finally(() => {
    clearTimeout(timer)
    appStateSubscription?.remove()
  })
}
