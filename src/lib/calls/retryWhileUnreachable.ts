import { getRetryDelayMs } from '@/lib/sync/retryDelay'
import { waitForDuration } from '@/lib/time/waitForDuration'
import { hasErrorCode } from '@domain/common/errors'

/** With the backoff, the attempts span about a minute. */
const MAX_ATTEMPT_COUNT = 7

/** Sends an idempotent request that nothing waits for, and logs a final failure. */
export async function retryWhileUnreachable(sendRequest: () => Promise<unknown>): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      await sendRequest()
      return
    } catch (error) {
      const canRetry = hasErrorCode(error, 'common.unreachable') && attemptCount < MAX_ATTEMPT_COUNT
      if (!canRetry) return console.warn(error)
      await waitForDuration(getRetryDelayMs(attemptCount))
    }
  }
}
